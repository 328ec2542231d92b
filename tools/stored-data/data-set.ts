import { fileURLToPath } from 'node:url';

/** One backup folder for each release, named by its version. */
export const DATA_SETS = fileURLToPath(new URL('fixtures', import.meta.url));
export const OWNER_EMAIL = 'petra@example.com';
export const WRITTEN_ON = '2027-01-06';

export const SETTINGS = {
  SECRET_KEY: 'a made-up key that seals only made-up secrets',
  REQUESTS_PER_MINUTE: '1000000',
};
