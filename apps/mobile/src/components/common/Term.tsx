import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type texts from '../../i18n/locales/en/terms.json';
import { colors, sizes, space } from '../../theme';
import { confirm } from '../../utils/feedback';
import { Tap } from './Tap';

/** A term of terms.json, or an explanation of the area's own. */
export type Term = keyof typeof texts | { title: string; text: string };

/** The small (i) that explains a Czech term in a sentence or two. */
export function TermButton({ term }: { term: Term }) {
  const { t } = useTranslation(['common', 'terms']);
  const { title, text } =
    typeof term === 'string'
      ? { title: t(`terms:${term}.title`), text: t(`terms:${term}.text`) }
      : term;
  return (
    <Tap
      label={t('explain')}
      accessibilityHint={title}
      style={styles.button}
      onPress={() => confirm({ title, message: text, action: t('gotIt'), cancel: null })}
    >
      <Info size={15} color={colors.muted} />
    </Tap>
  );
}

export function TermLabel({ term, children }: { term?: Term; children: ReactNode }) {
  if (!term) return children;
  return (
    <View style={styles.label}>
      {children}
      <TermButton term={term} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: space.xs, zIndex: 1 },
  // A full-size target that takes up only the icon's room.
  button: {
    width: sizes.target,
    height: sizes.target,
    margin: -13,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
