import Plus from 'lucide-react-native/icons/plus';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsMagnified } from '../../hooks/common/useLayout';
import { translate, type TextKey } from '../../i18n';
import { go } from '../../navigation/go';
import { colors, outOfReach, radius, shadows, sizes } from '../../theme';
import type { Icon } from '../../types/icon';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';
import { AddMenu, useAddEntries } from './AddMenu';

export interface TabItem {
  name: string;
  path: string;
  label: TextKey;
  icon: Icon;
}

function Caption({ text, active }: { text: string; active?: boolean }) {
  const { width } = useWindowDimensions();
  const magnified = useIsMagnified();
  return (
    <Text
      variant="badge"
      color={active ? 'brand' : 'muted'}
      align="center"
      // In one row, a label grows only as far as its fifth of the width allows.
      maxFontSizeMultiplier={magnified ? 2 : Math.max(1, width / 350)}
      style={{ fontSize: width < 350 ? 10 : 11, lineHeight: 14 }}
    >
      {text}
    </Text>
  );
}

export function TabBar({ tabs, current }: { tabs: readonly TabItem[]; current?: string }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [adding, setAdding] = useState(false);
  const canAdd = useAddEntries().length > 0;
  const covered = !useIsFocused();
  const magnified = useIsMagnified();
  const middle = Math.ceil(tabs.length / 2);

  const tab = ({ name, path, label, icon: Glyph }: TabItem) => (
    <Tap
      key={name}
      role="link"
      aria-current={name === current && 'page'}
      accessibilityState={{ selected: name === current }}
      onPress={() => go.link(path)}
      style={magnified ? styles.stacked : styles.slot}
    >
      <Glyph size={magnified ? 18 : 22} color={name === current ? colors.brand : colors.muted} />
      <Caption text={translate(label)} active={name === current} />
    </Tap>
  );
  // Magnified, the tabs stand two by two beside the (+), so that each label is whole.
  const side = (some: readonly TabItem[]) =>
    magnified ? <View style={styles.half}>{some.map(tab)}</View> : some.map(tab);
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }, covered && outOfReach]}>
      {side(tabs.slice(0, middle))}
      {canAdd && (
        <Tap
          label={t('add')}
          onPress={() => setAdding(true)}
          style={magnified ? styles.between : [styles.slot, styles.raised]}
        >
          <View style={[styles.plus, magnified && styles.ringless]}>
            <Plus size={24} color={colors.onBrand} />
          </View>
          {!magnified && <Caption text={t('add')} />}
        </Tap>
      )}
      {side(tabs.slice(middle))}
      {adding && <AddMenu onClose={() => setAdding(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  slot: {
    flex: 1,
    minHeight: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    paddingBottom: 10,
  },
  half: { flex: 1, alignSelf: 'stretch' },
  stacked: {
    flexGrow: 1,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
  },
  between: { alignSelf: 'center' },
  ringless: { width: sizes.target, height: sizes.target, borderWidth: 0 },
  raised: { minHeight: sizes.tabBar + 20, marginTop: -20 },
  plus: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 4,
    borderColor: colors.card,
    backgroundColor: colors.brand,
    ...shadows.brand,
  },
});
