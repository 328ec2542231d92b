import Plus from 'lucide-react-native/icons/plus';
import { MAX_LINES } from '@haler/contract/documents';
import { chargesVat, PRICE_MODES } from '@haler/core/documents';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { tones } from '../../../theme';
import { Button, Card, Divider, Segmented, Text } from '../../common';
import { LineRow } from '../LineRow';
import { Totals } from '../Totals';
import { followsOriginal, type Editing } from './choices';

interface Props extends Editing {
  /** One past the last line is a new one. */
  onEdit: (index: number) => void;
}

export function LinesCard({ content, frozen, change, doubts, onEdit }: Props) {
  const { t } = useTranslation('documents');
  const editable = content.type !== 'paymentTax';
  const doubt = (['lines', 'vat'] as const).find(one => doubts.includes(one));
  const count = content.lines.length;
  return (
    <Card gap="sm" style={doubt && styles.doubtful}>
      {doubt && (
        <Text variant="caption" color="warning">
          {t(`draft.doubts.${doubt}`)}
        </Text>
      )}
      {content.type === 'credit' && (
        <Text variant="caption" color="muted">
          {t('draft.creditHint')}
        </Text>
      )}
      {frozen.lines.map((line, at) => (
        <LineRow
          key={at}
          line={line}
          treatment={frozen.treatment}
          onPress={editable ? () => onEdit(at) : undefined}
        />
      ))}
      {editable && count < MAX_LINES && (
        <Button
          small={count > 0}
          variant={count > 0 ? 'plain' : 'tinted'}
          icon={Plus}
          label={t('lines.add')}
          onPress={() => onEdit(count)}
        />
      )}
      {chargesVat(frozen.treatment) && !followsOriginal(content) && (
        <Segmented
          label={t('vat.prices')}
          options={[...PRICE_MODES].reverse().map(value => ({ value, label: t(`vat.${value}`) }))}
          value={frozen.priceMode}
          onChange={priceMode => change({ priceMode })}
        />
      )}
      <Divider />
      <Totals frozen={frozen} />
    </Card>
  );
}

const styles = StyleSheet.create({
  doubtful: { borderWidth: 1, borderColor: tones.warning.bright },
});
