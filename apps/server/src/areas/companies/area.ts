import { companyRoutes } from '@haler/contract/companies';
import { handle, type Area } from '../../platform';
import { addAccount, removeAccount, updateAccount } from './accounts';
import { seedCompanies } from './demo';
import { getCompany } from './get-company';
import { removeLogo, setLogo } from './logo';
import { setUpCompany } from './set-up-company';
import { updateCompany } from './update-company';

export const companiesArea: Area = {
  handlers: [
    handle(companyRoutes.create, ({ platform, user, body }) => setUpCompany(platform, user, body)),
    handle(companyRoutes.get, ({ scope }) => getCompany(scope)),
    handle(companyRoutes.update, ({ scope, body }) => updateCompany(scope, body)),
    handle(companyRoutes.addAccount, ({ scope, body }) => addAccount(scope, body)),
    handle(companyRoutes.updateAccount, ({ scope, params, body }) =>
      updateAccount(scope, params.accountId, body),
    ),
    handle(companyRoutes.removeAccount, ({ scope, params }) =>
      removeAccount(scope, params.accountId),
    ),
    handle(companyRoutes.setLogo, ({ scope, file }) => setLogo(scope, file.bytes)),
    handle(companyRoutes.removeLogo, ({ scope }) => removeLogo(scope)),
  ],
  demo: { order: 0, seed: seedCompanies },
};
