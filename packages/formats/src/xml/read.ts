import { decodeBuffer } from 'encoding-sniffer';
import { SaxesParser } from 'saxes';

/** Names of elements and attributes are local: `<inv:number>` is `number`. */
export interface XmlElement {
  name: string;
  namespace: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  /** The element's own text and CDATA, trimmed. */
  text: string;
}

const MAX_XML_DEPTH = 100;

export class XmlError extends Error {
  constructor(
    readonly reason: 'malformed' | 'doctype' | 'tooDeep',
    message: string,
  ) {
    super(message);
    this.name = 'XmlError';
  }
}

const XMLNS = 'http://www.w3.org/2000/xmlns/';

const decode = (bytes: Uint8Array) =>
  decodeBuffer(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength), {
    defaultEncoding: 'utf-8',
  });

/** Gives the root element. Bytes are decoded by their byte order mark or declaration. */
export function readXml(source: Uint8Array | string): XmlElement {
  const parser = new SaxesParser({ xmlns: true });
  const open: XmlElement[] = [];
  let root: XmlElement | undefined;

  const addText = (text: string) => {
    const element = open.at(-1);
    if (element) element.text += text;
  };
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('error', error => {
    throw new XmlError('malformed', `The file is not well-formed XML (${error.message})`);
  });
  // None of our formats has one, and its entities can expand without bound.
  parser.on('doctype', () => {
    throw new XmlError('doctype', 'XML with a DOCTYPE is not accepted');
  });
  parser.on('opentag', ({ local, uri, attributes }) => {
    if (open.length >= MAX_XML_DEPTH) {
      throw new XmlError('tooDeep', `The XML is nested deeper than ${MAX_XML_DEPTH} levels`);
    }
    const named = Object.values(attributes).filter(one => one.uri !== XMLNS);
    const element: XmlElement = {
      name: local,
      namespace: uri,
      attributes: Object.fromEntries(named.map(one => [one.local, one.value])),
      children: [],
      text: '',
    };
    open.at(-1)?.children.push(element);
    open.push(element);
    root ??= element;
  });
  parser.on('closetag', () => {
    const element = open.pop();
    if (element) element.text = element.text.trim();
  });

  parser.write((typeof source === 'string' ? source : decode(source)).trimStart()).close();
  if (!root) throw new XmlError('malformed', 'The file holds no XML element');
  return root;
}
