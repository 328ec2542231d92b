import { documentRoutes as routes, documentType } from '@haler/contract/documents';
import { found, handle, type Area, type Scope } from '../../platform';
import { seedDocuments } from './demo';
import {
  cancelDocument,
  convertDocument,
  correctDocument,
  draftCreditNote,
  duplicateDocument,
} from './derive';
import { createDraft, discardDraft, updateDraft } from './drafts';
import { getDocument } from './get-document';
import { markSent } from './history';
import { issueStored } from './issue';
import { listDocuments } from './list';
import { loadDocumentPdf } from './pdf';
import { previewDraft } from './preview';
import { recordPayment } from './record-payment';
import { listSeries, saveSeries } from './series';
import { suggestLines } from './suggest-lines';
import { summarizeDocuments } from './sums';
import { documentTodos } from './todos';
import { undoPayment } from './undo-payment';
import { verifyDocuments } from './verify';

const detailOf = async (scope: Scope, made: Promise<{ id: string }>) =>
  getDocument(scope, (await made).id);

export const documentsArea: Area = {
  todos: documentTodos,
  verify: verifyDocuments,
  demo: { order: 20, seed: seedDocuments },
  handlers: [
    handle(routes.list, ({ scope, query }) => listDocuments(scope, query)),
    handle(routes.summary, ({ scope, query }) => summarizeDocuments(scope, query)),
    handle(routes.suggestLines, async ({ scope, query }) => ({
      items: await suggestLines(scope, query),
    })),
    handle(routes.preview, ({ scope, body }) => previewDraft(scope, body)),
    handle(routes.get, ({ scope, params }) => getDocument(scope, params.documentId)),
    handle(routes.pdf, ({ scope, params }) => loadDocumentPdf(scope, params.documentId)),
    handle(routes.create, ({ scope, body }) => detailOf(scope, createDraft(scope, body))),
    handle(routes.update, ({ scope, params, body }) =>
      detailOf(scope, updateDraft(scope, params.documentId, body)),
    ),
    handle(routes.discard, ({ scope, params }) => discardDraft(scope, params.documentId)),
    handle(routes.issue, async ({ scope, params: { documentId }, body }) =>
      getDocument(scope, documentId, await issueStored(scope, documentId, body?.version)),
    ),
    handle(routes.duplicate, ({ scope, params, body }) =>
      detailOf(scope, duplicateDocument(scope, params.documentId, { ...body })),
    ),
    handle(routes.convert, ({ scope, params, body }) =>
      detailOf(scope, convertDocument(scope, params.documentId, body)),
    ),
    handle(routes.credit, ({ scope, params, body }) =>
      detailOf(scope, draftCreditNote(scope, params.documentId, { ...body })),
    ),
    handle(routes.correct, ({ scope, params, body }) =>
      detailOf(scope, correctDocument(scope, params.documentId, body)),
    ),
    handle(routes.cancel, async ({ scope, params: { documentId } }) => {
      await cancelDocument(scope, documentId);
      return getDocument(scope, documentId);
    }),
    handle(routes.markShared, async ({ scope, params: { documentId } }) => {
      await markSent(scope, documentId, 'shared');
      return getDocument(scope, documentId);
    }),
    handle(routes.recordPayment, async ({ scope, params: { documentId }, body }) => {
      await recordPayment(scope, { ...body, documentId });
      return getDocument(scope, documentId);
    }),
    handle(routes.undoPayment, async ({ scope, params: { documentId, paymentId } }) => {
      await undoPayment(scope, documentId, paymentId);
      return getDocument(scope, documentId);
    }),
    handle(routes.listSeries, async ({ scope }) => ({ items: await listSeries(scope) })),
    handle(routes.saveSeries, ({ scope, params, body }) =>
      saveSeries(scope, found(documentType.safeParse(params.type).data), body),
    ),
  ],
};
