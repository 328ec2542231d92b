import type { Span } from '../phrases';
import type { Scan } from '../scan';
import { WORDS } from '../words';

const EDGES = [
  WORDS.filler,
  WORDS.article,
  WORDS.and,
  WORDS.to,
  WORDS.for,
  WORDS.about,
  WORDS.link,
  WORDS.currency,
];
const ALONE = [
  ...EDGES,
  WORDS.create,
  WORDS.price,
  WORDS.total,
  WORDS.party,
  WORDS.rate,
  WORDS.times,
  WORDS.due,
];

/** "IT support" and "US visa" keep their first word. */
const isAcronym = (scan: Scan, i: number) =>
  /^\p{Lu}{2}$/u.test(scan.tokens[i]?.text ?? '') && /\p{Ll}/u.test(scan.text);

function trim(scan: Scan, run: Span): Span {
  let { start, end } = run;
  const past = (i: number, lists: typeof ALONE) =>
    scan.tokens[i]?.kind === 'sign' && !scan.isSign(i, '#№')
      ? i + 1
      : isAcronym(scan, i)
        ? i
        : Math.max(i, ...lists.map(list => scan.at<unknown>(list, i)?.end ?? i));
  let i = start;
  while (i < end && past(i, ALONE) > i) i = past(i, ALONE);
  if (i >= end) return { start, end: start };

  // Asking words open only the sentence: later, "new logo" and "draft contract" describe.
  const opening = start === 0 ? [...EDGES, WORDS.create] : EDGES;
  while (start < end && past(start, opening) > start) start = past(start, opening);
  while (end > start) {
    const closes =
      scan.isSign(end - 1, '%') ||
      (scan.isSign(end - 1, ')') && scan.slice({ start, end }).includes('('));
    if (
      closes ||
      isAcronym(scan, end - 1) ||
      (scan.tokens[end - 1]?.glued && scan.tokens[end - 1]?.kind === 'word')
    )
      break;
    const word = EDGES.map(list => scan.before<unknown>(list, end)).find(Boolean);
    if (!word && scan.tokens[end - 1]?.kind !== 'sign') break;
    end = word?.start ?? end - 1;
  }
  return { start, end };
}

/** What is left of a stretch once other rules and the `used` spans have had their words. */
export function describe(scan: Scan, { start, end }: Span, used: readonly Span[] = []): string {
  const isLeft = (i: number) =>
    i < end && scan.free(i) && !used.some(span => i >= span.start && i < span.end);
  const parts: string[] = [];
  for (let i = start; i < end; i++) {
    const from = i;
    while (isLeft(i)) i++;
    if (i > from)
      parts.push(
        scan.slice(trim(scan, { start: from, end: i })).replace(/(?<=\p{L}{3}|\d{3})\.$/u, ''),
      );
  }
  return parts.filter(Boolean).join(' ');
}
