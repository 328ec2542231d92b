export { readSheet, type SheetChoices, type SheetOutline } from './read-sheet';
export { writeCustomersCsv, writeDocumentsCsv } from './write';
