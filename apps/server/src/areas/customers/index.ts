export { DEMO_CUSTOMERS } from './demo';
export {
  findCustomer,
  findCustomerByIco,
  findCustomerByVatNumber,
  getCustomer,
  getCustomers,
  listCustomerNames,
} from './find-customers';
export { listCustomers } from './list-customers';
export { createCustomer, lockCustomers, updateCustomer } from './save-customer';
