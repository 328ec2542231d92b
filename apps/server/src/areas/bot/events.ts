import { defineEvent } from '../../platform';

/**
 * A notice for one user's linked chats, in their language. It is raised once for each `id`,
 * inside the transaction that caused it, so a channel must queue a job to deliver it.
 */
export const botNotice = defineEvent<{ id: string; userId: string; text: string }>('bot.notice');
