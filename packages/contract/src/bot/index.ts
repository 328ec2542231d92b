import * as z from 'zod';
import { id, instant, page, pageQuery, text } from '../fields';
import { COMPANY, route } from '../route';
import { MAX_SENTENCE } from '../sentences';

export const MAX_BOT_FILES = 10;

const botButton = z.object({
  /** Sent back as `button`. It works only while its message is the one waiting for an answer. */
  id: z.string(),
  label: z.string(),
  style: z.enum(['primary', 'secondary', 'quiet']),
});
export type BotButton = z.infer<typeof botButton>;

const cardRow = z.object({ label: z.string(), value: z.string() });

/** A summary, worded in the conversation's language. */
const botCard = z.object({
  title: z.string(),
  subtitle: z.string(),
  badge: z.object({ label: z.string(), tone: z.enum(['good', 'warning']) }).optional(),
  rows: z.array(cardRow),
  total: cardRow.optional(),
  warnings: z.array(z.string()),
  /** The sentence under the card: a question, or what happened. */
  footer: z.string(),
});
export type BotCard = z.infer<typeof botCard>;

const botReply = z.object({
  /** Says everything that the card does, and makes sense without buttons. */
  text: z.string(),
  card: botCard.optional(),
  buttons: z.array(botButton).optional(),
  /** An issued document, whose PDF and QR code go with the reply. */
  document: z
    .object({
      id,
      companyId: id,
      number: z.string(),
      link: z.string().nullable(),
      qrPayload: z.string().nullable(),
    })
    .optional(),
  /** What the app can open, or the company to make active. */
  open: z.object({ kind: z.enum(['draft', 'expense', 'company']), id }).optional(),
});
export type BotReply = z.infer<typeof botReply>;

/** What the user sent and what the bot answered. A notice has no `said`. */
const botTurn = z.object({
  id,
  at: instant,
  said: z.object({ text: z.string(), files: z.array(z.string()) }).nullable(),
  replies: z.array(botReply),
});
export type BotTurn = z.infer<typeof botTurn>;

const botMessage = z
  .object({
    /** Repeating a message with the same id gives the same answer, and does nothing twice. */
    id: id.optional(),
    text: text(MAX_SENTENCE).default(''),
    /** Uploaded photos or PDFs of expenses. */
    fileIds: z.array(id).max(MAX_BOT_FILES).default([]),
    button: text(100).optional(),
  })
  .refine(({ text, fileIds, button }) => text || button || fileIds.length > 0, {
    path: ['text'],
    message: 'required',
  });
export type BotMessage = z.input<typeof botMessage>;

const botSettings = z.object({
  /** Whether payments and deadlines are announced in the user's chats. */
  notices: z.boolean(),
});

const MESSAGES = `${COMPANY}/bot/messages` as const;

export const botRoutes = {
  send: route({
    method: 'POST',
    path: MESSAGES,
    summary: 'Say something to the bot: text, files or a button',
    // An accountant may ask questions; each action checks the role for itself.
    access: 'read',
    body: botMessage,
    response: botTurn,
  }),
  history: route({
    method: 'GET',
    path: MESSAGES,
    summary: 'The user’s own chat in this company, newest first',
    access: 'read',
    query: pageQuery,
    response: page(botTurn),
  }),
  settings: route({
    method: 'GET',
    path: '/api/bot/settings',
    summary: 'Whether the bot sends notices',
    access: 'user',
    response: botSettings,
  }),
  saveSettings: route({
    method: 'PUT',
    path: '/api/bot/settings',
    summary: 'Turn the bot’s notices on or off',
    access: 'user',
    body: botSettings,
    response: botSettings,
  }),
};
