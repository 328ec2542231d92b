import { DOCUMENT_TYPES } from '@haler/core/documents';
import { renderInvoicePdf } from '@haler/formats/invoice-pdf';
import { hasIsdoc, writeIsdoc } from '@haler/formats/isdoc';
import {
  getIssuedDocument,
  listDocuments,
  loadDocumentPdf,
} from '../../../apps/server/src/areas/documents';
import { DEMO_KINDS } from '../../../apps/server/src/platform';
import { EXAMPLE_LOGO, exampleDocuments } from '../example-documents';
import type { SampleWriter } from '../writer';

/** The newest document of each type in the demo books, then every case that those books lack. */
const write: SampleWriter = async ({ world, save }) => {
  for (const kind of DEMO_KINDS) {
    const scope = await world.scope(kind);
    for (const type of DOCUMENT_TYPES) {
      const newest = (await listDocuments(scope, { type })).items.find(row => row.number !== null);
      if (!newest) continue;
      const { frozen } = await getIssuedDocument(scope, newest.id);
      save(`demo-${kind}-${type}.pdf`, (await loadDocumentPdf(scope, newest.id)).bytes);
      if (hasIsdoc(frozen)) save(`isdoc-demo-${kind}-${type}.xml`, writeIsdoc(frozen));
    }
  }

  for (const [name, document] of exampleDocuments()) {
    const logo = document.looks.logoFileId ? EXAMPLE_LOGO : null;
    save(`${name}.pdf`, await renderInvoicePdf(document, { logo }));
    if (hasIsdoc(document)) save(`isdoc-${name}.xml`, writeIsdoc(document));
  }
};
export default write;
