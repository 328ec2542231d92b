import { randomUUID } from 'node:crypto';
import { customerRoutes } from '@haler/contract/customers';
import { documentRoutes } from '@haler/contract/documents';
import * as Keychain from 'react-native-keychain';
import { api, onServer } from '../../../jest/phone';
import { call } from '../../api';
import { client } from '../../api/client';

import { store } from '../../store';
import { restoreSession, signOut } from '../session';
import { listWaiting } from './outbox';
import { overwriteWith, saveOrQueue, syncWaiting } from './sync';

const address = { street: 'Dlouhá 1', city: 'Praha', postalCode: '110 00', country: 'CZ' };
const ROUTES = { customer: customerRoutes, draft: documentRoutes };
let owner, userId;

/** `lost` lets the next call arrive and loses its answer. */
let network;
const realAdapter = require('axios').getAdapter('fetch');
client.defaults.adapter = async request => {
  const now = network;
  if (now === 'lost') network = 'up';
  const response = now === 'down' ? null : await realAdapter(request);
  if (now === 'up') return response;
  throw new (require('axios').AxiosError)('Network Error', 'ERR_NETWORK', request);
};

async function signIn(user) {
  await Keychain.setGenericPassword('session', user.token);
  await restoreSession();
  return store.getState().session.me.id;
}

function save(kind, id, body, version) {
  const [create, update] = [ROUTES[kind].create, ROUTES[kind].update].map(({ method, path }) => ({
    method,
    path,
  }));
  return saveOrQueue({
    kind,
    id,
    label: kind,
    body,
    version,
    create,
    update,
    userId,
    companyId: owner.companyId,
  });
}
const names = async user => (await api(user, '/customers')).items.map(one => one.name);

beforeEach(async () => {
  network = 'up';
  owner = await onServer('owner');
  userId = await signIn(owner);
});

test('work syncs in order and once, and a refused item blocks only what depends on it', async () => {
  const [bad, good, draft, stuck] = Array.from({ length: 4 }, () => randomUUID());
  const lines = [{ text: 'Work', unitPrice: 100 }];
  network = 'down';
  await save('customer', bad, { name: 'Bad', address, email: 'no address' });
  await save('draft', stuck, { customerId: bad, lines });
  await save('customer', good, { name: 'Good', address });
  await save('draft', draft, { customerId: good, lines });

  network = 'up';
  const arrive = client.defaults.adapter;
  jest
    .spyOn(client.defaults, 'adapter')
    .mockImplementationOnce(arrive)
    .mockImplementationOnce(request => ((network = 'lost'), arrive(request)));
  await syncWaiting();
  expect(await names(owner)).toEqual(['Good']);
  await Promise.all([syncWaiting(), syncWaiting()]);

  expect(await names(owner)).toEqual(['Good']);
  expect((await api(owner, '/documents')).items).toMatchObject([{ id: draft, customerId: good }]);
  expect(await listWaiting(userId)).toMatchObject([
    { id: bad, problem: { code: 'invalid_input' } },
    { id: stuck },
  ]);

  await save('customer', bad, { name: 'Corrected', address });
  await syncWaiting();
  expect(await listWaiting(userId)).toEqual([]);
  expect((await api(owner, `/documents/${stuck}`)).customerId).toBe(bad);
});

test('a change made after a lost answer is not lost', async () => {
  const id = randomUUID();
  network = 'lost';
  expect(await save('customer', id, { name: 'First', address })).toBeNull();
  network = 'down';
  await save('customer', id, { name: 'Second', address });
  network = 'up';
  await syncWaiting();
  expect(await names(owner)).toEqual(['Second']);
});

test('a form that stayed open while its record synced still saves its changes', async () => {
  const id = randomUUID();
  network = 'down';
  await save('customer', id, { name: 'First', address });
  network = 'up';
  await syncWaiting();
  await save('customer', id, { name: 'Second', address });
  expect(await names(owner)).toEqual(['Second']);
});

test('a conflict overwrites nothing until the user says so', async () => {
  const { id, version } = await save('customer', randomUUID(), { name: 'First', address });
  await call(customerRoutes.update, {
    params: { customerId: id },
    body: { name: 'Theirs', address, version },
  });
  network = 'down';
  await save('customer', id, { name: 'Mine', address }, version);
  network = 'up';
  await syncWaiting();

  const [item] = await listWaiting(userId);
  expect(item.problem.code).toBe('stale_version');
  expect(await names(owner)).toEqual(['Theirs']);
  await overwriteWith(item);
  expect(await names(owner)).toEqual(['Mine']);
});

test('waiting work outlives a 401, and is sent for its own user only', async () => {
  network = 'down';
  await save('customer', randomUUID(), { name: 'Kept', address });
  network = 'up';
  await fetch(`${process.env.HALER_URL}/api/session`, {
    method: 'DELETE',
    headers: { authorization: `Bearer ${owner.token}` },
  });
  await syncWaiting();
  expect(store.getState().session).toMatchObject({ me: null, expired: true });

  const other = await onServer('owner');
  expect(await listWaiting(await signIn(other))).toEqual([]);
  await syncWaiting();
  expect(await names(other)).toEqual([]);

  await signOut();
  const again = { ...owner, token: await onServer('token', { email: owner.email }) };
  await signIn(again);
  await syncWaiting();
  expect(await names(again)).toEqual(['Kept']);
});
