import * as z from 'zod';
import { currency, day } from '../fields';
import { route } from '../route';

export const bankRate = z.object({
  /** CZK for one unit of the currency. */
  rate: z.string(),
  /** The day of ČNB's list. */
  validFor: day,
  /** The asked day's own list is not out yet; ČNB publishes at about 14:30. */
  provisional: z.boolean(),
});
export type BankRate = z.infer<typeof bankRate>;

export const rateRoutes = {
  get: route({
    method: 'GET',
    path: '/api/rates',
    summary: 'ČNB’s exchange rate on a day; null if it has none or is not answering',
    access: 'user',
    query: z.object({ currency, date: day }),
    response: z.object({ rate: bankRate.nullable() }),
  }),
};
