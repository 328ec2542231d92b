import { StyleSheet, View } from 'react-native';
import { colors } from '../../../theme';

/** Closes what stands on it. Keyboards and screen readers have Escape and a button for that. */
export const Backdrop = ({ onPress }: { onPress: () => void }) => (
  <View
    aria-hidden
    onStartShouldSetResponder={() => true}
    onResponderRelease={onPress}
    style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
  />
);
