import { MAX_TABLE_BYTES, MAX_TABLE_ROWS, TableError, isZip, readSheets } from '../table';
import { decodeText } from '../text';
import { XmlError, readXml } from '../xml';
import { readCamt } from './camt';
import { readFinsta } from './finsta';
import { fioRows } from './fio-xml';
import { isGpc, readGpc } from './gpc';
import { isMt940, readMt940 } from './mt940';
import { StatementError, type Statement } from './statement';
import { readTableStatement } from './table';

export {
  StatementError,
  joined,
  plainId,
  symbolInWords,
  type Statement,
  type StatementErrorCode,
} from './statement';

function readXmlStatement(bytes: Uint8Array): Statement {
  try {
    const root = readXml(bytes);
    if (root.name === 'AccountStatement') return readTableStatement([fioRows(root)]);
    return root.name === 'FINSTA' ? readFinsta(root) : readCamt(root);
  } catch (error) {
    throw error instanceof XmlError ? new StatementError('statement_bad_xml') : error;
  }
}

async function readAnyFormat(bytes: Uint8Array): Promise<Statement> {
  const text = isZip(bytes) ? '' : decodeText(bytes);
  if (text.startsWith('%PDF')) throw new StatementError('statement_is_pdf');
  if (text.trimStart().startsWith('<')) return readXmlStatement(bytes);
  const lines = text.normalize().split(/\r\n|\r|\n/);
  if (isGpc(lines)) return readGpc(lines);
  if (isMt940(lines)) return readMt940(lines);
  return readTableStatement(await readSheets(bytes));
}

/** Reads a whole statement, telling its format from its content, or throws the reason why not. */
export async function readStatement(bytes: Uint8Array): Promise<Statement> {
  if (bytes.length > MAX_TABLE_BYTES) {
    throw new TableError('table_too_large', { megabytes: MAX_TABLE_BYTES / 1024 / 1024 });
  }
  const statement = await readAnyFormat(bytes);
  const { entries } = statement;
  if (entries.length > MAX_TABLE_ROWS) {
    throw new TableError('table_too_many_rows', { rows: MAX_TABLE_ROWS });
  }
  // 1, 2, 3… are row numbers, which the next file gives to other payments.
  if (entries.length < 3 || entries.some((entry, i) => entry.bankId !== String(i + 1))) {
    return statement;
  }
  return { ...statement, entries: entries.map(entry => ({ ...entry, bankId: null })) };
}
