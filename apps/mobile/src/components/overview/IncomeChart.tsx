import { sumBy } from '@haler/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { useFormat, useIsMagnified } from '../../hooks';
import { useOverview } from '../../hooks/overview/useOverview';
import { colors, radius, space, tones } from '../../theme';
import { Card, Column, Dot, IconButton, Row, Text } from '../common';

const HEIGHT = 110;
const SERIES = [
  { name: 'income', tone: 'brand' },
  { name: 'expenses', tone: 'warning' },
] as const;

/** Twelve months of income and expenses. The arrows or a touch on the drawing choose a month. */
export default function IncomeChart() {
  const { t } = useTranslation('overview');
  const format = useFormat();
  const magnified = useIsMagnified();
  const months = useOverview().data?.chart ?? [];
  const [width, setWidth] = useState(0);
  const [chosen, setChosen] = useState<string>();
  if (months.every(month => month.income === 0 && month.expenses === 0)) return null;

  const shown = months.filter(({ month }) => !chosen || month === chosen);
  const amounts = months.flatMap(month => [month.income, month.expenses]);
  // Credit notes can take a month below zero, so the drawing starts at the lowest month.
  const floor = Math.min(0, ...amounts);
  const span = Math.max(0, ...amounts) - floor;
  const points = (name: 'income' | 'expenses') =>
    months.map(month => ({ value: ((month[name] - floor) / span) * 95 }));
  const step = width / months.length;
  // One step past the last month is the whole year.
  const at = chosen ? months.findIndex(({ month }) => month === chosen) : months.length;
  const choose = (index: number) => setChosen(months[index]?.month);
  const touch = (x: number) => {
    const index = Math.floor(x / step);
    choose(index === at ? months.length : index);
  };

  return (
    <Card>
      <Row gap="none" wrap>
        <Column gap="none" style={styles.words}>
          <Text variant="heading" role="heading" aria-level={2}>
            {t('chart.title')}
          </Text>
          <Text variant="small" color="muted" aria-live="polite">
            {chosen ? format.monthTitle(chosen) : t('chart.period')}
          </Text>
        </Column>
        <IconButton
          icon={ChevronLeft}
          label={t('chart.earlier')}
          disabled={at === 0}
          onPress={() => choose(at - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('chart.later')}
          disabled={!chosen}
          onPress={() => choose(at + 1)}
          style={styles.last}
        />
      </Row>
      <Row wrap gap="none" style={styles.legend} aria-live="polite">
        {SERIES.map(({ name, tone }) => (
          <View key={name}>
            <Row gap="sm">
              <Dot tone={tone} />
              <Text variant="caption" color="muted">
                {t(`chart.${name}`)}
              </Text>
            </Row>
            <Text variant="strong">
              {format.money(
                sumBy(shown, month => month[name]),
                'CZK',
                { short: true },
              )}
            </Text>
          </View>
        ))}
      </Row>
      <View
        aria-hidden
        style={[styles.chart, magnified && styles.taller]}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={event => touch(event.nativeEvent.locationX)}
      >
        <View style={styles.drawing}>
          {width > 0 && (
            <LineChart
              areaChart
              data={points('income')}
              data2={points('expenses')}
              width={width}
              height={HEIGHT}
              maxValue={100}
              spacing={step}
              initialSpacing={step / 2}
              endSpacing={0}
              color1={tones.brand.bright}
              color2={tones.warning.bright}
              startFillColor1={tones.brand.bright}
              startFillColor2={tones.warning.bright}
              endFillColor1={colors.card}
              endFillColor2={colors.card}
              startOpacity={0.25}
              endOpacity={0.02}
              hideDataPoints
              hideRules
              hideYAxisText
              yAxisLabelWidth={0}
              yAxisThickness={0}
              xAxisColor={colors.hairline}
              disableScroll
            />
          )}
        </View>
        {months.map(({ month }, index) => (
          <View key={month} style={[styles.month, month === chosen && styles.chosen]}>
            {(index + 1) % (magnified ? 4 : 2) === 0 && (
              <Text variant="caption" color="muted" align="center" style={styles.name}>
                {format.shortMonth(month)}
              </Text>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: space.xs, columnGap: space.xl },
  chart: { flexDirection: 'row', height: HEIGHT + 32 },
  taller: { height: HEIGHT + 48 },
  drawing: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  words: { flexGrow: 1, flexBasis: 130 },
  last: { marginRight: -space.md },
  month: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'none' },
  chosen: { borderRadius: radius.sm, backgroundColor: colors.highlight },
  name: { minWidth: 64, fontSize: 11 },
});
