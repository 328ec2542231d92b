import type { Company } from '@haler/contract/companies';
import { defineEvent } from '../../platform';

/** Inside the transaction that creates the company. */
export const companyCreated = defineEvent<Company>('company.created');

/** Inside the transaction that changes its details, accounts or looks. */
export const companyChanged = defineEvent<Company>('company.changed');
