import { cleanupAsync, configure, renderAsync } from '@testing-library/react-native';
import * as Keychain from 'react-native-keychain';
import { queryClient } from '../src/api/query-client';
import { App } from '../src/App';
import { signOut } from '../src/services/session';

configure({ asyncUtilTimeout: 30_000 });

afterEach(async () => {
  await cleanupAsync();
  await signOut();
  queryClient.clear();
  jest.restoreAllMocks();
});

/** Runs a command of server.mts. */
export const onServer = async (command, options = {}) =>
  (
    await fetch(`${process.env.HALER_CONTROL}/${command}`, {
      method: 'POST',
      body: JSON.stringify(options),
    })
  ).json();

export async function api({ token, companyId }, path, body) {
  const response = await fetch(`${process.env.HALER_URL}/api/companies/${companyId}${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  return { status: response.status, ...(await response.json()) };
}

/** Starts the app, signed in when a user is given. */
export async function launch(user) {
  if (user) await Keychain.setGenericPassword('session', user.token);
  await renderAsync(<App />);
}
