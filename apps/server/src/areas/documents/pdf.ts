import type { FrozenDocument } from '@haler/core/documents';
import { and, eq, isNull } from 'drizzle-orm';
import { loadFile, storeFile, type FileContent, type Scope } from '../../platform';
import { lookUpRate } from './exchange-rate';
import { publicLink } from './public-link';
import { resolveDraft } from './resolve-draft';
import { contentOf, isIssued } from './rows';
import { loadStored } from './store';
import { documents } from './tables';

async function render(
  scope: Scope,
  document: FrozenDocument,
  publicToken: string | null,
): Promise<FileContent> {
  const { logoFileId } = document.looks;
  const { renderInvoicePdf } = await import('@haler/formats/invoice-pdf');
  const bytes = await renderInvoicePdf(document, {
    logo: logoFileId ? (await loadFile(scope, logoFileId)).bytes : undefined,
    publicUrl: publicLink(scope.platform, { publicToken }) ?? undefined,
  });
  const name = `${document.number?.replace(/[^\w.-]+/g, '-') ?? 'draft'}.pdf`;
  return { name, contentType: 'application/pdf', bytes };
}

export const storePdf = async (
  scope: Scope,
  document: FrozenDocument,
  publicToken: string | null,
) => storeFile(scope, await render(scope, document, publicToken));

/** The stored PDF, or a draft's preview. An imported document's is drawn when it is first asked for. */
export async function loadDocumentPdf(scope: Scope, id: string): Promise<FileContent> {
  const document = await scope.transact(tx => loadStored(tx, id));
  if (document.pdfFileId) return loadFile(scope, document.pdfFileId);
  if (!isIssued(document)) {
    const rate = await lookUpRate(scope, document.content);
    const { frozen } = await scope.transact(tx =>
      resolveDraft(scope, tx, id, contentOf(document), rate),
    );
    return render(scope, frozen, null);
  }
  const pdf = await render(scope, document.frozen, document.publicToken);
  await scope.transact(async tx => {
    const file = await storeFile(scope, pdf);
    await tx
      .update(documents)
      .set({ pdfFileId: file.id })
      .where(and(eq(documents.id, id), isNull(documents.pdfFileId)));
  });
  return pdf;
}
