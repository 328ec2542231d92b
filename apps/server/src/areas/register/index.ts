export { lookUpSubject } from './look-up';
export { saveCustomerFromRegister } from './save-customer';
export { searchRegister } from './search';
export { supplierWarnings } from './warnings';
