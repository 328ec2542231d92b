import { X509Certificate } from 'node:crypto';
import { compactVerify, decodeProtectedHeader } from 'jose';
import forge from 'node-forge';
import * as z from 'zod';
import { AppError } from '../../platform';

/** SHA-256 of Apple Root CA - G3. */
export const APPLE_ROOT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';

// Every developer holds a certificate under that root. Only these extensions mark the store's own.
export const SIGNER_MARK = '1.2.840.113635.100.6.11.1';
export const ISSUER_MARK = '1.2.840.113635.100.6.2.1';
export const EXTENSIONS_TAG = 3;

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  const { asn1 } = forge;
  const parts = (node?: forge.asn1.Asn1) => (Array.isArray(node?.value) ? node.value : []);
  const [body] = parts(asn1.fromDer(certificate.raw.toString('binary')));
  const [extensions] = parts(
    parts(body).find(
      ({ tagClass, type }) => tagClass === asn1.Class.CONTEXT_SPECIFIC && type === EXTENSIONS_TAG,
    ),
  );
  const wanted = asn1.oidToDer(oid).getBytes();
  return parts(extensions).some(extension => parts(extension)[0]?.value === wanted);
}

const isIssuedBy = (certificate: X509Certificate, issuer: X509Certificate) =>
  issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);

async function verify(signed: string, trustedRoot: string): Promise<unknown> {
  const { x5c = [] } = decodeProtectedHeader(signed);
  const chain = x5c.slice(0, 3).map(der => new X509Certificate(Buffer.from(der, 'base64')));
  const [signer, issuer, root] = chain;
  if (!signer || !issuer || root?.fingerprint256 !== trustedRoot) return null;
  if (!isIssuedBy(issuer, root) || !hasExtension(issuer, ISSUER_MARK)) return null;
  if (!isIssuedBy(signer, issuer) || !hasExtension(signer, SIGNER_MARK)) return null;
  const { payload } = await compactVerify(signed, signer.publicKey, { algorithms: ['ES256'] });
  const content: unknown = JSON.parse(Buffer.from(payload).toString());
  const signedAt = new Date(z.object({ signedDate: z.number() }).parse(content).signedDate);
  const wasValid = (one: X509Certificate) =>
    new Date(one.validFrom) <= signedAt && signedAt <= new Date(one.validTo);
  return chain.every(wasValid) ? content : null;
}

/** The content of a JWS that the App Store signed. Anything else is refused. */
export async function readSigned<Content>(
  signed: string,
  trustedRoot: string,
  schema: z.ZodType<Content>,
): Promise<Content> {
  const content = schema.safeParse(await verify(signed, trustedRoot).catch(() => null));
  if (!content.success) throw new AppError('purchase_invalid');
  return content.data;
}
