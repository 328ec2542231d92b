import { X509Certificate, generateKeyPairSync, sign, type KeyObject } from 'node:crypto';
import { CompactSign } from 'jose';
import forge from 'node-forge';
import { EXTENSIONS_TAG, ISSUER_MARK, SIGNER_MARK } from './signed-data';

// node-forge makes only RSA certificates, and the store signs with P-256.
const { asn1 } = forge;
const { UNIVERSAL, CONTEXT_SPECIFIC } = asn1.Class;
type Node = forge.asn1.Asn1;

const value = (type: forge.asn1.Type, bytes: string) => asn1.create(UNIVERSAL, type, false, bytes);
const sequence = (...nodes: Node[]) => asn1.create(UNIVERSAL, asn1.Type.SEQUENCE, true, nodes);
const tagged = (tag: number, node: Node) => asn1.create(CONTEXT_SPECIFIC, tag, true, [node]);
const oid = (dotted: string) => value(asn1.Type.OID, asn1.oidToDer(dotted).getBytes());
const toBytes = (node: Node) => Buffer.from(asn1.toDer(node).getBytes(), 'binary');
const time = (day: string) =>
  value(asn1.Type.GENERALIZEDTIME, asn1.dateToGeneralizedTime(new Date(day)));
const extension = (id: string, content: Node) =>
  sequence(oid(id), value(asn1.Type.OCTETSTRING, asn1.toDer(content).getBytes()));
const commonName = (name: string) =>
  sequence(
    asn1.create(UNIVERSAL, asn1.Type.SET, true, [
      sequence(oid('2.5.4.3'), value(asn1.Type.UTF8, name)),
    ]),
  );

const ECDSA_WITH_SHA256 = sequence(oid('1.2.840.10045.4.3.2'));
const AUTHORITY = extension('2.5.29.19', sequence(value(asn1.Type.BOOLEAN, '\xff')));
const mark = (id: string) => extension(id, value(asn1.Type.NULL, ''));

interface Holder {
  name: string;
  privateKey: KeyObject;
  der: Buffer;
}

function certify(name: string, extensions: Node[], issuer?: Holder, until = '2199-01-01'): Holder {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const body = sequence(
    tagged(0, value(asn1.Type.INTEGER, '\x02')),
    value(asn1.Type.INTEGER, '\x01'),
    ECDSA_WITH_SHA256,
    commonName(issuer?.name ?? name),
    sequence(time('2020-01-01'), time(until)),
    commonName(name),
    asn1.fromDer(publicKey.export({ type: 'spki', format: 'der' }).toString('binary')),
    tagged(EXTENSIONS_TAG, sequence(...extensions)),
  );
  const signature = sign('sha256', toBytes(body), issuer?.privateKey ?? privateKey);
  const bits = value(asn1.Type.BITSTRING, `\0${signature.toString('binary')}`);
  return { name, privateKey, der: toBytes(sequence(body, ECDSA_WITH_SHA256, bits)) };
}

/** A chain shaped like the App Store's, under a root of our own. */
export function madeUpChain() {
  const root = certify('Made-up root', [AUTHORITY]);
  const issuer = certify('Made-up issuer', [AUTHORITY, mark(ISSUER_MARK)], root);
  return {
    root: new X509Certificate(root.der).fingerprint256,
    /** The options spoil the signer's certificate, or show another root above it. */
    sign(content: object, { marked = true, until = '2199-01-01', shownRoot = root.der } = {}) {
      const signer = certify(
        'Made-up signer',
        [mark(marked ? SIGNER_MARK : '1.2.3')],
        issuer,
        until,
      );
      const x5c = [signer.der, issuer.der, shownRoot].map(der => der.toString('base64'));
      return new CompactSign(Buffer.from(JSON.stringify(content)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(signer.privateKey);
    },
    rootCertificate: root.der,
  };
}
