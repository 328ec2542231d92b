// Every expected figure here was worked out from the law, not taken from the program.
import { randomUUID } from 'node:crypto';
import { mileageRoutes } from '@haler/contract/mileage';
import { payrollRoutes } from '@haler/contract/payroll';
import { taxRoutes } from '@haler/contract/taxes';
import { expect, test } from 'vitest';
import { cnb } from '../../outside/cnb';
import { openBooks } from '../../testing/books';
import { downloadForm } from './download';
import {
  EU_SERVICE,
  GERMAN,
  PAYER,
  PERSON,
  dated,
  kc,
  startTaxTests,
  taxedAt,
  work,
} from './testing';

const { server, business } = await startTaxTests();

test('a flat-rate trader’s 2026', async () => {
  const { owner, books, year, figures, saveProfile, todos } = await business(
    { taxRegime: 'flat' },
    2026,
    { regime: 'flat', expensePercent: 40 },
  );
  await books.pay(await books.issued({ ...dated('2026-05-04'), lines: work(850_000) }), {
    date: '2026-05-20',
  });

  const past = await year(2026);
  const payments = past.events.filter(one => one.kind === 'flatPayment');
  expect(payments.map(one => one.amount / 100)).toEqual([
    ...Array(6).fill(9_984),
    ...Array(6).fill(9_162),
  ]);
  expect(payments[5].dueDate).toBe('2026-06-22');
  expect(past.flat).toMatchObject({
    band: 1,
    income: kc(850_000),
    limit: kc(1_000_000),
    eligible: true,
  });
  expect(past.notes.map(note => note.text).join()).toMatch(/850,000.*1,000,000/);
  // 45,660 of tax, 81,906 of social security and the minimum 39,664 of health insurance.
  expect(await figures('incomeTax', '2026')).toMatchObject({
    profit: 510_000,
    tax: 45_660,
    yearTotal: 167_230,
    flatTotal: 109_944,
  });

  expect(await figures('incomeTax', '2026')).not.toHaveProperty('balance');

  expect((await year(2027)).events[1].payment.qr).toBeNull();
  await saveProfile(2027);
  const [notice, january] = (await year(2027)).events;
  expect(notice).toMatchObject({ kind: 'flatNotice', dueDate: '2027-01-11' });
  expect(january).toMatchObject({ dueDate: '2027-01-20', amount: kc(9_661), provisional: true });
  expect(january.payment.qr).toMatch(/ACC:CZ\d\d07100028660077628031.*AM:9661.00.*X-VS:8001010006/);
  await owner.call(taxRoutes.mark, { body: { kind: 'flatNotice', period: '2027', done: true } });
  expect((await todos()).map(one => one.id)).toEqual(['tax:flatPayment:2027-01']);

  const unknown = await year(2031);
  expect(unknown.notes[0].text).toBe('We have no tax figures for 2031.');
  expect(unknown.events.every(one => one.amount === null)).toBe(true);
});

test('an identified person’s 2025', async () => {
  const { system } = await server.standIn(cnb);
  system.fixed.set('2025-03-31', { EUR: 25 }).set('2025-04-15', { EUR: 24.8 });
  const { owner, books, spend, year, figures, form, xml, saveProfile } = await business(
    { dic: 'CZ8001010006', taxRegime: 'standard', vatStatus: 'identified' },
    2025,
    {
      paidSocial: kc(57_108),
      paidHealth: kc(37_716),
      children: [{ firstName: 'Eva', lastName: 'Vzorová', birthNumber: '1851010007' }],
    },
  );
  const abroad = await openBooks(owner, GERMAN);
  await books.pay(await books.issued({ ...dated('2025-02-03'), lines: work(600_000) }), {
    date: '2025-02-17',
  });
  await abroad.pay(
    await abroad.issued({ ...dated('2025-03-31'), currency: 'EUR', lines: work(10_000) }),
    { date: '2025-04-15' },
  );
  await books.pay(await books.issued({ ...dated('2025-12-29'), lines: work(100_000) }), {
    date: '2026-01-05',
  });
  await spend('2025-03-10', 2_000, EU_SERVICE);

  const vatDates = (await year(2025)).events.filter(
    one => one.form && one.period.startsWith('2025-'),
  );
  expect(vatDates.map(one => [one.kind, one.dueDate, one.amount])).toEqual([
    ['vatReturn', '2025-04-25', kc(420)],
    ['ecList', '2025-04-25', null],
  ]);
  expect(await figures('vatReturn', '2025-03')).toEqual({
    5: [2_000, 420],
    21: 250_000,
    outputVat: 420,
    inputVat: 0,
    balance: 420,
  });
  expect((await xml('vatReturn', '2025-03'))('VetaD')).toMatchObject([
    { typ_platce: 'I', mesic: '3' },
  ]);
  expect((await xml('ecList', '2025-03'))('VetaR')).toEqual([
    { k_stat: 'DE', c_vat: '123456788', k_pln_eu: '3', pln_pocet: '1', pln_hodnota: '250000' },
  ]);
  expect(await form('controlStatement', '2025-03')).toMatchObject({ hasXml: false });

  expect(await figures('incomeTax', '2025')).toMatchObject({
    income: 848_000,
    expenses: 508_800,
    taxBase: 339_200,
    taxBeforeCredits: 50_880,
    balance: 4_836,
  });
  expect(await figures('social', '2025')).toMatchObject({
    insuranceBase: 195_540,
    premium: 57_098,
    nextAdvance: 5_005,
    balance: -10,
  });
  expect(await figures('health', '2025')).toMatchObject({
    insuranceBase: 279_342,
    premium: 37_712,
    nextAdvance: 3_306,
    balance: -4,
  });
  expect((await xml('incomeTax', '2025'))('VetaD')).toMatchObject([
    { kc_slevy35c: '15204', m_deti: '12', kc_zbyvpred: '4836' },
  ]);
  expect((await xml('social', '2025'))('poj')).toEqual([{ text: '57098' }]);
  const { items } = await owner.call(taxRoutes.sources, {
    query: { form: 'incomeTax', period: '2025', line: 'income' },
  });
  expect(items.map(one => one.amount / 100)).toEqual([600_000, 248_000]);

  await saveProfile(2026);
  expect(await form('incomeTax', '2026')).toMatchObject({
    hasXml: false,
    canFile: false,
    canMarkFiled: true,
  });
  const refusal = await owner.refusal(taxRoutes.download, {
    query: { form: 'incomeTax', period: '2026', format: 'xml' },
  });
  expect(refusal.message).toContain('official form for 2026');

  // A correction of the EC list cancels the filed row and states the new one.
  await owner.call(taxRoutes.mark, { body: { kind: 'ecList', period: '2025-03', done: true } });
  await abroad.issued({ ...dated('2025-03-31'), lines: work(100.2) });
  expect((await xml('ecList', '2025-03'))('VetaR')).toMatchObject([
    { k_storno: 'A', pln_hodnota: '250000' },
    { pln_pocet: '2', pln_hodnota: '250101' },
  ]);
});

test('a payer’s 2026', async () => {
  const { owner, books, spend, year, figures, form, xml } = await business(
    PAYER,
    2026,
    { realExpenses: true },
    { ico: '12345679', dic: 'CZ12345679' },
  );
  const net = { priceMode: 'net' };
  const advance = await books.issued({
    ...net,
    type: 'advance',
    issueDate: '2026-03-02',
    lines: work(70_000),
  });
  await books.pay(advance, { date: '2026-03-10' });
  const [unissued] = (await form('vatReturn', '2026-03')).notes;
  expect(unissued.tone).toBe('blocking');
  await books.issue({ id: unissued.link.split('/').pop() });

  const june = async fields =>
    books.pay(await books.issued({ ...net, ...dated('2026-06-15'), ...fields }), {
      date: '2026-06-20',
    });
  await june({ lines: work(100_000), advanceIds: [advance.id] });
  await june({ lines: work(5_000, 12) });
  await june({ lines: work(50_000), treatment: 'domesticReverse', reverseChargeCode: '4' });
  const may = await books.issued({ ...net, ...dated('2026-05-05'), lines: work(10_000) });
  await books.issued({
    ...net,
    ...dated('2026-06-16'),
    type: 'credit',
    relatedDocId: may.id,
    reason: 'Discount',
    lines: work(1_000),
  });
  await spend('2026-06-03', 24_200, taxedAt(20_000));
  await spend('2026-06-04', 1_210, taxedAt(1_000));
  await spend('2026-06-05', 2_000, EU_SERVICE);
  await spend('2026-06-06', 10_000, {
    vatTreatment: 'domesticReverse',
    supplierDic: 'CZ00000019',
    number: 'S-7',
  });
  await spend('2026-07-06', 900, { category: 'meals' });

  const returns = (await year(2026)).events.filter(
    one => one.kind === 'vatReturn' && one.period >= '2026',
  );
  expect(returns.map(one => one.amount / 100)).toEqual([
    0, 0, 14_700, 0, 2_100, 2_280, 0, 0, 0, 0, 0,
  ]);
  expect(await figures('vatReturn', '2026-06')).toEqual({
    1: [29_000, 6_090],
    2: [5_000, 600],
    5: [2_000, 420],
    10: [10_000, 2_100],
    25: 50_000,
    40: [21_000, 4_410],
    43: [12_000, 2_520],
    outputVat: 9_210,
    inputVat: 6_930,
    balance: 2_280,
  });
  expect(await figures('controlStatement', '2026-06')).toEqual({
    A1: 50_000,
    A2: [2_000, 420],
    A4: [30_000, 6_300],
    A5: [4_000, 390],
    B1: [10_000, 2_100],
    B2: [20_000, 4_200],
    B3: [1_000, 210],
  });
  expect((await xml('controlStatement', '2026-06'))('VetaC')).toEqual([
    {
      obrat23: '29000.00',
      obrat5: '5000.00',
      pln23: '21000.00',
      pln_rez_pren: '50000.00',
      rez_pren23: '10000.00',
      celk_zd_a2: '2000.00',
    },
  ]);
  expect(await figures('incomeTax', '2026')).toMatchObject({
    income: 155_000,
    expenses: 33_000,
    excluded: 900,
    profit: 122_000,
    tax: 0,
  });
  const pdf = await downloadForm(
    await owner.scope(),
    { form: 'vatReturn', period: '2026-06' },
    'pdf',
  );
  expect(Buffer.from(pdf.bytes).toString('latin1', 0, 5)).toBe('%PDF-');
});

test('a company’s estimate counts what it sold, paid or not', async () => {
  const { books, spend, figures, form } = await business({ ...PAYER, taxRegime: 'company' }, 2026, {
    regime: 'company',
    otherExpenses: kc(100_000),
    paidTax: kc(30_000),
  });
  await books.issued({ ...dated('2026-12-15'), priceMode: 'net', lines: work(500_900) });
  await spend('2026-12-16', 24_200, taxedAt(20_000, { paidDate: null }));
  await spend('2026-12-17', 121_000, taxedAt(100_000, { category: 'equipment' }));
  expect(await figures('companyTax', '2026')).toMatchObject({
    profit: 380_900,
    excluded: 100_000,
    taxBase: 380_000,
    tax: 79_800,
    balance: 49_800,
  });
  expect(await form('companyTax', '2026')).toMatchObject({ hasXml: false, canFile: false });
});

test('payroll is a cost once: a company’s in its month, a sole trader’s when paid', async () => {
  const { owner, figures } = await business({ plan: 'team' }, 2026, { regime: 'company' });
  await owner.call(payrollRoutes.saveEmployee, {
    body: {
      name: 'Jana',
      salary: kc(40_000),
      insurer: '111',
      declaration: true,
      startDate: '2026-10-01',
    },
  });
  const run = async month => ({
    runId: (await owner.call(payrollRoutes.run, { body: { month, bonuses: [] } })).id,
  });
  const pay = (params, what, date) =>
    owner.call(payrollRoutes.markPaid, { params, body: { what, date } });
  const [october, november] = [await run('2026-10'), await run('2026-11')];
  await owner.call(payrollRoutes.cancel, { params: await run('2026-12') });
  await pay(october, 'wages', '2026-11-10');
  await pay(october, 'levies', '2026-11-20');
  await pay(november, 'wages', '2026-12-10');
  // 40,000 and 33.8 % a month; the net wage is 31,930.
  expect(await figures('companyTax', '2026')).toMatchObject({ expenses: 2 * 53_520 });

  await server.travel('2027-02-01');
  await pay(november, 'levies', '2027-02-01');
  expect(await figures('companyTax', '2026')).toMatchObject({ expenses: 53_520 + 40_000 - 4_640 });

  const { version } = await owner.call(taxRoutes.profile, { query: { year: 2026 } });
  await owner.call(taxRoutes.saveProfile, {
    body: { year: 2026, version, profile: { ...PERSON, regime: 'standard', realExpenses: true } },
  });
  expect(await figures('incomeTax', '2026')).toMatchObject({ expenses: 53_520 + 31_930 });
});

test('fuel that is in both trips and receipts counts once', async () => {
  const { owner, spend, figures } = await business({}, 2026, { realExpenses: true });
  const vehicle = await owner.call(mileageRoutes.saveVehicle, {
    params: { vehicleId: randomUUID() },
    body: {
      plate: '1BZ 4821',
      kind: 'car',
      fuel: 'petrol95',
      consumption: '5',
      ownership: 'business',
      claimant: 'soleTrader',
    },
  });
  // Ten litres at CZK 40.
  await owner.call(mileageRoutes.saveTrip, {
    params: { tripId: randomUUID() },
    body: {
      vehicleId: vehicle.id,
      date: '2026-03-02',
      from: 'Brno',
      to: 'Praha',
      km: '200',
      purpose: 'Fair',
      fuelPrice: kc(40),
    },
  });
  const expensesAfter = async (crowns, description) => {
    await spend('2026-03-02', crowns, { category: 'car', description });
    return (await figures('incomeTax', '2026')).expenses;
  };
  expect(await expensesAfter(50, 'Parkovné')).toBe(450);
  expect(await expensesAfter(300, 'Natural 95')).toBe(450);
  expect(await expensesAfter(300, '')).toBe(650);
});
