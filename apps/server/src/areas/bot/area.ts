import { randomUUID } from 'node:crypto';
import { botRoutes } from '@haler/contract/bot';
import { handle, type Area } from '../../platform';
import { converse } from './converse';
import { forgetOldTurns } from './forget-old';
import { announceDeadlines, announcePayments, setNotices, wantsNotices } from './notices';
import { appPlace, listTurns } from './store';

export const botArea: Area = {
  handlers: [
    handle(botRoutes.send, ({ platform, scope, user, body: { id = randomUUID(), ...message } }) =>
      converse(platform, { ...appPlace(user.id, scope.companyId), ...message, eventId: id }, scope),
    ),
    handle(botRoutes.history, ({ scope, user, query }) => listTurns(scope, user.id, query)),
    handle(botRoutes.settings, async ({ platform, user }) => ({
      notices: await wantsNotices(platform, user.id),
    })),
    handle(botRoutes.saveSettings, async ({ platform, user, body }) => {
      await setNotices(platform, user.id, body.notices);
      return body;
    }),
  ],
  listeners: [announcePayments],
  jobs: [announceDeadlines, forgetOldTurns],
};
