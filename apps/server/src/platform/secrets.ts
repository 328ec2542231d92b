import { createCipheriv, createDecipheriv, createHash, hkdfSync, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeDurably } from './files/write-durably';
import type { Settings } from './settings';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** An unguessable word that is safe in a link. */
export const randomToken = (bytes = 24) => randomBytes(bytes).toString('base64url');

export const sha256 = (content: string | Uint8Array) =>
  createHash('sha256').update(content).digest('hex');

export class Secrets {
  readonly #master: string;

  constructor(master: string) {
    this.#master = master;
  }

  /** A key of its own for each purpose, the same in every process. */
  key(purpose: string): Buffer {
    return Buffer.from(hkdfSync('sha256', this.#master, 'haler', purpose, 32));
  }

  /** Encrypts a credential for storing. */
  seal(text: string): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', this.key('stored secrets'), nonce);
    const body = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
    return Buffer.concat([nonce, cipher.getAuthTag(), body]).toString('base64');
  }

  open(sealed: string): string {
    const bytes = Buffer.from(sealed, 'base64');
    const decipher = createDecipheriv(
      'aes-256-gcm',
      this.key('stored secrets'),
      bytes.subarray(0, NONCE_BYTES),
    );
    decipher.setAuthTag(bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
    return Buffer.concat([
      decipher.update(bytes.subarray(NONCE_BYTES + TAG_BYTES)),
      decipher.final(),
    ]).toString('utf8');
  }
}

export const keyPath = (folder: string) => join(folder, 'secret.key');

/** Uses SECRET_KEY, or on a local server a key made at the first start. */
export async function readSecretKey({ SECRET_KEY, DATA_DIR }: Settings): Promise<string> {
  if (SECRET_KEY) return SECRET_KEY;
  const path = keyPath(DATA_DIR);
  if (!existsSync(path)) await writeDurably(path, randomToken(32));
  return readFile(path, 'utf8');
}

export const loadSecrets = async (settings: Settings) => new Secrets(await readSecretKey(settings));
