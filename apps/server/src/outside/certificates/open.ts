import { X509Certificate, createPrivateKey } from 'node:crypto';
import forge from 'node-forge';

interface LockedFile {
  bytes: Uint8Array;
  passphrase: string;
}

function decrypt({ bytes, passphrase }: LockedFile) {
  const file = forge.asn1.fromDer(Buffer.from(bytes).toString('binary'));
  try {
    return forge.pkcs12.pkcs12FromAsn1(file, passphrase);
  } catch {
    // Newer files derive their key from the password's UTF-8 and their checksum from its UTF-16.
    // Forge takes one spelling for both, so with "ř" in it the checksum has to be left out.
    const unchecked = { ...file, value: file.value.slice(0, 2) };
    return forge.pkcs12.pkcs12FromAsn1(unchecked, forge.util.encodeUtf8(passphrase));
  }
}

// Node's own TLS refuses the RC2 encryption that Windows still uses when it exports a certificate.
function open(locked: LockedFile) {
  try {
    const file = decrypt(locked);
    const bags = file.safeContents.flatMap(content => content.safeBags);
    const [key] = bags.flatMap(bag => (bag.key ? [forge.pki.privateKeyToPem(bag.key)] : []));
    const chain = bags.flatMap(bag => (bag.cert ? [forge.pki.certificateToPem(bag.cert)] : []));
    const own =
      key && chain.find(pem => new X509Certificate(pem).checkPrivateKey(createPrivateKey(key)));
    if (!own) return null;
    const cert = [own, ...chain.filter(pem => pem !== own)].join('');
    return { certificate: { key, cert }, expiresAt: new Date(new X509Certificate(own).validTo) };
  } catch {
    return null;
  }
}

export const certificateTasks = { open };
