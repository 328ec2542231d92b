import { formatMoney } from '@haler/core';
import { printedText } from '@haler/core/printed';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { renderInvoicePdf } from '.';
import {
  EXAMPLE_LOGO,
  exampleDocument,
  exampleDocuments,
} from '../../../../tools/samples/example-documents';
import { attachedIsdoc } from '../isdoc-reading';
import { withPdf } from '../pdf-reading';

const examples = Object.fromEntries(exampleDocuments());
const plain = text => text.replace(/\s+/g, ' ');

async function read(document, options) {
  return withPdf(await renderInvoicePdf(document, options), pdf => {
    const printed = Array.from({ length: pdf.pageCount }, (_, page) => pdf.text(page));
    const pages = printed.map(page => plain(printedText([page])));
    return { printed, pages, text: pages.join(' '), isdoc: attachedIsdoc(pdf) };
  });
}

describe('what a document prints', () => {
  it('shows a non-payer no VAT, taxable date, DIČ of their own or "daňový doklad"', async () => {
    const { seller } = examples['invoice-payer-cs'];
    const { text } = await read(exampleDocument({ treatment: 'nonPayer', seller }));
    expect(text).toContain('Dodavatel není plátcem DPH.');
    expect(text.replace('není plátcem DPH', '')).not.toMatch(
      /DPH|daňový|zdanitelného|21 %|CZ12345679/,
    );
  });

  it.each([
    [
      'invoice-payer-cs',
      [
        'Faktura – daňový doklad',
        'CZ12345679',
        '5. 1. 2027',
        '6 514,20',
        'vložka 12345',
        '19-2000145399/0800',
      ],
    ],
    ['including-vat', ['19 834,71', '24 000,00', 'Total due']],
    ['euro-with-vat', ['6,398.01', '1 EUR = 24.315 CZK', 'Faktura – daňový doklad']],
    [
      'invoice-euService-de',
      ['Steuerschuldnerschaft des Leistungsempfängers', 'Daň odvede zákazník', 'DE123456788'],
    ],
    ['invoice-exempt-cs', ['podle § 57 zákona', 'Základ daně']],
    ['advance-payer-en', ['This is not a tax document.', 'Toto není daňový doklad.']],
    [
      'credit-payer-cs',
      ['Opravný daňový doklad', '20260041', 'Workshop se nekonal.', '-10 987,32'],
    ],
    ['cash-receipt-payer-cs', ['Zaokrouhlení -0,12', 'Uhrazeno, neplaťte']],
    ['final', ['Odpočet zálohy DP20260007', '-2 100,00', '4 414,20', '27 927,32']],
    ['draft', ['has not been issued']],
  ])('%s', async (name, parts) => {
    const { text } = await read(examples[name]);
    for (const part of parts) expect(text).toContain(part);
  });

  it('keeps every letter, in bold and regular', async () => {
    const letters = 'Ґанок, їжак, ёж, Straße, ľ, €';
    const { customer } = examples['invoice-payer-cs'];
    const lines = [{ text: `${letters} 1x2 -> (a) 漢`, qty: '1', unitPrice: 1, vatRate: 21 }];
    const { text, isdoc } = await read(
      exampleDocument({ lines, customer: { ...customer, name: `Ťuhýk ${letters}` } }),
    );
    expect(text).toContain(`Ťuhýk ${letters}`);
    expect(text).toContain(`${letters} 1x2 -> (a) □`);
    expect(isdoc.lines[0].text).toBe(lines[0].text);
  });

  it('attaches no ISDOC to a quote or a draft', async () => {
    expect((await read(examples['quote-payer-cs'])).isdoc).toBeNull();
    expect((await read(examples.draft)).isdoc).toBeNull();
  });

  it('gives the same bytes each time, with a logo too', async () => {
    const render = () => renderInvoicePdf(examples['including-vat'], { logo: EXAMPLE_LOGO });
    expect((await render()).equals(await render())).toBe(true);
  });
});

describe('page breaks', () => {
  it('are not forced by line breaks in the footer', async () => {
    const seller = { ...examples.long.seller, registerNote: 'a\n'.repeat(200) };
    expect((await read(exampleDocument({ seller }))).pages).toHaveLength(1);
  });

  it('lose nothing, repeat the column heads and print the total once, at the end', async () => {
    const { pages, text } = await read(examples.long);
    for (const row of examples.long.lines.flatMap(line => line.text.split('\n')))
      expect(text).toContain(`${row} `);
    for (const page of pages) expect(page).toContain('Popis');
    expect(text.match(/Celkem k úhradě/g)).toHaveLength(1);
    expect(pages.at(-1)).toContain('Celkem k úhradě');
  });

  it('never let one row of text overprint another or the footer', async () => {
    const rows = (mark, count) => Array.from({ length: count }, (_, at) => `${mark}${at}x`);
    await fc.assert(
      fc.asyncProperty(fc.nat(90), fc.nat(130), fc.nat(70), async (intro, line, note) => {
        const texts = [rows('i', intro), rows('l', line + 1), rows('n', note)];
        const { printed, text } = await read(
          exampleDocument({
            intro: texts[0].join('\n'),
            lines: [{ text: texts[1].join('\n'), qty: '1', unitPrice: 100, vatRate: 21 }],
            note: texts[2].join('\n'),
          }),
        );
        expect(text.match(/\b[iln]\d+x\b/g)).toEqual(texts.flat());
        for (const page of printed)
          expect(printedText([page.slice(-2)])).toMatch(/^(.*\n)?Zapsáno.*Strana/);
      }),
      { numRuns: 15 },
    );
  });
});

it('states the same totals in the PDF, its ISDOC and its QR code', async () => {
  const line = fc.record({
    text: fc.constant('Práce'),
    qty: fc.integer({ min: 1, max: 9999 }).map(qty => String(qty / 100)),
    unitPrice: fc.integer({ min: 100, max: 900_000 }),
    vatRate: fc.constantFrom(21, 12, 0),
    discountPercent: fc.constantFrom(null, '12.5'),
  });
  const changes = fc.record({
    type: fc.constantFrom('invoice', 'advance', 'credit', 'cashReceipt'),
    treatment: fc.constantFrom('domestic', 'nonPayer', 'domesticReverse'),
    priceMode: fc.constantFrom('net', 'gross'),
    lines: fc.array(line, { minLength: 1, maxLength: 6 }),
  });
  await fc.assert(
    fc.asyncProperty(changes, async one => {
      const document = exampleDocument(one);
      const { payable } = document.totals;
      const { text, isdoc } = await read(document);
      expect(text).toContain(plain(formatMoney(payable, 'CZK', 'cs')));
      expect(isdoc.payable).toBe(payable);
      if (document.qrPayload)
        expect(document.qrPayload).toContain(`AM:${(payable / 100).toFixed(2)}*`);
    }),
    { numRuns: 30 },
  );
});
