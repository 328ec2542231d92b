import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font, type Glyph } from 'fontkit';
import { LRUCache } from 'lru-cache';

const FILES = {
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  bold: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
};
export type Weight = keyof typeof FILES;

/** PDF/A forbids the font's own "missing" glyph, so letters that Inter lacks print as a box. */
const MISSING = '□';

/** No ligatures or alternates: each letter stays itself when the text is copied out. */
const features = (text: string) => ({
  calt: false,
  liga: false,
  ccmp: false,
  tnum: /^\d+$/.test(text),
});

interface Letter {
  glyph: Glyph;
  width: number;
  isDigit: boolean;
}

/**
 * A font that is parsed once and shapes each letter and each kerning pair once. Shaping whole
 * words is most of pdfkit's time, and Latin and Cyrillic need no more than pairs.
 */
class Typeface {
  private readonly letters = new LRUCache<string, Letter>({ max: 5_000 });
  private readonly pairs = new LRUCache<number, number>({ max: 50_000 });
  /** What pdfkit is given: the parsed font with our `layout`. */
  readonly embeddable: Font;

  constructor(private readonly font: Font) {
    this.embeddable = Object.create(font, {
      layout: { value: (text: string) => this.layout(text) },
    });
  }

  /** The width at a size of 1 point. */
  widthOf(text: string): number {
    let width = 0;
    this.walk(text, (letter, kerning) => (width += letter.width + kerning));
    return width / this.font.unitsPerEm;
  }

  private layout(text: string) {
    const glyphs: Glyph[] = [];
    const positions: { xAdvance: number; xOffset: number; yOffset: number }[] = [];
    this.walk(text, ({ glyph, width }, kerning) => {
      const previous = positions.at(-1);
      if (previous) previous.xAdvance += kerning;
      glyphs.push(glyph);
      positions.push({ xAdvance: width, xOffset: 0, yOffset: 0 });
    });
    return {
      glyphs,
      positions,
      // A getter, because pdfkit scales the positions in place before it asks.
      get advanceWidth() {
        return positions.reduce((total, one) => total + one.xAdvance, 0);
      },
    };
  }

  private walk(text: string, visit: (letter: Letter, kerning: number) => void) {
    let previous: Letter | undefined;
    for (const sign of text) {
      const letter = this.letter(sign);
      visit(letter, previous ? this.kerning(previous, letter) : 0);
      previous = letter;
    }
  }

  private letter(sign: string): Letter {
    let letter = this.letters.get(sign);
    if (!letter) {
      const [glyph] = this.font.layout(sign, features(sign)).glyphs;
      letter = glyph?.id
        ? { glyph, width: glyph.advanceWidth, isDigit: /\d/.test(sign) }
        : this.letter(MISSING);
      this.letters.set(sign, letter);
    }
    return letter;
  }

  private kerning(left: Letter, right: Letter): number {
    // Figures must line up in columns, and pdfkit shapes nothing across a space.
    if (left.isDigit || right.isDigit || left.glyph.codePoints[0] === 0x20) return 0;
    const key = left.glyph.id * 0x10000 + right.glyph.id;
    let kerning = this.pairs.get(key);
    if (kerning === undefined) {
      const pair = String.fromCodePoint(...left.glyph.codePoints, ...right.glyph.codePoints);
      const { glyphs, positions } = this.font.layout(pair, features(pair));
      kerning = glyphs.length === 2 && positions[0] ? positions[0].xAdvance - left.width : 0;
      this.pairs.set(key, kerning);
    }
    return kerning;
  }
}

const loaded: Partial<Record<Weight, Typeface>> = {};

export const typeface = (weight: Weight): Typeface =>
  (loaded[weight] ??= new Typeface(
    create(readFileSync(createRequire(import.meta.url).resolve(FILES[weight]))) as Font,
  ));
