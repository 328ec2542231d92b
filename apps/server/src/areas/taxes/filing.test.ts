import { dataBoxRoutes } from '@haler/contract/data-box';
import { documentRoutes } from '@haler/contract/documents';
import { salesRecordRoutes } from '@haler/contract/sales-records';
import { taxRoutes } from '@haler/contract/taxes';
import { expect, test } from 'vitest';
import { eet } from '../../outside/eet';
import { isds } from '../../outside/isds';
import { madeUpCertificate } from '../../outside/certificates/made-up';
import { PAYER, dated, kc, startTaxTests, taxedAt, work } from './testing';

const { server, business } = await startTaxTests();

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
