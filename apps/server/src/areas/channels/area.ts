import { channelRoutes } from '@haler/contract/channels';
import { handle, openScope, type Area, type Platform } from '../../platform';
import { createCode } from './codes';
import { answerMail } from './mail/answer';
import { mailNotice } from './mail/send';
import { linkMail, listChats, unlink } from './manage';
import { forgetHandled } from './matrix/queue';
import { readMatrixSettings } from './matrix/settings';
import { passNoticeOn } from './notices';

const enter = (platform: Platform, userId: string, companyId: string) =>
  openScope(platform, { userId, companyId, via: 'app' });

export const channelsArea: Area = {
  handlers: [
    handle(channelRoutes.list, ({ platform, user }) => listChats(platform, user.id)),
    handle(channelRoutes.createCode, async ({ platform, user, body }) =>
      createCode(await enter(platform, user.id, body.companyId), user.id),
    ),
    handle(channelRoutes.linkMail, async ({ platform, user, body }) =>
      linkMail(await enter(platform, user.id, body.companyId), user.id),
    ),
    handle(channelRoutes.unlink, ({ platform, user, params }) =>
      unlink(platform, user.id, params.chatId),
    ),
  ],
  listeners: [answerMail, passNoticeOn],
  jobs: [mailNotice, forgetHandled],
  settings: [readMatrixSettings],
  start(platform) {
    const settings = readMatrixSettings(platform.env);
    if (!settings) return () => undefined;
    return platform.db.lead('matrix', async () =>
      (await import('./matrix/serve')).serveMatrix(platform, settings),
    );
  },
};
