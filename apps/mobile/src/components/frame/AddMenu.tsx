import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/common/useLayout';
import { useMay } from '../../hooks/common/useSession';
import { translate } from '../../i18n';
import { useEntries } from '../../navigation/entries';
import { go } from '../../navigation/go';
import { sizes, space } from '../../theme';
import { Appear } from '../common/Appear';
import { Backdrop } from '../common/overlays/Backdrop';
import { ListRow, RowGroup } from '../common/Rows';

export function useAddEntries() {
  const entries = useEntries('add');
  return useMay('write') ? entries : [];
}

/** The small card that the (+) opens. */
export function AddMenu({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const place = useIsWide()
    ? styles.besideMenu
    : {
        paddingTop: insets.top + space.lg,
        paddingBottom: insets.bottom + sizes.tabBar + space.xxl,
      };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('add')}
      onRequestClose={onClose}
    >
      <View style={[styles.ground, place]} onAccessibilityEscape={onClose}>
        <Backdrop onPress={onClose} />
        <Appear style={styles.card}>
          <ScrollView>
            <RowGroup>
              {useAddEntries().map(({ label, icon, tone, link }) => (
                <ListRow
                  key={link}
                  title={translate(label)}
                  icon={icon}
                  tone={tone}
                  right={null}
                  onPress={() => {
                    onClose();
                    go.link(link);
                  }}
                />
              ))}
            </RowGroup>
          </ScrollView>
        </Appear>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  besideMenu: {
    alignItems: 'flex-start',
    justifyContent: 'flex-start',
    padding: space.md,
    paddingTop: 150,
  },
  card: { flexShrink: 1, width: 256 },
});
