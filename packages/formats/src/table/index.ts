export { currencyIn } from './currency';
export { dateReader, looksLikeDay } from './dates';
export { TableError, type TableErrorCode } from './error';
export { columnKey, findColumn, findColumns, findTable, type Table } from './header';
export { amountReader, decimalReader, type CellReader } from './numbers';
export { MAX_TABLE_BYTES, MAX_TABLE_ROWS, readSheets, splitText, type Row } from './rows';
export { isZip, unzipLimited } from './zip';
