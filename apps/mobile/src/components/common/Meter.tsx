import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, type Tone } from '../../theme';
import { Column } from './Layout';
import { TermLabel, type Term } from './Term';
import { Text } from './Text';

interface BarProps {
  label: string;
  value: number;
  max: number;
  /** Unless given: green, amber from 80%, red from 100%. */
  tone?: Tone;
  /** Shares of the bar to mark, such as 0.8. */
  marks?: readonly number[];
}

export function ProgressBar({ label, value, max, tone, marks = [] }: BarProps) {
  const share = max > 0 ? Math.min(1, Math.max(0, value / max)) : 0;
  const fill = tones[tone ?? (share >= 1 ? 'bad' : share >= 0.8 ? 'warning' : 'good')].bright;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(share * 100)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${share * 100}%`, backgroundColor: fill }]} />
      {marks.map(mark => (
        <View key={mark} style={[styles.mark, { left: `${mark * 100}%` }]} />
      ))}
    </View>
  );
}

interface Props extends BarProps {
  /** How `value` and `max` are written; as plain numbers unless given. */
  format?: (value: number) => string;

  hint?: string;
  term?: Term;
}

/** "used / limit" over a thin bar. */
export function Meter({ format = String, hint, term, ...bar }: Props) {
  return (
    <Column gap="sm">
      <View style={styles.head}>
        <TermLabel term={term}>
          <Text variant="label">{bar.label}</Text>
        </TermLabel>
        <Text variant="small" color="muted">
          <Text variant="label">{format(bar.value)}</Text> / {format(bar.max)}
        </Text>
      </View>
      <ProgressBar {...bar} />
      {hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  track: { height: 6, borderRadius: radius.full, backgroundColor: colors.hairline },
  fill: { height: 6, borderRadius: radius.full },
  mark: {
    position: 'absolute',
    top: -2,
    width: 2,
    height: 10,
    borderRadius: 1,
    backgroundColor: tones.neutral.bright,
  },
});
