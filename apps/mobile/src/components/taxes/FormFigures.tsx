import type { TaxFormView } from '@haler/contract/taxes';
import { useTranslation } from 'react-i18next';
import { go } from '../../hooks';
import { useCrowns } from '../../hooks/taxes/useCrowns';
import { ListRow, RowGroup, Text } from '../common';

export function FormFigures({ view: { form, period, lines } }: { view: TaxFormView }) {
  const { t } = useTranslation('taxes');
  const crowns = useCrowns();
  if (lines.length === 0) return null;
  return (
    <RowGroup label={t('form.figures')}>
      {lines.map(({ key, label, how, amount, vat, traced }) => (
        <ListRow
          key={key}
          title={label}
          subtitle={how}
          below={
            <Text variant="label">
              {vat === null
                ? crowns(amount)
                : t('form.withVat', { base: crowns(amount), vat: crowns(vat) })}
            </Text>
          }
          onPress={traced ? () => go.to('TaxSources', { form, period, line: key }) : undefined}
        />
      ))}
    </RowGroup>
  );
}
