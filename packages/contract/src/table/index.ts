/** The largest CSV, Excel or statement file that is read. */
export const MAX_TABLE_UPLOAD_BYTES = 10 * 1024 * 1024;
