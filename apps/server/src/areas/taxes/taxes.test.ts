// Every expected figure here was worked out from the law, not taken from the program.
import { randomUUID } from 'node:crypto';
import { dataBoxRoutes } from '@haler/contract/data-box';
import { documentRoutes } from '@haler/contract/documents';
import { expenseRoutes } from '@haler/contract/expenses';
import { mileageRoutes } from '@haler/contract/mileage';
import { payrollRoutes } from '@haler/contract/payroll';
import { salesRecordRoutes } from '@haler/contract/sales-records';
import { taxRoutes } from '@haler/contract/taxes';
import { todoRoutes } from '@haler/contract/todos';
import { descendants, readXml } from '@haler/formats/xml';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { cnb } from '../../outside/cnb';
import { eet } from '../../outside/eet';
import { isds } from '../../outside/isds';
import { madeUpCertificate } from '../../outside/certificates/made-up';
import { startTestServer } from '../../testing';
import { openBooks } from '../../testing/books';
import { downloadForm } from './download';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => server.travel('2027-01-06'));

const PERSON = {
  firstName: 'Jan',
  lastName: 'Vzorový',
  birthNumber: '800101/0006',
  birthDate: '1980-01-01',
  activityCode: '621000',
  socialOffice: '122',
  socialSymbol: '12345678',
  healthInsurer: '211',
};
const GERMAN = {
  name: 'Kunde GmbH',
  dic: 'DE123456788',
  address: { street: 'Weg 1', city: 'Berlin', postalCode: '10115', country: 'DE' },
};
const kc = crowns => Math.round(crowns * 100);
const work = (crowns, vatRate = 21) => [{ text: 'Work', unitPrice: kc(crowns), vatRate }];
const dated = day => ({ issueDate: day, taxableDate: day });

async function business(company, year, profile, customer = {}) {
  const owner = await server.owner({ plan: 'pro', taxOffice: '451', ...company });
  const saveProfile = (year, fields = {}) =>
    owner.call(taxRoutes.saveProfile, {
      body: {
        year,
        version: null,
        profile: { ...PERSON, regime: 'standard', ...profile, ...fields },
      },
    });
  await saveProfile(year);
  const form = (form, period) => owner.call(taxRoutes.form, { query: { form, period } });
  return {
    owner,
    form,
    saveProfile,
    books: await openBooks(owner, customer),
    year: year => owner.call(taxRoutes.year, { query: { year } }),
    spend: (date, crowns, fields) =>
      owner.call(expenseRoutes.create, {
        body: {
          supplierName: 'Dodavatel',
          category: 'services',
          date,
          paidDate: date,
          totalGross: kc(crowns),
          ...fields,
        },
      }),
    async figures(name, period) {
      const { lines, balance } = await form(name, period);
      const entries = lines.map(({ key, amount, vat }) => [
        key,
        vat === null ? amount / 100 : [amount / 100, vat / 100],
      ]);
      return {
        ...Object.fromEntries(entries),
        ...(balance !== null && { balance: balance / 100 }),
      };
    },
    async xml(form, period) {
      const root = readXml(
        (await downloadForm(await owner.scope(), { form, period }, 'xml')).bytes,
      );
      return name =>
        descendants(root, name).map(one => ({
          ...one.attributes,
          ...(one.text && { text: one.text }),
        }));
    },
    todos: async () => (await owner.call(todoRoutes.list)).items.filter(one => one.icon === 'tax'),
  };
}

const PAYER = { vatPayer: true, dic: 'CZ8001010006', taxRegime: 'standard' };
const taxedAt = (base, fields = {}) => ({
  supplierDic: 'CZ00000019',
  number: `FV-${base}`,
  vatRows: [{ rate: 21, base: kc(base), vat: kc(base * 0.21) }],
  ...fields,
});
const EU_SERVICE = {
  vatTreatment: 'euService',
  supplierCountry: 'IE',
  supplierDic: 'IE1234567T',
  number: 'INV-1',
};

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

test('a reviewed return is sent once, and a later change leads to a correction', async () => {
  const { owner, books, form, xml, spend, todos } = await business(PAYER, 2026, {});
  const key = { form: 'vatReturn', period: '2026-12' };
  const reviewed = async () => ({
    body: { ...key, fingerprint: (await form(key.form, key.period)).fingerprint },
  });
  const stale = await reviewed();
  await books.issued({ ...dated('2026-12-10'), priceMode: 'net', lines: work(10_000) });
  expect(await owner.refusal(taxRoutes.file, stale)).toMatchObject({ code: 'tax_form_changed' });
  expect((await owner.refusal(taxRoutes.file, await reviewed())).code).toMatch(/^data_box/);
  expect((await form(key.form, key.period)).filings).toEqual([]);

  const { connection } = await owner.call(dataBoxRoutes.connect, {
    files: [{ name: 'box.p12', bytes: madeUpCertificate('') }],
    body: { understandsDelivery: 'true' },
  });
  const { system } = await server.standIn(isds);
  const first = await reviewed();
  const answers = await Promise.all([
    owner.call(taxRoutes.file, first),
    owner.call(taxRoutes.file, first),
  ]);
  expect(answers[1]).toMatchObject({
    canFile: false,
    filings: [{ kind: 'regular', dispatch: { state: 'sent' } }],
  });
  expect(system.sentFrom(connection.boxId).map(one => one.recipientBox)).toEqual(['7nyn2d9']);

  await spend('2026-12-11', 1_210, taxedAt(1_000));
  await server.platform.jobs.drain();
  expect((await todos()).map(one => one.id)).toContain('tax:changed:vatReturn:2026-12');
  expect((await xml(key.form, key.period))('Veta6')).toMatchObject([{ dano_da: '1890' }]);
  expect(await form(key.form, key.period)).toMatchObject({ changed: true, kind: 'corrective' });

  await server.travel('2027-01-26');
  const late = await xml(key.form, key.period);
  expect(late('VetaD')).toMatchObject([{ dapdph_forma: 'D', d_zjist: '26.01.2027' }]);
  expect([late('Veta1'), late('Veta6')]).toEqual([
    [],
    [{ dan_zocelk: '0', odp_zocelk: '210', dano: '-210' }],
  ]);
  expect((await owner.call(taxRoutes.file, await reviewed())).filings).toHaveLength(2);
  await server.platform.jobs.drain();
  expect((await todos()).map(one => one.id)).not.toContain('tax:changed:vatReturn:2026-12');

  const basic = await server.owner({ ...PAYER, plan: 'basic' });
  expect(await basic.refusal(taxRoutes.file, first)).toMatchObject({ status: 402 });
});

test('payments made in person are signed, sent, retried and reversed', async () => {
  const { owner, books, todos } = await business({}, 2027, {});
  const { system } = await server.standIn(eet);
  const records = async () => (
    await server.platform.jobs.drain(),
    (await owner.call(salesRecordRoutes.list)).items
  );
  const upload = passphrase => ({
    files: [{ name: 'till.p12', bytes: madeUpCertificate('heslo') }],
    body: { passphrase, taxpayerId: 'CZ8001010006', unitId: '11' },
  });
  expect(await owner.call(salesRecordRoutes.status)).toEqual({ till: null, duty: 'missing' });
  expect(await owner.refusal(salesRecordRoutes.connect, upload('wrong'))).toMatchObject({
    code: 'sales_certificate_unreadable',
  });
  expect((await owner.call(salesRecordRoutes.connect, upload('heslo'))).duty).toBe('met');

  await books.pay(await books.issued());
  await books.issued({ type: 'cashReceipt', paymentMethod: 'cash', lines: work(500) });
  expect(await records()).toMatchObject([
    { amount: kc(500), state: 'confirmed', code: expect.stringMatching(/-ff$/) },
  ]);

  system.control.errorCode = -1;
  const invoice = await books.issued();
  await books.pay(invoice, { method: 'card', inPerson: true });
  expect((await records())[0].state).toBe('waiting');
  await server.travel('2027-01-07');
  expect((await todos()).map(one => one.id)).toContain('sales-records:unsent');
  system.control.errorCode = null;
  await server.platform.jobs.runScheduled();
  const [payment] = (await books.get(invoice)).payments;
  await owner.call(documentRoutes.undoPayment, {
    params: { documentId: invoice.id, paymentId: payment.id },
  });
  expect((await records()).map(one => one.state)).toEqual(['confirmed', 'confirmed', 'confirmed']);
  expect(
    system.received.map(({ fields }) => [
      fields.porad_cis,
      fields.celk_trzba,
      fields.prvni_zaslani,
      fields.dat_trzby.slice(0, 10),
    ]),
  ).toEqual([
    ['1', '500.00', 'true', '2027-01-06'],
    ['2', '12400.00', 'false', '2027-01-06'],
    ['3', '-12400.00', 'true', '2027-01-07'],
  ]);
  const forged = await system.respond(
    new Request('http://localhost/', {
      method: 'POST',
      body: system.received[0].xml.replace('500.00', '100.00'),
    }),
  );
  expect(await forged.text()).toContain('kod="4"');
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
