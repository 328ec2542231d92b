import { fold } from '@haler/core';

/** Text beside its lower-case twin without diacritics. The two have the same length. */
export interface Passage {
  text: string;
  plain: string;
}

export const passage = (text: string): Passage => ({
  text,
  plain: text.replace(/[A-Z\u00c0-\u024f]/g, letter => fold(letter).charAt(0)),
});

/** Evens out what PDFs and typists do to text, and keeps its lines and columns. */
export const tidy = (text: string) =>
  text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/\f/g, '\n')
    .replace(/\t/g, '   ')
    .replace(/\u00ad\n?|[\u200b\ufeff]/g, '')
    .replace(/[^\S\n]/g, ' ')
    // Offices space out the words that matter: "v y z ý v á".
    .replace(/(?<![\p{L}\d.])\p{L}(?: \p{L}){3,}(?![\p{L}\d])/gu, word => word.replace(/ /g, ''))
    .replace(/(\p{Ll})-\n *(?!li\b)(?=\p{Ll})/gu, '$1')
    .replace(/^ *(?:stran(?:a|ka)|stránka) \d+(?: ?(?:z|\/|\(celkem) ?\d+\)?)? *\n/gim, '');

const ABBREVIATION =
  /(?:^|[ (.])(?:\p{L}|sb|odst|pism|zn|sp|cj|tj|tzn|tzv|napr|popr|prip|resp|ust|zak|ing|mgr|bc|judr|mudr|phdr|hl|ul|nam|tel|ev|vc|max|min|parc|reg|spol|kal|prac|cl|[ivx]+|\d{1,2})\.$/u;
const SALUTATION = /^Vážen.{1,50},$/;
/** Longer runs are cut, which keeps the rules' time in step with the text's length. */
const PIECES = /.{1,1000}(?= |$)|\S{1,1000}/gs;
const SHORT_LINE = 45;
const ITEM = /^(?:[IVX]+\.|\d{1,2}[.)]|[a-z]\)|[-–•]) +\p{Lu}/u;
const LABEL = /^\p{Lu}[\p{L}. ()]{1,30}:/u;

/** Whether a line starts something new, rather than carrying on a wrapped sentence. */
function startsBlock(previous: string, line: string): boolean {
  if (SALUTATION.test(previous) || ITEM.test(line) || LABEL.test(line)) return true;
  const opens = /^\p{Lu}/u.test(line);
  return (
    opens && !previous.endsWith(',') && (previous.length < SHORT_LINE || / {3}/.test(previous))
  );
}

function blocksOf(text: string): string[] {
  const blocks: string[][] = [];
  let previous = '';
  let afterGap = false;
  for (const line of text.split('\n').map(one => one.trim())) {
    if (line === '') {
      afterGap = true;
      continue;
    }
    const carriesOn = afterGap
      ? !/[.!?]$/.test(previous) &&
        !SALUTATION.test(previous) &&
        /^[\p{Ll}\d]/u.test(line) &&
        !ITEM.test(line)
      : !startsBlock(previous, line);
    if (carriesOn && blocks.length > 0) blocks.at(-1)?.push(line);
    else blocks.push([line]);
    previous = line;
    afterGap = false;
  }
  return blocks.map(lines => lines.join(' ').replace(/ +/g, ' '));
}

function splitBlock(block: string): string[] {
  const { plain } = passage(block);
  const sentences: string[] = [];
  let start = 0;
  for (const { index } of block.matchAll(/[.!?] (?=[„(]?\p{Lu})/gu)) {
    if (ABBREVIATION.test(plain.slice(Math.max(0, index - 8), index + 1))) continue;
    sentences.push(block.slice(start, index + 1));
    start = index + 2;
  }
  return [...sentences, block.slice(start)];
}

/** The sentences, headings and table rows of tidied text, in order. */
export const sentencesOf = (text: string): Passage[] =>
  blocksOf(text)
    .flatMap(splitBlock)
    .flatMap(sentence => sentence.match(PIECES) ?? [])
    .map(passage);

/** Joins pieces of a pattern, so that a long rule can be written and named in parts. */
export const anyOf = (...patterns: string[]) => new RegExp(patterns.join('|'));
