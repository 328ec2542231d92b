import { taxRoutes as routes } from '@haler/contract/taxes';
import { handle, type Area } from '../../platform';
import { seedTaxes } from './demo';
import { downloadForm } from './download';
import { fileForm, followDispatch, forgetFiling, markDate, markFiled } from './file-form';
import { getTaxYear } from './get-year';
import { getProfile, saveProfile } from './profile';
import { bookListeners, recheckFilings, recheckSoon, recheckYears } from './recheck';
import { taxTodos } from './todos';
import { getForm, listSources } from './view-form';

export const taxesArea: Area = {
  handlers: [
    handle(routes.year, ({ scope, query }) => getTaxYear(scope, query.year)),
    handle(routes.profile, ({ scope, query }) => getProfile(scope, query.year)),
    handle(routes.saveProfile, async ({ scope, body }) => {
      const saved = await saveProfile(scope, body.year, body);
      await recheckSoon(scope, [String(body.year)]);
      return saved;
    }),
    handle(routes.mark, ({ scope, body }) => markDate(scope, body)),
    handle(routes.form, ({ scope, query }) => getForm(scope, query)),
    handle(routes.sources, ({ scope, query }) => listSources(scope, query)),
    handle(routes.download, ({ scope, query }) => downloadForm(scope, query, query.format)),
    handle(routes.file, ({ scope, body }) =>
      fileForm(scope, body).then(() => getForm(scope, body)),
    ),
    handle(routes.markFiled, ({ scope, body }) =>
      markFiled(scope, body).then(() => getForm(scope, body)),
    ),
    handle(routes.forgetFiling, ({ scope, params }) => forgetFiling(scope, params.filingId)),
  ],
  jobs: [recheckFilings, recheckYears],
  listeners: [...bookListeners, followDispatch],
  todos: taxTodos,
  demo: { order: 70, seed: seedTaxes },
};
