import * as Keychain from 'react-native-keychain';

const service = 'cz.haler.session';

export async function readToken(): Promise<string | null> {
  const entry = await Keychain.getGenericPassword({ service });
  return entry ? entry.password : null;
}

export async function writeToken(token: string | null) {
  if (token === null) await Keychain.resetGenericPassword({ service });
  else
    await Keychain.setGenericPassword('session', token, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
}
