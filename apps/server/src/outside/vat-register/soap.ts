import { tag, writeXml, type XmlTag } from '@haler/formats/xml';

export const NAMESPACE = 'http://adis.mfcr.cz/rozhraniCRPDPH/';
export const SOAP_ACTION = `${NAMESPACE}getStatusNespolehlivySubjektRozsirenyV2`;

export const envelope = (content: XmlTag) =>
  writeXml(
    tag('s:Envelope', [tag('s:Body', [content])], {
      'xmlns:s': 'http://schemas.xmlsoap.org/soap/envelope/',
    }),
  );
