// A designer in Prague starts 2026 as an identified person, and is a VAT payer from 15 October.
// Every expected figure was worked out from the law. Amounts here are whole units, not haléř.
import { bankRoutes } from '@haler/contract/bank';
import { companyRoutes } from '@haler/contract/companies';
import { documentRoutes as routes } from '@haler/contract/documents';
import { expenseRoutes } from '@haler/contract/expenses';
import { overviewRoutes } from '@haler/contract/overview';
import { taxRoutes } from '@haler/contract/taxes';
import { addDays } from '@haler/core';
import { afterAll, expect, test } from 'vitest';
import { cnb } from './outside/cnb';
import { pragueInstant } from './platform';
import { startTestServer } from './testing';
import { openBooks } from './testing/books';

const server = await startTestServer();
afterAll(() => server.close());

// The euro costs 24.10 in January and 0.10 more each month; the dollar four crowns less.
const { fixed } = (await server.standIn(cnb)).system;
for (let day = '2026-01-01'; day < '2027'; day = addDays(day, 1)) {
  const month = Number(day.slice(5, 7));
  fixed.set(day, { EUR: (240 + month) / 10, USD: (200 + month) / 10 });
}

const goTo = (day, time = '16:00') => server.travel(pragueInstant(`2026-${day}`, time));
await goTo('01-05');
const jane = await server.owner({
  name: 'Jane Holloway',
  dic: 'CZ8556120001',
  legalForm: '101',
  taxOffice: '451',
  address: { street: 'Krymská 12', city: 'Praha 10', postalCode: '101 00', country: 'CZ' },
  registerNote: 'Fyzická osoba zapsaná v živnostenském rejstříku.',
  vatStatus: 'identified',
  vatFrom: '2025-06-01',
  pricesIncludeVat: false,
});
const { accounts } = await jane.call(companyRoutes.addAccount, {
  body: { iban: '2000145399/2010', currency: 'EUR' },
});
const abroad = (street, city, postalCode, country) => ({ street, city, postalCode, country });
const czech = await openBooks(jane, { ico: '97000019', dic: 'CZ97000019' });
const german = await openBooks(jane, {
  name: 'Blau GmbH',
  dic: 'DE136695976',
  language: 'de',
  address: abroad('Torstraße 1', 'Berlin', '10119', 'DE'),
});
const american = await openBooks(jane, {
  name: 'Maple Inc.',
  language: 'en',
  address: abroad('1 Main St', 'Austin', 'TX 78701', 'US'),
});
const { on, issue, pay, get } = czech;

const work = (price, currency = 'CZK', type = 'invoice') => ({
  type,
  currency,
  lines: [{ text: 'Design', unitPrice: price * 100 }],
});
const convert = (source, to, percent?) =>
  jane.call(routes.convert, { ...on(source), body: { to, percent } });
const correct = async wrong =>
  issue(await jane.call(routes.correct, { ...on(wrong), body: { reason: 'Mistake' } }));
const credit = (original, price) =>
  czech.issued({
    ...work(price, original.currency, 'credit'),
    relatedDocId: original.id,
    reason: 'Discount',
  });
const taxDraftOf = async advance =>
  (await get(advance)).related.find(one => one.type === 'paymentTax');
const problemsOf = draft =>
  draft.review.problems.map(one => one.code).filter(code => !code.startsWith('register.'));
const turnover = async () => (await jane.call(overviewRoutes.get)).vatTurnover;
const form = (form, period) => jane.call(taxRoutes.form, { query: { form, period } });
const figures = async (name, period) =>
  Object.fromEntries(
    (await form(name, period)).lines.map(({ key, amount, vat }) => [
      key,
      vat ? [amount / 100, vat / 100] : amount / 100,
    ]),
  );
const linksOf = async (name, period) =>
  (await form(name, period)).notes
    .map(one => one.link)
    .filter(link => link?.startsWith('/documents'));

async function bankCredits(day, amount, document, currency = 'CZK') {
  await goTo(day);
  const bytes = `Datum;Částka;VS;Měna\n2026-${day};${amount};${document.variableSymbol};${currency}`;
  const accountId = accounts.find(one => one.currency === currency).id;
  await jane.call(bankRoutes.upload, {
    files: [{ name: 'statement.csv', bytes }],
    body: { accountId },
  });
  if (currency === document.currency) return;
  const [{ id }] = (await jane.call(bankRoutes.transactions, { query: { filter: 'unmatched' } }))
    .items;
  await jane.call(bankRoutes.match, {
    params: { transactionId: id },
    body: { documentId: document.id, settles: document.owed },
  });
}

async function buy(day, fields) {
  await goTo(day);
  await jane.call(expenseRoutes.create, {
    body: { date: `2026-${day}`, paidDate: `2026-${day}`, number: `N${day}`, ...fields },
  });
}
const IRISH_APP = {
  supplierName: 'Pixel Ltd',
  supplierDic: 'IE6388047V',
  supplierCountry: 'IE',
  currency: 'EUR',
  totalGross: 6000,
  vatTreatment: 'euService',
};
const US_APP = {
  supplierName: 'Frames Inc.',
  supplierCountry: 'US',
  currency: 'USD',
  totalGross: 10_000,
  vatTreatment: 'nonEuService',
};

async function payerFrom(from) {
  const { version, vatHistory } = await jane.call(companyRoutes.get);
  await jane.call(companyRoutes.update, {
    body: { version, vatHistory: [vatHistory[0], { from, status: 'payer' }] },
  });
}

test('as an identified person she taxes foreign software and lists her German sales', async () => {
  await goTo('01-12');
  const logo = await czech.issued(work(300_000));
  await buy('01-19', IRISH_APP);
  await buy('01-20', US_APP);
  await bankCredits('01-26', 100_000, logo);
  await bankCredits('02-09', 200_000, logo);

  await goTo('02-16', '09:00');
  const morning = await german.draft(work(2000.5, 'EUR'));
  expect(problemsOf(morning)).toEqual(['exchange_rate_provisional']);
  await goTo('02-16');
  expect(problemsOf(await get(morning))).toEqual([]);
  await bankCredits('03-10', 48_100, await issue(morning));

  const site = await american.draft(work(3000, 'USD'));
  expect(problemsOf(site)).toEqual(['bic_missing', 'account_in_other_currency']);
  await issue(site);
  await goTo('04-07');
  await pay(site);

  const advance = await issue(
    await convert(await german.issued(work(10_000, 'EUR', 'quote')), 'advance', 40),
  );
  await bankCredits('05-05', 4000, advance, 'EUR');
  // Even within May, the payment keeps the exchange rate of its own day.
  await goTo('05-12');
  const draft = await convert(advance, 'invoice');
  expect(problemsOf(draft)).toEqual(['payment_tax_pending']);
  await issue(await taxDraftOf(advance));
  await goTo('06-15');
  const final = await issue(draft);
  await czech.issued({ ...work(1499.5, 'CZK', 'cashReceipt'), customerId: null });
  await bankCredits('07-07', 6000, final, 'EUR');
  await credit(final, 500);
  await pay(final, { kind: 'refund' });

  expect(await figures('vatReturn', '2026-01')).toEqual({
    5: [1446, 304],
    12: [2010, 422],
    outputVat: 726,
    inputVat: 0,
  });
  const listed = { '02': 48_413, '05': 98_000, '06': 147_600, '07': -12_300 };
  for (const [month, value] of Object.entries(listed))
    expect(await figures('ecList', `2026-${month}`)).toEqual({ 'DE136695976:3': value });
});

test('her turnover makes her a payer, with jobs half done', async () => {
  await goTo('08-17');
  const rebrand = await czech.issued(work(1_750_000));
  await bankCredits('08-31', 1_750_000, rebrand);
  await goTo('09-07');
  await correct(rebrand);
  expect(await turnover()).toMatchObject({
    calendarYear: { amount: 205_149_950, level: 'alert' },
    mustRegister: { exceededOn: '2026-08-17', applyBy: '2026-08-31', payerFrom: '2027-01-01' },
  });
  await payerFrom('2027-01-01');

  const paidBefore = await issue(
    await convert(await czech.issued(work(100_000, 'CZK', 'quote')), 'advance', 50),
  );
  await bankCredits('09-21', 50_000, paidBefore);
  await buy('10-06', IRISH_APP);
  const paidAfter = await czech.issued(work(24_200, 'CZK', 'advance'));
  await goTo('10-14');
  const catalogue = await czech.issued(work(500_000));
  expect((await turnover()).mustRegister).toMatchObject({
    applyBy: '2026-10-29',
    payerFrom: '2026-10-15',
  });

  // She sets her new status four days late, and the return names what that has left out.
  await goTo('10-16');
  const hasty = await czech.draft(work(8000));
  expect(problemsOf(hasty)).toEqual(['payer_by_law']);
  await issue(hasty);
  const paid = await pay(paidAfter);
  await goTo('10-19');
  await payerFrom('2026-10-15');
  expect(await linksOf('vatReturn', '2026-10')).toEqual([
    `/documents/${hasty.id}`,
    `/documents/${paidAfter.id}`,
  ]);
  await pay(await correct(hasty));
  await jane.call(routes.undoPayment, {
    params: { documentId: paid.id, paymentId: paid.payments[0].id },
  });
  await pay(paidAfter, { date: '2026-10-16' });
  await issue(await taxDraftOf(paidAfter));
  expect(await linksOf('vatReturn', '2026-10')).toEqual([]);

  await buy('10-22', US_APP);
  await buy('10-27', {
    supplierName: 'Počítače s.r.o.',
    supplierDic: 'CZ97000019',
    totalGross: 6_050_000,
    vatRows: [{ rate: 21, base: 5_000_000, vat: 1_050_000 }],
  });
  expect(await credit(catalogue, 20_000)).toMatchObject({ totalGross: -2_000_000, totalVat: 0 });
  await bankCredits('11-02', 480_000, catalogue);
  const final = await convert(paidBefore, 'invoice');
  expect(problemsOf(final)).toEqual(['agreed_without_vat']);
  await bankCredits('11-18', 71_000, await issue(final));
  const retainer = await american.issued(work(1000, 'USD', 'advance'));
  await pay(retainer);
  await issue(await taxDraftOf(retainer));

  await goTo('12-07');
  await issue(await convert(retainer, 'invoice'));
  const copy = await correct(final);
  expect(copy).toMatchObject({ state: 'paid', frozen: { qrPayload: null } });
  expect(copy.frozen.carriedOver.amount).toBe(copy.frozen.totals.payable);
  await bankCredits('12-14', 30_250, await czech.issued(work(1000, 'EUR')));
  await czech.issued({ ...work(1000, 'CZK', 'cashReceipt'), customerId: null });
  await german.issued(work(1000, 'EUR'));

  await server.travel('2027-01-06');
  expect(await figures('vatReturn', '2026-10')).toEqual({
    1: [28_000, 5880],
    5: [1500, 315],
    12: [2100, 441],
    40: [50_000, 10_500],
    43: [2100, 441],
    outputVat: 6636,
    inputVat: 10_941,
  });
  expect(await figures('controlStatement', '2026-10')).toEqual({
    A2: [3600, 756],
    A4: [20_000, 4200],
    A5: [8000, 1680],
    B2: [50_000, 10_500],
  });
  expect(await figures('controlStatement', '2026-01')).toEqual({});
  expect(await figures('vatReturn', '2026-11')).toEqual({
    1: [100_000, 21_000],
    26: 21_100,
    outputVat: 21_000,
    inputVat: 0,
  });
  expect(await figures('vatReturn', '2026-12')).toEqual({
    1: [26_200, 5502],
    21: 25_200,
    outputVat: 5502,
    inputVat: 0,
  });
  expect(await figures('controlStatement', '2026-12')).toEqual({
    A4: [25_200, 5292],
    A5: [1000, 210],
  });
});

test('her accountant closes the year', async () => {
  const accountant = await server.join(jane, 'accountant');
  for (const year of [2026, 2027])
    await jane.call(taxRoutes.saveProfile, {
      body: { year, version: null, profile: { regime: 'standard', vatPeriod: 'quarter' } },
    });
  expect(await figures('incomeTax', '2026')).toMatchObject({
    income: 3_049_750,
    expenses: 1_200_000,
    taxBase: 1_849_700,
    taxBeforeCredits: 284_407,
    tax: 253_567,
    nextTaxAdvance: 63_400,
  });
  expect(await figures('social', '2026')).toMatchObject({
    insuranceBase: 1_017_363,
    premium: 297_070,
    nextAdvance: 24_757,
  });
  expect(await figures('health', '2026')).toMatchObject({
    insuranceBase: 924_875,
    premium: 124_859,
    nextAdvance: 10_405,
  });

  const { chart, unpaid } = await accountant.call(overviewRoutes.get);
  expect(unpaid).toEqual([{ currency: 'EUR', amount: 100_000, count: 1 }]);
  expect(chart.map(one => one.income / 100)).toEqual([
    48_412.1, 60_900, 0, 0, 247_099.5, -12_300, 1_750_000, 0, 488_000, 100_000, 72_500, 0,
  ]);

  const periods = async (year, kind) =>
    (await jane.call(taxRoutes.year, { query: { year } })).events
      .filter(one => one.kind === kind && one.dueDate.startsWith(year))
      .map(one => one.period);
  expect(await periods(2026, 'vatReturn')).toEqual(['2026-01', '2026-10', '2026-11']);
  expect(await periods(2026, 'ecList')).toEqual(['2026-02', '2026-05', '2026-06', '2026-07']);
  // She asked for quarters, but a new payer files monthly until 2028 (§99a).
  expect(await periods(2027, 'vatReturn')).toHaveLength(12);

  // Had she begun the year on the flat rate, she would owe the return all the same.
  await jane.call(taxRoutes.saveProfile, {
    body: { year: 2026, version: 1, profile: { regime: 'flat' } },
  });
  expect(await periods(2027, 'incomeTax')).toEqual(['2026']);
  expect((await form('incomeTax', '2026')).canMarkFiled).toBe(false);
});
