import { elementAt, textAt, type XmlElement } from '../xml';

/** What the data box system records about a message. Times are ISO 8601. */
export interface Envelope {
  id: string;
  senderBox: string;
  sender: string;
  senderAddress: string | null;
  /** Public authorities, to which a reply is free of charge. */
  senderIsAuthority: boolean;
  recipientBox: string;
  recipient: string;
  subject: string;
  senderReference: string | null;
  senderFileMark: string | null;
  /** Dodání. */
  arrivedAt: string | null;
  /** Doručení. */
  deliveredAt: string | null;
  /** False where the sender has ruled out delivery by the lapse of ten days. */
  allowsFiction: boolean;
  /** 4 arrived, 5 and 6 delivered, 7 read, 8 undeliverable, 9 erased. */
  status: number;
}

const instant = (text: string | null) =>
  text === null || Number.isNaN(Date.parse(text)) ? null : new Date(text).toISOString();

/** Reads a list's `dmRecord`, or a message or receipt, which keep the same fields in `dmDm`. */
export function readEnvelope(record: XmlElement): Envelope {
  const fields = elementAt(record, 'dmDm') ?? record;
  const senderType = Number(textAt(fields, 'dmSenderType'));
  return {
    id: textAt(fields, 'dmID') ?? '',
    senderBox: textAt(fields, 'dbIDSender') ?? '',
    sender: textAt(fields, 'dmSender') ?? '',
    senderAddress: textAt(fields, 'dmSenderAddress'),
    senderIsAuthority: senderType >= 10 && senderType < 20,
    recipientBox: textAt(fields, 'dbIDRecipient') ?? '',
    recipient: textAt(fields, 'dmRecipient') ?? '',
    subject: textAt(fields, 'dmAnnotation') ?? '',
    senderReference: textAt(fields, 'dmSenderRefNumber'),
    senderFileMark: textAt(fields, 'dmSenderIdent'),
    arrivedAt: instant(textAt(record, 'dmDeliveryTime')),
    deliveredAt: instant(textAt(record, 'dmAcceptanceTime')),
    allowsFiction: !['false', '0'].includes(textAt(fields, 'dmAllowSubstDelivery') ?? ''),
    status: Number(textAt(record, 'dmMessageStatus')),
  };
}
