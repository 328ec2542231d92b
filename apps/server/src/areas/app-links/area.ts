import { APP_SECTIONS } from '@haler/contract/app-links';
import { APP_ID } from '@haler/core/app-id';
import * as z from 'zod';
import { defineSettings, found, type Area } from '../../platform';

const appLinkSettings = defineSettings({
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'Give the 10 characters of the team ID')
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform(list =>
      list
        .toUpperCase()
        .split(',')
        .map(one => one.trim()),
    )
    .refine(
      list => list.every(one => /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/.test(one)),
      'Give SHA-256 fingerprints with colons, separated by commas',
    )
    .optional(),
});

const PATHS = ['/', ...APP_SECTIONS.flatMap(section => [`/${section}`, `/${section}/*`])];

/** The files by which iOS and Android learn that this server's links belong to the app. */
export const appLinksArea: Area = {
  settings: [appLinkSettings],
  pages(app, platform) {
    const { APPLE_TEAM_ID, ANDROID_CERT_SHA256 } = appLinkSettings(platform.env);

    app.get('/.well-known/apple-app-site-association', async () => ({
      applinks: {
        details: [
          {
            appIDs: [`${found(APPLE_TEAM_ID)}.${APP_ID}`],
            components: PATHS.map(path => ({ '/': path })),
          },
        ],
      },
    }));

    app.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: found(ANDROID_CERT_SHA256),
        },
      },
    ]);
  },
};
