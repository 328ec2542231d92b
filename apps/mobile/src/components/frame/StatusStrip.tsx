import CloudOff from 'lucide-react-native/icons/cloud-off';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAllWaiting } from '../../hooks/common/useOffline';
import { useOnline, useServerInfo } from '../../hooks/common/useSession';
import { space, tones, type Tone } from '../../theme';
import type { Icon } from '../../types/icon';
import { Text } from '../common/Text';

function Strip({ icon: Glyph, tone, text }: { icon: Icon; tone: Tone; text: string }) {
  return (
    <View role="status" style={[styles.strip, { backgroundColor: tones[tone].tint }]}>
      <Glyph size={13} color={tones[tone].ink} />
      <Text variant="badge" color={tone} maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </View>
  );
}

export function DemoStrip() {
  const { t } = useTranslation();
  return useServerInfo().data?.demo ? (
    <Strip icon={FlaskConical} tone="brand" text={t('demo')} />
  ) : null;
}

/** What holds for every screen: made-up data, no connection, work that has not been sent. */
export function StatusStrip() {
  const { t } = useTranslation();
  const online = useOnline();
  const refused = useAllWaiting()?.filter(item => item.problem).length ?? 0;
  return (
    <>
      <DemoStrip />
      {!online && <Strip icon={CloudOff} tone="warning" text={t('offline.strip')} />}
      {online && refused > 0 && (
        <Strip icon={RefreshCw} tone="bad" text={t('offline.refusedStrip', { number: refused })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});
