import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, space } from '../../theme';
import { Tap } from './Tap';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Names the group for screen readers. */
  label?: string;
  disabled?: boolean;
}

/** Pills that scroll sideways, of which one is chosen. */
export function FilterPills<Value>({ options, value, onChange, label }: ChoiceProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
    >
      <View role="radiogroup" aria-label={label} style={styles.pills}>
        {options.map(option => {
          const chosen = option.value === value;
          return (
            <Tap
              key={option.label}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.pill, chosen && styles.chosenPill]}>
                <Text variant="label" color={chosen ? 'onBrand' : 'text'}>
                  {option.label}
                </Text>
              </View>
            </Tap>
          );
        })}
      </View>
    </ScrollView>
  );
}

/** Two to four short choices side by side. */
export function Segmented<Value>({
  options,
  value,
  onChange,
  label,
  disabled,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.label}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosenSegment]}
          >
            <Text variant="label" align="center" color={chosen ? 'brand' : 'muted'}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

/** Choices under one another, each with room for a sentence. */
export function RadioList<Value>({
  options,
  value,
  onChange,
  label,
  disabled,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tap
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.choice, chosen && styles.chosenChoice]}
          >
            <View style={[styles.ring, chosen && styles.chosenRing]} />
            <View style={styles.words}>
              <Text variant="strong">{option.label}</Text>
              {option.hint ? (
                <Text variant="small" color="muted">
                  {option.hint}
                </Text>
              ) : null}
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  pills: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
  target: { minHeight: sizes.target, justifyContent: 'center' },
  pill: {
    minWidth: sizes.target,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosenPill: { borderColor: colors.brand, backgroundColor: colors.brand },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.field,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: 10,
  },
  chosenSegment: { backgroundColor: colors.card, ...shadows.card },
  list: { gap: space.sm },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.control,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosenChoice: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  ring: {
    width: 20,
    height: 20,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  chosenRing: { borderWidth: 6, borderColor: colors.brand },
  words: { flex: 1 },
});
