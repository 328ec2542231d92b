import { Platform, type TextStyle, type ViewStyle } from 'react-native';

export const colors = {
  brand: '#1E5BAC',
  brandBright: '#0066CC',
  brandTint: '#EFF6FF',
  avatar: '#DBEAFE',
  card: '#FFFFFF',
  canvas: '#F5F7FF',
  hairline: '#E5EAF2',
  field: '#F3F4F6',
  text: '#111827',
  label: '#374151',
  // A step darker than #6B7280, which misses 4.5:1 on the canvas and in fields.
  muted: '#636A78',
  onBrand: '#FFFFFF',
  onBrandSoft: '#EAF2FE',
  glass: 'rgba(255, 255, 255, 0.12)',
  highlight: 'rgba(30, 91, 172, 0.1)',
  scrim: 'rgba(17, 24, 39, 0.45)',
  camera: '#000000',
  transparent: 'transparent',
} as const;

/** `ink` is for text and filled pills, `bright` for bars and dots, `tint` for grounds. */
export const tones = {
  brand: { ink: colors.brand, bright: colors.brand, tint: colors.brandTint },
  good: { ink: '#15803D', bright: '#16A34A', tint: '#F0FDF4' },
  warning: { ink: '#B45309', bright: '#D97706', tint: '#FFFBEB' },
  bad: { ink: '#CF2020', bright: '#DC2626', tint: '#FEF2F2' },
  neutral: { ink: colors.muted, bright: '#9CA3AF', tint: colors.field },
} as const;
export type Tone = keyof typeof tones;

/** For the slices of a chart, in order. */
export const chartColors = [
  '#1E5BAC',
  '#16A34A',
  '#D97706',
  '#7C3AED',
  '#0891B2',
  '#DB2777',
  '#65A30D',
  '#9CA3AF',
] as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 16, xl: 20, full: 999 } as const;
export const sizes = {
  target: 44,
  control: 48,
  tabBar: 64,
  drawer: 280,
  content: 760,
  wide: 900,
} as const;
export const durations = { quick: 180, normal: 240, slow: 320 } as const;

export const shadows = {
  card: { boxShadow: '0 2px 12px rgba(17, 24, 39, 0.06)' },
  brand: { boxShadow: '0 6px 18px rgba(30, 91, 172, 0.16)' },
  floating: { boxShadow: '0 8px 28px rgba(17, 24, 39, 0.18)' },
} as const;

const family = (name: string) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);
export const fonts = {
  regular: family('Inter-Regular'),
  semibold: family('Inter-SemiBold'),
  bold: family('Inter-Bold'),
};

const face = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typography = {
  greeting: face(fonts.bold, 26, 32),
  figure: face(fonts.bold, 22, 28),
  title: face(fonts.bold, 20, 28),
  amount: face(fonts.bold, 17, 24),
  heading: face(fonts.semibold, 16, 24),
  strong: face(fonts.semibold, 15, 20),
  // iOS browsers zoom in on a field whose text is smaller than 16.
  input: face(fonts.regular, 16, 22),
  body: face(fonts.regular, 14, 20),
  label: face(fonts.semibold, 13, 18),
  small: face(fonts.regular, 13, 18),
  caption: face(fonts.regular, 12, 16),
  badge: face(fonts.semibold, 12, 16),
};

/** A browser would let the Tab key into what is covered. This keeps its layout and scroll position. */
export const outOfReach = (Platform.OS === 'web' ? { visibility: 'hidden' } : {}) as ViewStyle;

/** In a browser, keeps a side column in sight while the one beside it scrolls. */
export const staysInView = (
  Platform.OS === 'web' ? { position: 'sticky', top: space.lg } : {}
) as ViewStyle;
