import { tag, writeXml, type XmlTag } from './write';

/** A SOAP 1.1 message with no header. */
export const writeSoap = (content: XmlTag) =>
  writeXml(
    tag('s:Envelope', [tag('s:Body', [content])], {
      'xmlns:s': 'http://schemas.xmlsoap.org/soap/envelope/',
    }),
  );
