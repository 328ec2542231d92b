import { dataBoxRoutes, type LetterDetail, type LetterState } from '@haler/contract/data-box';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, QueryView, Screen } from '../../components/common';
import { DeadlineCard } from '../../components/data-box/DeadlineCard';
import { FileRows } from '../../components/data-box/FileRows';
import { LetterFacts, LetterSummary } from '../../components/data-box/LetterSummary';
import { SentReplies } from '../../components/data-box/SentReplies';
import { TranslationCard } from '../../components/data-box/TranslationCard';
import { go, useApiAction, useApiQuery, useMay, useParams } from '../../hooks';

function Footer({ letter, onStale }: { letter: LetterDetail; onStale: () => unknown }) {
  const { t } = useTranslation('dataBox');
  const update = useApiAction(dataBoxRoutes.update);
  const { mutate: markRead } = useApiAction(dataBoxRoutes.update, {
    // Another device may have been first, and its version is needed for the next change.
    onError() {
      onStale();
      return true;
    },
  });
  const { id, version, state, content } = letter;
  useEffect(() => {
    if (state === 'new' && content !== 'reading')
      markRead({ params: { letterId: id }, body: { version, state: 'read' } });
  }, [id, version, state, content, markRead]);

  const next: LetterState =
    state !== 'done' ? 'done' : letter.replies.some(reply => reply.dispatch) ? 'replied' : 'read';
  return (
    <>
      <Button
        grow
        variant="secondary"
        label={t(state === 'done' ? 'reopen' : 'markDone')}
        busy={update.isPending}
        onPress={() => update.mutate({ params: { letterId: id }, body: { version, state: next } })}
      />
      {letter.kind !== 'control-statement' && (
        <Button
          grow
          label={t('reply.title')}
          disabled={content === 'reading'}
          onPress={() => go.to('LetterReply', { id })}
        />
      )}
    </>
  );
}

export default function LetterScreen() {
  const { t } = useTranslation('dataBox');
  const { id } = useParams<'Letter'>();
  const mayWrite = useMay('write');
  const [isReading, setReading] = useState(false);
  const query = useApiQuery(
    dataBoxRoutes.get,
    { params: { letterId: id } },
    { every: isReading && 1500 },
  );
  useEffect(() => setReading(query.data?.content === 'reading'), [query.data]);

  return (
    <Screen
      title={t('letter')}
      footer={mayWrite && query.data && <Footer letter={query.data} onStale={query.refetch} />}
    >
      <QueryView query={query}>
        {letter => (
          <>
            {letter.content !== 'read' && (
              <Banner
                tone={letter.content === 'reading' ? 'brand' : 'warning'}
                message={t(`content.${letter.content}`)}
              />
            )}
            {letter.content !== 'reading' && (
              <>
                <LetterSummary letter={letter} />
                <DeadlineCard letter={letter} />
              </>
            )}
            <SentReplies replies={letter.replies} />
            <LetterFacts letter={letter} />
            {letter.content === 'read' && <TranslationCard letter={letter} />}
            <FileRows label={t('files')} files={letter.files} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
