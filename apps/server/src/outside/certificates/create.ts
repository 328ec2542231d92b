import { generateKeyPair } from 'node:crypto';
import { promisify } from 'node:util';

/** Both in PEM. */
export interface Identity {
  certificate: string;
  privateKey: string;
}

const VALID_MS = 5 * 365 * 86_400_000;

/** A new key with a self-signed certificate, which is the form in which Revolut takes a key. */
export async function createCertificate(name: string, now: Date): Promise<Identity> {
  const { selfSigned } = await import('./self-signed');
  const { privateKey } = await promisify(generateKeyPair)('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const { pem } = selfSigned(privateKey, name, now, new Date(now.getTime() + VALID_MS));
  return { certificate: pem, privateKey };
}
