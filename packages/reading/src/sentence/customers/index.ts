import { hasValidIcoCheckDigit, normalizeIco } from '@haler/core';
import { numeralAt } from '../numbers';
import type { Span } from '../phrases';
import { retractionBefore } from '../retractions';
import type { Scan } from '../scan';
import { WORDS } from '../words';
import { FIT, type Directory } from './directory';
import { findMentions, type Mention } from './mentions';
import { findNameRun, type NameRun } from './new-name';
import { PLACE, Places } from './places';
import { isCyrillic } from './sounds';

export { Directory, type KnownCustomer } from './directory';

export interface CustomerReading {
  id: string | null;
  /** Saved customers that may be meant, when none is certain. */
  candidates: string[];
  ico: string | null;
  /** As written, when it is not a saved customer. */
  name: string | null;
  doubtful: boolean;
}

export const NOBODY: CustomerReading = {
  id: null,
  candidates: [],
  ico: null,
  name: null,
  doubtful: false,
};
const MOST_CANDIDATES = 6;

/** "IČO 270 74 358", or eight bare digits with the right check digit. */
export function takeIco(scan: Scan): string | null {
  const [found] = scan.each(start => {
    const marker = scan.at(WORDS.ico, start);
    const party = marker ?? scan.at(WORDS.party, start);
    let end = party ? party.end + (scan.isSign(party.end, ':#№') ? 1 : 0) : start;
    let digits = '';
    while (
      /^\d+$/.test(scan.free(end)?.text ?? '') &&
      digits.length + (scan.free(end)?.text.length ?? 0) <= 8
    ) {
      digits += scan.tokens[end++]?.text;
      if (!marker) break;
    }
    const bare =
      digits.length === 8 &&
      (party ??
        (hasValidIcoCheckDigit(digits) &&
          !scan.at(WORDS.currency, end) &&
          !scan.before(WORDS.label, start)));
    return (marker && digits.length >= 6) || bare ? { start, end, digits } : null;
  });
  if (!found) return null;
  const start = scan.skipBack(
    found.start,
    WORDS.party,
    WORDS.to,
    WORDS.for,
    WORDS.link,
    WORDS.article,
  );
  return normalizeIco(scan.take({ ...found, start }).digits);
}

const overlap = (a: Span, b: Span) => a.start < b.end && b.start < a.end;

function rank(scan: Scan, places: Places, mention: Mention): number {
  const { start, end, said, whole, fit } = mention;
  const place = places.weigh(start);
  const capital = scan.tokens[start]?.capital === true && start > 0;
  const bounded = !places.isPlain(end) && !places.isPlain(start - 1);
  if (said === 1 && mention.sameLegalForm === null) {
    // One word is a weak sign: it may as well describe the work.
    const common = scan.at(WORDS.commonName, start) !== null;
    const loose = fit < FIT.sound;
    const length = scan.tokens[start]?.key.length ?? 0;
    const support = place + (capital ? 1.5 : 0) + (bounded ? 0.5 : 0) + (whole ? 1 : 0);
    if (support < 1 + (common ? 2.5 : 0) + (loose ? (length < 5 ? 2.5 : 1.5) : 0)) return -Infinity;
  }
  return (
    said * fit * 2 +
    (whole ? 2 : 0) +
    place +
    (capital ? 0.5 : 0) +
    (mention.sameLegalForm ? 0.5 : 0)
  );
}

/** Other customers whom the same words fit about as well. */
function rivalsOf(scan: Scan, best: Mention, mentions: Mention[]): string[] {
  const asGood = (other: Mention) => {
    if (best.sameLegalForm && other.sameLegalForm === false) return false;
    if (other.fit === FIT.wife) return scan.before(WORDS.woman, best.start) !== null;
    if (best.whole) return other.whole && other.fit > best.fit - 0.04;
    return (
      other.fit === FIT.prefix || other.fit > best.fit - (scan.language === 'en' ? 0.04 : 0.12)
    );
  };
  const rivals = mentions.filter(
    other => other.start <= best.start && other.end >= best.end && asGood(other),
  );
  return [...new Set([best, ...rivals].map(mention => mention.id))].slice(0, MOST_CANDIDATES);
}

/** "Petr Svoboda" is not Petr Dvořák, though one word fits. */
function namesSomebodyElse(scan: Scan, run: NameRun, best: Mention): boolean {
  if (!overlap(run, best)) return run.marked && !best.whole && run.weight > PLACE.named;
  // In lower case, the words after a surname describe the work: "kučera výměna pneu".
  if (!run.marked && best.hasLastWord && run.start === best.start) return false;
  // So do those after a firm's own word, unless they could end a name: "Steinhof racking".
  const isOwnWord = best.isBrand && best.fit >= FIT.sound && !isCommon(scan, best);
  if (
    !run.marked &&
    isOwnWord &&
    run.start === best.start &&
    scan.tokens[best.start]?.capital &&
    !isCommon(scan, { start: best.end, end: run.end })
  )
    return false;
  const extra = scan.tokens.filter(
    (token, i) =>
      i >= run.start && i < run.end && (i < best.start || i >= best.end) && token.kind === 'word',
  );
  if (best.whole)
    return (
      extra.length > 0 &&
      run.marked &&
      scan.before(WORDS.legalForm, run.end) !== null &&
      best.sameLegalForm === null &&
      extra.some(token => token.key.length > 4)
    );
  return extra.some(
    token => token.key.length > 1 && !(run.marked && /^\p{Lu}+$/u.test(token.text)),
  );
}

/** In "Müller GmbH in Berlin" the town belongs to the customer, and to no line. */
function afterTown(scan: Scan, places: Places, end: number): number {
  const town = scan.at(WORDS.located, end)?.end;
  if (town === undefined || !scan.free(town)?.capital || !places.isPlain(town)) return end;
  return (scan.at(WORDS.month, town) ?? scan.at(WORDS.language, town)) ? end : town + 1;
}

/** Takes the name that was taken back in "Nord Corp, sorry, Nordic Trade". */
function withoutRetracted(scan: Scan, mentions: Mention[]): Mention[] {
  for (const { start, whole, fit } of mentions) {
    const retraction = whole || fit === FIT.exact ? retractionBefore(scan, start) : null;
    if (!retraction) continue;
    const end = retraction.start - (scan.isSign(retraction.start - 1, ',-') ? 1 : 0);
    const earlier = mentions.find(other => other.end === end && other.fit >= FIT.sound);
    if (earlier) scan.take({ start: earlier.start, end: start });
  }
  return mentions.filter(mention => scan.free(mention.start));
}

/** Takes the customer: a saved one, a choice among saved ones, or a new name or IČO. */
export function takeCustomer(
  scan: Scan,
  directory: Directory,
  types: readonly Span[] = [],
): CustomerReading {
  const ico = takeIco(scan);
  const places = new Places(scan, types);
  const takeName = (span: Span) =>
    scan.take({
      start: places.leadOf(span.start),
      end: afterTown(scan, places, span.end + (scan.isSign(span.end, '"“”»') ? 1 : 0)),
    });
  const mentions = withoutRetracted(scan, findMentions(scan, directory, places));
  const run = findNameRun(scan, places);
  const ranked = mentions
    .filter(
      mention => !types.some(type => overlap(type, mention)) || (mention.whole && mention.said > 1),
    )
    .map(mention => ({ ...mention, rank: rank(scan, places, mention) }))
    .filter(mention => mention.rank > -Infinity)
    .sort((a, b) => b.rank - a.rank || b.end - a.end);
  const [best] = ranked;
  const newName = (name: NameRun) => {
    const written = scan.slice(name);
    takeName(name);
    return scan.before(WORDS.legalForm, name.end) || /\.\p{L}\.$/u.test(written)
      ? written
      : written.replace(/\.$/, '');
  };

  if (ico) {
    const name = best?.whole
      ? takeName(best) && scan.slice(best)
      : run?.marked
        ? newName(run)
        : null;
    const id = directory.withIco(ico);
    return {
      ...NOBODY,
      ico,
      id,
      name: id ? null : name,
      candidates: !id && best?.whole ? [best.id] : [],
      doubtful: !hasValidIcoCheckDigit(ico) && !id,
    };
  }
  if (!best) return run ? { ...NOBODY, name: newName(run), doubtful: true } : NOBODY;

  const candidates = rivalsOf(scan, best, mentions);
  const place = places.weigh(best.start);
  const displaced =
    run && !overlap(run, best) && run.marked && run.weight > PLACE.named && place < PLACE.likely;
  if (run && (displaced || namesSomebodyElse(scan, run, best))) {
    return {
      ...NOBODY,
      name: newName(run),
      candidates: overlap(run, best) ? candidates : [],
      doubtful: true,
    };
  }
  // "Müller Bau 900 for pipes": the work is described elsewhere, so "Bau" may belong to the name.
  const runsOn =
    run !== null &&
    overlap(run, best) &&
    run.end > best.end &&
    (run.marked || !best.whole) &&
    places.hasPlainOutside(run);
  takeName(best);
  if (candidates.length > 1)
    return { ...NOBODY, candidates, name: scan.slice(best), doubtful: true };
  const another = ranked.some(
    other =>
      other.whole &&
      !overlap(other, best) &&
      other.id !== best.id &&
      (other.said > 1 || other.rank > best.rank - 1),
  );
  // "…and Oakwood 3,000 for flyers" may be a second invoice.
  const hasSecond = mentions.some(
    ({ id, fit, start, end }) =>
      id !== best.id &&
      fit >= FIT.declined &&
      scan.free(start)?.capital &&
      (scan.isSign(start - 1, ',;\n') || scan.before(WORDS.and, start)) &&
      numeralAt(scan, end) &&
      !isCommon(scan, { start, end }),
  );
  // A first name is not enough before what may be another surname: "Eva Price", "Eva's husband".
  const next = scan.free(best.end);
  const mayBeNamesake =
    !best.whole &&
    !best.hasLastWord &&
    !best.isBrand &&
    (/['’]s$/.test(scan.slice(best)) ||
      (next?.kind === 'word' && /^\p{Lu}\p{Ll}/u.test(next.text)));
  // In "5,000 for roofing" the word may as well describe the work.
  const mayDescribe = !scan.tokens[best.start]?.capital && place <= PLACE.open;
  // Miller may be Müller or somebody else; in another alphabet, spelling is by ear anyway.
  const isOneSlip = best.said === 1 && best.fit < FIT.sound && !isCyrillic(scan.slice(best));
  const weak =
    !best.whole &&
    (best.fit < FIT.sound || (best.said === 1 && (mayDescribe || isCommon(scan, best))));
  return {
    ...NOBODY,
    id: best.id,
    doubtful:
      another ||
      hasSecond ||
      mayBeNamesake ||
      runsOn ||
      isOneSlip ||
      Boolean(weak) ||
      best.sameLegalForm === false ||
      best.fit < FIT.skeleton,
  };
}

const isCommon = (scan: Scan, { start }: Span) =>
  WORDS.commonName.match(
    i => (i === 0 ? (scan.tokens[start]?.key ?? null) : null),
    0,
    scan.language,
  ) !== null;
