import { keepsVatRate, type FrozenDocument, type PricedLine } from '@haler/core/documents';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat, useIsCramped } from '../../hooks';
import { sizes, space } from '../../theme';
import { Column, Tap, Text } from '../common';

interface Props {
  line: PricedLine;
  treatment: FrozenDocument['treatment'];
  onPress?: () => void;
}

export function LineRow({ line, treatment, onPress }: Props) {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const cramped = useIsCramped();
  const Box = onPress ? Tap : View;
  const details = [
    `${`${format.decimal(line.qty)} ${line.unit ?? ''}`.trim()} × ${format.amount(line.unitPrice)}`,
    Number(line.discountPercent) > 0 &&
      t('lines.off', { percent: format.decimal(line.discountPercent ?? '0') }),
    keepsVatRate(treatment) && t('vat.atRate', { rate: line.vatRate }),
  ];
  return (
    <Box {...(onPress && { onPress })} style={cramped ? styles.stack : styles.row}>
      <Column gap="none" grow={!cramped}>
        <Text
          variant="strong"
          color={line.text ? 'text' : 'warning'}
          numberOfLines={onPress && !cramped ? 4 : undefined}
        >
          {line.text || t('lines.noText')}
        </Text>
        <Text variant="small" color="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Text variant="strong" align="right" figures>
        {format.amount(line.amount)}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: sizes.target },
  stack: { minHeight: sizes.target },
});
