import { parseAmount, type Minor } from '@haler/core';
import { anyOf, type Passage } from './text';

const FIGURE = '(?<![\\d,./-])(\\d{1,3}(?:[ .]\\d{3}){1,3}|\\d{1,10})(,\\d{1,2}|[,.] ?[-–]{1,2})?';
// The currency follows the figure, or in older forms comes before it.
const MONEY = new RegExp(
  `${FIGURE} ?(?:kc|czk|korun)\\b|\\b(?:kc|czk):? ${FIGURE}(?![\\d./]\\d|\\d|[\\d ,]*kc)`,
  'g',
);

const THREAT = anyOf(
  '\\baz\\b(?: do)?(?: vyse| castky)? *$|do vyse *$|\\b(?:od|do|nejmene|nejvyse|nad|pod) *$',
  'lze (?:\\w+ ){0,3}ulozit|muze(?:me)? .{0,60}(?:ulozit|ulozen)|hrozi|vystavujete|\\bne\\w+-li\\b|pokud .{0,30}\\bne[a-z]{4,}|v opacnem pripade|\\bjinak\\b|v pripade ne',
);
const NOT_OWED =
  /\b(?:preplat|vratk|vrac|odpoc|uhrazen(?:o|eho|e|ou|ych)\b|zaplacen(?:o|eho|e|ou|ych)\b|jste (?:\w+ )?(?:uhradil|zaplatil)|zaklad|tvrzen[ao]\b|posledni znam|puvodn|predepsano)[^,;]{0,70}$/;
const TOTAL =
  /celk(?:em|ov)|uhrn|dohromady|k uhrade|k zaplaceni|zbyva (?:uhradit|doplatit|zaplatit)/;
const ORDER = /uhra[dz]|zapla[tc]|splatn|uklada|domer|vymer|predepis|dopla[tc]/;
const DEBT = /nedoplat|dluh|dluz|pokut|penale|urcen\w+ castk|poplat|pohledav|urok/;

/** What the reader must pay: the stated total, or the principal when there is none. */
export function findAmount(sentences: readonly Passage[]): { amount: Minor | null; sure: boolean } {
  const candidates = sentences.flatMap(({ plain }) => {
    let previousEnd = 0;
    return [...plain.matchAll(MONEY)].flatMap(match => {
      const before = plain.slice(Math.max(0, match.index - 300), match.index);
      const lead = plain.slice(Math.max(previousEnd, match.index - 120), match.index);
      previousEnd = match.index + match[0].length;
      const amount = parseAmount(
        (match[1] ?? match[3] ?? '') + (match[2] ?? match[4] ?? '').replace(' ', ''),
      );
      if (
        !amount ||
        THREAT.test(before) ||
        (NOT_OWED.test(lead) && !/k uhrade|zbyva|nedoplat/.test(lead))
      )
        return [];
      // In a table's total row, the last column holds the sum.
      const inTotalRow = /^celkem[\d ,.kc]*$/.test(plain) && !/\d/.test(plain.slice(previousEnd));
      const isTotal = inTotalRow || (TOTAL.test(lead) && !/^ ?\d/.test(plain.slice(previousEnd)));
      const isPayable = /k uhrade|k zaplaceni|zbyva/.test(lead) || ORDER.test(before);
      // "Žaloba o zaplacení 40 000 Kč" only names the case.
      const isOrdered = ORDER.test(plain) && !/\bo (?:zaplaceni )?(?:castk[uy] )?$/.test(lead);
      const rank = isTotal ? (isPayable ? 5 : 4) : isOrdered ? 3 : DEBT.test(plain) ? 2 : 1;
      return [{ amount, rank }];
    });
  });
  const [best] = candidates.sort((a, b) => b.rank - a.rank);
  if (!best) return { amount: null, sure: true };
  const rivals = candidates.some(one => one.rank === best.rank && one.amount !== best.amount);
  return { amount: best.amount, sure: best.rank > 1 && !rivals };
}
