export const INK = '#111827';
export const MUTED = '#5B6472';
export const HAIRLINE = '#DDE2EA';
export const BRAND = '#1E5BAC';

const channels = (color: string) => [1, 3, 5].map(at => parseInt(color.slice(at, at + 2), 16));

/** `color` with `share` (0 to 1) of `other` stirred in. Both are `#RRGGBB`. */
export function mix(color: string, other: string, share: number): string {
  const target = channels(other);
  const mixed = channels(color).map((value, at) => value + ((target[at] ?? 0) - value) * share);
  return `#${mixed.map(value => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}

/** WCAG 2 contrast against white paper. */
function contrast(color: string): number {
  const [red = 0, green = 0, blue = 0] = channels(color)
    .map(value => value / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 1.05 / (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05);
}

/** Darkens a colour just enough to be read on white, and to carry white text. */
export const legible = (color: string): string =>
  contrast(color) >= 4.5 ? color : legible(mix(color, '#000000', 0.08));
