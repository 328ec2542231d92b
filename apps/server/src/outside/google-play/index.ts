import { defineOutside } from '../../platform';

export const googlePlay = defineOutside({
  name: 'Google Play',
  setting: 'GOOGLE_PLAY_URL',
  defaultUrl: 'https://androidpublisher.googleapis.com',
  standIn: async ({ clock }) => (await import('./stand-in')).createPlayStandIn(clock),
});

export const googleOauth = defineOutside({
  name: 'Google OAuth',
  setting: 'GOOGLE_OAUTH_URL',
  defaultUrl: 'https://oauth2.googleapis.com',
  standIn: async ({ clock }) => (await import('./stand-in')).createOauthStandIn(clock),
});
