import { LOCALES } from '@haler/core';
import * as z from 'zod';
import { email, id, instant, requiredText } from '../fields';
import { COMPANY, route } from '../route';

export const MAIL_KINDS = ['document', 'reminder', 'thanks'] as const;
export type MailKind = (typeof MAIL_KINDS)[number];

/** Days overdue at which automatic reminders go. */
export const REMINDER_DAYS = [1, 7, 14] as const;

/** What a saved text may hold in braces. */
export const MAIL_PLACEHOLDERS = [
  'document',
  'number',
  'amount',
  'dueDate',
  'customer',
  'company',
] as const;

const locale = z.enum(LOCALES);
export const mailText = z.object({ subject: requiredText(200), text: requiredText(5000) });
export type MailText = z.infer<typeof mailText>;

/** Whatever is left out is taken from the proposal. The PDF, payment details and link are added. */
export const newMail = mailText.partial().extend({
  /** Makes the call safe to repeat. Without it, the same mail goes at most once a day. */
  id: id.optional(),
  to: z.array(email).min(1, 'required').max(10).optional(),
  locale: locale.optional(),
});
export type NewMail = z.output<typeof newMail>;

const mailProposal = z.object({
  to: z.array(z.string()),
  subject: z.string(),
  text: z.string(),
  locale,
});
export type MailProposal = z.infer<typeof mailProposal>;

const outgoingMail = z.object({
  id,
  kind: z.enum(MAIL_KINDS),
  /** `sent`: the mail server took it. `outbox`: there is no mail server, so nobody got it. */
  state: z.enum(['queued', 'sent', 'failed', 'outbox']),
  to: z.array(z.string()),
  /** The mail server's words, or the recipients that it refused. */
  problem: z.string().nullable(),
  createdAt: instant,
});
export type OutgoingMail = z.infer<typeof outgoingMail>;

const deliverySettings = z.object({
  /** Takes effect on Pro and Team. */
  automaticReminders: z.boolean(),
  thankYou: z.boolean(),
});
export type DeliverySettings = z.infer<typeof deliverySettings>;

const textKey = z.object({ kind: z.enum(MAIL_KINDS), locale });
const savedText = mailText.extend({ ...textKey.shape, isDefault: z.boolean() });
export type SavedText = z.infer<typeof savedText>;

const DOCUMENT = `${COMPANY}/documents/:documentId` as const;

export const deliveryRoutes = {
  propose: route({
    method: 'GET',
    path: `${DOCUMENT}/mail`,
    summary: 'The mail that would be sent, to edit first',
    access: 'write',
    query: z.object({
      kind: z.enum(['document', 'reminder']).default('document'),
      locale: locale.optional(),
    }),
    response: mailProposal,
  }),
  send: route({
    method: 'POST',
    path: `${DOCUMENT}/send`,
    summary: 'Queue an e-mail with an issued document',
    access: 'write',
    body: newMail,
    response: outgoingMail,
  }),
  remind: route({
    method: 'POST',
    path: `${DOCUMENT}/remind`,
    summary: 'Queue a reminder of what is still owed',
    access: 'write',
    body: newMail,
    response: outgoingMail,
  }),
  listMails: route({
    method: 'GET',
    path: `${DOCUMENT}/mails`,
    summary: 'A document’s mails and how they fared, newest first, and its public link',
    access: 'read',
    response: z.object({
      items: z.array(outgoingMail),
      /** Null for a draft, and on a server with no public address. */ link: z.string().nullable(),
    }),
  }),
  remindAll: route({
    method: 'POST',
    path: `${COMPANY}/reminders`,
    summary: 'Queue a reminder of each overdue document not reminded today',
    access: 'write',
    response: z.object({ queued: z.int(), withoutEmail: z.int(), remindedToday: z.int() }),
  }),
  getSettings: route({
    method: 'GET',
    path: `${COMPANY}/delivery`,
    summary: 'Which mails go by themselves',
    access: 'read',
    response: deliverySettings,
  }),
  updateSettings: route({
    method: 'PATCH',
    path: `${COMPANY}/delivery`,
    summary: 'Switch automatic reminders or the thank-you',
    access: 'manage',
    body: deliverySettings.partial(),
    response: deliverySettings,
  }),
  getText: route({
    method: 'GET',
    path: `${COMPANY}/mail-text`,
    summary: 'The company’s text for one kind of mail and language',
    access: 'read',
    query: textKey,
    response: savedText,
  }),
  saveText: route({
    method: 'PUT',
    path: `${COMPANY}/mail-text`,
    summary: 'Save such a text; null goes back to ours',
    access: 'manage',
    body: textKey.extend({ own: mailText.nullable() }),
    response: savedText,
  }),
};
