// The top of a letter: who wrote it, when, and under which numbers.
import { type Day } from '@haler/core';
import { findDates } from './spans';
import { passage, type Passage } from './text';

const REFERENCE = /(?<![\w.])(?:c\. ?j\b\.?|cj\b\.?|cislo jednaci|c\. ?jednaci|jednaci cislo)/g;
const OUR_MARK = /\bnase (?:znacka|zn\b\.?)/g;
const FILE_MARK = /(?<![\w.])(?:sp(?:is)?\. ?zn(?:acka|\b\.?)|spisova znacka)/g;
const NEXT_LABEL =
  / {2,}|[,;|]| (?:vyrizuje|ze dne|datum|dne|sp\. ?zn|spisova|c\. ?j\b|ve? [a-z ]+ (?:dne|\d)|\d{1,2}\. ?\d{1,2}\. ?20\d\d|tel\b)/;
const HEADING_LINES = 40;
const LONGEST_LINE = 300;
const LONGEST_REFERENCE = 50;

function valueAt({ text, plain }: Passage, from: number): string | null {
  const start =
    from + (/^(?: ?[(/][a-z. ]{3,20}\)?)?[ :.)]*/.exec(plain.slice(from))?.[0].length ?? 0);
  const length = plain.slice(start).search(NEXT_LABEL);
  const words = text
    .slice(start, length < 0 ? undefined : start + length)
    .trim()
    .split(' ');
  // A reference is figures, capitals and a court's short register marks such as "Nc".
  const prose = words.findIndex(word => /^\p{L}?\p{Ll}{4,}:?$|^\p{Ll}+$/u.test(word));
  const value = (prose < 0 ? words : words.slice(0, prose)).join(' ').replace(/[.)]$/, '');
  return /\d/.test(value) && value.length <= LONGEST_REFERENCE ? value : null;
}

/** In a row of labels, the value stands in the same column of the next line. */
function valueBelow(below: Passage | undefined, column: number): string | null {
  if (!below) return null;
  const cells = [...below.text.matchAll(/\S+(?: \S+)*/g)];
  const cell = cells.find(
    ({ index, 0: text }) => index <= column + 8 && index + text.length > column,
  );
  return cell ? valueAt(below, cell.index) : null;
}

/** The value of a label that stands by itself. One inside a sentence quotes another letter. */
function labelled(lines: readonly Passage[], label: RegExp): string | null {
  for (const [row, line] of lines.entries()) {
    for (const match of line.plain.matchAll(label)) {
      const lead = line.plain.slice(0, match.index).split(/ {2,}/).at(-1) ?? '';
      const end = match.index + match[0].length;
      if (/\b(?:vase|vas|vasemu|vasi)\b[^:]*$/.test(lead)) continue;
      const previous = lines[row - 1]?.text.trim() ?? '';
      const isWrapped =
        previous.length > 55 && /[\p{Ll},]$/u.test(previous) && /^\p{Ll}/u.test(line.text.trim());
      const standsAlone = /^ *(?:nase(?: znacka)? ?[(/]?)? *$/.test(lead) && !isWrapped;
      const followsDate =
        lead.length < 50 &&
        /^ *(?:v[e]? \D{2,30}|datum:? |\w+, )?\d.*20\d\d ?[,;|–-]? *$|[|;] *$/.test(lead) &&
        !isWrapped;
      if (!standsAlone && !followsDate && line.plain[end] !== ':') continue;
      const value = valueAt(line, end) ?? valueBelow(lines[row + 1], match.index);
      if (value) return value;
    }
  }
  return null;
}

const OFFICE =
  /urad|\bsoud\b|sprava\b|pojistovna|magistrat|inspek|ministerstvo|reditelstvi|policie|stanice|exekutor|kancelar/;
const DATE_LINE =
  /^ *$|, (?:dne|vydan[ao]?) $|(?:^ *| {2})(?:v[e]? [a-z. \d-]{3,35},? (?:dne:? )?|datum(?: vydani| vyhotoveni)?:? *|dne: *|[a-z]{3,}(?: [a-z]+){0,2}(?: \d)?,? (?:dne )?)$/;

export function readHeading(text: string, arrived: Day) {
  const lines = text.split('\n').map(line => passage(line.slice(0, LONGEST_LINE)));
  const top = lines.slice(0, HEADING_LINES);
  const office = top.find(({ plain }) => OFFICE.test(plain) && !/\bc\. ?j\b/.test(plain));
  const dates = lines.flatMap(({ plain }) =>
    findDates(plain, arrived).filter(({ start, end, value }) => {
      const lead = plain.slice(0, start);
      return (
        value <= arrived &&
        DATE_LINE.test(lead) &&
        !/\b(?:ze|ke|do|od)\b/.test(lead.split('  ').at(-1) ?? '') &&
        /^(?: *$| {2}|, c\. ?j)/.test(plain.slice(end))
      );
    }),
  );
  return {
    sender:
      office?.text
        .trim()
        .split(/ {2,}|,| [|–] | rozhodl| jako /)[0]
        ?.slice(0, 200) ?? null,
    reference: labelled(lines, REFERENCE) ?? labelled(top, OUR_MARK),
    fileMark: labelled(top, FILE_MARK),
    written:
      dates
        .map(date => date.value)
        .sort()
        .at(-1) ?? null,
  };
}
