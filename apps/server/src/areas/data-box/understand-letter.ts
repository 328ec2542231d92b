import type { StoredFile } from '@haler/contract/files';
import { MAX_LETTER_LENGTH, readLetter, type LetterReading } from '@haler/reading/letter';
import { AppError, loadFile, pragueDay, type Scope } from '../../platform';
import { readFileText } from '../expenses';
import { extensionOf, saveLetter } from './store-letter';
import type { Letter } from './tables';

const MOST_DOCUMENTS = 5;
const NOT_LETTERS = ['xml', 'p7s', 'tst', 'cer', 'crt', 'isdoc'];

async function textOf(scope: Scope, file: StoredFile) {
  const { bytes } = await loadFile(scope, file.id);
  const extension = extensionOf(file.name);
  if (!['txt', 'htm', 'html'].includes(extension)) {
    const read = await readFileText(bytes).catch(error =>
      error instanceof AppError && error.code !== 'reader_busy' ? null : Promise.reject(error),
    );
    // OCR can misread a digit, and the deadline can stand on a page that was left out.
    return read && { text: read.text, exact: !read.scanned && read.complete };
  }
  const [{ decodeText }, { convert }] = await Promise.all([
    import('@haler/formats/text'),
    import('html-to-text'),
  ]);
  const text = decodeText(bytes.subarray(0, MAX_LETTER_LENGTH));
  return {
    text: extension === 'txt' ? text : convert(text, { wordwrap: false, limits: { maxDepth: 50 } }),
    exact: bytes.length <= MAX_LETTER_LENGTH,
  };
}

/** The first document may be only a cover note. Time limits in the others count too, as unsure. */
function combine(
  main: LetterReading,
  all: readonly LetterReading[],
  isWhole: boolean,
): LetterReading {
  const others = all.filter(one => one !== main);
  return {
    ...main,
    terms: [
      ...main.terms,
      ...others.flatMap(one => one.terms.map(term => ({ ...term, sure: false }))),
    ],
    dismissed: all.flatMap(one => one.dismissed),
    mayHideDeadline: main.mayHideDeadline || !isWhole,
  };
}

export async function understandLetter(scope: Scope, letter: Letter): Promise<Letter> {
  const documents = letter.attachments.filter(
    file => !NOT_LETTERS.includes(extensionOf(file.name)),
  );
  const texts: string[] = [];
  let isWhole = documents.length <= MOST_DOCUMENTS;
  for (const file of documents.slice(0, MOST_DOCUMENTS)) {
    const read = await textOf(scope, file);
    const text = read?.text.replace(/[^\P{Cc}\n\t\f]|\p{Cs}/gu, '').trim();
    if (text) texts.push(text);
    isWhole &&= Boolean(text && read?.exact);
  }
  const readings = texts.map(text =>
    readLetter(text, pragueDay(letter.receivedAt), letter.subject),
  );
  const main = readings.find(one => one.terms.length > 0) ?? readings[0];
  if (!main) return saveLetter(scope, letter.id, { content: 'unreadable' });
  return saveLetter(scope, letter.id, {
    content: 'read',
    originalText: texts.join('\n\n').slice(0, MAX_LETTER_LENGTH),
    reading: combine(main, readings, isWhole),
    sender: letter.sender || (main.sender ?? ''),
    subject: (letter.senderBox ? letter.subject || main.title : main.title) ?? letter.subject,
  });
}
