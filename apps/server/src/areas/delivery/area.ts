import { deliveryRoutes as routes } from '@haler/contract/delivery';
import { handle, type Area } from '../../platform';
import { publicLink, getStoredDocument } from '../documents';
import { getChoices, getMailText, saveChoices, saveMailText } from './choices';
import { deliverMail } from './deliver';
import { proposeMail } from './propose';
import { publicPages } from './public-page/pages';
import { mailsOf, toOutgoingMail } from './queue';
import { remindAll, remindTheRest, sendAutomaticReminders } from './reminders';
import { remindCustomer, sendDocument } from './send';
import { thankForPayment, thankTheRest } from './thank-you';
import { failedMailTodos } from './todos';

export const deliveryArea: Area = {
  handlers: [
    handle(routes.propose, ({ scope, params, query }) =>
      proposeMail(scope, params.documentId, query),
    ),
    handle(routes.send, ({ scope, params, body }) => sendDocument(scope, params.documentId, body)),
    handle(routes.remind, ({ scope, params, body }) =>
      remindCustomer(scope, params.documentId, body),
    ),
    handle(routes.listMails, async ({ platform, scope, params: { documentId } }) => ({
      link: publicLink(platform, await getStoredDocument(scope, documentId)),
      items: (await mailsOf(scope, documentId)).map(toOutgoingMail),
    })),
    handle(routes.remindAll, ({ scope }) => remindAll(scope)),
    handle(routes.getSettings, ({ scope }) => getChoices(scope)),
    handle(routes.updateSettings, ({ scope, body }) => saveChoices(scope, body)),
    handle(routes.getText, ({ scope, query }) => getMailText(scope, query)),
    handle(routes.saveText, ({ scope, body }) => saveMailText(scope, body)),
  ],
  pages: publicPages,
  jobs: [deliverMail, remindTheRest, sendAutomaticReminders, thankTheRest],
  listeners: [thankForPayment],
  todos: failedMailTodos,
};
