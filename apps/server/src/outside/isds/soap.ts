import {
  XmlError,
  elementAt,
  readXml,
  tag,
  textAt,
  writeSoap,
  type XmlChildren,
  type XmlElement,
} from '@haler/formats/xml';

export const ISDS_NAMESPACE = 'http://isds.czechpoint.cz/v20';

export const nil = (name: string) => tag(name, [], { 'xsi:nil': 'true' });
export const orNil = (name: string, value: string | null | undefined) =>
  value ? tag(name, value) : nil(name);

export const soapMessage = (name: string, content: XmlChildren) =>
  writeSoap(
    tag(name, content, {
      xmlns: ISDS_NAMESPACE,
      'xmlns:xsi': 'http://www.w3.org/2001/XMLSchema-instance',
    }),
  );

export class IsdsError extends Error {
  override name = 'IsdsError';

  /** After `unanswered` the request may have been carried out; after the others it was not. */
  constructor(
    readonly reason: 'signIn' | 'busy' | 'refused' | 'unanswered',
    readonly code = '',
  ) {
    super(`The data box system: ${reason} ${code}`.trim());
  }
}

// Done; nothing found; list cut short; done without a time stamp.
const SUCCESS = ['0000', '0002', '0003', '0005'];
const BUSY = ['3006', '3008', '3009'];

export function soapBody(xml: string): XmlElement | undefined {
  try {
    return elementAt(readXml(xml), 'Body')?.children[0];
  } catch (error) {
    if (error instanceof XmlError) return undefined;
    throw error;
  }
}

/** The system reports its refusals with HTTP 200. */
export function readAnswer(status: number, xml: string): XmlElement {
  if (status === 401 || status === 403) throw new IsdsError('signIn');
  if (status === 429 || status === 503) throw new IsdsError('busy');
  const answer = soapBody(xml);
  const code = textAt(answer, 'dmStatus/dmStatusCode') ?? textAt(answer, 'dbStatus/dbStatusCode');
  if (!answer || !code) throw new IsdsError('unanswered');
  if (!SUCCESS.includes(code)) throw new IsdsError(BUSY.includes(code) ? 'busy' : 'refused', code);
  return answer;
}
