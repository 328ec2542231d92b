import { companyRoutes } from '@haler/contract/companies';
import { composeDocument, documentRoutes as routes, draftContent } from '@haler/contract/documents';
import { formatAmount, minorToDecimal } from '@haler/core';
import { freezeDocument } from '@haler/core/documents';
import { attachedIsdoc } from '@haler/formats/isdoc-reading';
import { withPdf } from '@haler/formats/pdf-reading';
import { readQrCodes } from '@haler/formats/pictures';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { openBooks } from '../../testing/books';

const server = await startTestServer();
afterAll(() => server.close());

const anyLine = fc.record({
  text: fc.constant('Work'),
  qty: fc.integer({ min: 50, max: 9999 }).map(minorToDecimal),
  unitPrice: fc.integer({ min: 100, max: 500000 }),
  vatRate: fc.constantFrom(21, 12, 0),
  discountPercent: fc.constantFrom(null, '12.5'),
});
const anyDraft = fc.record({
  lines: fc.array(anyLine, { minLength: 1, maxLength: 4 }),
  priceMode: fc.constantFrom('net', 'gross'),
  currency: fc.constantFrom('CZK', 'EUR'),
  fxRate: fc.constant('24.335'),
  language: fc.constant('en'),
});

const readPdf = bytes =>
  withPdf(bytes, async pdf => ({
    text: JSON.stringify(pdf.text(0)),
    isdoc: attachedIsdoc(pdf),
    codes: await readQrCodes(pdf.picture(0, 3_000_000)),
  }));

test.each([true, false])(
  'the form, API, PDF, ISDOC and QR code agree, and a full credit note undoes them (payer: %s)',
  async vatPayer => {
    const owner = await server.owner({ vatPayer });
    const company = await owner.call(companyRoutes.get);
    const { customer, issued, issue, get, on } = await openBooks(owner);
    const agrees = fc.asyncProperty(anyDraft, async fields => {
      const content = draftContent.parse(fields);
      const form = freezeDocument(
        composeDocument({ id: '', content, today: server.clock.today(), company, customer }).parts,
      ).totals;
      const invoice = await issued(fields);
      expect([invoice.frozen.totals, invoice.totalGross, invoice.totalVat]).toEqual([
        form,
        form.gross,
        form.vat,
      ]);

      const { text, isdoc, codes } = await readPdf(await owner.call(routes.pdf, on(invoice)));
      expect(text).toContain(formatAmount(form.payable, 'en'));
      expect(isdoc).toMatchObject({
        totalNet: form.net,
        totalGross: form.gross,
        payable: form.payable,
      });
      expect(codes).toEqual([invoice.qrPayload]);
      expect(/(?:AM:|EUR)([\d.]+)/.exec(invoice.qrPayload)[1]).toBe(minorToDecimal(form.payable));

      const credit = await issue(await owner.call(routes.credit, on(invoice)));
      expect([credit.totalGross + form.gross, credit.totalVat + form.vat]).toEqual([0, 0]);
      expect(await get(invoice)).toMatchObject({ state: 'cancelled', owed: 0, overpaid: 0 });
    });
    await fc.assert(agrees, { numRuns: 8 });
  },
);
