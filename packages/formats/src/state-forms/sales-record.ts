// EET 2.0, interface 4.1: a SOAP message whose body is signed by WS-Security.
import { X509Certificate, randomUUID } from 'node:crypto';
import { minorToDecimal, type Minor } from '@haler/core';
import { formatInTimeZone } from 'date-fns-tz';
import { SignedXml } from 'xml-crypto';
import { tag, writeXml } from '../xml';

const WSS = 'http://docs.oasis-open.org/wss/2004/01/oasis-200401-wss';
const X509_TOKEN = `${WSS}-x509-token-profile-1.0#X509v3`;
const EXCLUSIVE = 'http://www.w3.org/2001/10/xml-exc-c14n#';

/** These identify the sale, so a retry repeats them. */
export interface Sale {
  taxpayerId: string;
  unitId: string;
  tillId: string;
  serial: number;
  soldAt: Date;
  amount: Minor;
}

export interface SaleMessage {
  sale: Sale;
  sentAt: Date;
  isFirst: boolean;
  /** Checks the message and records nothing. */
  isTrial?: boolean;
}

// Interface description, 3.3.3.2: the local time where the sale was made, with its offset.
const localTime = (instant: Date) =>
  formatInTimeZone(instant, 'Europe/Prague', "yyyy-MM-dd'T'HH:mm:ssxxx");

/** The key and the certificate are PEM. */
export function signedSaleXml(
  { sale, sentAt, isFirst, isTrial = false }: SaleMessage,
  { key, cert }: { key: string; cert: string },
): string {
  const token = tag('wsse:BinarySecurityToken', new X509Certificate(cert).raw.toString('base64'), {
    EncodingType: `${WSS}-soap-message-security-1.0#Base64Binary`,
    ValueType: X509_TOKEN,
    'wsu:Id': 'certificate',
  });
  const record = tag(
    'Trzba',
    [
      tag('Hlavicka', [], {
        uuid_zpravy: randomUUID(),
        dat_odesl: localTime(sentAt),
        prvni_zaslani: isFirst,
        overeni: isTrial,
      }),
      tag('Data', [], {
        eic_popl: sale.taxpayerId,
        id_jednotky: sale.unitId,
        id_pokl: sale.tillId,
        porad_cis: sale.serial,
        dat_trzby: localTime(sale.soldAt),
        celk_trzba: minorToDecimal(sale.amount),
      }),
    ],
    { xmlns: 'http://fs.gov.cz/eet/schema/v4' },
  );
  const envelope = tag(
    'soap:Envelope',
    [
      tag('soap:Header', [
        tag('wsse:Security', [token], { 'xmlns:wsse': `${WSS}-wssecurity-secext-1.0.xsd` }),
      ]),
      tag('soap:Body', [record], { 'wsu:Id': 'body' }),
    ],
    {
      'xmlns:soap': 'http://schemas.xmlsoap.org/soap/envelope/',
      'xmlns:wsu': `${WSS}-wssecurity-utility-1.0.xsd`,
    },
  );

  const signer = new SignedXml({
    privateKey: key,
    idMode: 'wssecurity',
    canonicalizationAlgorithm: EXCLUSIVE,
    signatureAlgorithm: 'http://www.w3.org/2001/04/xmldsig-more#rsa-sha256',
    getKeyInfoContent: () =>
      `<wsse:SecurityTokenReference><wsse:Reference URI="#certificate" ValueType="${X509_TOKEN}"/></wsse:SecurityTokenReference>`,
  });
  signer.addReference({
    xpath: "/*/*[local-name()='Body']",
    transforms: [EXCLUSIVE],
    digestAlgorithm: 'http://www.w3.org/2001/04/xmlenc#sha256',
  });
  signer.computeSignature(writeXml(envelope), {
    prefix: 'ds',
    location: { reference: "//*[local-name()='Security']", action: 'append' },
    existingPrefixes: { wsse: `${WSS}-wssecurity-secext-1.0.xsd` },
  });
  return signer.getSignedXml();
}
