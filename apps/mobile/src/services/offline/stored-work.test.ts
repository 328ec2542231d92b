// What a release left on a phone must still open and sync. A released fixture is never changed.
import { waitFor } from '@testing-library/react-native';
import * as Keychain from 'react-native-keychain';
import { api, onServer } from '../../../jest/phone';
import { store } from '../../store';
import { storage } from '../device/storage';
import { restoreSession } from '../session';
import { recorderOf } from '../trip-recorder';
import stored from './fixtures/0.1.0.json';
import { listWaiting } from './outbox';
import { syncWaiting } from './sync';

test('the drafts, customers and trip that 0.1.0 stored open whole', async () => {
  const owner = await onServer('owner');
  await Keychain.setGenericPassword('session', owner.token);
  await restoreSession();
  const userId = store.getState().session.me.id;
  const entries = Object.entries(
    JSON.parse(
      JSON.stringify(stored)
        .replaceAll('{userId}', userId)
        .replaceAll('{companyId}', owner.companyId),
    ),
  );
  for (const [key, value] of entries) await storage.setItem(key, JSON.stringify(value));
  const [customer, draft, sentence, conflict, trip] = entries.map(([, value]) => value);

  expect(await listWaiting(userId)).toMatchObject([customer, draft, sentence, conflict]);
  const recorder = recorderOf(userId, owner.companyId);
  await waitFor(() => expect(recorder.state.recording).toMatchObject(trip));

  await syncWaiting();
  expect(await listWaiting(userId)).toMatchObject([conflict]);
  expect(await api(owner, `/customers/${customer.id}`)).toMatchObject({
    name: 'Vrba s.r.o.',
    address: { street: 'Žďárská 7' },
    dueDays: 10,
  });
  expect(await api(owner, `/documents/${draft.id}`)).toMatchObject({
    customerId: customer.id,
    totalGross: 180_000,
    content: { note: 'Děkujeme.' },
  });
  expect(await api(owner, `/documents/${sentence.id}`)).toMatchObject({
    customerId: customer.id,
    totalGross: 500_000,
  });
});
