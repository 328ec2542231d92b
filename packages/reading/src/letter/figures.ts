// A model rewrites figures as it likes, so they are taken out before it sees the sentence.
import { findSpans, numeralsIn } from './spans';
import { passage } from './text';

// A date, an amount in groups, or any run with a digit in it, such as a reference or an account.
const FIGURE =
  /\d{1,2}\. ?\d{1,2}\. ?\d{4}|\d{1,3}(?:[ \u00a0]\d{3})+(?:,\d+)?(?![\d/])|(?<![\p{L}\d/-])[\p{L}/-]{0,20}\d(?:[\p{L}\d/-]|[.,:](?=\d))*/gu;
const FIRST_MARK = 701;

// prettier-ignore
const UP_TO_NINETEEN = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten', 'eleven',
  'twelve', 'thirteen', 'fourteen', 'fifteen', 'sixteen', 'seventeen', 'eighteen', 'nineteen'];
const TENS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];
const ENGLISH_NUMBER = new RegExp(
  `\\b(?:(${TENS.join('|')})(?:[ -](${UP_TO_NINETEEN.slice(1, 10).join('|')}))?|(${UP_TO_NINETEEN.slice(2).join('|')}))\\b`,
  'g',
);

/** A lone "one" is left out, since it is seldom a count. */
const englishNumbersIn = (text: string) =>
  [...text.toLowerCase().matchAll(ENGLISH_NUMBER)].map(
    ([, tens, units = 'zero', small = units]) =>
      (tens ? 20 + 10 * TENS.indexOf(tens) : 0) + UP_TO_NINETEEN.indexOf(small),
  );

/**
 * Swaps each figure for a short number that models copy. `restore` puts the figures back, and gives
 * null if the model lost, repeated or invented one, or changed a time limit that is written in words.
 */
export function protectFigures(sentence: string) {
  const figures: string[] = [];
  const masked = sentence.replace(FIGURE, figure => String(FIRST_MARK + figures.push(figure) - 1));
  const { plain } = passage(sentence.replace(FIGURE, '#'));
  const limits = findSpans(plain)
    .map(span => span.value.count)
    .filter(count => count > 1);
  const spelledOut = [...numeralsIn(plain), ...limits, ...englishNumbersIn(sentence)];

  function restore(translated: string): string | null {
    const unused = new Set(figures.keys());
    const others: number[] = [];
    const restored = translated.replace(/\d+/g, digits => {
      const index = Number(digits) - FIRST_MARK;
      if (unused.delete(index)) return figures[index] ?? '';
      // "Patnácti" may fairly become "15".
      others.push(Number(digits));
      return digits;
    });
    others.push(...englishNumbersIn(translated));
    const intact =
      others.every(number => spelledOut.includes(number)) &&
      limits.every(count => others.includes(count));
    return intact && unused.size === 0 && restored.trim() !== '' ? restored.trim() : null;
  }
  return { masked, restore };
}
