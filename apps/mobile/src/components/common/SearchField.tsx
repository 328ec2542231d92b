import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useIsMagnified } from '../../hooks/common/useLayout';
import { colors, radius, sizes, space, typography } from '../../theme';
import { IconButton } from './IconButton';

interface Props {
  value: string;
  onChange: (text: string) => void;
  /** Also its label. */
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchField({ value, onChange, placeholder, autoFocus }: Props) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const magnified = useIsMagnified();
  const label = placeholder ?? t('search');
  return (
    <View style={[styles.box, focused && styles.focused]}>
      <Search size={18} color={colors.muted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={magnified ? t('search') : label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxLength={100}
        maxFontSizeMultiplier={2}
        style={[styles.input, !value && styles.hint]}
      />
      {value ? (
        <IconButton icon={X} label={t('clear')} color={colors.muted} onPress={() => onChange('')} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brand },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    padding: 0,
    color: colors.text,
  },
  hint: { fontSize: 14 },
});
