import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { useDrawerStatus } from '@react-navigation/drawer';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsMagnified } from '../../hooks/common/useLayout';
import { enterCompany, useMe, useOptionalCompany } from '../../hooks/common/useSession';
import { translate, type TextKey } from '../../i18n';
import { useEntries } from '../../navigation/entries';
import { currentLink, go, navigationRef } from '../../navigation/go';
import { moveFocusTo, rememberFocus } from '../../services/device/page';
import { colors, outOfReach, radius, sizes, space } from '../../theme';
import type { Icon } from '../../types/icon';
import { Avatar } from '../common/Badges';
import { Button } from '../common/Button';
import { Divider } from '../common/Layout';
import { OptionSheet } from '../common/overlays/OptionSheet';
import { ListRow } from '../common/Rows';
import { Tap } from '../common/Tap';
import { Text } from '../common/Text';
import { AddMenu, useAddEntries } from './AddMenu';
import type { TabItem } from './TabBar';

const PLAN_NAMES = { basic: 'Basic', pro: 'Pro', team: 'Team' };
const watchNavigation = (changed: () => void) => navigationRef.addListener('state', changed);

/** The drawer. In a wide window it stays open and holds the tabs as well. */
export function SideMenu({ tabs, onClose }: { tabs: readonly TabItem[]; onClose: () => void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { companies, email } = useMe();
  const company = useOptionalCompany();
  const entries = useEntries('drawer');
  const canAdd = useAddEntries().length > 0;
  const [open, setOpen] = useState<'companies' | 'add' | null>(null);
  const here = useSyncExternalStore(watchNavigation, currentLink);
  const magnified = useIsMagnified();
  const pinned = tabs.length > 0;
  const hidden = useDrawerStatus() === 'closed' && !pinned;
  const menu = useRef<ScrollView>(null);
  useEffect(() => {
    if (hidden || pinned) return;
    const returnFocus = rememberFocus();
    moveFocusTo(menu.current);
    return returnFocus;
  }, [hidden, pinned]);
  if (!company) return null;

  function item(label: TextKey, Glyph: Icon, link: string) {
    const active = here === link || here.startsWith(`${link}/`);
    return (
      <Tap
        key={link}
        role="link"
        aria-current={active && 'page'}
        style={[styles.item, active && styles.active]}
        onPress={() => {
          onClose();
          go.link(link);
        }}
      >
        {!magnified && <Glyph size={20} color={active ? colors.brand : colors.muted} />}
        <Text variant="strong" color={active ? 'brand' : 'text'}>
          {translate(label)}
        </Text>
      </Tap>
    );
  }

  const several = companies.length > 1;
  return (
    <ScrollView
      ref={menu}
      role="navigation"
      aria-label={t('menu')}
      style={hidden && outOfReach}
      contentContainerStyle={[
        styles.menu,
        { paddingTop: insets.top + space.sm, paddingBottom: insets.bottom + space.lg },
      ]}
    >
      <View style={styles.company}>
        <ListRow
          left={<Avatar name={company.name} />}
          title={company.name}
          subtitle={`${t(`roles.${company.role}`)} · ${PLAN_NAMES[company.plan]}`}
          right={several ? <ChevronsUpDown size={18} color={colors.muted} /> : null}
          onPress={several ? () => setOpen('companies') : undefined}
        />
      </View>
      {pinned && canAdd && (
        <Button icon={Plus} label={t('add')} onPress={() => setOpen('add')} style={styles.spaced} />
      )}
      {tabs.map(tab => item(tab.label, tab.icon, tab.path))}
      <View style={styles.spaced}>
        <Divider />
      </View>
      {entries.map(entry => item(entry.label, entry.icon, entry.link))}
      <Text variant="caption" color="muted" numberOfLines={1} style={styles.email}>
        {email}
      </Text>
      <OptionSheet
        title={t('switchCompany')}
        visible={open === 'companies'}
        onClose={() => setOpen(null)}
        options={companies.map(({ id, name, role }) => ({
          value: id,
          label: name,
          hint: t(`roles.${role}`),
        }))}
        value={company.id}
        onChange={id => void enterCompany(id)}
      />
      {open === 'add' && <AddMenu onClose={() => setOpen(null)} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { flexGrow: 1, gap: 2, paddingHorizontal: space.md },
  company: { paddingHorizontal: space.xs },
  spaced: { marginVertical: space.sm },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  active: { backgroundColor: colors.brandTint },
  email: { marginTop: 'auto', paddingTop: space.lg, paddingHorizontal: space.md },
});
