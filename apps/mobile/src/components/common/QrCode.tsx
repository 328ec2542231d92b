import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors, space } from '../../theme';

export function QrCode({
  value,
  label,
  size = 160,
}: {
  value: string;
  label: string;
  size?: number;
}) {
  return (
    <View accessible role="img" aria-label={label} testID="qr-code" style={styles.quietZone}>
      <QRCode value={value} size={size} ecl="M" />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: { alignSelf: 'center', padding: space.sm, backgroundColor: colors.card },
});
