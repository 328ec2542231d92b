import { ImportError, entryAt, problemOf, type Entry } from '../exchange';
import { isIsdocRoot, parseIsdocInvoice, readIsdoc } from '../isdoc-reading';
import { isMoneyRoot, readMoney } from '../money-s3';
import { PaperError, paperKind } from '../paper';
import { isPohodaRoot, readPohoda } from '../pohoda';
import { readSheet, type SheetChoices, type SheetOutline } from '../sheets';
import { TableError, readSheets, unzipLimited } from '../table';
import { readXml } from '../xml';
import { fromIsdoc } from './from-isdoc';

/** An XML file is held whole, at about twenty times its size. */
const MAX_XML_MEGABYTES = 40;
const MAX_XML_TAGS = 2_000_000;

export interface ImportChoices extends SheetChoices {
  ownIco: string | null;
}

export interface ReadFile {
  /** Inside an archive, its path there. */
  name: string;
  entries: Entry[];
  sheets: SheetOutline[];
  /** A PDF is kept with its record. One with no entries carries no ISDOC, and is for the paper reader. */
  pdf?: Uint8Array;
}

/** What an operating system adds to an archive. */
const isClutter = (name: string) => /(^|\/)(__MACOSX\/|\.|Thumbs\.db$|desktop\.ini$)/i.test(name);

function kindOf(bytes: Uint8Array) {
  try {
    return paperKind(bytes);
  } catch (error) {
    if (error instanceof PaperError) return 'text';
    throw error;
  }
}

function readXmlFile(bytes: Uint8Array, ownIco: string | null): Entry[] {
  let tags = 0;
  for (const byte of bytes.subarray(0, MAX_XML_MEGABYTES * 2 ** 20)) if (byte === 0x3c) tags++;
  if (bytes.length > MAX_XML_MEGABYTES * 2 ** 20 || tags > MAX_XML_TAGS) {
    throw new TableError('table_too_large', {
      megabytes: Math.min(MAX_XML_MEGABYTES, bytes.length >> 20),
    });
  }
  const root = readXml(bytes);
  if (isIsdocRoot(root)) return [entryAt(null, () => fromIsdoc(parseIsdocInvoice(root), ownIco))];
  if (isPohodaRoot(root)) return readPohoda(root);
  if (isMoneyRoot(root)) return readMoney(root);
  throw new ImportError('import_unknown_file');
}

async function readContent(
  name: string,
  bytes: Uint8Array,
  choices: ImportChoices,
  isNested: boolean,
): Promise<ReadFile[]> {
  const kind = kindOf(bytes);
  const file = { name, sheets: [] };
  if (kind === 'xml') return [{ ...file, entries: readXmlFile(bytes, choices.ownIco) }];
  if (kind === 'picture' || kind === 'heic') throw new ImportError('import_unknown_file');
  const parts = kind === 'zip' ? unzipLimited(bytes, part => !isClutter(part)) : null;
  if (kind === 'pdf' || parts?.has('manifest.xml')) {
    const invoice = await readIsdoc(bytes);
    const entries = invoice ? [entryAt(null, () => fromIsdoc(invoice, choices.ownIco))] : [];
    return [{ ...file, entries, pdf: kind === 'pdf' ? bytes : undefined }];
  }
  if (parts && !parts.has('[Content_Types].xml')) {
    // Archives within archives could multiply the limit of one. An `.isdocx` has its own, lower one.
    if (isNested) {
      const invoice = await readIsdoc(bytes);
      if (!invoice) throw new ImportError('import_unknown_file');
      return [{ ...file, entries: [entryAt(null, () => fromIsdoc(invoice, choices.ownIco))] }];
    }
    const files: ReadFile[] = [];
    for (const [path, part] of parts) files.push(...(await readUpload(path, part, choices, true)));
    return files;
  }
  const sheets = (await readSheets(bytes)).map(rows => readSheet(rows, name, choices));
  return [
    {
      name,
      entries: sheets.flatMap(sheet => sheet.entries),
      sheets: sheets.map(sheet => sheet.outline),
    },
  ];
}

/** Reads another program's file, or a ZIP of them, by content. A refusal is an entry of that file. */
export async function readUpload(
  name: string,
  bytes: Uint8Array,
  choices: ImportChoices,
  isNested = false,
): Promise<ReadFile[]> {
  try {
    const files = await readContent(name, bytes, choices, isNested);
    if (!isNested && files.every(file => file.entries.length === 0 && !file.pdf))
      throw new ImportError('import_nothing');
    return files;
  } catch (error) {
    return [{ name, sheets: [], entries: [{ line: null, problem: problemOf(error) }] }];
  }
}
