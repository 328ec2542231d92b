import type { Span } from '../phrases';
import type { Scan } from '../scan';
import { WORDS } from '../words';
import { isJoiner } from './directory';
import { legalFormAt, PLACE, type Places } from './places';

/** Words that look like somebody's name, saved or not. */
export interface NameRun extends Span {
  weight: number;
  /** It is capitalised, quoted or has a legal form. */
  marked: boolean;
}

function runFrom(scan: Scan, places: Places, start: number): NameRun | null {
  const first = scan.free(start);
  if (first?.kind !== 'word') return null;
  const weight = places.weigh(start);
  if (scan.isSign(start - 1, '"„“«')) {
    const close = scan.tokens.findIndex((_, i) => i > start && scan.isSign(i, '"“”»'));
    if (close > 0 && weight >= PLACE.likely)
      return { start, end: close, weight: weight + 1, marked: true };
  }
  // In a sentence of capitals, or as its first word, a capital says nothing.
  const shouting = !/\p{Ll}/u.test(scan.text);
  const capitalAt = (i: number) =>
    !shouting && scan.free(i)?.capital === true && !scan.at(WORDS.month, i);
  const nameWordAt = (i: number) =>
    places.isPlain(i) ||
    (capitalAt(i) &&
      i > 0 &&
      /\p{Ll}/u.test(scan.tokens[i]?.text ?? '') &&
      places.isPlain(i + 1) &&
      capitalAt(i + 1) &&
      !scan.at(WORDS.party, i) &&
      !scan.at(WORDS.type, i) &&
      !scan.at(WORDS.to, i) &&
      !scan.at(WORDS.for, i));
  if (!nameWordAt(start)) return null;

  let end = start + 1;
  let capitalEnd = capitalAt(start) ? end : start;
  while (end < start + 8) {
    const form = legalFormAt(scan, end);
    if (form) {
      return { start, end: form.end, weight: weight + 2, marked: true };
    }
    const next = scan.free(end);
    if (
      !next ||
      (scan.tokens[end - 1]?.dot && (scan.tokens[end - 1]?.key.length ?? 0) > 2 && !next.glued)
    )
      break;
    const joined =
      isJoiner(next.key) &&
      (next.key === '&' ||
        next.glued ||
        next.capital ||
        (capitalEnd === end && capitalAt(end + 1) && next.key !== '-' && next.key !== 'na'));
    // "Garage 21 4000": a small number before the price still belongs to the name.
    const numbered =
      next.kind === 'number' &&
      (next.glued ||
        (/^\d{1,3}$/.test(next.text) &&
          (/^\d{4}|[.,]\d{3}/.test(scan.free(end + 1)?.text ?? '') ||
            scan.at(WORDS.legalForm, end + 1))));
    const step = joined && nameWordAt(end + 1) ? 2 : nameWordAt(end) || numbered ? 1 : 0;
    if (step === 0) break;
    if (capitalEnd === end && (numbered || capitalAt(end + step - 1) || next.glued))
      capitalEnd = end + step;
    end += step;
  }

  const described = places.hasPlainOutside({ start, end });
  if (capitalEnd > start + (start === 0 ? 1 : 0)) {
    const whole =
      described &&
      weight >= PLACE.likely &&
      end - capitalEnd <= 2 &&
      !scan.at(WORDS.month, capitalEnd) &&
      scan.at(WORDS.commonName, start);
    return { start, end: whole ? end : capitalEnd, weight: weight + 1, marked: true };
  }
  const addressed = scan.at(WORDS.to, places.leadOf(start)) ?? scan.before(WORDS.party, start);
  if (described && weight >= PLACE.likely) return { start, end, weight, marked: false };
  if (!addressed) return null;
  return { start, end: Math.min(end, start + 2), weight, marked: false };
}

/** The likeliest name in the text, judged by its place and its spelling alone. */
export function findNameRun(scan: Scan, places: Places): NameRun | null {
  const runs = scan
    .each(i => runFrom(scan, places, i))
    .filter(
      run =>
        run.weight > PLACE.likely ||
        (run.weight === PLACE.likely && (places.hasPlainOutside(run) || run.end - run.start > 1)),
    );
  return runs.reduce<NameRun | null>(
    (best, run) => (best && best.weight >= run.weight ? best : run),
    null,
  );
}
