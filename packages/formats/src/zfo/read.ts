import { Constructed, OctetString, fromBER, type AsnType } from 'asn1js';
import { XmlError, elementAt, elementsAt, readXml, textAt } from '../xml';
import { readEnvelope, type Envelope } from './envelope';

/** An ordinary message's 20 MB of attachments, after base64. */
const MAX_ZFO_BYTES = 30 * 1024 * 1024;
// The system cuts the content into pieces of about a kilobyte.
const MOST_PIECES = 100_000;

export interface MessageFile {
  name: string;
  bytes: Buffer;
}

export interface Zfo {
  kind: 'received' | 'sent' | 'receipt';
  envelope: Envelope;
  /** The main document comes first. A receipt has none. */
  files: MessageFile[];
}

export class ZfoError extends Error {
  override name = 'ZfoError';
}

const childrenOf = (node: AsnType | undefined): AsnType[] =>
  node instanceof Constructed || (node instanceof OctetString && node.idBlock.isConstructed)
    ? node.valueBlock.value
    : [];

const piecesOf = (node: AsnType): Uint8Array[] =>
  node instanceof OctetString && !node.idBlock.isConstructed
    ? [node.valueBlock.valueHexView]
    : childrenOf(node).flatMap(piecesOf);

function decode(bytes: Uint8Array): AsnType | undefined {
  const limits = { maxNodes: MOST_PIECES, maxContentLength: MAX_ZFO_BYTES };
  try {
    const { offset, result } = fromBER(bytes, {
      ...limits,
      parseEmbedded: false,
      copyInput: false,
    });
    return offset < 0 ? undefined : result;
  } catch {
    // The library throws on some damage, such as a broken time, and reports the rest.
    return undefined;
  }
}

/** The content of a CMS SignedData (RFC 5652). The seal is kept in the file, but not verified. */
function signedContent(bytes: Uint8Array): Buffer {
  const signedData = childrenOf(childrenOf(decode(bytes))[1])[0];
  const content = childrenOf(childrenOf(signedData)[2])[1];
  if (!content) throw new ZfoError('The file is not a whole data box message (ZFO)');
  return Buffer.concat(piecesOf(content));
}

/** Attachments that are XML themselves sit unencoded inside the message. */
function inlineAttachments(xml: string): string[] {
  const marks = [...xml.matchAll(/<(\/?)(?:\w{1,20}:)?dmXMLContent(?:\s[^<>]*?)?(\/?)>/g)];
  return marks.flatMap(({ 0: mark, 1: closes, 2: isEmpty, index }, at) =>
    closes ? [] : [isEmpty ? '' : xml.slice(index + mark.length, marks[at + 1]?.index)],
  );
}

function parse(content: Buffer) {
  try {
    return readXml(content);
  } catch (error) {
    throw error instanceof XmlError
      ? new ZfoError('The signed file holds no data box message')
      : error;
  }
}

export function readZfo(bytes: Uint8Array): Zfo {
  if (bytes.length > MAX_ZFO_BYTES) throw new ZfoError('The message is larger than 30 MB');
  const content = signedContent(bytes);
  const root = parse(content);
  const receipt = elementAt(root, 'dmDelivery');
  const record = receipt ?? elementAt(root, 'dmReturnedMessage');
  if (!record || !textAt(record, 'dmDm/dmID'))
    throw new ZfoError('The signed file holds no data box message');

  const inline = inlineAttachments(content.toString());
  const files = elementsAt(record, 'dmDm/dmFiles/dmFile').map(file => ({
    name: file.attributes.dmFileDescr || 'attachment',
    isMain: file.attributes.dmFileMetaType === 'main',
    bytes: elementAt(file, 'dmXMLContent')
      ? Buffer.from(inline.shift() ?? '')
      : Buffer.from(textAt(file, 'dmEncodedContent') ?? '', 'base64'),
  }));
  return {
    kind: receipt ? 'receipt' : root.namespace.endsWith('/SentMessage') ? 'sent' : 'received',
    envelope: readEnvelope(record),
    files: files
      .sort((a, b) => Number(b.isMain) - Number(a.isMain))
      .map(({ name, bytes }) => ({ name, bytes })),
  };
}
