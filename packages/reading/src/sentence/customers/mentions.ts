import { numeralAt } from '../numbers';
import type { Span } from '../phrases';
import type { Scan } from '../scan';
import { WORDS } from '../words';
import { FIT, isJoiner, type Directory, type Entry } from './directory';
import { legalFormAt, type Places } from './places';

const MOST_NAMESAKES = 40;

/** A stretch of the sentence that may mean a saved customer. */
export interface Mention extends Span {
  id: string;
  /** How many of the name's words were said. */
  said: number;
  whole: boolean;
  /** The name's last word, such as a surname, is among them. */
  hasLastWord?: boolean;
  /** The name has a legal form, and its first word is among them. */
  isBrand?: boolean;
  /** The mean fit of those words. */
  fit: number;
  /** Null where no legal form was said. */
  sameLegalForm: boolean | null;
}

/** "Studio fifty four", which dictation writes for Studio 54. */
function spokenDigitsEnd(scan: Scan, start: number, digits: string): number | null {
  let value = 0;
  for (let word = scan.at(WORDS.number, start); word;) {
    value += Number(word.value);
    if (String(value) === digits) return word.end;
    word = scan.at(WORDS.number, word.end + (scan.isSign(word.end, '-') ? 1 : 0));
  }
  return null;
}

function withLegalForm(
  scan: Scan,
  entry: Entry,
  mention: Omit<Mention, 'id' | 'sameLegalForm'>,
): Mention {
  const place = mention.end;
  const form = legalFormAt(scan, place);
  const said =
    form &&
    scan.tokens
      .slice(form.start, form.end)
      .map(token => token.key)
      .join('');
  const bare = entry.legalForm === 'as' && scan.free(place)?.key === 'as';
  return {
    ...mention,
    id: entry.id,
    end: bare ? place + 1 : said && form ? form.end : mention.end,
    sameLegalForm:
      said && entry.legalForm && /^[a-z]/.test(said)
        ? said.endsWith(entry.legalForm) || entry.legalForm.endsWith(said)
        : null,
  };
}

/** Follows a name's words from `start`, in any order: "Dvořák Petr". */
function follow(
  scan: Scan,
  entry: Entry,
  start: number,
  fitsAt: (i: number) => Map<string, number>,
) {
  const left = [...entry.words];
  let end = start;
  let total = 0;
  for (let i = start; left.length > 0 && scan.free(i); i++) {
    const fits = left.map(word => fitsAt(i).get(word) ?? 0);
    const fit = Math.max(...fits);
    const digits = left.findIndex(word => /^\d+$/.test(word) && spokenDigitsEnd(scan, i, word));
    if (fit > 0) left.splice(fits.indexOf(fit), 1);
    else if (digits >= 0)
      i = (spokenDigitsEnd(scan, i, left.splice(digits, 1)[0] ?? '') ?? i + 1) - 1;
    else if (isJoiner(scan.tokens[i]?.key ?? '') && i === end) continue;
    else break;
    total += fit || FIT.sound;
    end = i + 1;
  }
  const said = entry.words.length - left.length;
  return withLegalForm(scan, entry, {
    start,
    end,
    said,
    whole: left.length === 0,
    hasLastWord: left.at(-1) !== entry.words.at(-1),
    isBrand: entry.legalForm !== '' && left[0] !== entry.words[0],
    fit: total / said,
  });
}

/** Hundreds may be called "Studio …", so the words that follow pick among them. */
function entriesWith(
  directory: Directory,
  word: string,
  following: () => string[],
  typedNext: () => string[],
): Entry[] {
  const entries = directory.withWord(word);
  if (entries.length <= MOST_NAMESAKES) return entries;
  const rarer = following().filter(next => directory.withWord(next).length < entries.length);
  const narrowed = rarer.flatMap(next =>
    directory.withWord(next).filter(entry => entry.words.includes(word)),
  );
  // However common each of its words is, a name that was typed in full is among them.
  const next = typedNext();
  const inFull = next
    .flatMap((_, at) => directory.withWholeName(word + next.slice(0, at + 1).join('')))
    .filter(entry => entry.words.includes(word));
  return [
    ...directory.withWholeName(word),
    ...inFull,
    ...narrowed.slice(0, MOST_NAMESAKES),
    ...entries.slice(0, 3),
  ];
}

/** Every way in which the text may name a saved customer. */
export function findMentions(scan: Scan, directory: Directory, places: Places): Mention[] {
  const known = new Map<string, Map<string, number>>();
  const fitsAt = (i: number) => {
    const key = scan.free(i)?.key ?? '';
    const fits = known.get(key) ?? directory.wordsLike(key);
    known.set(key, fits);
    return fits;
  };
  const mentions: Mention[] = [];
  scan.tokens.forEach((token, start) => {
    if (!scan.free(start) || token.kind === 'sign') return;
    const plain = places.isPlain(start);
    const words = plain ? [...fitsAt(start).keys()] : [token.key];
    const entries = new Set(
      words.flatMap(word =>
        entriesWith(
          directory,
          word,
          () => [1, 2].flatMap(n => [...fitsAt(start + n).keys()]),
          () =>
            scan.tokens
              .slice(start + 1, start + 6)
              .map(one => one.key)
              .filter(key => !isJoiner(key)),
        ),
      ),
    );
    for (const entry of entries) {
      const mention = follow(scan, entry, start, fitsAt);
      // A word of the grammar or a number names nobody alone, unless it is the whole name.
      const stands =
        plain ||
        (mention.said > 1 && entry.words[0] === token.key) ||
        (mention.whole && token.capital && start > 0);
      if (stands) mentions.push(mention);
    }

    let joined = '';
    for (let end = start + 1; end <= start + 3 && !scan.isBreak(end - 1); end++) {
      joined += scan.tokens[end - 1]?.key ?? '';
      if (joined.length < 5 || numeralAt(scan, start)) continue;
      for (const entry of directory.withWholeName(joined)) {
        if (entry.words.length === end - start) continue;
        mentions.push(
          withLegalForm(scan, entry, {
            start,
            end,
            said: entry.words.length,
            whole: true,
            fit: FIT.sound,
          }),
        );
      }
    }
  });
  return mentions;
}
