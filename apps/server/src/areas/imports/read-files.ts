import { MAX_IMPORT_RECORDS, type ImportSheet } from '@haler/contract/imports';
import type { ExchangeCustomer, ExchangeDocument } from '@haler/formats/exchange';
import { and, eq, isNotNull } from 'drizzle-orm';
import {
  AppError,
  WorkerClient,
  WorkerStopped,
  loadFile,
  sha256,
  storeFile,
  type Scope,
} from '../../platform';
import { files } from '../../platform/files/tables';
import type { ImportingTasks } from './importing.worker';
import { readPrinted } from './read-printed';
import type { ImportRow, Remark } from './tables';

// A process of its own, so that a large file neither holds up requests nor takes the server's memory.
const worker = new WorkerClient<ImportingTasks>('importing', {
  timeoutSeconds: 180,
  idleSeconds: 20,
});

/** One record of a file: a document, a customer or, with neither, a refusal. */
export interface Found {
  file: string;
  line: number | null;
  document?: ExchangeDocument;
  customer?: ExchangeCustomer;
  problem?: Remark;
  ownerIco?: string | null;
  vatDoubt?: 'unknown' | 'estimated';
  rows?: 'joined' | 'repeat';
  isPrinted?: boolean;
  pdfFileId?: string;
}

const TOO_MUCH: Remark = { code: 'import_too_much', values: { records: MAX_IMPORT_RECORDS } };

/** The same file when the choices change, since a file's second reading costs none of the plan's. */
async function holdPdf(
  scope: Scope,
  { createdAt }: ImportRow,
  path: string,
  bytes: Uint8Array,
): Promise<string> {
  const same = and(
    eq(files.companyId, scope.companyId),
    eq(files.hash, sha256(bytes)),
    eq(files.contentType, 'application/pdf'),
    isNotNull(files.expiresAt),
  );
  const held = (await scope.transact(tx => tx.select().from(files).where(same))).find(
    file => Number(file.expiresAt) >= createdAt.getTime() + 23 * 3_600_000,
  );
  const name = path.split('/').at(-1) ?? path;
  return (
    held ??
    (await storeFile(scope, { name, contentType: 'application/pdf', bytes }, { temporary: true }))
  ).id;
}

export async function readFiles(scope: Scope, row: ImportRow, ownIco: string) {
  const sheets = new Map<string, ImportSheet>();
  const records: Found[] = [];
  for (const { id, name } of row.files) {
    const { bytes } = await loadFile(scope, id);
    const parts = await worker
      .call('read', { name, bytes, choices: { ...row.choices, ownIco } })
      .catch((error: unknown) => {
        if (!(error instanceof WorkerStopped)) throw error;
        records.push({ file: name, line: null, problem: TOO_MUCH });
        return [];
      });
    for (const { entries, pdf, ...part } of parts) {
      const file = part.name.replace(/\p{C}/gu, '').slice(-200);
      for (const sheet of part.sheets)
        if (!sheets.has(sheet.key) && sheets.size < 20) sheets.set(sheet.key, { ...sheet, file });
      const pdfFileId = pdf && (await holdPdf(scope, row, file, pdf));
      for (const entry of entries) records.push({ ...entry, file, pdfFileId });
      if (pdfFileId && entries.length === 0) {
        const read = await readPrinted(scope, pdfFileId, ownIco).then(
          document => ({ document, isPrinted: true }),
          (error: unknown) => ({ problem: remarkOf(error) }),
        );
        records.push({ ...read, file, line: null, pdfFileId });
      }
      if (records.length > MAX_IMPORT_RECORDS)
        return { sheets: [], records: [{ file: name, line: null, problem: TOO_MUCH }] };
    }
  }
  return { sheets: [...sheets.values()], records };
}

/** A refusal as a record's remark. Any other fault goes on. */
export function remarkOf(error: unknown): Remark {
  if (error instanceof RangeError) return { code: 'too_large' };
  if (!(error instanceof AppError)) throw error;
  const [field] = Object.keys(error.fields ?? {});
  return field
    ? { code: 'import_invalid', values: { field } }
    : { code: error.code, values: error.values };
}
