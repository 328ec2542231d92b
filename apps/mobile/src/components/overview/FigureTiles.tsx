import Clock from 'lucide-react-native/icons/clock';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { CurrencySums } from '@haler/contract/documents';
import type { Overview } from '@haler/contract/overview';
import { currencySign } from '@haler/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { go, useFormat } from '../../hooks';
import { colors, radius, space, tones } from '../../theme';
import { IconTile, Tap, Text } from '../common';

const TILES = [
  { figure: 'unpaid', status: 'unpaid', icon: Clock, tone: 'brand' },
  { figure: 'overdue', status: 'overdue', icon: TriangleAlert, tone: 'bad' },
  { figure: 'paidThisMonth', status: 'paid', icon: TrendingUp, tone: 'good' },
] as const;

const NOTHING: CurrencySums = [{ currency: 'CZK', amount: 0, count: 0 }];
/** The room that a bold digit takes, and what a tile's padding and gaps leave of a third. */
const DIGIT_WIDTH = 8.6;
const TILE_MARGINS = 38;

/** Each currency has its own line, and an amount is never rounded: too long for a third, the tiles stack. */
export function FigureTiles({ figures }: { figures: Overview }) {
  const { t } = useTranslation('overview');
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const tiles = TILES.map(tile => ({
    ...tile,
    sums: (figures[tile.figure].length > 0 ? figures[tile.figure] : NOTHING).map(
      ({ currency, amount }) => ({ currency, text: format.amount(amount, { short: true }) }),
    ),
  }));
  const longest = Math.max(8, ...tiles.flatMap(tile => tile.sums.map(sum => sum.text.length)));
  const stacked = longest * DIGIT_WIDTH * fontScale > width / 3 - TILE_MARGINS;

  return (
    <View style={[styles.tiles, !stacked && styles.across]}>
      {tiles.map(({ figure, status, icon, tone, sums }) => (
        <Tap
          key={figure}
          testID={`figure-${figure}`}
          onPress={() => go.link(`/documents?status=${status}`)}
          style={[
            styles.tile,
            stacked ? styles.wide : styles.third,
            { backgroundColor: tones[tone].tint },
          ]}
        >
          <IconTile icon={icon} tone={tone} filled size={30} />
          <Text variant="caption" color="muted" style={stacked ? styles.besideIcon : styles.label}>
            {t(`figures.${figure}`, { month: format.shortMonth(figures.today) })}
          </Text>
          <View style={stacked && styles.atRight}>
            {sums.map(({ currency, text }) => (
              <View key={currency} style={[styles.sum, stacked && styles.right]}>
                <Text variant="amount" style={styles.amount}>
                  {text}{' '}
                </Text>
                <Text variant="caption" color="muted" style={styles.currency}>
                  {currencySign(currency, format.language)}
                </Text>
              </View>
            ))}
          </View>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: space.sm },
  across: { flexDirection: 'row' },
  tile: { padding: 10, borderRadius: radius.lg, borderWidth: 1, borderColor: colors.hairline },
  third: { flex: 1 },
  wide: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  besideIcon: { flexGrow: 1 },
  label: { marginTop: space.sm },
  sum: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  atRight: { marginLeft: 'auto' },
  right: { justifyContent: 'flex-end' },
  amount: { fontSize: 15, lineHeight: 21 },
  currency: { fontSize: 10 },
});
