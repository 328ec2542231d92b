import { generateKeyPair, randomBytes } from 'node:crypto';
import { promisify } from 'node:util';

/** Both in PEM. */
export interface Identity {
  certificate: string;
  privateKey: string;
}

const VALID_MS = 5 * 365 * 86_400_000;

const loadForge = async () => (await import('node-forge')).default;

/** A new key with a self-signed certificate, which is the form in which Revolut takes a key. */
export async function createCertificate(name: string, now: Date): Promise<Identity> {
  const { pki, md } = await loadForge();
  const { publicKey, privateKey } = await promisify(generateKeyPair)('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = pki.createCertificate();
  const subject = [{ name: 'commonName', value: name }];
  certificate.publicKey = pki.publicKeyFromPem(publicKey);
  certificate.serialNumber = `01${randomBytes(15).toString('hex')}`;
  certificate.validity = { notBefore: now, notAfter: new Date(now.getTime() + VALID_MS) };
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.sign(pki.privateKeyFromPem(privateKey), md.sha256.create());
  return { certificate: pki.certificateToPem(certificate), privateKey };
}

/** Opens a `.p12`; null if it or its password is wrong. Node itself refuses older ciphers. */
export async function readPkcs12(bytes: Uint8Array, password: string): Promise<Identity | null> {
  const { asn1, pkcs12, pki } = await loadForge();
  try {
    const file = pkcs12.pkcs12FromAsn1(
      asn1.fromDer(Buffer.from(bytes).toString('binary')),
      false,
      password,
    );
    const bags = file.safeContents.flatMap(content => content.safeBags);
    const key = bags.find(bag => bag.key)?.key;
    const chain = bags.flatMap(bag => bag.cert ?? []);
    if (!key) return null;
    const publicKey = pki.publicKeyToPem(pki.setRsaPublicKey(key.n, key.e));
    const own = chain.find(one => pki.publicKeyToPem(one.publicKey) === publicKey);
    if (!own) return null;
    const ordered = [own, ...chain.filter(one => one !== own)];
    return {
      certificate: ordered.map(one => pki.certificateToPem(one)).join(''),
      privateKey: pki.privateKeyToPem(key),
    };
  } catch {
    return null;
  }
}
