import { generateKeyPairSync } from 'node:crypto';
import forge from 'node-forge';
import { selfSigned } from './self-signed';

/** A self-signed .p12 for the stand-ins, which take any certificate. */
export function madeUpCertificate(passphrase: string, expiresAt = new Date('2099-01-01')): Buffer {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const pem = privateKey.export({ type: 'pkcs1', format: 'pem' }).toString();
  const { key, certificate } = selfSigned(
    pem,
    'Made-up system certificate',
    new Date('2020-01-01'),
    expiresAt,
  );
  const file = forge.pkcs12.toPkcs12Asn1(key, certificate, passphrase, { algorithm: '3des' });
  return Buffer.from(forge.asn1.toDer(file).getBytes(), 'binary');
}
