import type { CsvExport } from '@haler/contract/exports';
import type { Period } from '@haler/core';
import type { Scope } from '../../platform';
import { periodName, textDownload } from './downloads';
import { readCustomers, readPurchases, readSales, type Selection } from './read-books';

export async function* csvPieces(
  scope: Scope,
  of: CsvExport,
  period: Selection,
): AsyncGenerator<string> {
  const { writeCustomersCsv, writeDocumentsCsv } = await import('@haler/formats/sheets');
  const language = scope.actor.language === 'cs' ? 'cs' : 'en';
  if (of === 'customers') yield* writeCustomersCsv(language, readCustomers(scope));
  else
    yield* writeDocumentsCsv(
      of,
      language,
      (of === 'documents' ? readSales : readPurchases)(scope, period),
    );
}

export const exportCsv = (scope: Scope, of: CsvExport, period: Period) =>
  textDownload(
    `${of === 'customers' ? of : periodName(of, period)}.csv`,
    'text/csv',
    csvPieces(scope, of, period),
  );
