import { registerRoutes } from '@haler/contract/register';
import { handle, type Area, type Caller } from '../../platform';
import { getCompany } from '../companies';
import { getCustomer } from '../customers';
import { applyChange, dismissChange, getChange } from './changes';
import { seedRegister } from './demo';
import { warnOnDraft } from './draft-warnings';
import { lookUpSubject } from './look-up';
import { partyCard } from './party-card';
import { saveCustomerFromRegister } from './save-customer';
import { searchRegister } from './search';
import { registerTodos } from './todos';
import { askForProof, getViesProof, takeProofOnIssue } from './vies-proof';
import { forgetOldAnswers, watchRegisters } from './watch';

const askerOf = ({ platform, user }: Pick<Caller, 'platform' | 'user'>) => ({
  platform,
  actor: { userId: user.id },
});

export const registerArea: Area = {
  handlers: [
    handle(registerRoutes.search, call => searchRegister(askerOf(call), call.body.query)),
    handle(registerRoutes.lookup, call => lookUpSubject(askerOf(call), call.body.number)),
    handle(registerRoutes.saveCustomer, ({ scope, body }) =>
      saveCustomerFromRegister(scope, body.number),
    ),
    handle(registerRoutes.customerCard, ({ scope, params }) =>
      partyCard(scope, () => getCustomer(scope, params.customerId)),
    ),
    handle(registerRoutes.companyCard, ({ scope }) => partyCard(scope, () => getCompany(scope))),
    handle(registerRoutes.viesProof, async ({ scope, params }) => ({
      proof: await getViesProof(scope, params.documentId),
    })),
    handle(registerRoutes.getChange, ({ scope, params }) => getChange(scope, params.changeId)),
    handle(registerRoutes.applyChange, ({ scope, params, body }) =>
      applyChange(scope, params.changeId, body.vatFrom),
    ),
    handle(registerRoutes.dismissChange, ({ scope, params }) =>
      dismissChange(scope, params.changeId),
    ),
  ],
  jobs: [watchRegisters, forgetOldAnswers, askForProof],
  listeners: [warnOnDraft, takeProofOnIssue],
  todos: registerTodos,
  demo: { order: 90, seed: seedRegister },
};
