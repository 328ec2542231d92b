import { dataBoxRoutes as routes } from '@haler/contract/data-box';
import { handle, type Area } from '../../platform';
import { connect, disconnect } from './connect';
import { draftReply } from './draft-reply';
import { editReply } from './edit-reply';
import { fetchInbox, fetchInboxes } from './fetch-inbox';
import { followDispatches } from './follow-dispatches';
import { listLetters } from './list-letters';
import { mailLetter, remindOfDeadlines } from './mail-letter';
import { markReplied, replyPdf, sendReply } from './send-reply';
import { changeSettings, getSettings } from './settings';
import { stopCopies } from './stop-copies';
import { getLetterRow } from './store-letter';
import { takeInLetter } from './take-in-letter';
import { dataBoxTodos } from './todos';
import { getTranslation, translateLetter } from './translation/translate-letter';
import { translationSettings } from './translation/translator';
import { updateLetter } from './update-letter';
import { uploadLetter } from './upload-letter';
import { toDetail } from './view-letter';
import { loadReply } from './view-reply';

export const dataBoxArea: Area = {
  handlers: [
    handle(routes.settings, ({ scope }) => getSettings(scope)),
    handle(routes.updateSettings, ({ scope, body }) => changeSettings(scope, 'changed', body)),
    handle(routes.connect, ({ scope, file, body }) => connect(scope, file.bytes, body.passphrase)),
    handle(routes.disconnect, ({ scope }) => disconnect(scope)),
    handle(routes.fetch, ({ scope }) => fetchInbox(scope)),
    handle(routes.list, ({ scope, query }) => listLetters(scope, query)),
    handle(routes.upload, async ({ scope, file, body }) =>
      toDetail(scope, await uploadLetter(scope, file, body)),
    ),
    handle(routes.get, async ({ scope, params }) =>
      toDetail(scope, await getLetterRow(scope, params.letterId)),
    ),
    handle(routes.update, async ({ scope, params, body }) =>
      toDetail(scope, await updateLetter(scope, params.letterId, body)),
    ),
    handle(routes.translation, ({ scope, params }) => getTranslation(scope, params.letterId)),
    handle(routes.draftReply, ({ scope, params, body }) =>
      draftReply(scope, params.letterId, body),
    ),
    handle(routes.updateReply, ({ scope, params, body }) => editReply(scope, params.replyId, body)),
    handle(routes.replyPdf, async ({ scope, params }) =>
      replyPdf(scope, (await loadReply(scope, params.replyId)).reply),
    ),
    handle(routes.sendReply, ({ scope, params, body }) => sendReply(scope, params.replyId, body)),
  ],
  jobs: [
    takeInLetter,
    fetchInboxes,
    followDispatches,
    mailLetter,
    remindOfDeadlines,
    translateLetter,
  ],
  listeners: [markReplied, stopCopies],
  todos: dataBoxTodos,
  settings: [translationSettings],
  demo: { order: 60, seed: async world => (await import('./demo')).seedLetters(world) },
};
