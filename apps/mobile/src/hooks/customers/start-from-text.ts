import { NO_ADDRESS } from '@haler/contract/customers';
import { vatNumberCountry } from '@haler/core';
import { readRegisterQuery } from '@haler/core/register';
import type { CustomerStart } from './useCustomerForm';

/** What was typed into the search field is not typed again in the form. */
export function startFromText(typed: string): CustomerStart {
  const query = readRegisterQuery(typed);
  if (query.kind === 'ico') return { ico: query.number };
  if (!('number' in query)) return { name: typed.trim() };
  return { dic: query.number, address: { ...NO_ADDRESS, country: vatNumberCountry(query.number) } };
}
