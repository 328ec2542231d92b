import type { ExpenseSummary } from '@haler/contract/expenses';
import { roundToWhole } from '@haler/core';
import { EXPENSE_CATEGORY_NAMES, type ExpenseCategory } from '@haler/core/expenses';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { useFormat, useIsCramped, useIsMagnified } from '../../hooks';
import { inertIf } from '../../services/device/page';
import { chartColors, colors, radius, sizes, space } from '../../theme';
import { Button, Card, Column, Dot, Row, Tap, Text } from '../common';

const SHOWN_AT_FIRST = 3;
const colourOf = (rank: number) => chartColors[Math.min(rank, chartColors.length - 1)];

interface Props {
  summary: ExpenseSummary;
  chosen: ExpenseCategory | undefined;
  onChoose: (category: ExpenseCategory | undefined) => void;
}

/** What was spent, by category. A line of the legend narrows the list to its category. */
export function CategoryDonut({ summary, chosen, onChoose }: Props) {
  const { t } = useTranslation('expenses');
  const format = useFormat();
  const magnified = useIsMagnified();
  const cramped = useIsCramped();
  const [all, setAll] = useState(false);
  const crowns = (amount: number) => format.money(roundToWhole(amount), 'CZK', { short: true });
  // The chosen one stays even when a search leaves nothing in it, or it could not be turned off.
  const lost = chosen && !summary.categories.some(one => one.category === chosen);
  const categories = [
    ...summary.categories,
    ...(lost ? [{ category: chosen, totalCzk: 0 }] : []),
  ].map((one, rank) => ({ ...one, color: colourOf(rank) }));
  const slices = categories
    .filter(one => one.totalCzk > 0)
    .map(one => ({ value: one.totalCzk, color: one.color }));
  const listed = categories.filter(
    (one, rank) => all || rank < SHOWN_AT_FIRST || one.category === chosen,
  );

  return (
    <Card gap="sm">
      <Row gap="lg" wrap>
        {slices.length > 0 && (
          <View aria-hidden {...inertIf(true)}>
            <PieChart
              donut
              data={slices}
              radius={42}
              innerRadius={27}
              innerCircleColor={colors.card}
            />
          </View>
        )}
        <Column gap="none" style={!magnified && styles.sums}>
          <Text variant="small" color="muted">
            {t('count', { count: summary.count })}
          </Text>
          <Text variant={cramped ? 'amount' : 'figure'} figures>
            {crowns(summary.totalCzk)}
          </Text>
          {summary.unpaidCzk > 0 && (
            <Text variant="small" color="warning">
              {t('unpaidSum', { amount: crowns(summary.unpaidCzk) })}
            </Text>
          )}
        </Column>
      </Row>
      <Column gap="none">
        {listed.map(({ category, totalCzk, color }) => (
          <Tap
            key={category}
            role="checkbox"
            aria-checked={category === chosen}
            onPress={() => onChoose(category === chosen ? undefined : category)}
            style={[styles.line, category === chosen && styles.chosen]}
          >
            <Row gap="sm" style={styles.name}>
              <Dot color={color} />
              <Text>{EXPENSE_CATEGORY_NAMES[category][format.language]}</Text>
            </Row>
            <Text variant="label" figures style={styles.amount}>
              {crowns(totalCzk)}
            </Text>
          </Tap>
        ))}
        {listed.length < categories.length && (
          <Button small variant="plain" label={t('allCategories')} onPress={() => setAll(true)} />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: space.sm,
    marginHorizontal: -space.sm,
    minHeight: sizes.target,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
  sums: { flexGrow: 1, flexBasis: 140 },
  name: { flexShrink: 1 },
  amount: { marginLeft: 'auto' },
  chosen: { backgroundColor: colors.brandTint },
});
