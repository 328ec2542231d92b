import type { Area } from '../../platform';
import { readMailboxSettings } from './settings';
import { passMailOn } from './take-mail';
import { watchInbox } from './watch-inbox';

export const mailboxArea: Area = {
  settings: [readMailboxSettings],
  jobs: [passMailOn],
  start(platform) {
    const url = readMailboxSettings(platform.env)?.imapUrl;
    return url
      ? platform.db.lead('mailbox', async () => watchInbox(platform, url))
      : () => undefined;
  },
};
