import type { Customer } from '@haler/contract/customers';
import { defineEvent } from '../../platform';

/** Inside the transaction that changes the customer. */
export const customerChanged = defineEvent<Customer>('customer.changed');

/** Just before the row goes: let go of it, or throw `customer_in_use` to keep it. */
export const customerDeleting = defineEvent<Customer>('customer.deleting');
