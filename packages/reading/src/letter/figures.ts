// A model rewrites figures as it likes, so they are taken out before it sees the sentence.
import { numeralsIn } from './spans';
import { passage } from './text';

// A date, an amount in groups, or any run with a digit in it, such as a reference or an account.
const FIGURE =
  /\d{1,2}\. ?\d{1,2}\. ?\d{4}|\d{1,3}(?:[ \u00a0]\d{3})+(?:,\d+)?(?![\d/])|(?<![\p{L}\d/-])[\p{L}/-]{0,20}\d(?:[\p{L}\d/-]|[.,:](?=\d))*/gu;
const FIRST_MARK = 701;

/**
 * Swaps each figure for a short number that models copy. `restore` puts the figures back, and gives
 * null if the model lost, repeated or invented one.
 */
export function protectFigures(sentence: string) {
  const figures: string[] = [];
  const masked = sentence.replace(FIGURE, figure => String(FIRST_MARK + figures.push(figure) - 1));
  const spelledOut = numeralsIn(passage(sentence).plain);

  function restore(translated: string): string | null {
    const unused = new Set(figures.keys());
    let intact = true;
    const restored = translated.replace(/\d+/g, digits => {
      const index = Number(digits) - FIRST_MARK;
      if (unused.delete(index)) return figures[index] ?? '';
      // "Patnácti" may fairly become "15".
      intact &&= spelledOut.includes(Number(digits));
      return digits;
    });
    return intact && unused.size === 0 && restored.trim() !== '' ? restored.trim() : null;
  }
  return { masked, restore };
}
