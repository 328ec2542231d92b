export { mailAddress, revokeMailAddress } from './addresses';
export { defineMailPurpose, type IncomingMail, type MailPurpose } from './events';
export { hasMailbox } from './settings';
export { takeMail } from './take-mail';
