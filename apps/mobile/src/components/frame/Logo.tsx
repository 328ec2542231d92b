import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';

/** An H under a Czech háček. */
export const Logo = ({ size = 64 }: { size?: number }) => (
  <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
    <Rect width={64} height={64} rx={15} fill={colors.brand} />
    <Path
      d="M22 26v24M42 26v24M22 38h20M25 13l7 6 7-6"
      fill="none"
      stroke={colors.onBrand}
      strokeWidth={6}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);
