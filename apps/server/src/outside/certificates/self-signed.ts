import { randomBytes } from 'node:crypto';
import forge from 'node-forge';

/** `privateKey` is an RSA key in PEM. */
export function selfSigned(privateKey: string, name: string, notBefore: Date, notAfter: Date) {
  const key = forge.pki.privateKeyFromPem(privateKey);
  const certificate = forge.pki.createCertificate();
  const names = [{ name: 'commonName', value: name }];
  certificate.publicKey = forge.pki.setRsaPublicKey(key.n, key.e);
  certificate.serialNumber = `01${randomBytes(15).toString('hex')}`;
  certificate.validity = { notBefore, notAfter };
  certificate.setSubject(names);
  certificate.setIssuer(names);
  certificate.sign(key, forge.md.sha256.create());
  return { key, certificate, pem: forge.pki.certificateToPem(certificate) };
}
