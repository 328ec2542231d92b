export { addAccount } from './accounts';
export { getCompany } from './get-company';
export { setUpCompany } from './set-up-company';
export { updateCompany } from './update-company';
