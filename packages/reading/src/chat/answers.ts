import { Directory } from '../sentence';
import { FIT } from '../sentence/customers/directory';
import { numeralAt } from '../sentence/numbers';
import type { Scan } from '../sentence/scan';
import { WORDS } from '../sentence/words';
import { CHAT } from './words';

/** `yes` agrees and `go` also orders; the verbs say what to do. */
export type Answer =
  'yes' | 'go' | 'issue' | 'send' | 'save' | 'cancel' | 'no' | 'wait' | 'thanks' | 'greeting';

/** Any doubt outweighs any agreement in the same message. */
const PRECEDENCE: Answer[] = [
  'cancel',
  'wait',
  'no',
  'send',
  'issue',
  'save',
  'go',
  'yes',
  'thanks',
  'greeting',
];
const AGREEING: Answer[] = ['send', 'issue', 'save', 'go', 'yes'];

/** A message that holds nothing but an answer. "Yes, but 2,500" is none, and nor is "yes?". */
export function readAnswer(whole: Scan): Answer | null {
  const scan = whole.fork();
  const said = new Set<string>(scan.takeAll(CHAT.answer).map(word => word.value));
  // The Czech "no" is "well": "no tak jo".
  if (scan.language === 'cs' && said.size === 0 && scan.rest().every(token => token.key === 'no'))
    said.add('no');
  // "Issue this invoice", "zruš tu fakturu": a verb may name what it acts on.
  if (['issue', 'send', 'save', 'cancel', 'go'].some(verb => said.has(verb)))
    scan.takeAll(CHAT.thisOne);
  const last = scan.takeAll(CHAT.glue).at(-1);
  if (scan.rest().length > 0 || whole.tokens.length === 0) return null;
  if (said.has('keepUnsent')) {
    said.delete('send');
    if (!AGREEING.some(answer => said.has(answer))) return 'no';
  }
  const answer = PRECEDENCE.find(one => said.has(one)) ?? null;
  const trailsOff =
    last?.end === whole.tokens.findLastIndex(token => token.kind !== 'sign') + 1 &&
    whole.fork(last).first(CHAT.but) !== null;
  // "Is it ok" asks even without its question mark.
  const asks =
    whole.at(WORDS.question, 0) && !whole.at(WORDS.filler, 0) && !whole.at(CHAT.answer, 0);
  const unsure = whole.tokens.some(token => token.key === '?') || asks || trailsOff;
  return answer && unsure && AGREEING.includes(answer) ? 'wait' : answer;
}

/** "Ok, thanks" may only take note of what the bot said. */
export const onlyAcknowledges = (scan: Scan) =>
  scan
    .all(CHAT.answer)
    .every(
      word =>
        word.value === 'thanks' || scan.at(CHAT.acknowledgement, word.start)?.end === word.end,
    );

/** "2", "the second one", "poslední", as an index into a list of `count`. */
export function readPosition(whole: Scan, count: number): number | null {
  const scan = whole.fork();
  const [word] = scan.takeAll(CHAT.position);
  const [numeral] = word ? [] : scan.each(i => numeralAt(scan, i)).slice(-1);
  scan.take(numeral ?? null);
  scan.takeAll<unknown>(CHAT.option, CHAT.glue, CHAT.line, WORDS.filler, WORDS.ordinalEnding);
  const position = Number(word?.value ?? numeral?.value);
  if (scan.rest().length > 0 || !Number.isInteger(position) || position === 0 || position > count)
    return null;
  return position < 0 ? count - 1 : position - 1;
}

/** Which of the labels the free words name best; null if none does, or several do. */
export function readLabel(scan: Scan, labels: readonly string[]): number | null {
  const directory = new Directory(labels.map((name, i) => ({ id: String(i), name })));
  const scores = labels.map(() => 0);
  for (const { key } of scan.rest()) {
    const fits = labels.map(() => 0);
    for (const [word, fit] of directory.wordsLike(key)) {
      if (fit === FIT.prefix && key.length < 4) continue;
      for (const { id } of directory.withWord(word))
        fits[Number(id)] = Math.max(fits[Number(id)] ?? 0, fit);
    }
    // "Nord" again does not choose between Nord Corp and Nordic Trade.
    if (labels.length > 1 && fits.every(fit => fit > 0)) continue;
    fits.forEach((fit, i) => (scores[i] = (scores[i] ?? 0) + fit));
  }
  const best = Math.max(...scores);
  return best > 0 && scores.filter(score => score === best).length === 1
    ? scores.indexOf(best)
    : null;
}
