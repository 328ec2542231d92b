import { botRoutes } from '@haler/contract/bot';
import { channelRoutes } from '@haler/contract/channels';
import { documentRoutes } from '@haler/contract/documents';
import { expenseRoutes } from '@haler/contract/expenses';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { openBooks } from '../../testing/books';
import { composeMail, replyTo } from '../../testing/made-up-mail';
import { paperPdf, tillReceipt } from '../../testing/made-up-papers';
import { sendNotice } from '../bot';
import { takeMail } from '../mailbox';
import { findCode, spendCode } from './codes';
import { readMatrixSettings } from './matrix/settings';

const server = await startTestServer();
afterAll(() => server.close());
const { platform } = server;
const INVOICE = { text: 'Invoice Nord Corp 5000 for consulting' };
const MATRIX = {
  MATRIX_URL: 'http://localhost',
  MATRIX_USER: '@bot:haler.test',
  MATRIX_PASSWORD: 'x',
};

async function byMail(person) {
  const link = await person.call(channelRoutes.linkMail, { body: { companyId: person.companyId } });
  /** Gives the answer, if one comes. */
  async function write(letter, verdict = 'dkim=pass header.d=example.com') {
    const before = server.mail.received.length;
    const message = await composeMail({ from: person.user.email, to: link.address, ...letter });
    await takeMail(
      platform,
      Buffer.from(`Authentication-Results: mail.haler.test; ${verdict}\r\n${message}`),
    );
    await platform.jobs.drain();
    return server.mail.received[before];
  }
  return { link, write };
}

async function linkedOwner() {
  const owner = await server.owner();
  await openBooks(owner);
  const issued = async () =>
    (await owner.call(documentRoutes.list)).items
      .filter(one => one.number)
      .map(one => one.totalGross);
  return { owner, issued, ...(await byMail(owner)) };
}

describe('by e-mail', () => {
  test('only a reply to the newest summary issues, and only once', async () => {
    const { owner, link, write, issued } = await linkedOwner();
    const first = await write({ ...INVOICE, replyTo: 'thief@example.com' });
    expect(first.recipients).toEqual([owner.user.email]);
    expect(first.replyTo.text).toBe(link.address);
    await write(replyTo(first, 'Make it 6000'));
    expect((await write(replyTo(first, 'Yes'))).text).toContain('6,000');
    const last = await write({ subject: 'yes' });
    expect(await issued()).toEqual([]);

    const done = await write(replyTo(last, 'Yes'));
    expect(done.attachments.map(file => file.contentType)).toEqual([
      'application/pdf',
      'image/png',
    ]);
    await write(replyTo(last, 'Yes'));
    expect(await issued()).toEqual([600_000]);
  });

  test('unsigned, foreign and automatic mail gets no answer', async () => {
    const { owner, write } = await linkedOwner();
    expect(await write(INVOICE, 'dkim=fail header.d=example.com')).toBeUndefined();
    expect(await write({ ...INVOICE, from: 'colleague@example.com' })).toBeUndefined();
    expect(
      await write({ ...INVOICE, headers: { 'Auto-Submitted': 'auto-replied' } }),
    ).toBeUndefined();
    expect((await owner.call(documentRoutes.list)).items).toEqual([]);
  });

  test('a message forwarded as an attachment gives its paper, without the logo', async () => {
    const { owner, write } = await linkedOwner();
    const content = await composeMail({
      from: 'shop@example.org',
      html: 'yes <img src="cid:logo">',
      attachments: [
        { filename: 'receipt.pdf', content: await paperPdf([tillReceipt()]) },
        { filename: 'logo.png', content: 'logo', cid: 'logo' },
      ],
    });
    const attachments = [
      { content, contentType: 'message/rfc822', contentDisposition: 'attachment' },
    ];
    const read = await write({ subject: 'Fwd: Receipt', attachments });
    expect(read.text).toContain('Sojka');
    expect(read.text).not.toContain('logo');
    const signature = {
      html: '<img src="cid:me">',
      attachments: [{ filename: 'me.png', content: Buffer.alloc(60_000), cid: 'me' }],
    };
    await write({ ...replyTo(read, 'save'), ...signature });
    expect((await owner.call(expenseRoutes.list)).items).toHaveLength(1);
  });

  test('notices come when turned on, and unlinking ends the address for good', async () => {
    const { owner, link, write } = await linkedOwner();
    async function notify(key) {
      await sendNotice(await owner.scope(), { key, text: () => key });
      await platform.jobs.drain();
    }
    await notify('off');
    await owner.call(botRoutes.saveSettings, { body: { notices: true } });
    await notify('on');
    const params = { chatId: link.id };
    expect(await (await server.owner()).refusal(channelRoutes.unlink, { params })).toMatchObject({
      status: 404,
    });
    await owner.call(channelRoutes.unlink, { params });
    await notify('unlinked');
    expect(server.mail.to(owner.user.email).map(mail => mail.text.trim())).toEqual(['on']);
    expect((await byMail(owner)).link.address).not.toBe(link.address);
    expect(await write(INVOICE)).toBeUndefined();
  });

  test('an accountant can only ask, and nothing once removed', async () => {
    const { owner } = await linkedOwner();
    const accountant = await server.join(owner, 'accountant');
    const { write } = await byMail(accountant);
    expect(await write(INVOICE)).toBeDefined();
    expect((await owner.call(documentRoutes.list)).items).toEqual([]);
    await platform.db.query('delete from members where user_id = $1', [accountant.user.id]);
    expect(await write({ text: 'Who owes me?' })).toBeUndefined();
    expect((await accountant.call(channelRoutes.list)).items).toEqual([]);
  });
});

test('a code works once, for ten minutes, until the next is made', async () => {
  const owner = await server.owner();
  const input = { body: { companyId: owner.companyId } };
  expect(await owner.refusal(channelRoutes.createCode, input)).toMatchObject({ status: 409 });
  // Set after the start, so nothing connects.
  Object.assign(server.env, MATRIX);
  expect(await (await server.owner()).refusal(channelRoutes.createCode, input)).toMatchObject({
    status: 404,
  });
  const create = async () => (await owner.call(channelRoutes.createCode, input)).code;
  const [replaced, code] = [await create(), await create()];
  expect(await spendCode(platform, replaced)).toBeUndefined();
  for (const typed of [
    ` ${code.toLowerCase().replace('-', ' ')}.`,
    `there ${code}`,
    `Here's the code: ${code}`,
  ])
    expect(findCode(typed)).toBe(code);
  expect(await spendCode(platform, code)).toMatchObject({ userId: owner.user.id });
  expect(await spendCode(platform, code)).toBeUndefined();
  const late = await create();
  await server.travel(new Date(server.clock.now().getTime() + 601_000));
  expect(await spendCode(platform, late)).toBeUndefined();
});

test('the homeserver’s password never travels in the clear, and a bridge is one account', () => {
  expect(() => readMatrixSettings({ ...MATRIX, MATRIX_URL: 'http://matrix.example' })).toThrow(
    'https',
  );
  expect(() => readMatrixSettings({ ...MATRIX, MATRIX_BRIDGES: '@signal_*:haler.test' })).toThrow(
    'MATRIX_BRIDGES',
  );
});
