import { randomUUID } from 'node:crypto';
import { customerRoutes } from '@haler/contract/customers';
import { documentRoutes } from '@haler/contract/documents';
import { sentenceRoutes } from '@haler/contract/sentences';
import { addDays } from '@haler/core';
import { afterAll, expect, test } from 'vitest';
import { languageModel } from '../../outside/model';
import { MADE_UP } from '../../outside/registers/made-up-subjects';
import { startTestServer, TEST_ADDRESS } from '../../testing';

const server = await startTestServer({ MODEL_URL: 'http://127.0.0.1:1/v1' });
afterAll(() => server.close());
const { system: model } = await server.standIn(languageModel);
model.reply = () => ({ isRequest: false, customer: '', lines: [] });

async function business(fields = {}) {
  const owner = await server.owner(fields);
  const add = name => owner.call(customerRoutes.create, { body: { name, address: TEST_ADDRESS } });
  const customer = await add('Vltava Print s.r.o.');
  return {
    owner,
    add,
    customer,
    say: (text, id = undefined) => owner.call(sentenceRoutes.draft, { body: { text, id } }),
  };
}

test('a sentence becomes one draft with no number, however often it is sent', async () => {
  const { owner, customer, say } = await business({ vatPayer: true });
  const id = randomUUID();
  await say('Invoice Vltava Print CZK 12,400 for translation, due in 10 days, every month', id);
  expect(
    await say('Invoice Vltava Print CZK 12,400 for translation, due in 10 days, every month', id),
  ).toMatchObject({
    state: 'draft',
    number: null,
    customerId: customer.id,
    totalGross: 1240000,
    totalVat: 215207,
    dueDate: addDays(server.clock.today(), 10),
    origin: { doubtful: [], recurring: 'monthly' },
  });
  expect((await owner.call(documentRoutes.list)).items).toHaveLength(1);
  expect((await say('Invoice Vltava Print 1000 plus VAT for ink')).totalGross).toBe(121000);
});

test('a bare amount gets VAT added for a company that chose so', async () => {
  const { say } = await business({ vatPayer: true, pricesIncludeVat: false });
  const totalOf = async text => (await say(text)).totalGross;
  expect(await totalOf('Invoice Vltava Print 12,100 for ink')).toBe(1464100);
  expect(await totalOf('Invoice Vltava Print 12,100 including VAT for ink')).toBe(1210000);
  expect(await totalOf('Cash receipt for Vltava Print 500 for ink')).toBe(50000);
});

test('a unit agrees with its quantity', async () => {
  const { say } = await business();
  const { content } = await say(
    'Faktura Vltava Print 3 dny školení po 8000 a 5 dní podpory po 900',
  );
  expect(content.lines.map(line => line.unit)).toEqual(['dny', 'dní']);
});

test('what is not understood gives an empty draft that keeps the sentence', async () => {
  const { say } = await business();
  expect(await say('lovely weather')).toMatchObject({
    content: { lines: [] },
    origin: { sentence: 'lovely weather', understood: false },
  });
});

test('a customer added or renamed a moment ago is recognised', async () => {
  const { owner, add, customer, say } = await business();
  expect((await say('Invoice Vltava 500 for ink')).customerId).toBe(customer.id);
  await add('Vltava Boats a.s.');
  expect(await say('Invoice Vltava 500 for ink')).toMatchObject({
    customerId: null,
    candidates: [{}, {}],
    registerMatches: [],
  });
  await owner.call(customerRoutes.update, {
    params: { customerId: customer.id },
    body: { version: 1, name: 'Labe Print' },
  });
  expect((await say('Invoice Labe 500 for ink')).customerId).toBe(customer.id);
});

test('a new name is offered from the register, and an IČO is taken from it', async () => {
  const { say } = await business();
  const { name, ico } = MADE_UP.agency;
  expect(await say(`Invoice ${name} 500 for ink`)).toMatchObject({
    customerId: null,
    registerMatches: [{ ico }],
  });
  expect((await say(`Faktura IČO ${ico} 500 za tisk`)).customerName).toBe(name);
});

test('a credit note is tied to the invoice that it names', async () => {
  const { owner, say } = await business();
  const { id } = await say('Invoice Vltava Print 5000 for ink');
  const { number } = await owner.call(documentRoutes.issue, { params: { documentId: id } });
  expect(await say(`Credit note to invoice ${number}, 800 for the spilt bottle`)).toMatchObject({
    relatedDocId: id,
    totalGross: -80000,
  });
});

test('the model is asked only for gaps, and only what the sentence says is believed', async () => {
  const { say } = await business();
  const asked = model.questions.length;
  await say('Invoice Vltava Print 500 for ink');
  await say('Invoice Vltava Print for ink');
  expect(model.questions).toHaveLength(asked);
  const line = { qty: '1', price: '2000' };
  model.reply = () => ({
    isRequest: true,
    customer: '',
    lines: [
      { ...line, text: 'ink' },
      { ...line, text: 'gold' },
      { ...line, text: 'ink', price: '1500' },
      { ...line, text: 'ink', qty: '3' },
    ],
  });
  expect(await say('Invoice Vltava Print for ink, Preis2000')).toMatchObject({
    totalGross: 200000,
    origin: { doubtful: ['lines'] },
  });
});
