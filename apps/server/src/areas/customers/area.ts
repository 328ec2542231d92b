import { customerRoutes } from '@haler/contract/customers';
import { handle, type Area } from '../../platform';
import { deleteCustomer } from './delete-customer';
import { seedCustomers } from './demo';
import { getCustomer } from './find-customers';
import { listCustomers } from './list-customers';
import { createCustomer, updateCustomer } from './save-customer';

export const customersArea: Area = {
  handlers: [
    handle(customerRoutes.list, ({ scope, query }) => listCustomers(scope, query)),
    handle(customerRoutes.create, ({ scope, body }) => createCustomer(scope, body)),
    handle(customerRoutes.get, ({ scope, params }) => getCustomer(scope, params.customerId)),
    handle(customerRoutes.update, ({ scope, params, body }) =>
      updateCustomer(scope, params.customerId, body),
    ),
    handle(customerRoutes.remove, ({ scope, params }) => deleteCustomer(scope, params.customerId)),
  ],
  demo: { order: 10, seed: seedCustomers },
};
