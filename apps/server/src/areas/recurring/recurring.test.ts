import { customerRoutes } from '@haler/contract/customers';
import { documentRoutes } from '@haler/contract/documents';
import { recurringRoutes } from '@haler/contract/recurring';
import { todoRoutes } from '@haler/contract/todos';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { TEST_ADDRESS, startTestServer } from '../../testing';
import { runAllRules } from './run';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => server.travel('2027-01-20'));

async function setUp(options = {}) {
  const owner = await server.owner({ invoiceLanguage: 'en', ...options });
  const email = `pays-${owner.companyId}@example.com`;
  const customer = await owner.call(customerRoutes.create, {
    body: { name: 'Vrba s.r.o.', address: TEST_ADDRESS, email },
  });
  const lines = [{ text: 'Support, {period}', unitPrice: 100000, vatRate: 21 }];
  const template = await owner.call(documentRoutes.create, {
    body: { customerId: customer.id, priceMode: 'net', dueDays: 10, lines },
  });
  const rule = fields => ({
    body: { templateDocId: template.id, interval: 'monthly', nextDate: '2027-01-31', ...fields },
  });
  const made = async () =>
    (await owner.call(documentRoutes.list)).items.filter(one => one.id !== template.id).reverse();
  return { owner, email, rule, made };
}

async function runOn(day) {
  await server.travel(day);
  await Promise.all([runAllRules.run(server.platform), runAllRules.run(server.platform)]);
  await server.platform.jobs.drain();
}

test('a rule from the 31st catches up once after downtime, by the editor’s own rules', async () => {
  const { owner, email, rule, made } = await setUp();
  const { id } = await owner.call(
    recurringRoutes.create,
    rule({ mode: 'send', endDate: '2027-05-31' }),
  );
  await runOn('2027-04-02');
  const documents = await Promise.all(
    (await made()).map(one => owner.call(documentRoutes.get, { params: { documentId: one.id } })),
  );
  expect(documents.map(one => [one.number, one.subject, one.taxableDate])).toEqual([
    ['20270001', 'Support, January 2027', '2027-01-31'],
    ['20270002', 'Support, February 2027', '2027-02-28'],
    ['20270003', 'Support, March 2027', '2027-03-31'],
  ]);
  // The seller is no VAT payer, whatever the template's rate says.
  expect(documents[0]).toMatchObject({
    state: 'sent',
    totalGross: 100000,
    totalVat: 0,
    dueDate: '2027-04-12',
  });
  expect(server.mail.to(email)).toHaveLength(3);
  await runOn('2027-04-30');
  await runOn('2027-06-30');
  expect(await made()).toHaveLength(5);
  expect(await owner.call(recurringRoutes.get, { params: { ruleId: id } })).toMatchObject({
    active: false,
  });
});

test('by default it only drafts and asks for a check, and a pause is not made up for', async () => {
  const { owner, rule, made } = await setUp();
  const params = { ruleId: (await owner.call(recurringRoutes.create, rule())).id };
  await runOn('2027-01-31');
  const [draft] = await made();
  expect(draft.state).toBe('draft');
  expect((await owner.call(todoRoutes.list)).items).toContainEqual(
    expect.objectContaining({ title: 'Check a recurring invoice', link: `/documents/${draft.id}` }),
  );

  await owner.call(recurringRoutes.update, { params, body: { version: 2, active: false } });
  await runOn('2027-04-10');
  expect(
    await owner.call(recurringRoutes.update, { params, body: { version: 3, active: true } }),
  ).toMatchObject({ nextDate: '2027-04-30' });
  expect(await made()).toHaveLength(1);
  await owner.call(recurringRoutes.remove, { params });
});

test('a rule inherits the time to pay and no symbol, but keeps a symbol of its own', async () => {
  const { owner, rule } = await setUp();
  const { content } = await owner.call(recurringRoutes.create, rule({}));
  const once = { ...content, dueDate: '2027-02-19', variableSymbol: '77', reason: 'Once' };
  const source = await owner.call(documentRoutes.create, { body: once });
  const inherited = await owner.call(recurringRoutes.create, rule({ templateDocId: source.id }));
  const cleared = { dueDate: null, reason: null };
  expect(inherited.content).toMatchObject({ ...cleared, dueDays: 30, variableSymbol: null });
  const own = await owner.call(recurringRoutes.create, rule({ content: once }));
  expect(own.content).toMatchObject({ ...cleared, variableSymbol: '77' });
});

test('Basic keeps five active rules, also when they race, and names the limit', async () => {
  const { owner, rule } = await setUp({ plan: 'basic' });
  const answers = await Promise.all(
    Array.from({ length: 7 }, () =>
      owner.send(recurringRoutes.create, rule({ nextDate: '2030-01-01' })),
    ),
  );
  expect(answers.map(answer => answer.status).sort()).toEqual([200, 200, 200, 200, 200, 402, 402]);
  expect((await owner.refusal(recurringRoutes.create, rule())).message).toContain(
    '5 active recurring',
  );
});

test('one that cannot be issued stays a draft, and the owner is told why', async () => {
  const { owner, rule, made } = await setUp({ plan: 'basic' });
  await owner.call(recurringRoutes.create, rule({ mode: 'send' }));
  await runOn('2027-12-01');
  expect((await made()).filter(one => one.state === 'draft')).toHaveLength(1);
  const todos = (await owner.call(todoRoutes.list)).items;
  expect(todos.find(todo => todo.id.startsWith('recurring')).reason).toContain(
    '10 invoices a month',
  );
});
