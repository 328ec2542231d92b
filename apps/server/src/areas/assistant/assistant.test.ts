import { assistantRoutes } from '@haler/contract/assistant';
import { Client } from '@modelcontextprotocol/sdk/client/index.js';
import { StreamableHTTPClientTransport } from '@modelcontextprotocol/sdk/client/streamableHttp.js';
import { afterAll, expect, test } from 'vitest';
import { setUserPlan } from '../../platform';
import { startTestServer } from '../../testing';
import { openBooks } from '../../testing/books';

const server = await startTestServer();
afterAll(() => server.close());

async function connect(user) {
  const { id, token } = await user.call(assistantRoutes.create, { body: { name: 'Laptop' } });
  const client = new Client({ name: 'test', version: '1' });
  const requestInit = { headers: { authorization: `Bearer ${token}` } };
  await client.connect(
    new StreamableHTTPClientTransport(new URL(`${server.url}/mcp`), { requestInit }),
  );
  const call = async (name, input = {}) =>
    JSON.parse((await client.callTool({ name, arguments: input })).content[0].text);
  return { id, token, client, call };
}

test('the SDK’s client prepares, issues and sends an invoice', async () => {
  const owner = await server.owner({ plan: 'pro', vatPayer: true });
  const books = await openBooks(owner, { email: 'nord@example.com' });
  const { client, call } = await connect(owner);
  const { tools } = await client.listTools();
  expect(tools.filter(tool => tool.annotations.destructiveHint).map(tool => tool.name)).toEqual([
    'issue_document',
    'send_document',
  ]);

  const [{ id: customerId }] = (await call('find_customers', { search: 'nord' })).customers;
  const draft = await call('prepare_draft', {
    customerId,
    pricesIncludeVat: false,
    lines: [{ text: 'Translation', qty: '2', unitPrice: '500.50' }],
  });
  expect(draft).toMatchObject({ number: null, total: '1211.21', canIssue: true });
  const seen = { documentId: draft.id, version: draft.version, total: draft.total };
  expect(await call('issue_document', { ...seen, total: '1001' })).toMatchObject({
    code: 'assistant_total_differs',
  });
  expect(await call('issue_document', { ...seen, version: 9 })).toMatchObject({
    code: 'stale_version',
  });
  const { number } = await call('issue_document', seen);
  expect(number).toMatch(/0001$/);
  expect(await call('issue_document', seen)).toMatchObject({ number });
  expect((await books.get(draft)).history[0]).toMatchObject({
    kind: 'issued',
    via: 'assistant',
    by: owner.user.email,
  });

  await call('send_document', { documentId: draft.id });
  await server.platform.jobs.drain();
  expect(server.mail.to('nord@example.com')).toHaveLength(1);
  expect((await call('get_unpaid_totals')).unpaid).toEqual([
    { currency: 'CZK', amount: '1211.21', count: 1 },
  ]);
  expect((await call('list_documents', { state: 'unpaid' })).documents).toMatchObject([{ number }]);
  expect(
    await call('prepare_draft_from_sentence', {
      text: 'Invoice Nord Corp CZK 12,400 for translation',
    }),
  ).toMatchObject({ customerId, number: null, total: '12400.00' });
  expect(await call('list_deadlines')).toMatchObject({
    today: server.clock.today(),
    items: expect.any(Array),
  });
  expect(await call('look_up_register', { query: 'Nord' })).not.toHaveProperty('code');

  const stranger = await connect(await server.owner());
  expect(await stranger.call('get_document', { documentId: draft.id })).toMatchObject({
    code: 'not_found',
  });
  expect(await stranger.call('issue_document', seen)).toMatchObject({ code: 'not_found' });
});

test('a revoked token and a Basic plan are refused, and a token opens nothing else', async () => {
  const owner = await server.owner({ plan: 'team' });
  const member = await server.join(owner, 'member');
  const [own, theirs] = [await connect(owner), await connect(member)];
  expect((await member.call(assistantRoutes.list)).items).toHaveLength(1);
  expect(
    await member.refusal(assistantRoutes.revoke, { params: { tokenId: own.id } }),
  ).toMatchObject({ status: 404 });
  expect(
    await owner.refusal(assistantRoutes.list, {
      headers: { authorization: `Bearer ${own.token}` },
    }),
  ).toMatchObject({ status: 401 });

  await owner.call(assistantRoutes.revoke, { params: { tokenId: theirs.id } });
  await expect(theirs.call('list_documents')).rejects.toThrow('assistant_token_unknown');
  await setUserPlan(server.platform, owner.user.id, 'basic');
  await expect(own.call('list_documents')).rejects.toThrow('plan_limit');
});
