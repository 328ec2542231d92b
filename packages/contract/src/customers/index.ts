import {
  DOCUMENT_LANGUAGES,
  LOCALES,
  isEuCountry,
  normalizeDic,
  normalizeEuVatNumber,
  normalizeIco,
  type Address,
} from '@haler/core';
import { VAT_STATUSES } from '@haler/core/companies';
import * as z from 'zod';
import { dueDays } from '../companies';
import type { ErrorCode } from '../errors';
import { address, email, id, page, pageQuery, requiredText, text, version } from '../fields';
import { COMPANY, route } from '../route';

export const CUSTOMER_KINDS = ['business', 'consumer'] as const;
export type CustomerKind = (typeof CUSTOMER_KINDS)[number];

export const NO_ADDRESS: Address = { street: '', city: '', postalCode: '', country: 'CZ' };

/** The rules of each field. Those of `ico` and `dic` depend on the country: `readCustomerNumbers`. */
export const customerFields = z.object({
  name: requiredText(300),
  kind: z.enum(CUSTOMER_KINDS),
  /** The IČO, or abroad the number in that country's register. */
  ico: text(30).nullable(),
  /** The VAT number that documents carry: a DIČ, a VAT group's, or a foreign one. */
  dic: text(30).nullable(),
  /** Their own tax number where that is another: a group member's, or a Slovak DIČ. */
  ownDic: text(30).nullable(),
  /** Null where nobody has said. */
  vatStatus: z.enum(VAT_STATUSES).nullable(),
  /** `address.country` is the customer's country. */
  address,
  email: email.nullable(),
  phone: text(40).nullable(),
  /** Null follows the company. */
  language: z.enum(DOCUMENT_LANGUAGES).nullable(),
  /** Null follows the document's language. */
  mailLanguage: z.enum(LOCALES).nullable(),
  /** Null follows the company. */
  dueDays: dueDays.nullable(),
  automaticReminders: z.boolean(),
  note: text(2000).nullable(),
});
export type CustomerFields = z.output<typeof customerFields>;

/** What a new customer has where nothing was said. */
export const CUSTOMER_DEFAULTS: Omit<CustomerFields, 'name'> = {
  kind: 'business',
  ico: null,
  dic: null,
  ownDic: null,
  vatStatus: null,
  address: NO_ADDRESS,
  email: null,
  phone: null,
  language: null,
  mailLanguage: null,
  dueDays: null,
  automaticReminders: true,
  note: null,
};

export const customer = customerFields.extend({ id, companyId: id, version });
export type Customer = z.infer<typeof customer>;

export const newCustomer = customerFields
  .partial()
  .required({ name: true })
  .extend({ id: id.optional() });
export type NewCustomer = z.output<typeof newCustomer>;

const customerChanges = customerFields.partial().extend({ version });
export type CustomerChanges = z.output<typeof customerChanges>;

function readVatNumber(typed: string, country: string): string | null {
  if (!isEuCountry(country)) return normalizeEuVatNumber(typed) ?? typed;
  if (country === 'CZ') return normalizeDic(typed) ?? normalizeEuVatNumber(typed);
  // A Slovak DIČ is the VAT number without its prefix, yet it makes nobody a payer: add none.
  return normalizeEuVatNumber(typed);
}

/** A customer's numbers as we store them, and the error of each that its country would refuse. */
export function readCustomerNumbers(typed: Pick<CustomerFields, 'ico' | 'dic'>, country: string) {
  const ico = typed.ico && country === 'CZ' ? normalizeIco(typed.ico) : typed.ico || null;
  const dic = typed.dic ? readVatNumber(typed.dic, country) : null;
  const errors: { ico?: ErrorCode; dic?: ErrorCode } = {};
  if (typed.ico && !ico) errors.ico = 'invalid_ico';
  if (typed.dic && !dic) errors.dic = country === 'CZ' ? 'invalid_dic' : 'invalid_vat_number';
  return { ico, dic, errors };
}

export const CUSTOMER = `${COMPANY}/customers/:customerId` as const;

export const customerRoutes = {
  list: route({
    method: 'GET',
    path: `${COMPANY}/customers`,
    summary: 'List customers by name; the search ignores case and diacritics',
    access: 'read',
    query: pageQuery.extend({ search: text(200).optional() }),
    response: page(customer),
  }),
  create: route({
    method: 'POST',
    path: `${COMPANY}/customers`,
    summary: 'Save a customer; repeating the call with the same id is safe',
    access: 'write',
    body: newCustomer,
    response: customer,
  }),
  get: route({
    method: 'GET',
    path: CUSTOMER,
    summary: 'One customer',
    access: 'read',
    response: customer,
  }),
  update: route({
    method: 'PATCH',
    path: CUSTOMER,
    summary: 'Change a customer; issued documents keep what they were issued with',
    access: 'write',
    body: customerChanges,
    response: customer,
  }),
  remove: route({
    method: 'DELETE',
    path: CUSTOMER,
    summary: 'Delete a customer that no issued document refers to',
    access: 'write',
    response: 'none',
  }),
};
