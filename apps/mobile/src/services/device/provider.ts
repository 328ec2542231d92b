import { PHONE_REDIRECT_URI, type ServerInfo } from '@haler/contract/account';
import { Platform } from 'react-native';
import { authorize } from 'react-native-app-auth';
import type { Grant } from '../../types/sign-in';

const deviceName = () =>
  Platform.OS === 'android'
    ? Platform.constants.Model
    : Platform.OS === 'ios' && Platform.isPad
      ? 'iPad'
      : 'iPhone';

/** Opens the provider's page. Null when the user closes it. */
export async function askProvider(
  provider: ServerInfo['signIn'],
  language: string,
): Promise<Grant | null> {
  const { authorizationEndpoint, tokenEndpoint, clientId, scopes } = provider;
  try {
    const { authorizationCode, codeVerifier = '' } = await authorize({
      serviceConfiguration: { authorizationEndpoint, tokenEndpoint },
      clientId,
      scopes,
      redirectUrl: PHONE_REDIRECT_URI,
      // Our server exchanges the code, so the provider's tokens never reach the phone.
      skipCodeExchange: true,
      useNonce: false,
      additionalParameters: { ui_locales: language, prompt: 'login' },
      dangerouslyAllowInsecureHttpRequests: __DEV__,
    });
    return {
      code: authorizationCode,
      codeVerifier,
      redirectUri: PHONE_REDIRECT_URI,
      deviceName: deviceName(),
    };
  } catch (error) {
    // AppAuth has no code for backing out: Android says so in words, and iOS as "error -3".
    if (error instanceof Error && /cancel|error -3/i.test(error.message)) return null;
    throw error;
  }
}

/** Only a browser comes back from the provider as a fresh start. */
export const returningGrant = (): Grant | null => null;
