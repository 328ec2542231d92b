import { isBoxId } from '@haler/core/replies';
import * as z from 'zod';
import { day, email, id, instant, money, page, pageQuery, requiredText, version } from '../fields';
import { storedFile } from '../files';
import { COMPANY, route } from '../route';

const LETTER_STATES = ['new', 'read', 'replied', 'done'] as const;
export type LetterState = (typeof LETTER_STATES)[number];
const MAX_LETTER_BYTES = 30 * 1024 * 1024;
const MAX_CERTIFICATE_BYTES = 64 * 1024;

export const boxId = z.string().trim().toLowerCase().refine(isBoxId, 'invalid_box_id');

const dataBoxSettings = z.object({
  connection: z
    .object({
      boxId: z.string(),
      boxName: z.string(),
      certificateExpiresOn: day,
      lastFetchedAt: instant.nullable(),
      /** Why the last fetch failed, in the user's language. */
      problem: z.string().nullable(),
    })
    .nullable(),
  /** Fetch every few hours, which delivers waiting messages without anyone looking. */
  autoFetch: z.boolean(),
  emailNotices: z.boolean(),
  accountantEmail: z.string().nullable(),
  /** False on a server that cannot send mail. */
  canMail: z.boolean(),
});
export type DataBoxSettings = z.infer<typeof dataBoxSettings>;

export const letterRow = z.object({
  id,
  sender: z.string(),
  subject: z.string(),
  state: z.enum(LETTER_STATES),
  /** Dodání: when it arrived. */
  receivedAt: instant,
  /** `reading` is on its way; `locked` is one that the certificate may not open. */
  content: z.enum(['reading', 'read', 'unreadable', 'locked']),
  summary: z.string(),
  /** The earliest, or the user's own correction. */
  deadline: day.nullable(),
  deadlineUnsure: z.boolean(),
});
export type LetterRow = z.infer<typeof letterRow>;

export const dispatch = z.object({
  /** `sending` has had no answer yet: it may or may not have left. */
  state: z.enum(['sending', 'sent', 'delivered', 'undeliverable']),
  messageId: z.string().nullable(),
  sentAt: instant.nullable(),
  deliveredAt: instant.nullable(),
  /** The signed message and its delivery record (doručenka), once the system gives them. */
  originalFileId: id.nullable(),
  receiptFileId: id.nullable(),
});
export type Dispatch = z.infer<typeof dispatch>;

const sentence = z.object({ czech: z.string(), english: z.string().nullable() });

export const reply = z.object({
  id,
  version,
  notesEn: z.string(),
  draftCs: z.string(),
  /** Each point as first drafted, with its back-translation. */
  points: z.array(sentence),
  machineTranslated: z.boolean(),
  attachments: z.array(storedFile),
  warnings: z.array(z.enum(['needsForm', 'cannotExtend', 'paidMessage'])),
  dispatch: dispatch.nullable(),
});
export type Reply = z.infer<typeof reply>;

const letterDetail = letterRow.extend({
  version,
  /** Doručení: when it was legally delivered. */
  deliveredAt: instant.nullable(),
  senderBox: z.string().nullable(),
  kind: z.string(),
  reference: z.string().nullable(),
  amount: money.nullable(),
  amountUnsure: z.boolean(),
  action: z.string(),
  needsForm: z.boolean(),
  deadlineCorrected: z.boolean(),
  /** What we read, earliest first. */
  deadlines: z.array(
    z.object({
      date: day,
      purpose: z.enum(['pay', 'object', 'payOrObject', 'appear', 'act']),
      /** Null for the usual period of such letters, where we could read none. */
      sentence: z.string().nullable(),
      /** When a payment should leave. */
      payBy: day.nullable(),
    }),
  ),
  originalText: z.string(),
  /** Attachments, then the signed original and the delivery record. */
  files: z.array(storedFile),
  replies: z.array(reply),
});
export type LetterDetail = z.infer<typeof letterDetail>;

const letterTranslation = z.object({
  /** `phraseBook` is partial. */
  source: z.enum(['machine', 'phraseBook']),
  /** A model is at work; ask again shortly. */
  working: z.boolean(),
  sentences: z.array(sentence),
  glossary: z.array(z.object({ czech: z.string(), english: z.string() })),
});
export type LetterTranslation = z.infer<typeof letterTranslation>;

const letterChanges = z.object({
  version,
  state: z.enum(LETTER_STATES).optional(),
  /** Null goes back to the date that we read. */
  deadline: day.nullable().optional(),
});
const uploadedLetter = z.object({ arrivedOn: day.optional(), deliveredOn: day.optional() });
export const replyNotes = z.object({ id: id.optional(), notesEn: requiredText(3000) });
export const replyChanges = z.object({
  version,
  draftCs: requiredText(30_000),
  attachmentIds: z.array(id).max(20),
});
const settingsChanges = z
  .object({ autoFetch: z.boolean(), emailNotices: z.boolean(), accountantEmail: email.nullable() })
  .partial();

const BOX = `${COMPANY}/data-box` as const;
const LETTER = `${BOX}/messages/:letterId` as const;
const REPLY = `${BOX}/replies/:replyId` as const;

export const dataBoxRoutes = {
  settings: route({
    method: 'GET',
    path: BOX,
    summary: 'The data box’s connection and settings',
    access: 'read',
    response: dataBoxSettings,
  }),
  updateSettings: route({
    method: 'PATCH',
    path: BOX,
    summary: 'Change automatic fetching, notices or the accountant’s address',
    access: 'manage',
    body: settingsChanges,
    response: dataBoxSettings,
  }),
  connect: route({
    method: 'POST',
    path: `${BOX}/connection`,
    summary: 'Connect by the box’s system certificate (.p12); this delivers nothing yet',
    access: 'manage',
    upload: { maxBytes: MAX_CERTIFICATE_BYTES },
    body: z.object({
      /** Of the certificate file, never of the data box. It is not stored. */
      passphrase: z.string().max(200).default(''),
      /** The owner knows that each fetch legally delivers the waiting messages. */
      understandsDelivery: z.literal('true', 'data_box_consent_missing'),
    }),
    response: dataBoxSettings,
  }),
  disconnect: route({
    method: 'DELETE',
    path: `${BOX}/connection`,
    summary: 'Forget the certificate; messages stay',
    access: 'manage',
    response: dataBoxSettings,
  }),
  fetch: route({
    method: 'POST',
    path: `${BOX}/fetch`,
    summary: 'Fetch the inbox, which legally delivers its messages',
    access: 'manage',
    response: z.object({ added: z.int() }),
  }),
  list: route({
    method: 'GET',
    path: `${BOX}/messages`,
    summary: 'Stored messages, newest first; it never fetches',
    access: 'read',
    query: pageQuery.extend({ show: z.enum(['all', 'open', 'done']).default('all') }),
    response: page(letterRow),
  }),
  upload: route({
    method: 'POST',
    path: `${BOX}/messages`,
    summary: 'Add a ZFO file, or a letter’s PDF with its dates',
    access: 'write',
    upload: { maxBytes: MAX_LETTER_BYTES },
    body: uploadedLetter,
    response: letterDetail,
  }),
  get: route({
    method: 'GET',
    path: LETTER,
    summary: 'One message, explained in the user’s language',
    access: 'read',
    response: letterDetail,
  }),
  update: route({
    method: 'PATCH',
    path: LETTER,
    summary: 'Set a message’s state, or correct its deadline',
    access: 'write',
    body: letterChanges,
    response: letterDetail,
  }),
  translation: route({
    method: 'GET',
    path: `${LETTER}/translation`,
    summary: 'The letter in English, sentence by sentence',
    access: 'read',
    response: letterTranslation,
  }),
  draftReply: route({
    method: 'POST',
    path: `${LETTER}/replies`,
    summary: 'Draft a Czech reply from English notes, in place of an unsent draft',
    access: 'write',
    body: replyNotes,
    response: reply,
  }),
  updateReply: route({
    method: 'PUT',
    path: REPLY,
    summary: 'Save the edited draft and its attachments',
    access: 'write',
    body: replyChanges,
    response: reply,
  }),
  replyPdf: route({
    method: 'GET',
    path: `${REPLY}/pdf`,
    summary: 'The finished reply, to send from the state’s portal',
    access: 'read',
    response: 'file',
  }),
  sendReply: route({
    method: 'POST',
    path: `${REPLY}/send`,
    summary: 'Send the reply through the data box; repeating it sends nothing twice',
    access: 'manage',
    /** `recipientBox` is needed only for a letter that was uploaded as a PDF. */
    body: z.object({ version, recipientBox: boxId.optional() }),
    response: reply,
  }),
};
