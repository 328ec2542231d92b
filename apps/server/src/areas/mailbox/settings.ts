import * as z from 'zod';
import { OperatorError, defineSettings, type Environment, type Platform } from '../../platform';
import { isLoopback } from '../../platform/settings';

const readVariables = defineSettings({
  IMAP_URL: z.url({ protocol: /^imaps?$/ }).optional(),
  MAILBOX_ADDRESS: z
    .email()
    .regex(/^[^+@]{1,24}@/, 'needs a name of at most 24 characters with no +')
    .toLowerCase()
    .optional(),
  MAILBOX_AUTHSERV_ID: z.string().toLowerCase().optional(),
  STAND_INS: z.stringbool().default(false),
});

export function readMailboxSettings(env: Environment) {
  const { IMAP_URL, MAILBOX_ADDRESS, MAILBOX_AUTHSERV_ID, STAND_INS } = readVariables(env);
  if (!IMAP_URL) {
    // With stand-ins there are addresses to show, and tests hand mail to `takeMail` themselves.
    return STAND_INS
      ? { imapUrl: null, address: 'inbox@haler.test', authservId: 'mail.haler.test' }
      : null;
  }
  if (!MAILBOX_ADDRESS || !MAILBOX_AUTHSERV_ID) {
    throw new OperatorError(
      'IMAP_URL needs MAILBOX_ADDRESS and MAILBOX_AUTHSERV_ID. See docs/mailbox.md.',
    );
  }
  const imapUrl = new URL(IMAP_URL);
  if (STAND_INS && !isLoopback(imapUrl.hostname))
    throw new OperatorError('With stand-ins, IMAP_URL must be on this machine.');
  return { imapUrl, address: MAILBOX_ADDRESS, authservId: MAILBOX_AUTHSERV_ID };
}

/** Whether the operator has set up a mailbox. */
export const hasMailbox = ({ env }: Platform) => readMailboxSettings(env) !== null;
