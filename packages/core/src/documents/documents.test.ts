import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { minorToDecimal, negateDecimal, sumBy } from '..';
import {
  DEFAULT_SERIES,
  NUMBER_FORMATS,
  chooseTreatment,
  computeTotals,
  documentState,
  findProblems,
  formatNumber,
  freezeDocument,
  inferSeries,
  paymentQr,
  readNumber,
  seriesFault,
  symbolsCanClash,
  turnoverOf,
  withoutPastDate,
} from '.';

const address = { street: 'Dlouhá 1', city: 'Praha', postalCode: '110 00', country: 'CZ' };
const party = (country = 'CZ', dic = null, more = {}) => ({
  name: 'Nord',
  address: { ...address, country },
  ico: null,
  dic,
  email: null,
  ...more,
});
const account = { iban: 'CZ6508000000192000145399', bic: null };
const line = (qty, unitPrice, vatRate = 21, more = {}) => ({
  text: 'Work',
  qty,
  unitPrice,
  vatRate,
  ...more,
});

const freeze = (changes, corrected = []) =>
  freezeDocument(
    {
      id: '1',
      type: 'invoice',
      number: '20270001',
      language: 'cs',
      seller: {
        ...party('CZ', 'CZ12345679'),
        vatStatus: 'payer',
        registerNote: 'Zapsáno.',
        phone: null,
        web: null,
      },
      customer: party(),
      issueDate: '2027-01-06',
      taxableDate: '2027-01-06',
      dueDate: '2027-01-20',
      treatment: 'domestic',
      exemptSection: null,
      reverseChargeCode: null,
      priceMode: 'net',
      currency: 'CZK',
      exchangeRate: null,
      lines: [line('1', 100000)],
      deductions: [],
      paymentMethod: 'transfer',
      account,
      variableSymbol: '20270001',
      original: null,
      reason: null,
      orderNumber: null,
      intro: null,
      note: null,
      looks: { logoFileId: null, accentColor: null },
      ...changes,
    },
    corrected,
  );

const anyLine = fc.record({
  text: fc.constant('Work'),
  qty: fc.integer({ min: 1, max: 99999 }).map(minorToDecimal),
  unitPrice: fc.integer({ min: 1, max: 500000 }),
  vatRate: fc.constantFrom(0, 12, 21),
  discountPercent: fc.constantFrom(null, '10', '33.3'),
});
const anyInvoice = fc
  .record({
    lines: fc.array(anyLine, { minLength: 1, maxLength: 8 }),
    priceMode: fc.constantFrom('net', 'gross'),
    treatment: fc.constantFrom('domestic', 'nonPayer', 'domesticReverse', 'euService'),
    paymentMethod: fc.constantFrom('transfer', 'cash'),
    money: fc.constantFrom({}, { currency: 'EUR', exchangeRate: { rate: '24.335', date: null } }),
  })
  .map(({ money, ...rest }) => ({ ...rest, ...money }));

describe('totals', () => {
  test('VAT is rounded per rate, not per line', () => {
    const { totals } = freeze({ lines: [1, 2, 3].map(() => line('1', 1003)) });
    expect(totals).toMatchObject({ net: 3009, vat: 632, gross: 3641 });
  });

  test('each line is rounded exactly, and the QR code asks for their sum', () => {
    const invoice = freeze({
      treatment: 'nonPayer',
      lines: [line('1.15', 3350), line('1.15', 3350)],
    });
    expect(invoice.lines.map(one => one.amount)).toEqual([3853, 3853]);
    expect(invoice.qrPayload).toContain('*AM:77.06*');
  });

  test('a negative half goes away from zero', () => {
    const credit = freeze({ type: 'credit', treatment: 'nonPayer', lines: [line('0.5', 2469)] });
    expect([credit.totals.gross, credit.qrPayload]).toEqual([-1235, null]);
  });

  test('a gross price still shows its unit price without VAT', () => {
    const { lines, totals } = freeze({ priceMode: 'gross', lines: [line('1', 1240000)] });
    expect([lines[0].unitPriceNet, totals.vat, totals.gross]).toEqual([1024793, 215207, 1240000]);
  });

  test('cash is rounded to crowns outside the base', () => {
    const totals = computeTotals({
      lines: [line('1.5', 150000)],
      priceMode: 'net',
      treatment: 'domestic',
      cash: true,
    });
    expect(totals).toMatchObject({ net: 225000, gross: 272250, rounding: 50, payable: 272300 });
  });

  test('an advance in euros keeps the exchange rate of its own day', () => {
    const advance = {
      amount: 12100,
      rates: [{ rate: 21, base: 10000, vat: 2100 }],
      ratesCzk: [{ rate: 21, base: 250000, vat: 52500 }],
    };
    const { totals } = freeze({
      currency: 'EUR',
      exchangeRate: { rate: '24', date: null },
      lines: [line('1', 30000)],
      deductions: [advance],
    });
    expect(totals.payable).toBe(24200);
    expect(totals.czk.dueRates).toEqual([{ rate: 21, base: 480000, vat: 100800 }]);
    expect(totals.czk.net).toBe(730000);
  });

  test('lines always add up to the totals, and a credit note mirrors them', () => {
    fc.assert(
      fc.property(anyInvoice, parts => {
        const { lines, totals } = freeze(parts);
        expect([sumBy(lines, one => one.net), sumBy(lines, one => one.vat)]).toEqual([
          totals.net,
          totals.vat,
        ]);
        const credit = freeze({ ...parts, type: 'credit' }).totals;
        for (const figure of ['net', 'vat', 'payable']) {
          expect(totals[figure] + credit[figure]).toBe(0);
          expect((totals.czk?.[figure] ?? 0) + (credit.czk?.[figure] ?? 0)).toBe(0);
        }
      }),
    );
  });

  test('crediting line by line leaves no haléř behind', () => {
    fc.assert(
      fc.property(anyInvoice, parts => {
        const all = [freeze(parts)];
        for (const one of parts.lines) {
          all.push(
            freeze({ ...parts, type: 'credit', lines: [{ ...one, qty: negateDecimal(one.qty) }] }, [
              ...all,
            ]),
          );
        }
        for (const figure of ['net', 'vat', 'payable']) {
          expect(sumBy(all, one => one.totals[figure])).toBe(0);
          expect(sumBy(all, one => one.totals.czk?.[figure] ?? 0)).toBe(0);
        }
        for (const { lines, totals } of all) expect(sumBy(lines, one => one.vat)).toBe(totals.vat);
      }),
    );
  });
});

test.each([
  ['nonPayer', party('DE', 'DE123456789'), 'domestic', 'nonPayer'],
  ['identified', party(), 'domestic', 'nonPayer'],
  ['identified', party('DE', 'DE123456789'), null, 'euService'],
  ['identified', party('US'), null, 'nonPayer'],
  ['payer', null, 'nonPayer', 'domestic'],
  ['payer', party('DE', 'DE123456789'), null, 'euService'],
  ['payer', party('DE', 'DE123456789'), 'euGoods', 'euGoods'],
  ['payer', party('DE'), null, 'domestic'],
  ['payer', party('US'), null, 'nonEuService'],
  ['payer', party('US', null, { consumer: true }), null, 'domestic'],
])('treatment %#: a seller who is %s', (status, customer, chosen, treatment) => {
  expect(chooseTreatment(status, customer, chosen).treatment).toBe(treatment);
});

test.each([
  [{}, []],
  [{ customer: null, lines: [] }, ['!customer_missing', '!lines_missing']],
  [{ type: 'cashReceipt', customer: null, priceMode: 'gross', lines: [line('1', 1000000)] }, []],
  [
    { type: 'cashReceipt', customer: null, priceMode: 'gross', lines: [line('1', 1000001)] },
    ['!customer_missing'],
  ],
  [{ treatment: 'euService', customer: party('DE') }, ['!customer_vat_number_missing']],
  [{ treatment: 'domesticReverse' }, ['!customer_vat_number_missing']],
  [{ currency: 'EUR' }, ['!exchange_rate_missing']],
  [{ paymentMethod: 'cash', lines: [line('1', 27000000)] }, ['!cash_over_limit']],
  [{ lines: [line('1', 100, 15)] }, ['vat_rate_not_in_force']],
  [{ taxableDate: '2026-12-22' }, []],
  [{ taxableDate: '2026-12-21' }, ['issued_late']],
  [{ taxableDate: '2026-12-01', treatment: 'nonEuService' }, []],
  [{ taxableDate: '2027-01-07', account: null }, ['account_missing', 'taxable_after_issue']],
])('problems of %j', (changes, codes) => {
  const found = findProblems(freeze(changes), { today: '2027-01-06' });
  expect(found.map(one => (one.blocks ? '!' : '') + one.code)).toEqual(codes);
});

test('turnover leaves out services to foreign businesses and advances', () => {
  const turnovers = [
    {},
    { treatment: 'export' },
    { treatment: 'euService' },
    { type: 'advance' },
    { treatment: 'nonPayer', customer: party('US') },
    { treatment: 'exempt', exemptSection: '57' },
  ].map(changes => turnoverOf(freeze(changes)));
  expect(turnovers).toEqual([100000, 100000, 0, 0, 0, 0]);
});

test('a document is overdue from the day after its due date', () => {
  const open = { standing: 'open', paid: 500, dueDate: '2027-01-20', sent: true };
  expect([documentState(open, '2027-01-20'), documentState(open, '2027-01-21')]).toEqual([
    'partPaid',
    'overdue',
  ]);
});

describe('numbering', () => {
  test('no two default or offered series share a variable symbol', () => {
    const others = Object.values(DEFAULT_SERIES)
      .slice(1)
      .map(series => series.format);
    for (const format of [...NUMBER_FORMATS, ...others]) {
      expect(seriesFault({ format, yearlyReset: true })).toBeNull();
      expect(
        others.filter(other => other !== format && symbolsCanClash(format, other, 2027)),
      ).toEqual([]);
    }
    expect(symbolsCanClash('{YYYY}{NNNN}', 'Z-{YYYY}/{NNNN}', 2027)).toBe(true);
    expect(symbolsCanClash('{NNN}', 'Z{NNNNN}', 2027)).toBe(true);
  });

  test('a number reads back as its counter', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...NUMBER_FORMATS),
        fc.integer({ min: 1, max: 200000 }),
        (format, counter) => {
          expect(readNumber(format, formatNumber(format, '2027-03-04', counter))).toEqual({
            counter,
            year: 2027,
          });
        },
      ),
    );
  });

  test.each([
    ['20270104', '{YYYY}{NNNN}'],
    ['2027-0012', '{YYYY}-{NNNN}'],
    ['FV-12/2027', 'FV-{NN}/{YYYY}'],
    ['270100012', '{YY}{NNNNNNN}'],
    ['1270005', '1{YY}{NNNN}'],
    ['A-00451', 'A-{NNNNN}'],
    ['12027001', '1{YYYY}{NNN}'],
  ])('%s follows %s', (number, format) => {
    expect(inferSeries([{ number, issueDate: '2027-01-05' }]).format).toBe(format);
  });

  test('a month is seen once two months show it', () => {
    const documents = [
      { number: '202701001', issueDate: '2027-01-05' },
      { number: '202702002', issueDate: '2027-02-05' },
    ];
    expect(inferSeries(documents).format).toBe('{YYYY}{MM}{NNN}');
  });
});

describe('QR codes', () => {
  const request = {
    account,
    amount: 1240000,
    currency: 'CZK',
    payeeName: 'Žofie\nNová',
    variableSymbol: '2027001',
    dueDate: '2027-01-20',
    message: 'Záloha *50%*',
  };

  test('crowns get QR Platba, whose message cannot add a key', () => {
    const payload = paymentQr(request);
    expect(payload).toBe(
      `SPD*1.0*ACC:${account.iban}*AM:12400.00*CC:CZK*DT:20270120*MSG:ZALOHA 50*X-VS:2027001`,
    );
    expect([
      withoutPastDate(payload, '2027-01-20'),
      withoutPastDate(payload, '2027-01-21'),
    ]).toEqual([payload, payload.replace('*DT:20270120', '')]);
  });

  test('euros get an EPC code', () => {
    expect(paymentQr({ ...request, currency: 'EUR' }).split('\n')).toEqual([
      'BCD',
      '002',
      '1',
      'SCT',
      '',
      'Žofie Nová',
      account.iban,
      'EUR12400.00',
      '',
      '',
      '/VS2027001/SS/KS',
    ]);
  });

  test.each([{ currency: 'USD' }, { amount: 0 }, { amount: 1000000000 }])(
    '%j gets none',
    changes => {
      expect(paymentQr({ ...request, ...changes })).toBeNull();
    },
  );
});
