import type { ParsedMail } from '@haler/formats/mail';
import { defineEvent, type AreaEvent } from '../../platform';

export interface IncomingMail extends ParsedMail {
  /** The same if a listener gets this message again, as it does after a throw or a crash. */
  id: string;
  /** The address that it came to. */
  to: string;
  /** Whose personal address that is; null for the company's. */
  userId: string | null;
  /** The operator's own mail server has confirmed that it comes from the domain of `from`. */
  authenticated: boolean;
  /** An out-of-office reply, a bounce or bulk mail: never answer it. */
  automatic: boolean;
}

/** A kind of address. Listeners get the company's system scope, outside any transaction. */
export interface MailPurpose extends AreaEvent<IncomingMail> {
  /** Lower-case letters that begin the address's tag. */
  tag: string;
}

/** List `on(purpose, receive)` among an area's listeners to get the mail sent to its addresses. */
export const defineMailPurpose = (tag: string): MailPurpose => ({
  ...defineEvent<IncomingMail>(`mail.${tag}`),
  tag,
});
