import { typeface, type Weight } from './fonts';

export interface TextStyle {
  size: number;
  color: string;
  weight?: Weight;
  /** The height of a row; 1.4 times the size unless given. */
  leading?: number;
}

export type Align = 'left' | 'right' | 'center';

/** One printed row of text: the unit that pages break between. */
export interface Row {
  text: string;
  style: TextStyle;
}

export const rowHeight = (style: TextStyle) => style.leading ?? style.size * 1.4;

export const heightOf = (rows: readonly Row[]) =>
  rows.reduce((height, row) => height + rowHeight(row.style), 0);

export const widthOf = (text: string, style: TextStyle) =>
  typeface(style.weight ?? 'regular').widthOf(text) * style.size;

/** The style, made smaller if the text would not fit on one row. For figures, which never wrap. */
export const shrunkToFit = (text: string, style: TextStyle, width: number): TextStyle => ({
  ...style,
  size: style.size * Math.min(1, width / widthOf(text, style)),
  leading: rowHeight(style),
});

const paragraphsOf = (text: string) =>
  text
    .normalize('NFC')
    .replace(/\t/g, ' ')
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map(paragraph => paragraph.replace(/[\p{Cc}\p{Cf}\p{Variation_Selector}]/gu, ''));

/** Breaks at spaces, and inside a word only when it is wider than a whole row. */
export function wrap(text: string | null | undefined, style: TextStyle, width: number): Row[] {
  if (!text) return [];
  const limit = width + 0.01;
  const rows: Row[] = [];
  for (const paragraph of paragraphsOf(text)) {
    let row = '';
    let used = 0;
    for (const word of paragraph.split(/(?<= )/)) {
      const pieces = widthOf(word.trimEnd(), style) > limit ? [...word] : [word];
      for (const piece of pieces) {
        if (row !== '' && used + widthOf(piece.trimEnd(), style) > limit) {
          rows.push({ text: row.trimEnd(), style });
          row = '';
          used = 0;
        }
        row += piece;
        used += widthOf(piece, style);
      }
    }
    rows.push({ text: row.trimEnd(), style });
  }
  return rows;
}
