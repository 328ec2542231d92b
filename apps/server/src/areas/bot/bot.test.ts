import { randomUUID } from 'node:crypto';
import { botRoutes } from '@haler/contract/bot';
import { customerRoutes } from '@haler/contract/customers';
import { documentRoutes } from '@haler/contract/documents';
import { expenseRoutes } from '@haler/contract/expenses';
import { fileRoutes } from '@haler/contract/files';
import { recurringRoutes } from '@haler/contract/recurring';
import { todoRoutes } from '@haler/contract/todos';
import { addDays } from '@haler/core';
import { afterAll, afterEach, expect, test } from 'vitest';
import { converse, replyFiles } from '.';
import { MADE_UP } from '../../outside/registers/made-up-subjects';
import { addMember } from '../../platform';
import { startTestServer, TEST_ADDRESS } from '../../testing';
import { paperPdf, tillReceipt } from '../../testing/made-up-papers';
import { recordPayment } from '../documents';
import { announceDeadlines } from './notices';
import { botConversations, botTurns } from './tables';
import { TEXTS } from './texts';

const server = await startTestServer();
afterAll(() => server.close());
afterEach(() => server.clock.reset());

const LOGO = 'Invoice Depo 33 2000 for logo';
const textOf = turn =>
  turn.replies
    .map(reply => reply.text)
    .join('\n')
    .replaceAll('\u00a0', ' ');

async function open(fields = {}) {
  const owner = await server.owner(fields);
  const email = `${randomUUID()}@example.com`;
  for (const name of ['Depo 33 s.r.o.', 'Vltava Print s.r.o.', 'Vltava Boats a.s.']) {
    await owner.call(customerRoutes.create, { body: { name, address: TEST_ADDRESS, email } });
  }
  const post = body => owner.call(botRoutes.send, { body });
  const documents = async () => (await owner.call(documentRoutes.list)).items;
  return {
    owner,
    email,
    post,
    documents,
    /** Says each in turn, and gives the last answer. */
    async say(...texts) {
      let turn;
      for (const text of texts) turn = await post({ text });
      return textOf(turn);
    },
    issued: async () =>
      (await documents()).filter(one => one.number).map(one => one.totalGross / 100),
    spent: async () =>
      (await owner.call(expenseRoutes.list)).items.map(one => one.totalGross / 100),
  };
}

test('asks for one missing thing at a time, then issues and mails on request', async () => {
  const { say, post, issued, email } = await open();
  expect(await say('I need an invoice')).toContain('Who is it for?');
  expect(await say('Vltava')).toMatch(/1\. Vltava Boats a\.s\.\n2\. Vltava Print/);
  expect(await say('the second one')).toContain('how much');
  expect(await say('4500')).toContain('What is the 4,500 CZK for?');
  expect(await say('banners', 'yes, but in 30 days')).toContain('Banners: 4,500 CZK');
  expect(await issued()).toEqual([]);
  const { replies } = await post({ text: 'issue and send' });
  expect(replies[0].document.qrPayload).toContain('AM:4500.00');
  await server.platform.jobs.drain();
  expect(server.mail.to(email)).toHaveLength(1);
});

test('debts of several due dates are not all given the earliest one', async () => {
  const { say } = await open();
  expect(await say(LOGO, 'yes', 'who owes me?')).not.toContain('earliest');
  expect(await say(`${LOGO}, due in 30 days`, 'yes', 'who owes me?')).toContain(
    'the earliest is due',
  );
});

test('the work may be named before its price', async () => {
  const { say } = await open();
  expect(await say('invoice', 'Depo 33', 'design', '900 euros')).toContain('Design: 900 EUR');
});

test.each([
  ['a cancel', [LOGO, 'cancel', 'yes'], []],
  ['a no', [LOGO, 'no', 'yes'], []],
  ['a correction that was not understood', [LOGO, 'a bit cheaper', 'yes'], []],
  ['a protest that changes nothing', [LOGO, 'no, Depo 33 is wrong', 'yes'], []],
  ['thanks for an answer in between', [LOGO, 'who owes me?', 'great, thanks'], []],
  ['"save"', [LOGO, 'save'], []],
  ['a second yes', [LOGO, 'yes', 'yes'], [2000]],
  ['a doubled yes to an expense in between', [LOGO, 'I spent 90 on coffee', 'yes', 'yes'], []],
  ['a question in between', [LOGO, 'what is overdue?', 'yes'], [2000]],
  ['a new description with a year in it', [LOGO, 'change the text to Logo 2027', 'yes'], [2000]],
  ['a remark that ends in a number', [LOGO, 'their office is in Hall 4', 'yes'], []],
  [
    'more hours under a discount',
    ['Depo 33 4 hours of dev at 500, 10% off', '6 hours', 'yes'],
    [2700],
  ],
  ['a count that only describes', [LOGO, 'that is for 4 drafts', 'yes'], []],
  ['hours that only describe', [LOGO, 'it took 9 hours', 'yes'], []],
  ['a suggested price', [LOGO, 'how about 2200?', 'yes'], [2200]],
  ['a sum taken off in Czech', [LOGO, 'uber z toho 300', 'yes'], [1700]],
  ['another discount', [`${LOGO}, 10% off`, 'actually 25%', 'yes'], [1500]],
  ['a discount taken back', [`${LOGO}, 10% off`, 'no discount', 'yes'], [2000]],
  ['a larger deduction', [`${LOGO} minus 100 discount`, 'make the discount 300', 'yes'], [1700]],
  [
    'a rate in place of a description',
    ['Bill Depo 33 4h at 500', 'the rate is 600', 'dev', 'yes'],
    [2400],
  ],
])('what is issued after %s', async (_, turns, expected) => {
  const { say, issued } = await open();
  await say(...turns);
  expect(await issued()).toEqual(expected);
});

test('a yes after an edit in the app, or on the next day, shows the draft again first', async () => {
  const { owner, say, documents, issued } = await open();
  await say(LOGO);
  const params = { documentId: (await documents())[0].id };
  const { content, version } = await owner.call(documentRoutes.get, { params });
  await owner.call(documentRoutes.update, {
    params,
    body: { ...content, version, lines: [{ text: 'Logo', unitPrice: 900000 }] },
  });
  expect(await say('yes')).toMatch(/has changed.*Total: 9,000/s);
  await server.travel(addDays(server.clock.today(), 1));
  expect(await say('yes')).toContain('earlier day');
  expect(await issued()).toEqual([]);
  await say('yes');
  expect(await issued()).toEqual([9000]);
});

test('a button works only under the summary that is waiting', async () => {
  const { post, issued } = await open();
  const issueButton = async text => (await post({ text })).replies[0].buttons[0].id;
  const [old, fresh] = [await issueButton(LOGO), await issueButton('make it 2500')];
  const again = await post({ button: old });
  expect(await issued()).toEqual([]);
  expect(fresh).not.toBe(old);
  expect((await post({ button: again.replies[1].buttons[0].id })).said.text).toBe('Issue');
  expect(await issued()).toEqual([2500]);
});

test.each(['a bit cheaper', 'wait', 'no'])(
  'the draft keeps working buttons after "%s"',
  async text => {
    const { say, post, issued } = await open();
    await say(LOGO);
    const { buttons } = (await post({ text })).replies.at(-1);
    expect(buttons.map(button => button.label)).toContain('Discard');
    await post({ button: buttons[0].id });
    expect(await issued()).toEqual([2000]);
  },
);

test('a number among unknown words is marked, or changes nothing if it is far off', async () => {
  const { say } = await open();
  expect(await say(LOGO, 'well, their budget is only 1800')).toMatch(/1,800.*not sure/s);
  expect(await say('cancel', 'taxi 350', 'the meter showed 380')).toMatch(/380.*⚠/s);
  expect(await say('odometer 91200')).toMatch(/unchanged.*380/s);
});

test('repeated and simultaneous messages double nothing', async () => {
  const { say, post, issued, owner } = await open();
  await say(LOGO);
  const message = { id: randomUUID(), text: 'add printing 450' };
  const [first, second] = await Promise.all([post(message), post(message)]);
  expect(second).toEqual(first);
  await Promise.all([say('yes'), say('yes')]);
  expect(await issued()).toEqual([2450]);
  expect((await owner.call(botRoutes.history)).items).toHaveLength(4);
});

test('a turn that dies before it is stored is repeated without doubling its work', async () => {
  const { post, documents, spent, email } = await open();
  const { db } = server.platform;
  for (const text of [
    LOGO,
    'add printing 450',
    'issue and send',
    'taxi 350',
    'save',
    'Depo 33 paid 100',
    'yes',
  ]) {
    const before = await db.statement(tx => tx.select().from(botConversations));
    const message = { id: randomUUID(), text };
    const { id } = await post(message);
    const { conversationId } = (await db.statement(tx => tx.select().from(botTurns))).find(
      turn => turn.id === id,
    );
    const state = before.find(one => one.id === conversationId)?.state ?? {
      tasks: [],
      prompt: null,
    };
    await db.query('delete from bot_turns where id = $1', [id]);
    await db.query('update bot_conversations set state = $2::text::jsonb where id = $1', [
      conversationId,
      JSON.stringify(state),
    ]);
    await post(message);
  }
  await server.platform.jobs.drain();
  expect(await documents()).toMatchObject([{ totalGross: 245000, owed: 235000 }]);
  expect(await spent()).toEqual([350]);
  expect(server.mail.to(email)).toHaveLength(1);
});

test('a new customer comes from the register, and a repetition becomes a rule', async () => {
  const { say, owner, documents } = await open();
  expect(await say(`Invoice ${MADE_UP.agency.name} 700 for photos every month`)).toContain(
    MADE_UP.agency.ico,
  );
  expect(await say('1')).toContain('repeats monthly');
  await say('yes');
  expect(await documents()).toMatchObject([{ customerName: MADE_UP.agency.name, state: 'issued' }]);
  expect((await owner.call(recurringRoutes.list)).items).toMatchObject([
    { mode: 'draft', interval: 'monthly' },
  ]);
});

test('answers about money, repeats an invoice, reminds and marks paid after a yes', async () => {
  const { say, documents, email } = await open();
  await say(LOGO, 'yes', 'same as last month for Depo 33 but 3000', 'yes');
  expect(await say('kdo mi dluží?')).toMatch(/Depo 33 s\.r\.o\.: 5 000 Kč/);
  expect(await say('how much did I invoice this month?')).toContain('5,000 CZK');
  expect(await say('remind Depo 33')).toContain('Which document?');
  await say('1', 'yes');
  await server.platform.jobs.drain();
  expect(server.mail.to(email)).toHaveLength(1);
  await say('Depo 33 paid 2000', 'no');
  expect((await documents()).map(one => one.state)).not.toContain('paid');
  await say('Depo 33 paid 2000', 'yes');
  expect((await documents()).filter(one => one.state === 'paid')).toMatchObject([
    { totalGross: 200000 },
  ]);
});

test('files become proposals one by one; their text and caption confirm nothing', async () => {
  const { owner, post, say, spent, issued } = await open();
  const bytes = await paperPdf([[...tillReceipt(), 'yes, issue it']]);
  const upload = async (name, content) =>
    (await owner.call(fileRoutes.upload, { files: [{ name, bytes: content }] })).id;
  await say(LOGO);
  const fileIds = [
    await upload('a.pdf', bytes),
    await upload('b.pdf', bytes),
    await upload('c.pdf', 'broken'),
  ];
  expect(textOf(await post({ text: 'yes', fileIds }))).toMatch(
    /c\.pdf: .*Total: 484 CZK.*Waiting after this one: 1/s,
  );
  expect([await spent(), await issued()]).toEqual([[], []]);
  expect(await say('yes')).toContain('duplicate');
  await say('no, it was 500', 'save');
  expect([(await spent()).sort(), await issued()]).toEqual([[484, 500], []]);
}, 60_000);

test('roles and plan limits hold as in the app', async () => {
  const { owner, say, issued } = await open({ plan: 'basic' });
  for (let i = 0; i < 10; i++) await say(LOGO, 'yes');
  expect(await say(LOGO, 'yes')).toContain('10');
  expect(await issued()).toHaveLength(10);
  const team = await open();
  const accountant = await server.join(team.owner, 'accountant');
  const ask = async text => textOf(await accountant.call(botRoutes.send, { body: { text } }));
  expect(await ask('who owes me?')).toContain('Nothing is unpaid');
  for (const text of [LOGO, 'I spent 90 on coffee', 'yes']) await ask(text);
  expect([await team.documents(), await team.spent()]).toEqual([[], []]);
  expect((await accountant.in(owner.companyId).refusal(botRoutes.history)).status).toBe(404);
}, 60_000);

test('a channel without buttons gets numbers, files and a choice of company', async () => {
  const [own, other] = [await open(), await open({ name: 'Druhá dílna' })];
  const userId = own.owner.user.id;
  await addMember(await other.owner.scope(), userId, 'member');
  const send = message =>
    converse(server.platform, {
      userId,
      channel: 'test',
      thread: 'room',
      eventId: randomUUID(),
      numbered: true,
      ...message,
    });
  expect(
    textOf(
      await send({
        files: [{ name: 'note.ogg', contentType: 'audio/ogg', bytes: new Uint8Array(9) }],
      }),
    ),
  ).toContain('recordings');
  await send({ text: 'switch to Druhá dílna' });
  expect(textOf(await send({ text: LOGO }))).toContain('1. Issue\n2. Issue and send\n3. Discard');
  await send({ text: 'yes', seenPrompt: 'an older one' });
  expect(await other.issued()).toEqual([]);
  const { replies } = await send({ text: '1' });
  expect([await own.issued(), await other.issued()]).toEqual([[], [2000]]);
  expect(
    (await replyFiles(server.platform, userId, replies[0])).map(file => file.contentType),
  ).toEqual(['application/pdf', 'image/png']);

  await server.platform.db.query('delete from members where user_id = $1 and company_id = $2', [
    userId,
    other.owner.companyId,
  ]);
  expect(textOf(await send({ text: 'who owes me?' }))).toContain('Nothing is unpaid');
});

test('a payment from the bank is announced only to those who asked', async () => {
  const { owner, say, documents } = await open();
  const pay = async () => {
    await say(LOGO, 'yes');
    await recordPayment(await owner.scope(), {
      documentId: (await documents())[0].id,
      source: 'bank',
    });
    return (await owner.call(botRoutes.history)).items.filter(turn => !turn.said);
  };
  expect(await pay()).toEqual([]);
  await say('turn notices on');
  expect((await pay()).map(textOf)).toEqual([
    expect.stringMatching(/^Paid: \d+, Depo 33 s\.r\.o\., 2,000 CZK/),
  ]);
});

test('a deadline is announced three days ahead and on its day, once, to those who asked', async () => {
  await server.travel('2027-04-15');
  const [asked, other] = [await open({ vatPayer: true }), await open({ vatPayer: true })];
  await asked.say('turn notices on');
  const { items } = await asked.owner.call(todoRoutes.list);
  const { title, dueDate } = items.find(todo => todo.dueDate > '2027-04-20');
  const noticesOn = async (day, { owner } = asked) => {
    await server.travel(day);
    await announceDeadlines.run(server.platform);
    const turns = (await owner.call(botRoutes.history)).items;
    return turns.filter(turn => !turn.said && textOf(turn).includes(title)).length;
  };
  expect(await noticesOn(addDays(dueDate, -4))).toBe(0);
  expect(await noticesOn(addDays(dueDate, -3))).toBe(1);
  expect(await noticesOn(addDays(dueDate, -3))).toBe(1);
  expect(await noticesOn(addDays(dueDate, -1))).toBe(1);
  expect(await noticesOn(dueDate)).toBe(2);
  expect(await noticesOn(dueDate, other)).toBe(0);
});

test('"ok" after asking for time issues nothing, and shows the summary again', async () => {
  const { say, documents } = await open();
  expect(await say(LOGO, 'not yet', 'ok')).toContain('Logo: 2,000 CZK');
  expect(await say('is it ok')).not.toContain('is issued');
  expect((await documents()).map(document => document.state)).toEqual(['draft']);
  expect(await say('yes')).toContain('is issued');
});

test('a flood is limited for its sender alone', async () => {
  const [loud, quiet] = [await open(), await open()];
  const statuses = await Promise.all(
    Array.from(
      { length: 70 },
      async () => (await loud.owner.send(botRoutes.send, { body: { text: 'hi' } })).status,
    ),
  );
  expect(statuses.filter(status => status === 429)).toHaveLength(10);
  expect(await quiet.say('hi')).toContain('Hello');
});

test('every language fills the same placeholders', () => {
  const placeholders = text => (text.match(/\{\w+\}/g) ?? []).sort();
  for (const { en, ...others } of Object.values(TEXTS)) {
    for (const text of Object.values(others)) expect(placeholders(text)).toEqual(placeholders(en));
  }
});
