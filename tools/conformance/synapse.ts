// Synapse, the Matrix homeserver (matrix-synapse on PyPI), on loopback and talking to nobody else.
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from '../programs';
import { startProgram } from './start-program';

const SERVER_NAME = 'haler.test';
const UNLIMITED = { per_second: 1000, burst_count: 1000 };

export async function startSynapse() {
  const [folder, port] = await Promise.all([mkdtemp(join(tmpdir(), 'haler-synapse-')), freePort()]);
  const url = `http://127.0.0.1:${port}`;
  const settings = {
    server_name: SERVER_NAME,
    listeners: [
      { port, bind_addresses: ['127.0.0.1'], type: 'http', resources: [{ names: ['client'] }] },
    ],
    database: { name: 'sqlite3', args: { database: 'homeserver.db' } },
    media_store_path: 'media',
    signing_key: `ed25519 a_test ${randomBytes(32).toString('base64')}`,
    macaroon_secret_key: randomBytes(32).toString('hex'),
    report_stats: false,
    federation_domain_whitelist: [],
    trusted_key_servers: [],
    presence: { enabled: false },
    enable_registration: true,
    enable_registration_without_verification: true,
    bcrypt_rounds: 4,
    rc_message: UNLIMITED,
    rc_registration: UNLIMITED,
    rc_room_creation: UNLIMITED,
    rc_login: { address: UNLIMITED, account: UNLIMITED },
    rc_joins: { local: UNLIMITED },
    rc_invites: { per_user: UNLIMITED, per_issuer: UNLIMITED },
  };
  // JSON is YAML.
  await writeFile(join(folder, 'homeserver.yaml'), JSON.stringify(settings));
  const launch = () =>
    startProgram('synapse_homeserver', ['-c', 'homeserver.yaml'], {
      cwd: folder,
      stdio: 'ignore',
      ready: async () => (await fetch(`${url}/_matrix/client/versions`)).ok,
    });
  let halt = await launch();

  async function register(username: string) {
    const password = `${username}’s made-up password`;
    const response = await fetch(`${url}/_matrix/client/v3/register`, {
      method: 'POST',
      body: JSON.stringify({
        username,
        password,
        inhibit_login: true,
        auth: { type: 'm.login.dummy' },
      }),
    });
    if (!response.ok) throw new Error(await response.text());
    return { url, userId: `@${username}:${SERVER_NAME}`, password };
  }
  const bot = await register('haler');

  return {
    register,
    bot,
    /** The server's settings for this homeserver. */
    env: { MATRIX_URL: url, MATRIX_USER: bot.userId, MATRIX_PASSWORD: bot.password },
    /** Keeps it down while `meanwhile` runs. */
    async outage(meanwhile: () => Promise<unknown>) {
      await halt();
      await meanwhile();
      halt = await launch();
    },
    async stop() {
      await halt();
      await rm(folder, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
