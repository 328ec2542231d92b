export {
  cancelDocument,
  convertDocument,
  correctDocument,
  draftCreditNote,
  duplicateDocument,
} from './derive';
export { createDraft, discardDraft, updateDraft } from './drafts';
export { currentQr, getDocument } from './get-document';
export { addHistory, markSent, type Happening } from './history';
export { importDocuments, selectNewDocuments } from './import-documents';
export type { ImportedDocument } from './imported-document';
export { issueDocument } from './issue';
export { listDocuments } from './list';
export { loadDocumentPdf } from './pdf';
export { publicLink } from './public-link';
export { previewDraft } from './preview';
export {
  findByNumber,
  findByPublicToken,
  findOpenBySymbols,
  getIssuedDocument,
  getStoredDocument,
  readIssued,
  readPayments,
} from './read';
export { recordPayment, recordPayments, type PaymentInput } from './record-payment';
export { ROW_COLUMNS, isIssued, toRow } from './rows';
export { listSeries, saveSeries } from './series';
export {
  byCurrency,
  invoicesThisMonth,
  moneyReceived,
  owedTotals,
  readDailySums,
  salesByMonth,
  summarizeDocuments,
  watchTurnover,
} from './sums';
export { findSalesMissingVat, findUntaxedAdvances } from './vat-gaps';
export { readVatShifts, vatInPayment, vatShare } from './vat-in-payments';
export type { IssuedDocument, StoredDocument, StoredPayment } from './tables';
export { undoPayment } from './undo-payment';
