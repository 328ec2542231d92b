export { getVatReturn, readVatEntries } from './books/vat';
export { getTaxYear } from './get-year';
export { getProfile as getTaxProfile } from './profile';
