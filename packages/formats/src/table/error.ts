export type TableErrorCode =
  | 'table_empty'
  | 'table_too_large'
  | 'table_too_many_rows'
  | 'table_damaged'
  | 'table_old_excel'
  | 'table_broken_quote'
  | 'table_row_too_wide'
  | 'table_bad_date'
  | 'table_ambiguous_date'
  | 'table_bad_number'
  | 'table_ambiguous_number';

/** A refusal. The contract has a text for each code, which `values` fill. */
export class TableError extends Error {
  constructor(
    readonly code: TableErrorCode,
    readonly values: Record<string, string | number> = {},
  ) {
    super(`${code} ${JSON.stringify(values)}`);
  }
}

export const cellError = (code: TableErrorCode, line: number, cell: string) =>
  new TableError(code, { line, value: cell.slice(0, 40) });
