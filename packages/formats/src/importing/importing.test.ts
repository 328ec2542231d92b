import { minorToDecimal } from '@haler/core';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import writeExcel from 'write-excel-file/node';
import { payableOf, totalOf } from '../exchange';
import { readUpload } from '.';

async function read(content, name = 'file') {
  const files = await readUpload(name, Buffer.from(content), {
    mappings: {},
    dateOrder: null,
    ownIco: null,
  });
  return files
    .flatMap(file => file.entries)
    .map(({ document, problem, customer, vatDoubt, rows }) =>
      document
        ? { ...document, vatDoubt, rows, total: totalOf(document), payable: payableOf(document) }
        : (problem?.code ?? customer),
    );
}

const INVOICE = {
  number: '7',
  issueDate: '2026-03-14',
  total: 121_000,
  currency: 'CZK',
  party: { name: 'Žďárská škola' },
};

test.each([
  [
    'Czech, in Windows-1250',
    iconv.encode(
      'Přehled faktur\n\nČíslo faktury;Datum vystavení;Odběratel;Částka v Kč\n7;14. 3. 2026;Žďárská škola;1 210,-\n;;Celkem;1 210,-',
      'win1250',
    ),
  ],
  [
    'American',
    'Invoice #,Date,Bill to,Net,VAT %,Paid?\n7,3/14/2026,Žďárská škola,"1,000.00",21%,yes',
  ],
  [
    'with a column of VAT that holds the rate',
    'Faktura\tDne\tFirma\tCena bez DPH\tDPH\n7\t14.03.26\tŽďárská škola\t1000\t21 %',
  ],
  [
    'with VAT under its rate',
    'Číslo;Datum;Zákazník;Základ;DPH 21 %;Celkem\n7;2026-03-14;Žďárská škola;1000;210;1210',
  ],
  [
    'with words run together',
    'ContactName,InvoiceNumber,InvoiceDate,Total\nŽďárská škola,7,14 Mar 2026,"1,210 Kč"',
  ],
  [
    'in Ukrainian',
    '№;Дата;Замовник;Сума;Оплачено\n7;14.03.2026;Žďárská škola;1.210,-;так\nРазом;;;1 210;',
  ],
  [
    'with only the crowns of a foreign invoice',
    'Číslo;Datum;Firma;Měna;Celkem v Kč\n7;14.3.2026;Žďárská škola;EUR;1210',
  ],
  [
    'with a total that lacks the advance',
    'Číslo;Datum;Firma;Odečtená záloha;K úhradě\n7;14.3.2026;Žďárská škola;210;1000',
  ],
  [
    'with a base that shows it',
    'Číslo;Datum;Firma;Základ;DPH;Odpočet zálohy;Celkem\n7;14.3.2026;Žďárská škola;1000;210;-500;710',
  ],
])('a sheet: %s', async (_, content) => expect(await read(content)).toMatchObject([INVOICE]));

test('Excel gives dates and numbers as values, and drops an IČO’s zeros', async () => {
  const date = { value: new Date('2026-03-14'), format: 'dd/mm/yyyy' };
  const rows = [
    ['Number', 'Issued on', 'Client name', 'IČ', 'Total'],
    [7, date, 'Žďárská škola', 19, 1210],
  ];
  expect(await read(await writeExcel(rows).toBuffer())).toMatchObject([
    { ...INVOICE, party: { ico: '00000019' } },
  ]);
});

test('each bad row has its own cause, and VAT that had to be split is marked', async () => {
  const rows = [
    '1;;A;100;21;121;',
    '2;1.1.2026;A;;;;',
    '3;1.1.2026;A;100;21;150;',
    '4;1.1.2026;A;100;21;121;možná',
    '5;1.1.2026;A;200;33;233;',
  ];
  const rates = [
    { rate: 21, base: 10_000, vat: 2100 },
    { rate: 12, base: 10_000, vat: 1200 },
  ];
  expect(
    await read(['Číslo;Datum;Odběratel;Základ;DPH;Celkem;Stav', ...rows].join('\n')),
  ).toMatchObject([
    'import_no_date',
    'import_no_total',
    'import_sums_differ',
    'import_bad_value',
    { rates, vatDoubt: 'estimated' },
  ]);
});

test('a number that a spreadsheet formatted as an amount is still the same number', async () => {
  const rows = [
    '20 260 031',
    '20,260,031',
    '20.260.031,00',
    '20260031.0',
    '26.001',
    '2,0260E+11',
  ].map(number => `${number};1.1.2026;5`);
  const found = await read(['Číslo;Datum;Celkem', ...rows].join('\n'));
  expect(found.map(one => one.number ?? one)).toEqual([
    ...Array(4).fill('20260031'),
    '26.001',
    'import_bad_value',
  ]);
});

test('a small base gets the rate that fits it best', async () => {
  expect(await read('Číslo;Datum;Základ;DPH\n1;1.1.2026;5;0,60')).toMatchObject([
    { rates: [{ rate: 12 }] },
  ]);
});

test('a row’s base, VAT and total are never recomputed', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1000, max: 1e9 }),
      fc.integer({ min: 1, max: 20 }),
      fc.integer({ min: -50, max: 50 }),
      fc.constantFrom(1, -1),
      async (size, share, rounding, sign) => {
        const [net, vat] = [sign * size, sign * Math.round((size * share) / 100)];
        const [{ rates, total, type }] = await read(
          `Number,Date,Net,VAT,Total\n1,2026-01-01,${[net, vat, net + vat + rounding].map(minorToDecimal)}`,
        );
        expect([total, type]).toEqual([net + vat + rounding, sign < 0 ? 'credit' : 'invoice']);
        expect(
          rates.reduce((sums, one) => [sums[0] + one.base, sums[1] + one.vat], [0, 0]),
        ).toEqual([net, vat]);
      },
    ),
  ));

const pohoda = (type, rest) =>
  `<dataPack xmlns="http://www.stormware.cz/schema/version_2/data.xsd"><dataPackItem><invoice><invoiceHeader><invoiceType>${type}</invoiceType>
  <date>2020-06-01</date></invoiceHeader>${rest}</invoice></dataPackItem></dataPack>`;

test('Pohoda: levels of VAT follow the date, and a file with only unit prices is added up', async () => {
  const item =
    '<invoiceItem><quantity>3</quantity><rateVAT>low</rateVAT><homeCurrency><unitPrice>33.335</unitPrice></homeCurrency></invoiceItem>';
  const rest = `<invoiceDetail>${item}</invoiceDetail><invoiceSummary><roundingDocument>math2one</roundingDocument></invoiceSummary>`;
  expect(await read(pohoda('issuedInvoice', rest))).toMatchObject([
    { rates: [{ rate: 15, base: 10_001, vat: 1500 }], total: 11_500 },
  ]);
  expect(await read(pohoda('issuedCreditNotice', rest))).toMatchObject([
    { type: 'credit', total: -11_500 },
  ]);
});

test('Money S3: a credit note is negative however it was written, and a stub is reported', async () => {
  const credit =
    '<Doklad>1</Doklad><Vystaveno>2017-08-03</Vystaveno><Dobropis>1</Dobropis><SouhrnDPH><Zaklad5>100</Zaklad5><DPH5>15</DPH5></SouhrnDPH><Celkem>115</Celkem>';
  expect(
    await read(
      `<MoneyData><SeznamFaktVyd><FaktVyd>${credit}</FaktVyd><FaktVyd><Doklad>2</Doklad></FaktVyd></SeznamFaktVyd></MoneyData>`,
    ),
  ).toMatchObject([{ type: 'credit', total: -11_500, rates: [{ rate: 15 }] }, 'import_no_date']);
});

test('hostile and oversized files are refused by name', async () => {
  expect(await read('<!DOCTYPE a [<!ENTITY b "c">]><MoneyData>&b;</MoneyData>')).toEqual([
    'import_doctype',
  ]);
  expect(await read(`<MoneyData>${'<a/>'.repeat(2_000_000)}</MoneyData>`)).toEqual([
    'table_too_large',
  ]);
  expect(await read(`Number;Total\n${'1;1\n'.repeat(50_001)}`)).toEqual(['table_too_many_rows']);
  expect(
    await read(zipSync({ 'in.zip': zipSync({ 'a.csv': Buffer.from('Name;City\nA;B') }) })),
  ).toEqual(['import_unknown_file']);
});

test('a foreign amount is not replaced by its conversion', async () => {
  expect(await read('Číslo;Datum;Částka;Měna;Celkem v Kč\n1;2.2.2026;40;EUR;1000')).toMatchObject([
    { currency: 'EUR', total: 4000 },
  ]);
});

test('a currency that Excel shows only by the cell’s format is kept', async () => {
  const formats = ['#,##0.00\\ [$€-407]', '"$"#,##0', '#,##0 [$Kč-405]', '[$-405]#,##0'];
  const rows = formats.map((format, i) => [i, '2026-02-02', { value: 1234.5, format }]);
  const found = await read(await writeExcel([['No', 'Date', 'Total'], ...rows]).toBuffer());
  expect(found.map(one => `${one.total} ${one.currency}`)).toEqual(
    ['EUR', 'USD', 'CZK', 'CZK'].map(code => `123450 ${code}`),
  );
});

test.each([
  [
    'are added up',
    'Amount',
    ['1,a,900', '1,b,-100', '2,a,50', '2,b,50'],
    [
      [800, 'joined'],
      [100, 'joined'],
    ],
  ],
  ['may repeat its total', 'Amount', ['1,a,50', '1,b,50'], [[50, 'repeat']]],
  [
    'do repeat it beside their own',
    'Total,Line amount',
    ['1,a,50,20', '1,b,50,30'],
    [[50, undefined]],
  ],
])('the rows of one invoice %s', async (_, columns, rows, expected) => {
  const lines = [`Date,Invoice,Item,${columns}`, ...rows.map(row => `2026-02-02,${row}`)];
  expect((await read(lines.join('\n'))).map(one => [one.total / 100, one.rows])).toEqual(expected);
});

test('an item under its invoice is reported, and not taken for a footer', async () => {
  expect(await read('No,Date,Item,Total\n1,2026-02-02,Logo,50\n,,Cards,20')).toContain(
    'import_no_date',
  );
});

test('an invoice with an unreadable row is refused whole', async () => {
  const rows = ['No,Date,Item,Total', '1,2026-02-02,Logo,50', '1,2026-02-02,Cards,#REF!'];
  expect(await read(rows.join('\n'))).toEqual(['table_bad_number', 'table_bad_number']);
});

test.each([
  ['Č. fa;Komu;Kdy vystaveno;Fakturovaná částka', '7;Ada;2.2.2026;1 210 Kč'],
  [
    'Číslo faktúry;Klient;Dátum vystavenia;Dátum splatnosti;Suma s DPH',
    '7;Ada;2.2.2026;9.2.2026;1210',
  ],
  ['Doklad;Dat. vyst.;Odběratel - název;Částka;DPH;K zaplacení', '7;2.2.26;Ada;1000;210;1210'],
  ['Č.;Označení dokladu;Den;Pro koho;Honorář', '1;7;2.2.2026;Ada;1210'],
  ['Invoice ref;Who;Sent on;Qty;Price;Line total', '7;Ada;Feb 2nd, 2026;10;121;1210'],
  ['#;Invoice ref;Who;Date sent;Amount billed', '1;7;Ada;2.2.2026;1210'],
  ['Invoice;Date;Client;Price;Amount;To pay', '7;2.2.2026;Ada;5000;1210;0'],
  ['Číslo;Datum;Klient;Částka;Číslo původní faktury', '7;2.2.2026;Ada;1210;6'],
  ['Invoice;Date;Client;Hours;Price;Total price', '7;2.2.2026;Ada;2;605;1210'],
  ['Faktura;Kdy vystaveno;Klient;Částka;DPH;Výsledná cena', '7;46055;Ada;1000;210;1210'],
  ['Evid. číslo;Datum;Klient;Hodiny;Sazba;Celkem', '7;2.2.2026;Ada;2;605;1210'],
  ['№ рахунку;Дата рахунку;Клієнт;Сума, крон', '7;02.02.2026;Ada;1210'],
])('columns are known by the words in %s', async (header, row) =>
  expect(await read(`${header}\n${row}`)).toMatchObject([
    { number: '7', issueDate: '2026-02-02', total: 121_000, party: { name: 'Ada' } },
  ]),
);

test.each([
  ['a price of one piece', 'Faktura;Datum;Počet;Cena\n7;2.2.2026;10;121'],
  ['only the day when money came', 'Faktura;Datum přijetí peněz;Částka\n7;2.2.2026;121'],
  ['two equally likely totals', 'Faktura;Datum;Částka A;Částka B\n7;2.2.2026;10;121'],
  ['invoices without a known total', 'Faktura;Klient;Kolik\n7;Ada;121'],
])('the user chooses the columns for %s', async (_, text) =>
  expect(await read(text)).toEqual(['import_columns']),
);

test('customers with a date and a turnover stay customers', async () =>
  expect(
    await read('Číslo;Název;Datum vytvoření;Fakturováno celkem\n1;Ada;2.2.2026;500'),
  ).toMatchObject([{ name: 'Ada' }]));

test('the type, state and currency are found under longer names', async () =>
  expect(
    await read(
      'No,Date,Total,Invoice type,Invoice status,Billing currency\n1,2026-02-02,5,Proforma,Void,eur',
    ),
  ).toMatchObject([{ type: 'advance', cancelled: true, currency: 'EUR' }]));

test('a foreign invoice that is listed in crowns comes in its own currency', async () => {
  const rows = [
    'Číslo;Datum;Kč základní;DPH základní;Celkem;K likvidaci;Cizí měna;CM celkem',
    '1;2.2.2026;2425;509,25;2934,25;509,25;EUR;121',
    '2;2.2.2026;100;21;121;0;;0',
    '3;2.2.2026;100;21;121;0;EUR;',
  ];
  expect(await read(rows.join('\n'))).toMatchObject([
    {
      currency: 'EUR',
      fxRate: '24.25',
      rates: [{ rate: 21, base: 10_000, vat: 2100 }],
      paid: { amount: 10_000 },
    },
    { currency: 'CZK', total: 12_100 },
    'import_no_total',
  ]);
});

test('one total beside a foreign currency is not guessed', async () =>
  expect(await read('Číslo;Datum;Celkem;Cizí měna\n1;2.2.2026;2425;EUR')).toEqual([
    'import_bad_value',
  ]));

test('a day of payment may lack its year, or be a word', async () => {
  const rows = ['22.12.', '18.12.', '5.1.', 'ne', '✓', '0000-00-00'].map(
    (paid, i) => `${i};20.12.2025;5;${paid}`,
  );
  const found = await read(['Číslo;Datum;Celkem;Zaplaceno', ...rows].join('\n'));
  expect(found.map(one => one.paid)).toEqual([
    ...['2025-12-22', '2025-12-18', '2026-01-05'].map(date => ({ date, amount: 500 })),
    null,
    { date: null, amount: 500 },
    null,
  ]);
});

test('equal line totals are added up when the sheet has no other total', async () =>
  expect(
    await read('No,Date,Item name,Line total\n1,2026-02-02,a,50\n1,2026-02-02,b,50'),
  ).toMatchObject([{ total: 10_000, rows: 'joined' }]));
