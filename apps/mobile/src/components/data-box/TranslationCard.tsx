import { dataBoxRoutes, type LetterDetail, type LetterTranslation } from '@haler/contract/data-box';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery, useLanguage } from '../../hooks';
import { Banner, Card, Column, Divider, QueryView, Segmented, Text } from '../common';

/** Each sentence in English, with its Czech under it. */
export function Sentences({ sentences }: Pick<LetterTranslation, 'sentences'>) {
  return sentences.map(({ czech, english }, index) => (
    <Column key={index} gap="none">
      {english !== null && english !== czech && <Text selectable>{english}</Text>}
      <Text variant="small" color="muted" selectable>
        {czech}
      </Text>
    </Column>
  ));
}

function English({ letterId }: { letterId: string }) {
  const { t } = useTranslation('dataBox');
  const [working, setWorking] = useState(false);
  const query = useApiQuery(
    dataBoxRoutes.translation,
    { params: { letterId } },
    { every: working && 3000 },
  );
  useEffect(() => setWorking(query.data?.working ?? false), [query.data]);
  return (
    <QueryView query={query}>
      {({ source, sentences, glossary }) => (
        <>
          <Banner
            tone="neutral"
            message={t(working ? 'translation.working' : `translation.${source}`)}
          />
          <Sentences sentences={sentences} />
          {glossary.length > 0 && <Divider />}
          <Column gap="xs">
            {glossary.map(({ czech, english }) => (
              <Text key={czech} variant="small">
                <Text variant="label">{czech}</Text>: {english}
              </Text>
            ))}
          </Column>
        </>
      )}
    </QueryView>
  );
}

export function TranslationCard({ letter }: { letter: LetterDetail }) {
  const { t } = useTranslation('dataBox');
  const [view, setView] = useState<'english' | 'original'>(
    useLanguage() === 'cs' ? 'original' : 'english',
  );
  const options = (['english', 'original'] as const).map(value => ({
    value,
    label: t(`translation.${value}`),
  }));
  return (
    <Card>
      <Segmented label={t('letter')} options={options} value={view} onChange={setView} />
      {view === 'english' ? (
        <English letterId={letter.id} />
      ) : (
        <Text selectable>{letter.originalText}</Text>
      )}
    </Card>
  );
}
