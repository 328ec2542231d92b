import { X509Certificate } from 'node:crypto';
import { elementAt, elementsAt, tag, textAt, type XmlChildren } from '@haler/formats/xml';
import { readEnvelope, type Envelope } from '@haler/formats/zfo';
import type { Agent } from 'undici';
import type { Endpoint, FileContent } from '../../platform';
import { IsdsError, nil, orNil, readAnswer, soapMessage } from './soap';

/** In PEM; `cert` holds the whole chain. */
export interface Certificate {
  key: string;
  cert: string;
}

export interface OutgoingMessage {
  recipientBox: string;
  subject: string;
  /** The recipient's own č. j. and sp. zn. */
  theirReference?: string | null;
  theirFileMark?: string | null;
  /** The first is the main document. */
  files: readonly FileContent[];
}

const PAGE = 200;
const TRANSFER_MS = 120_000;
const BOX_OPEN = '1';
const NO_SUCH_BOX = ['1007', '2011', '5001'];

/** One box's calls. The operating rules allow one at a time. */
export class IsdsClient {
  constructor(
    private readonly endpoint: Endpoint,
    private readonly certificate: Certificate,
    private readonly agent: Agent,
  ) {}

  async #call(service: string, operation: string, content: XmlChildren, timeoutMs = 20_000) {
    const headers = {
      'content-type': 'text/xml; charset=utf-8',
      soapaction: '""',
      // Without TLS, as with the stand-in, nothing else says whose box this is.
      ...(this.endpoint.url.startsWith('http:') && {
        'x-client-certificate': new X509Certificate(this.certificate.cert).fingerprint256,
      }),
    };
    const request = this.endpoint.fetch(`/${service}`, {
      method: 'POST',
      headers,
      body: soapMessage(operation, content),
      dispatcher: this.agent,
      timeoutMs,
    });
    const [status, xml] = await request
      .then(async response => [response.status, await response.text()] as const)
      .catch(() => Promise.reject(new IsdsError('unanswered')));
    return readAnswer(status, xml);
  }

  async owner() {
    const owner = elementAt(
      await this.#call('DsManage', 'GetOwnerInfoFromLogin2', [tag('dbDummy', [])]),
      'dbOwnerInfo',
    );
    const person = [textAt(owner, 'pnGivenNames'), textAt(owner, 'pnLastName')]
      .filter(Boolean)
      .join(' ');
    return {
      boxId: textAt(owner, 'dbID') ?? '',
      name: textAt(owner, 'firmName') ?? person,
      ico: textAt(owner, 'ic'),
    };
  }

  async canReceive(boxId: string): Promise<boolean> {
    try {
      return (
        textAt(await this.#call('df', 'CheckDataBox', [tag('dbID', boxId)]), 'dbState') === BOX_OPEN
      );
    } catch (error) {
      if (error instanceof IsdsError && NO_SUCH_BOX.includes(error.code)) return false;
      throw error;
    }
  }

  async #list(operation: string, unit: string, since: Date | null): Promise<Envelope[]> {
    const all: Envelope[] = [];
    for (;;) {
      const answer = await this.#call('dx', operation, [
        orNil('dmFromTime', since?.toISOString()),
        nil('dmToTime'),
        nil(unit),
        tag('dmStatusFilter', -1),
        tag('dmOffset', all.length + 1),
        tag('dmLimit', PAGE),
      ]);
      const records = elementsAt(answer, 'dmRecords/dmRecord');
      all.push(...records.map(readEnvelope));
      if (records.length < PAGE) return all;
    }
  }

  /** This call legally delivers every waiting message (Act 300/2008, § 17(3)). No other does. */
  listReceivedAndDeliver(since: Date | null) {
    return this.#list('GetListOfReceivedMessages', 'dmRecipientOrgUnitNum', since);
  }

  listSent(since: Date) {
    return this.#list('GetListOfSentMessages', 'dmSenderOrgUnitNum', since);
  }

  /** A ZFO file. */
  async download(what: 'received' | 'sent' | 'receipt', messageId: string): Promise<Buffer> {
    const [service, operation] = (
      {
        received: ['dz', 'SignedMessageDownload'],
        sent: ['dz', 'SignedSentMessageDownload'],
        receipt: ['dx', 'GetSignedDeliveryInfo'],
      } as const
    )[what];
    const answer = await this.#call(service, operation, [tag('dmID', messageId)], TRANSFER_MS);
    return Buffer.from(textAt(answer, 'dmSignature') ?? '', 'base64');
  }

  /** Gives the message's id. `mark` goes in our file mark, by which `listSent` finds it again. */
  async send(message: OutgoingMessage, mark: string): Promise<string> {
    const envelope = [
      ['dmSenderOrgUnit', 'dmSenderOrgUnitNum'].map(nil),
      tag('dbIDRecipient', message.recipientBox),
      ['dmRecipientOrgUnit', 'dmRecipientOrgUnitNum', 'dmToHands'].map(nil),
      tag('dmAnnotation', message.subject.slice(0, 255)),
      orNil('dmRecipientRefNumber', message.theirReference?.slice(0, 50)),
      nil('dmSenderRefNumber'),
      orNil('dmRecipientIdent', message.theirFileMark?.slice(0, 50)),
      tag('dmSenderIdent', mark),
      ['Law', 'Year', 'Sect', 'Par', 'Point'].map(part => nil(`dmLegalTitle${part}`)),
      tag('dmPersonalDelivery', false),
      tag('dmAllowSubstDelivery', true),
    ];
    const files = message.files.map(({ name, contentType, bytes }, index) =>
      tag('dmFile', [tag('dmEncodedContent', Buffer.from(bytes).toString('base64'))], {
        dmMimeType: contentType,
        dmFileMetaType: index === 0 ? 'main' : 'enclosure',
        dmFileDescr: name,
      }),
    );
    const id = textAt(
      await this.#call(
        'dz',
        'CreateMessage',
        [tag('dmEnvelope', envelope), tag('dmFiles', files)],
        TRANSFER_MS,
      ),
      'dmID',
    );
    if (!id) throw new IsdsError('unanswered');
    return id;
  }
}
