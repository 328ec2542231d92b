import { minorToDecimal, type Minor } from '@haler/core';
import { stringify } from 'csv-stringify/sync';

/**
 * For a Czech spreadsheet: semicolons and decimal commas. A number is an amount. Only text is
 * guarded against formulas, since amounts can be negative.
 */
export const writeReportCsv = (rows: (string | Minor)[][]) =>
  Buffer.from(
    stringify(rows, {
      bom: true,
      delimiter: ';',
      escape_formulas: true,
      cast: {
        number: amount => ({
          value: minorToDecimal(amount).replace('.', ','),
          escape_formulas: false,
        }),
      },
    }),
  );
