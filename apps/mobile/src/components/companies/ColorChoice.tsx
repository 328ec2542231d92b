import { DEFAULT_ACCENT_COLOR } from '@haler/contract/companies';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes } from '../../theme';
import { Field, Row, Tap } from '../common';

/** Inks for paper, not the app's theme. White text is readable on each. */
const INKS = [
  ['blue', DEFAULT_ACCENT_COLOR],
  ['teal', '#0F766E'],
  ['green', '#15803D'],
  ['orange', '#C2410C'],
  ['red', '#B91C1C'],
  ['violet', '#6D28D9'],
  ['black', '#111827'],
] as const;

export function ColorChoice({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}) {
  const { t } = useTranslation('companies');
  return (
    <Field label={t('looks.color')}>
      <Row role="radiogroup" aria-label={t('looks.color')} gap="none" wrap>
        {INKS.map(([name, ink]) => (
          <Tap
            key={name}
            role="radio"
            aria-checked={ink === value}
            label={t(`looks.colors.${name}`)}
            onPress={() => onChange(ink)}
            style={[styles.swatch, { backgroundColor: ink }]}
          >
            {ink === value && <Check size={18} color={colors.onBrand} />}
          </Tap>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.full,
    borderWidth: 4,
    borderColor: colors.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
