import type { DocumentSummary } from '@haler/contract/documents';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat, useIsCramped, useIsWide } from '../../hooks';
import { space } from '../../theme';
import { Card, Column, Dot, Row, Text } from '../common';

const FIGURES = [
  { key: 'invoiced', tone: 'brand' },
  { key: 'paid', tone: 'good' },
  { key: 'unpaid', tone: 'warning' },
] as const;

/** Each currency has its own row: they are never added together. */
export function SummaryCard({ summary }: { summary: DocumentSummary }) {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const wide = useIsWide();
  const texts = FIGURES.map(({ key }) => {
    const sums = summary[key].length > 0 ? summary[key] : [{ amount: 0, currency: 'CZK' }];
    return sums.map(one => format.money(one.amount, one.currency, { short: true }));
  });
  const stacked = useIsCramped() || (!wide && texts.flat().some(text => text.length > 14));
  const [Outer, Inner] = stacked ? [Column, Row] : [Row, Column];
  return (
    <Card style={styles.card} testID="documents-summary">
      <Outer gap={stacked ? 'sm' : 'xs'} align={stacked ? 'stretch' : 'flex-start'}>
        {FIGURES.map(({ key, tone }, at) => (
          <Inner
            key={key}
            gap="none"
            grow={!stacked}
            align="flex-start"
            justify="space-between"
            wrap={stacked}
            style={styles.figure}
          >
            <Row gap="xs">
              <Dot tone={tone} />
              <Text variant="caption" color="muted">
                {t(`summary.${key}`)}
              </Text>
            </Row>
            <Text
              variant="label"
              align={stacked ? 'right' : 'left'}
              style={stacked && styles.right}
            >
              {texts[at]?.join('\n')}
            </Text>
          </Inner>
        ))}
      </Outer>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  figure: { columnGap: space.sm },
  right: { marginLeft: 'auto' },
});
