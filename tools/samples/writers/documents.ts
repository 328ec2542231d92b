import { renderInvoicePdf } from '@haler/formats/invoice-pdf';
import { hasIsdoc, writeIsdoc } from '@haler/formats/isdoc';
import { EXAMPLE_LOGO, exampleDocuments } from '../example-documents';
import type { SampleWriter } from '../writer';

const write: SampleWriter = async ({ save }) => {
  for (const [name, document] of exampleDocuments()) {
    const logo = document.looks.logoFileId ? EXAMPLE_LOGO : null;
    save(`${name}.pdf`, await renderInvoicePdf(document, { logo }));
    if (hasIsdoc(document)) save(`isdoc-${name}.xml`, writeIsdoc(document));
  }
};
export default write;
