import { VAT_STATUSES } from '@haler/core/companies';
import * as z from 'zod';
import { CUSTOMER, customer } from '../customers';
import { address, day, id, instant, requiredText, text } from '../fields';
import { COMPANY, route } from '../route';
import { WARNING_CODES } from './warnings';

export * from './warnings';

/** `unknown` is an outage, a time-out or a garbled answer. It never means "no". */
const outcome = z.enum(['found', 'notFound', 'unknown']);
export type Outcome = z.infer<typeof outcome>;

/** `warningText` words it. */
const registerWarning = z.object({ code: z.enum(WARNING_CODES), since: day.nullable() });
export type RegisterWarning = z.infer<typeof registerWarning>;

export const registerHit = z.object({
  /** What `lookup` and `saveCustomer` take: the IČO, or a foreign VAT number. */
  number: z.string(),
  ico: z.string().nullable(),
  /** Empty where an EU state does not disclose it. */
  name: z.string(),
  town: z.string(),
  country: z.string(),
  /** `legalFormName` words it. */
  legalForm: z.string().nullable(),
  warnings: z.array(registerWarning),
});
export type RegisterHit = z.infer<typeof registerHit>;

const registerSearch = z.object({
  /** `personalNumber` is a person's or a VAT group's DIČ, by which no register can be searched. */
  outcome: z.enum([...outcome.options, 'tooMany', 'tooShort', 'personalNumber']),
  hits: z.array(registerHit),
  /** How many match, which may be more than are listed. */
  total: z.int(),
  /** Set when the register is silent and these hits are an older answer, of that time. */
  staleSince: instant.nullable(),
});
export type RegisterSearch = z.infer<typeof registerSearch>;

/** Everything that the registers know of one business, ready to fill a form. */
const registerSubject = registerHit.omit({ town: true, country: true }).extend({
  address,
  /** The VAT number for documents; null for a business that is not registered for VAT. */
  dic: z.string().nullable(),
  /** The business's own tax number, where that is not `dic`. */
  ownDic: z.string().nullable(),
  /** From the VAT register or VIES; null when they did not answer. */
  vatStatus: z.enum(VAT_STATUSES).nullable(),
  vatGroup: z.boolean(),
  /** IBANs; null when the VAT register did not answer. */
  publishedAccounts: z.array(z.string()).nullable(),
  naturalPerson: z.boolean(),
  fileNumber: z.string().nullable(),
  registerNote: z.string().nullable(),
  taxOffice: z.string().nullable(),
});
export type RegisterSubject = z.infer<typeof registerSubject>;

const registerCard = z.object({
  /** `noNumber`: there is no IČO or EU VAT number to ask about. */
  outcome: z.enum([...outcome.options, 'noNumber']),
  subject: registerSubject.nullable(),
  warnings: z.array(registerWarning),
  /** When the registers gave this answer. */
  checkedAt: instant.nullable(),
  /** A register is silent now, and this is an older answer. */
  stale: z.boolean(),
});
export type RegisterCard = z.infer<typeof registerCard>;

const watched = z.object({
  name: z.string().optional(),
  address: address.optional(),
  dic: z.string().nullable().optional(),
  vatStatus: z.enum(VAT_STATUSES).nullable().optional(),
});
export type WatchedDetails = z.infer<typeof watched>;

/** What the register says differently from what is saved. Both sides hold the same fields. */
const registerChange = z.object({
  id,
  /** Null for the user's own company. */
  customerId: id.nullable(),
  name: z.string(),
  saved: watched,
  registered: watched,
  foundAt: instant,
});
export type RegisterChange = z.infer<typeof registerChange>;

export const viesProof = z.object({
  vatNumber: z.string(),
  /** Null until VIES answers. */
  valid: z.boolean().nullable(),
  consultationNumber: z.string().nullable(),
  checkedAt: instant.nullable(),
});
export type ViesProof = z.infer<typeof viesProof>;

const byNumber = z.object({ number: requiredText(30) });
const card = registerCard.extend({ change: registerChange.nullable() });
export type WatchedCard = z.infer<typeof card>;
const CHANGE = `${COMPANY}/register/changes/:changeId` as const;

// Searches are POSTed because a person's DIČ is their birth number, and proxies log addresses.
export const registerRoutes = {
  search: route({
    method: 'POST',
    path: '/api/register/search',
    summary: 'Find businesses by IČO, DIČ, EU VAT number or “name, town”',
    access: 'user',
    body: z.object({ query: text(200) }),
    response: registerSearch,
  }),
  lookup: route({
    method: 'POST',
    path: '/api/register/lookup',
    summary: 'Everything that the registers know of one IČO or EU VAT number',
    access: 'user',
    body: byNumber,
    response: registerCard,
  }),
  saveCustomer: route({
    method: 'POST',
    path: `${COMPANY}/register/customers`,
    summary: 'Save a business from the register as a customer, or get the one already saved',
    access: 'write',
    body: byNumber,
    response: customer,
  }),
  customerCard: route({
    method: 'GET',
    path: `${CUSTOMER}/register`,
    summary: 'What the registers say of a customer, at most a day old if they answer',
    access: 'read',
    response: card,
  }),
  companyCard: route({
    method: 'GET',
    path: `${COMPANY}/register`,
    summary: 'What the registers say of the company itself, and of its bank accounts',
    access: 'read',
    response: card,
  }),
  viesProof: route({
    method: 'GET',
    path: `${COMPANY}/documents/:documentId/vies`,
    summary: 'The VIES check kept with a document for an EU business; null for any other',
    access: 'read',
    response: z.object({ proof: viesProof.nullable() }),
  }),
  getChange: route({
    method: 'GET',
    path: CHANGE,
    summary: 'A change found in the register, old beside new',
    access: 'read',
    response: registerChange,
  }),
  applyChange: route({
    method: 'POST',
    path: `${CHANGE}/apply`,
    summary: 'Take over what the register says; issued documents never change',
    access: 'write',
    /** The register gives no dates, so the user says since when their own VAT status holds. */
    body: z.object({ vatFrom: day.optional() }),
    response: 'none',
  }),
  dismissChange: route({
    method: 'POST',
    path: `${CHANGE}/dismiss`,
    summary: 'Keep what is saved; the same difference is not raised again',
    access: 'write',
    response: 'none',
  }),
};
