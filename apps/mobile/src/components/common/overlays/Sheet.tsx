import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../../hooks/common/useLayout';
import { rememberFocus } from '../../../services/device/page';
import { colors, radius, space } from '../../../theme';
import { confirm } from '../../../utils/feedback';
import { Appear } from '../Appear';
import { Banner } from '../Banner';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Scroller } from '../Scroller';
import { Text } from '../Text';
import { Backdrop } from './Backdrop';
import { Dialogs } from './Dialogs';

export interface SheetProps {
  title: string;
  visible: boolean;
  onClose: () => void;
}

interface Props extends SheetProps {
  children: ReactNode;
  /** A row that stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Asks before closing, because something has been typed. */
  dirty?: boolean;
  /** Once it has left the screen. Only iOS tells. */
  onDismiss?: () => void;
}

function Panel({
  title,
  onClose,
  children,
  footer,
}: Pick<Props, 'title' | 'onClose' | 'children' | 'footer'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  // Taken while rendering, before a field of the sheet takes the focus.
  const [returnFocus] = useState(rememberFocus);
  useEffect(() => returnFocus, [returnFocus]);
  const [error, setError] = useState<string>();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.ground, wide && styles.centred, { paddingTop: insets.top + space.xxl }]}
    >
      <Backdrop onPress={onClose} />
      <Appear
        rise={32}
        style={[styles.panel, wide && styles.floating, { paddingBottom: insets.bottom }]}
      >
        <Row style={styles.head}>
          <Text variant="heading" role="heading" aria-level={2} grow>
            {title}
          </Text>
          <IconButton icon={X} label={t('close')} color={colors.muted} onPress={onClose} />
        </Row>
        {error ? (
          <View role="alert" style={styles.content}>
            <Banner tone="bad" message={error} />
          </View>
        ) : null}
        <Scroller contentContainerStyle={styles.content}>{children}</Scroller>
        {footer ? <Row style={styles.content}>{footer}</Row> : null}
      </Appear>
      <Dialogs showError={setError} />
    </KeyboardAvoidingView>
  );
}

/** Rises from the bottom, or stands in the middle of a wide window. Children stand 12 apart. */
export function Sheet({ visible, dirty, onClose, onDismiss, ...panel }: Props) {
  const { t } = useTranslation();
  async function close() {
    const question = {
      title: t('discardChanges.title'),
      message: t('discardChanges.message'),
      action: t('discard'),
      cancel: t('discardChanges.keep'),
      destructive: true,
    };
    if (!dirty || (await confirm(question))) onClose();
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={panel.title}
      onRequestClose={close}
      onDismiss={onDismiss}
    >
      {visible && <Panel {...panel} onClose={close} />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
  floating: { marginBottom: space.xxl, borderRadius: radius.xl },
  head: { paddingLeft: space.lg, padding: space.sm },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
