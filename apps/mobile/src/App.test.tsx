import notifee from '@notifee/react-native';
import Voice from '@react-native-voice/voice';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { authorize } from 'react-native-app-auth';
import * as Keychain from 'react-native-keychain';
import { useCameraPermission } from 'react-native-vision-camera';
import { api, launch, onServer } from '../jest/phone';
import { signInAs } from '../jest/system-browser';
import { openWhenReady } from './navigation/incoming-links';
import { storage } from './services/device/storage';

const press = async name =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
const sentenceBox = () => screen.findByLabelText('Describe the document in one sentence');

test('sign-in keeps the token in the keychain and opens the waiting link; sign-out revokes it and clears the phone', async () => {
  const owner = await onServer('owner');
  await launch();
  openWhenReady('/settings');
  authorize.mockImplementation(signInAs(owner.email));
  await press('Continue with e-mail');

  await screen.findByRole('heading', { name: 'Settings' });
  const session = { ...owner, token: (await Keychain.getGenericPassword()).password };
  expect((await api(session, '/customers')).status).toBe(200);
  expect(JSON.stringify(await storage.getMany(await storage.getAllKeys()))).not.toContain(
    session.token,
  );

  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  await screen.findByText('Continue with e-mail');
  expect((await api(session, '/customers')).status).toBe(401);
  expect(await Keychain.getGenericPassword()).toBe(false);
  await waitFor(async () => expect(await storage.getAllKeys()).toEqual(['language']));
});

test('a dictated sentence becomes an issued invoice', async () => {
  NativeModules.Voice = {};
  const owner = await onServer('owner');
  await api(owner, '/customers', {
    name: 'Nord Corp',
    address: { street: 'Dlouhá 1', city: 'Praha', postalCode: '110 00', country: 'CZ' },
  });
  await launch(owner);

  await press('Dictate');
  await waitFor(() => expect(Voice.start).toHaveBeenCalledWith('en-GB'));
  act(() =>
    Voice.onSpeechResults({
      value: ['Invoice Nord Corp CZK 12,400 for translation, due in 14 days'],
    }),
  );
  await press('Prepare document');
  await screen.findByText('Check the draft');
  expect((await api(owner, '/documents')).items).toMatchObject([
    { number: null, totalGross: 1_240_000 },
  ]);

  await press(/^Issue( invoice)?$/);
  await waitFor(async () =>
    expect((await api(owner, '/documents')).items).toMatchObject([
      { state: 'issued', totalGross: 1_240_000 },
    ]),
  );
});

test('a denied microphone takes away only the microphone', async () => {
  NativeModules.Voice = {};
  await launch(await onServer('owner'));
  Voice.start.mockImplementationOnce(async () =>
    Voice.onSpeechError({ error: { message: 'User denied access to speech recognition' } }),
  );
  await press('Dictate');

  await screen.findByText(/The microphone is not allowed/);
  expect(screen.queryByLabelText('Dictate')).toBeNull();
  fireEvent.changeText(await sentenceBox(), 'Invoice');
  expect(await sentenceBox()).toHaveDisplayValue('Invoice');
});

test('a denied camera leaves the file picker and the form', async () => {
  const requestPermission = async () => {
    useCameraPermission.mockReturnValue({ hasPermission: false, canRequestPermission: false });
    return false;
  };
  useCameraPermission.mockReturnValue({
    hasPermission: false,
    canRequestPermission: true,
    requestPermission,
  });
  openWhenReady('/expenses/new');
  await launch(await onServer('owner'));
  await press(/Take a photo/);

  await screen.findByText(/The camera is not allowed/);
  expect(screen.getByRole('button', { name: /Choose a file/ })).toBeEnabled();
  await press(/by hand/);
  await screen.findByRole('button', { name: /^Save/ });
});

test('denied notifications stay off; allowed ones tell when an invoice turns overdue', async () => {
  const owner = await onServer('owner');
  const customer = await api(owner, '/customers', {
    name: 'Nord Corp',
    address: { street: 'Dlouhá 1', city: 'Praha', postalCode: '110 00', country: 'CZ' },
  });
  const { id } = await api(owner, '/documents', {
    type: 'invoice',
    customerId: customer.id,
    currency: 'CZK',
    priceMode: 'gross',
    lines: [{ text: 'Work', qty: '1', unitPrice: 100, vatRate: 0 }],
  });
  const { number, dueDate } = await api(owner, `/documents/${id}/issue`, {});
  await launch(owner);
  await press(/Deadlines and notifications/);

  notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus: 0 });
  fireEvent.press(await screen.findByRole('switch'));
  await screen.findByText(/Notifications are not allowed/);
  expect(screen.getByRole('switch')).not.toBeChecked();

  notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus: 1 });
  fireEvent.press(screen.getByRole('switch'));
  const scheduled = () =>
    notifee.createTriggerNotification.mock.calls.find(([notice]) => notice.id === `overdue:${id}`);
  await waitFor(() => expect(scheduled()).toBeDefined());
  const [notice, { timestamp }] = scheduled();
  expect(notice).toMatchObject({
    title: `Invoice ${number} is overdue`,
    data: { link: `/documents/${id}?company=${owner.companyId}` },
  });
  // Nine in Prague on the next day: 07:00 or 08:00 UTC.
  expect([31, 32]).toContain((timestamp - Date.parse(dueDate)) / 3_600_000);
});
