import { randomUUID } from 'node:crypto';
import { customerRoutes } from '@haler/contract/customers';
import { deliveryRoutes } from '@haler/contract/delivery';
import { documentRoutes } from '@haler/contract/documents';
import { todoRoutes } from '@haler/contract/todos';
import { addDays } from '@haler/core';
import QRCode from 'qrcode';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { TEST_ADDRESS, startTestServer } from '../../testing';
import { sendAutomaticReminders } from './reminders';

const server = await startTestServer();
const { platform } = server;
afterAll(() => server.close());
beforeEach(() => server.travel('2027-02-15'));
const deliverAll = () => platform.jobs.drain({ early: true });

async function invoice({ company = {}, customer = {}, draft = {} } = {}) {
  const owner = await server.owner({ invoiceLanguage: 'en', ...company });
  const email = `${randomUUID()}@example.com`;
  const { id: customerId } = await owner.call(customerRoutes.create, {
    body: { name: 'Vrba <b>&</b> syn', address: TEST_ADDRESS, email, ...customer },
  });
  const { id } = await owner.call(documentRoutes.create, {
    body: {
      customerId,
      dueDate: '2027-03-01',
      lines: [{ text: 'Translation', unitPrice: 1240000 }],
      ...draft,
    },
  });
  const act = (route, body?) => owner.call(route, { params: { documentId: id }, body });
  const refusal = (route, body?) => owner.refusal(route, { params: { documentId: id }, body });
  const issued = await act(documentRoutes.issue);
  const page = async () => (await fetch(`${server.url}/i/${issued.publicToken}`)).text();
  return { owner, email, issued, act, refusal, page, inbox: () => server.mail.to(email) };
}

describe('sending', () => {
  test('goes once, with the PDF, in the customer’s language, and replies reach the owner', async () => {
    const { owner, issued, act, inbox } = await invoice({ customer: { mailLanguage: 'uk' } });
    await Promise.all([act(deliveryRoutes.send), act(deliveryRoutes.send)]);
    expect((await act(documentRoutes.get)).state).toBe('issued');
    await deliverAll();
    expect(inbox()).toHaveLength(1);
    const [mail] = inbox();
    expect(mail.subject).toBe(`Рахунок ${issued.number} від Ateliér Vážka`);
    expect(mail.replyTo.text).toBe(owner.user.email);
    expect(
      mail.attachments
        .find(file => file.contentType === 'application/pdf')
        .content.equals(await act(documentRoutes.pdf)),
    ).toBe(true);
    expect(mail.text + mail.html).not.toContain('127.0.0.1');
    expect((await act(documentRoutes.get)).state).toBe('sent');
  });

  test('keeps typed text as text, and links to a public address', async () => {
    const { issued, act, inbox, email } = await invoice();
    platform.settings.PUBLIC_URL = platform.urls.public = 'https://haler.example.com';
    await act(deliveryRoutes.send, {
      to: [email, 'refused@example.com'],
      subject: 'Hi\r\nBcc: spy@example.com',
      text: '<img src=x>',
    });
    await deliverAll();
    platform.settings.PUBLIC_URL = undefined;
    platform.urls.public = server.url;
    expect(inbox()[0].recipients).toEqual([email]);
    expect(inbox()[0].html).toContain('&lt;img src=x&gt;');
    expect(inbox()[0].text).toContain(`https://haler.example.com/i/${issued.publicToken}`);
    expect((await act(deliveryRoutes.listMails)).items).toMatchObject([
      { state: 'sent', problem: 'refused@example.com' },
    ]);
  });

  test('waits out an outage, and shows a refusal', async () => {
    const { owner, act, inbox } = await invoice();
    await act(deliveryRoutes.send, { to: ['refused@example.com'] });
    await deliverAll();
    expect((await act(deliveryRoutes.listMails)).items).toMatchObject([
      { state: 'failed', problem: expect.stringContaining('550') },
    ]);
    const failures = async () =>
      (await owner.call(todoRoutes.list)).items.filter(todo => todo.id.startsWith('mail:'));
    expect(await failures()).toHaveLength(1);

    server.mail.down = true;
    await act(deliveryRoutes.send);
    await deliverAll();
    expect((await act(documentRoutes.get)).state).toBe('issued');
    server.mail.down = false;
    await deliverAll();
    expect([inbox().length, (await failures()).length]).toEqual([1, 0]);
  });

  test('says when there is no recipient or no mail server', async () => {
    const { refusal } = await invoice({ customer: { email: null } });
    expect((await refusal(deliveryRoutes.send)).code).toBe('no_recipient');
    platform.mailer.canSend = false;
    expect((await refusal(deliveryRoutes.send, { to: ['a@example.com'] })).code).toBe(
      'mail_not_set_up',
    );
    platform.mailer.canSend = true;
  });

  test('uses the company’s own text until it is reset', async () => {
    const { owner, issued, act } = await invoice();
    const save = own =>
      owner.call(deliveryRoutes.saveText, { body: { kind: 'document', locale: 'en', own } });
    await save({ subject: '{number} for {customer}', text: 'Thanks' });
    expect((await act(deliveryRoutes.propose)).subject).toBe(
      `${issued.number} for Vrba <b>&</b> syn`,
    );
    expect((await save(null)).isDefault).toBe(true);
  });
});

test('the public page and a reminder ask only for what is still owed', async () => {
  const { issued, act, refusal, page, inbox } = await invoice();
  expect(await page()).toContain('Vrba &lt;b&gt;&amp;&lt;/b&gt; syn');
  const { qrPayload } = await act(documentRoutes.recordPayment, { amount: 500000 });
  expect(qrPayload).toContain('AM:7400.00');
  expect(await page()).toContain(await QRCode.toDataURL(qrPayload, { scale: 6 }));
  await act(deliveryRoutes.remind);
  await deliverAll();
  expect(inbox()[0].text).toContain('7,400.00');
  expect(
    inbox()[0]
      .attachments.find(file => file.cid === 'qr')
      .content.equals(await QRCode.toBuffer(qrPayload, { scale: 4 })),
  ).toBe(true);

  await act(documentRoutes.recordPayment);
  expect(await page()).toContain('Paid');
  expect(await page()).not.toContain('data:image');
  expect((await refusal(deliveryRoutes.remind)).code).toBe('nothing_to_remind');
  const pdf = await fetch(`${server.url}/i/${issued.publicToken}/pdf`);
  expect([pdf.headers.get('content-type'), pdf.headers.get('x-robots-tag')]).toEqual([
    'application/pdf',
    'noindex',
  ]);
  expect((await fetch(`${server.url}/i/${'x'.repeat(32)}`)).status).toBe(404);
});

test('automatic reminders go on the 1st, 7th and 14th day, on Pro, unless switched off', async () => {
  const pro = await invoice({ company: { plan: 'pro' } });
  const quiet = [
    await invoice({ company: { plan: 'basic' } }),
    await invoice({ customer: { automaticReminders: false } }),
    await invoice(),
  ];
  await quiet[2].owner.call(deliveryRoutes.updateSettings, { body: { automaticReminders: false } });
  const days = [];
  for (let day = '2027-03-01'; day < '2027-03-25'; day = addDays(day, 1)) {
    await server.travel(day);
    await Promise.all([sendAutomaticReminders.run(platform), sendAutomaticReminders.run(platform)]);
    await deliverAll();
    while (days.length < pro.inbox().length) days.push(day);
  }
  expect(days).toEqual(['2027-03-02', '2027-03-08', '2027-03-15']);
  expect(quiet.flatMap(one => one.inbox())).toEqual([]);

  expect(await quiet[0].owner.call(deliveryRoutes.remindAll)).toEqual({
    queued: 1,
    withoutEmail: 0,
    remindedToday: 0,
  });
  expect(await quiet[0].owner.call(deliveryRoutes.remindAll)).toEqual({
    queued: 0,
    withoutEmail: 0,
    remindedToday: 1,
  });
});

describe('the thank-you', () => {
  test('goes once, and not for a payment undone in time', async () => {
    const { owner, issued, act, inbox } = await invoice();
    const undo = ({ payments }) =>
      owner.call(documentRoutes.undoPayment, {
        params: { documentId: issued.id, paymentId: payments[0].id },
      });
    await undo(await act(documentRoutes.recordPayment));
    await deliverAll();
    expect(inbox()).toEqual([]);
    const paid = await act(documentRoutes.recordPayment);
    await deliverAll();
    await undo(paid);
    await act(documentRoutes.recordPayment);
    await deliverAll();
    expect(inbox().map(mail => mail.subject)).toEqual([
      `Thank you for your payment: Invoice ${issued.number}`,
    ]);
  });

  test('does not go for a cash receipt, a write-off, a credit note, or when switched off', async () => {
    const all = [
      await invoice({ draft: { type: 'cashReceipt', dueDate: null } }),
      await invoice(),
      await invoice(),
      await invoice(),
    ];
    const [, writtenOff, credited, off] = all;
    await writtenOff.act(documentRoutes.recordPayment, { amount: 1239900 });
    await writtenOff.act(documentRoutes.recordPayment, { kind: 'writeOff' });
    await credited.act(documentRoutes.correct, { reason: 'Wrong customer' });
    await off.owner.call(deliveryRoutes.updateSettings, { body: { thankYou: false } });
    await off.act(documentRoutes.recordPayment);
    await deliverAll();
    expect(all.flatMap(one => one.inbox())).toEqual([]);
    expect(await credited.page()).toContain('Cancelled, do not pay');
  });
});
