import { eq } from 'drizzle-orm';
import { on } from '../../platform';
import { botNotice } from '../bot/events';
import { findLinks } from './links';
import { mailNotice } from './mail/send';
import { enqueue } from './matrix/queue';
import { readMatrixSettings } from './matrix/settings';
import { chatLinks } from './tables';

export const passNoticeOn = on(botNotice, async ({ platform, companyId }, { id, userId, text }) => {
  for (const link of await findLinks(platform, eq(chatLinks.userId, userId))) {
    const linkId = link.id;
    if (link.channel === 'matrix' && readMatrixSettings(platform.env))
      await enqueue(platform, link.place, id, { kind: 'notice', linkId, companyId, text });
    else if (link.channel === 'mail' && link.companyId === companyId)
      await platform.jobs.enqueue(mailNotice, { id, linkId, text });
  }
});
