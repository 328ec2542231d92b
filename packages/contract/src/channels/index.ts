import * as z from 'zod';
import { id, instant } from '../fields';
import { route } from '../route';

const linkedChat = z.object({
  id,
  channel: z.enum(['matrix', 'mail']),
  /** The user's Matrix account, or their personal address to write to. */
  address: z.string(),
  /** The company that an e-mail address belongs to, or that a Matrix chat began in. */
  companyId: id.nullable(),
  linkedAt: instant,
});
export type LinkedChat = z.infer<typeof linkedChat>;

const chatOverview = z.object({
  /** The bot's account and a `matrix:` link to it; null where the operator has set up none. */
  matrix: z.object({ address: z.string(), link: z.string() }).nullable(),
  /** Whether the server can receive and send e-mail. */
  mail: z.boolean(),
  items: z.array(linkedChat),
});
export type ChatOverview = z.infer<typeof chatOverview>;

const linkCode = z.object({ code: z.string(), validSeconds: z.int() });
export type LinkCode = z.infer<typeof linkCode>;

// A chat is the user's own, so an accountant may link one too; each turn checks the role.
const inCompany = z.object({ companyId: id });

export const channelRoutes = {
  list: route({
    method: 'GET',
    path: '/api/chats',
    summary: 'The bot’s channels on this server, and the user’s linked chats',
    access: 'user',
    response: chatOverview,
  }),
  createCode: route({
    method: 'POST',
    path: '/api/chats/code',
    summary: 'A one-time code that links a Matrix chat; it replaces any earlier one',
    access: 'user',
    body: inCompany,
    response: linkCode,
  }),
  linkMail: route({
    method: 'POST',
    path: '/api/chats/mail',
    summary: 'Turn on the user’s personal e-mail address for the bot',
    access: 'user',
    body: inCompany,
    response: linkedChat,
  }),
  unlink: route({
    method: 'DELETE',
    path: '/api/chats/:chatId',
    summary: 'Unlink a chat',
    access: 'user',
    response: 'none',
  }),
};
