import type { AccountingExport } from '@haler/contract/exports';
import type { Period } from '@haler/core';
import { hasIsdoc, writeIsdoc } from '@haler/formats/isdoc';
import { writeMoney } from '@haler/formats/money-s3';
import { writePohoda } from '@haler/formats/pohoda';
import { AppError, loadFile, requireFeature, type Download, type Scope } from '../../platform';
import { getCompany } from '../companies';
import { loadDocumentPdf } from '../documents';
import { expenseRowsIn } from '../expenses';
import { periodName, safeName, textDownload, zipDownload, type ArchiveEntry } from './downloads';
import { csvPieces } from './export-csv';
import { booked, isVoided, issuedIn, readPurchases, readSales, type Selection } from './read-books';

const pohoda = (scope: Scope, ico: string, period: Selection) =>
  writePohoda(ico, booked(readSales(scope, period), readPurchases(scope, period)));

const money = (scope: Scope, ico: string, period: Selection) =>
  writeMoney(ico, booked(readSales(scope, period)), booked(readPurchases(scope, period)));

async function* isdocs(scope: Scope, period: Selection, folder = ''): AsyncGenerator<ArchiveEntry> {
  for await (const batch of issuedIn(scope, period)) {
    for (const { number, frozen } of batch.filter(one => hasIsdoc(one.frozen) && !isVoided(one))) {
      yield { path: `${folder}${safeName(number)}.isdoc`, content: writeIsdoc(frozen) };
    }
  }
}

async function* bundle(scope: Scope, ico: string, period: Selection): AsyncGenerator<ArchiveEntry> {
  yield { path: 'documents.csv', content: csvPieces(scope, 'documents', period) };
  yield { path: 'expenses.csv', content: csvPieces(scope, 'expenses', period) };
  if (await hasBookedIn(scope, period)) {
    yield { path: 'pohoda.xml', content: pohoda(scope, ico, period) };
    yield { path: 'money-s3.xml', content: money(scope, ico, period) };
  }
  yield* isdocs(scope, period, 'isdoc/');
  for await (const batch of issuedIn(scope, period)) {
    for (const { id, number } of batch.filter(one => !isVoided(one))) {
      yield {
        path: `pdf/${safeName(number)}.pdf`,
        content: (await loadDocumentPdf(scope, id)).bytes,
      };
    }
  }
  for await (const batch of expenseRowsIn(scope, period)) {
    for (const { fileId, date, supplierName, number } of batch) {
      if (!fileId) continue;
      const { name, bytes } = await loadFile(scope, fileId);
      const label = safeName(
        [date, supplierName.slice(0, 30), number?.slice(0, 30)].filter(Boolean).join('_'),
      );
      yield { path: `receipts/${label}${/\.\w{1,6}$/.exec(name)?.[0] ?? ''}`, content: bytes };
    }
  }
}

async function hasBookedIn(scope: Scope, period: Selection): Promise<boolean> {
  for await (const batch of booked(readSales(scope, period), readPurchases(scope, period)))
    if (batch.length > 0) return true;
  return false;
}

export async function exportAccounting(
  scope: Scope,
  format: AccountingExport,
  days: Period,
): Promise<Download> {
  requireFeature(scope, 'accountingExports');
  const period = { from: days.from, to: days.to, forAccounting: true };
  // Neither program takes a file with no records.
  if (format !== 'bundle' && !(await hasBookedIn(scope, period)))
    throw new AppError('export_empty');
  const { ico } = await getCompany(scope);
  const name = periodName(`${format}_${ico}`, period);
  if (format === 'bundle') return zipDownload(`${name}.zip`, bundle(scope, ico, period));
  if (format === 'isdoc') return zipDownload(`${name}.zip`, isdocs(scope, period));
  return textDownload(
    `${name}.xml`,
    'application/xml',
    (format === 'pohoda' ? pohoda : money)(scope, ico, period),
  );
}
