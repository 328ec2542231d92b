import { PaperError } from '../paper';
import { TableError, type TableErrorCode } from '../table';
import { XmlError } from '../xml';
import type { ExchangeCustomer, ExchangeDocument } from './model';

export type ImportErrorCode =
  | 'import_unknown_file'
  | 'import_broken_file'
  | 'import_doctype'
  | 'import_nothing'
  | 'import_columns'
  | 'import_no_number'
  | 'import_no_date'
  | 'import_no_total'
  | 'import_no_paid_amount'
  | 'import_no_name'
  | 'import_bad_value'
  | 'import_sums_differ'
  | 'import_not_a_sale_or_cost';

/** A refusal of a file or of one record. The contract has a text for each code. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly values: Record<string, string | number> = {},
  ) {
    super(code);
  }
}

export const badValue = (value: string) =>
  new ImportError('import_bad_value', { value: value.slice(0, 40) });

export interface Problem {
  code: ImportErrorCode | TableErrorCode;
  values: Record<string, string | number>;
}

export type Content =
  | {
      document: ExchangeDocument;
      /** The IČO of the company whose books the file says that it is from. */
      ownerIco?: string | null;
      /** The file gives no VAT at all, or only its sum over several rates. */
      vatDoubt?: 'unknown' | 'estimated';
      /** Several rows had its number: their amounts were added up, or one total was repeated. */
      rows?: 'joined' | 'repeat';
    }
  | { customer: ExchangeCustomer }
  | { problem: Problem };

/** `line` is a sheet's row, or a record's position in an XML file. */
export type Entry = Content & { line: number | null };

export function problemOf(error: unknown): Problem {
  if (error instanceof ImportError || error instanceof TableError)
    return { code: error.code, values: error.values };
  if (error instanceof XmlError && error.reason === 'doctype')
    return { code: 'import_doctype', values: {} };
  if (error instanceof XmlError || error instanceof PaperError)
    return { code: 'import_broken_file', values: {} };
  // Exact arithmetic refuses a quantity or rate that takes an amount out of range.
  if (error instanceof RangeError) return { code: 'import_sums_differ', values: {} };
  throw error;
}

/** One bad record is reported by itself, and holds up no other. */
export function entryAt(line: number | null, read: () => Content): Entry {
  try {
    return { line, ...read() };
  } catch (error) {
    return { line, problem: problemOf(error) };
  }
}

export function required<T>(value: T | null | undefined, code: ImportErrorCode): T {
  if (value == null) throw new ImportError(code);
  return value;
}
