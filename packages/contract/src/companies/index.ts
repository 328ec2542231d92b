import { DOCUMENT_LANGUAGES, PLANS } from '@haler/core';
import { TAX_REGIMES, VAT_STATUSES, taxOfficeName } from '@haler/core/companies';
import * as z from 'zod';
import {
  address,
  bankAccount,
  currency,
  day,
  dic,
  email,
  ico,
  id,
  requiredText,
  text,
  version,
} from '../fields';
import { COMPANY, route } from '../route';

export const DEFAULT_DUE_DAYS = 14;
export const DEFAULT_ACCENT_COLOR = '#1E5BAC';
const MAX_LOGO_BYTES = 5 * 1024 * 1024;

export const dueDays = z.int().min(0).max(365);
const vatChange = z.object({ from: day, status: z.enum(VAT_STATUSES) });
const bic = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{6}[A-Z0-9]{2}([A-Z0-9]{3})?$/, 'invalid_bic');

const companyAccount = z.object({
  id,
  iban: z.string(),
  bic: z.string().nullable(),
  currency: z.string(),
  label: z.string().nullable(),
  /** The one that new documents in its currency use; see `accountFor`. */
  isDefault: z.boolean(),
});
export type CompanyAccount = z.infer<typeof companyAccount>;

export const company = z.object({
  id,
  version,
  name: z.string(),
  ico: z.string(),
  /** The VAT number that documents carry: for a member of a VAT group, the group's. */
  dic: z.string().nullable(),
  /** A group member's own tax number. Income tax forms take `ownDic ?? dic`. */
  ownDic: z.string().nullable(),
  address,
  /** The register's code, such as 112 for an s.r.o. */
  legalForm: z.string().nullable(),
  /** The Czech sentence that Civil Code §435 asks for on every business document. */
  registerNote: z.string().nullable(),
  /** One of `TAX_OFFICES`. */
  taxOffice: z.string().nullable(),
  taxRegime: z.enum(TAX_REGIMES),
  /** Today's. For a document or a period use `vatStatusOn(vatHistory, day)`. */
  vatStatus: z.enum(VAT_STATUSES),
  vatPayer: z.boolean(),
  vatHistory: z.array(vatChange),
  /** Whether a bare amount in a sentence is the amount to pay, or a price to add VAT to. */
  pricesIncludeVat: z.boolean(),
  dueDays: z.int(),
  invoiceLanguage: z.enum(DOCUMENT_LANGUAGES),
  /** Printed on documents, and where customers' replies go. */
  email: z.string().nullable(),
  phone: z.string().nullable(),
  website: z.string().nullable(),
  /** A PNG. */
  logoFileId: id.nullable(),
  accentColor: z.string(),
  /** The account for documents in crowns. */
  iban: z.string().nullable(),
  accounts: z.array(companyAccount),
  plan: z.enum(PLANS),
});
export type Company = z.infer<typeof company>;

/** The rules of each field that an owner can set. */
export const companyFields = z.object({
  name: requiredText(300),
  ico,
  dic: dic.nullable(),
  ownDic: dic.nullable(),
  address: address.extend({ city: requiredText(120) }),
  legalForm: text(3).nullable(),
  registerNote: text(400).nullable(),
  taxOffice: z
    .string()
    .refine(code => taxOfficeName(code) !== null, 'invalid_value')
    .nullable(),
  taxRegime: z.enum(TAX_REGIMES),
  pricesIncludeVat: z.boolean(),
  dueDays,
  invoiceLanguage: z.enum(DOCUMENT_LANGUAGES),
  email: email.nullable(),
  phone: text(40).nullable(),
  website: text(200).nullable(),
  accentColor: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^#[0-9A-F]{6}$/, 'invalid_color'),
});

export const newCompany = companyFields
  .partial()
  .required({ name: true, ico: true, address: true })
  .extend({
    id: id.optional(),
    /** Short for `vatStatus`, which wins where both are given. */
    vatPayer: z.boolean().optional(),
    vatStatus: z.enum(VAT_STATUSES).optional(),
    /** Left out, the status has held from the start. */
    vatFrom: day.nullish(),
    /** The first account, in crowns. */
    iban: bankAccount.nullish(),
  });
export type NewCompany = z.output<typeof newCompany>;

const companyChanges = companyFields
  .extend({ vatHistory: z.array(vatChange).max(50) })
  .partial()
  .extend({ version });
export type CompanyChanges = z.output<typeof companyChanges>;

const accountDetails = z.object({
  bic: bic.nullish(),
  label: text(60).nullish(),
  /** An account stops being the default only when another of its currency becomes it. */
  isDefault: z.boolean().optional(),
});
export const newAccount = accountDetails.extend({
  id: id.optional(),
  iban: bankAccount,
  currency: currency.default('CZK'),
});
export type NewAccount = z.output<typeof newAccount>;

export const companyRoutes = {
  create: route({
    method: 'POST',
    path: '/api/companies',
    summary: 'Set up a company; it does not wait for any register',
    access: 'user',
    body: newCompany,
    response: company,
  }),
  get: route({
    method: 'GET',
    path: COMPANY,
    summary: 'The company’s details, VAT status, accounts and looks',
    access: 'read',
    response: company,
  }),
  update: route({
    method: 'PATCH',
    path: COMPANY,
    summary: 'Change the company; issued documents keep what they were issued with',
    access: 'manage',
    body: companyChanges,
    response: company,
  }),
  addAccount: route({
    method: 'POST',
    path: `${COMPANY}/accounts`,
    summary: 'Add a bank account',
    access: 'manage',
    body: newAccount,
    response: company,
  }),
  updateAccount: route({
    method: 'PATCH',
    path: `${COMPANY}/accounts/:accountId`,
    summary: 'Rename a bank account, or make it the default of its currency',
    access: 'manage',
    body: accountDetails,
    response: company,
  }),
  removeAccount: route({
    method: 'DELETE',
    path: `${COMPANY}/accounts/:accountId`,
    summary: 'Stop using a bank account; its transactions stay',
    access: 'manage',
    response: company,
  }),
  setLogo: route({
    method: 'POST',
    path: `${COMPANY}/logo`,
    summary: 'Set the logo of new documents from a picture',
    access: 'manage',
    upload: { maxBytes: MAX_LOGO_BYTES },
    response: company,
  }),
  removeLogo: route({
    method: 'DELETE',
    path: `${COMPANY}/logo`,
    summary: 'Remove the logo',
    access: 'manage',
    response: company,
  }),
};
