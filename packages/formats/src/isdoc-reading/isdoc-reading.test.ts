import { buffer } from 'node:stream/consumers';
import { zipSync } from 'fflate';
import PDFDocument from 'pdfkit';
import { expect, test } from 'vitest';
import { readIsdoc } from '.';

const isdoc = ({
  type = 1,
  sign = '',
  namespace = 'http://isdoc.cz/namespace/2013',
  foreign = '',
} = {}) =>
  Buffer.from(`\ufeff<?xml version="1.0" encoding="utf-8"?>
<Invoice xmlns="${namespace}"><DocumentType>${type}</DocumentType><ID>FV-7</ID><UUID>AB12</UUID>
<IssueDate>2026-03-05</IssueDate><TaxPointDate>2026-02-28</TaxPointDate><LocalCurrencyCode>CZK</LocalCurrencyCode>${foreign}
<AccountingSupplierParty><Party><PartyIdentification><ID>6947</ID></PartyIdentification>
<PartyName><Name>Dílna Jasan</Name></PartyName></Party></AccountingSupplierParty>
<InvoiceLines><InvoiceLine><InvoicedQuantity unitCode="ks">2</InvoicedQuantity><UnitPrice>${sign}500</UnitPrice>
<Item><Description>Židle</Description></Item></InvoiceLine></InvoiceLines>
<TaxTotal><TaxSubTotal><TaxableAmount>${sign}1000.30</TaxableAmount><TaxAmount>${sign}210.06</TaxAmount>
<TaxCategory><Percent>21</Percent></TaxCategory></TaxSubTotal></TaxTotal>
<LegalMonetaryTotal><TaxInclusiveAmount>${sign}1210.36</TaxInclusiveAmount><TaxInclusiveAmountCurr>48.41</TaxInclusiveAmountCurr>
<PayableRoundingAmount>${sign}0.64</PayableRoundingAmount><PayableRoundingAmountCurr>0</PayableRoundingAmountCurr>
</LegalMonetaryTotal></Invoice>`);

function pdfWith(bytes) {
  const pdf = new PDFDocument();
  if (bytes) pdf.file(bytes, { name: 'invoice.isdoc' });
  pdf.end();
  return buffer(pdf);
}

test.each([
  ['a plain file', () => isdoc()],
  ['version 5', () => isdoc({ namespace: 'http://isdoc.cz/namespace/invoice' })],
  ['an archive with no manifest', () => zipSync({ 'a.isdoc': isdoc() })],
  [
    'an archive with a manifest',
    () =>
      zipSync({
        'a.isdoc': isdoc({ type: 2 }),
        'b.isdoc': isdoc(),
        'manifest.xml': Buffer.from('<manifest><maindocument filename="b.isdoc"/></manifest>'),
      }),
  ],
  ['a PDF', () => pdfWith(isdoc())],
])('reads %s and keeps its rounding', async (_, make) => {
  expect(await readIsdoc(await make())).toMatchObject({
    number: 'FV-7',
    uuid: 'ab12',
    taxableDate: '2026-02-28',
    supplier: { name: 'Dílna Jasan', ico: '00006947' },
    lines: [{ text: 'Židle', quantity: '2', unit: 'ks', unitPrice: 50000 }],
    vatRows: [{ rate: 21, base: 100030, vat: 21006 }],
    totalGross: 121100,
  });
});

test.each(['', '-'])('a credit note is negative when printed with "%s"', async sign => {
  expect(await readIsdoc(isdoc({ type: 2, sign }))).toMatchObject({
    totalGross: -121100,
    vatRows: [{ vat: -21006 }],
  });
});

test('in a foreign currency, a unit price is still in crowns', async () => {
  const foreign =
    '<ForeignCurrencyCode>EUR</ForeignCurrencyCode><CurrRate>2500</CurrRate><RefCurrRate>100</RefCurrRate>';
  expect(await readIsdoc(isdoc({ foreign }))).toMatchObject({
    currency: 'EUR',
    fxRate: '25',
    totalGross: 4841,
    lines: [{ unitPrice: 2000 }],
  });
});

test('other files are no ISDOC, and a damaged or bloated one is refused', async () => {
  expect(await readIsdoc(await pdfWith(null))).toBeNull();
  expect(await readIsdoc(await pdfWith(isdoc().subarray(0, 200)))).toBeNull();
  expect(await readIsdoc(Buffer.from('<dataPack/>'))).toBeNull();
  await expect(readIsdoc(isdoc({ type: 9 }))).rejects.toMatchObject({ reason: 'broken' });
  await expect(
    readIsdoc(zipSync({ 'a.isdoc': new Uint8Array(21 << 20) }, { level: 1 })),
  ).rejects.toMatchObject({ reason: 'tooLarge' });
});
