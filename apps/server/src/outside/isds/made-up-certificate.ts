import { generateKeyPairSync } from 'node:crypto';
import forge from 'node-forge';

/** A self-signed .p12 for the stand-in, which opens a box for any certificate. */
export function madeUpCertificate(passphrase: string, expiresAt = new Date('2099-01-01')): Buffer {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const key = forge.pki.privateKeyFromPem(
    privateKey.export({ type: 'pkcs1', format: 'pem' }).toString(),
  );
  const certificate = forge.pki.createCertificate();
  const names = [{ name: 'commonName', value: 'Made-up system certificate' }];
  certificate.publicKey = forge.pki.setRsaPublicKey(key.n, key.e);
  certificate.serialNumber = '01';
  certificate.validity = { notBefore: new Date('2020-01-01'), notAfter: expiresAt };
  certificate.setSubject(names);
  certificate.setIssuer(names);
  certificate.sign(key, forge.md.sha256.create());
  const file = forge.pkcs12.toPkcs12Asn1(key, certificate, passphrase, { algorithm: '3des' });
  return Buffer.from(forge.asn1.toDer(file).getBytes(), 'binary');
}
