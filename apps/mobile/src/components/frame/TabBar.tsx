import Plus from 'lucide-react-native/icons/plus';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCramped } from '../../hooks/common/useLayout';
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
  return (
    <Text
      variant="badge"
      color={active ? 'brand' : 'muted'}
      numberOfLines={1}
      allowFontScaling={false}
      style={{ fontSize: useIsCramped() ? 10 : 11 }}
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
  const middle = Math.ceil(tabs.length / 2);

  const tab = ({ name, path, label, icon: Glyph }: TabItem) => (
    <Tap
      key={name}
      role="link"
      aria-current={name === current && 'page'}
      accessibilityState={{ selected: name === current }}
      onPress={() => go.link(path)}
      style={styles.slot}
    >
      <Glyph size={22} color={name === current ? colors.brand : colors.muted} />
      <Caption text={translate(label)} active={name === current} />
    </Tap>
  );
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }, covered && outOfReach]}>
      {tabs.slice(0, middle).map(tab)}
      {canAdd && (
        <Tap onPress={() => setAdding(true)} style={[styles.slot, styles.raised]}>
          <View style={styles.plus}>
            <Plus size={24} color={colors.onBrand} />
          </View>
          <Caption text={t('add')} />
        </Tap>
      )}
      {tabs.slice(middle).map(tab)}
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
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    paddingBottom: 9,
  },
  raised: { height: sizes.tabBar + 20, marginTop: -20 },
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
