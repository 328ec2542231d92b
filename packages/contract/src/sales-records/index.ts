import * as z from 'zod';
import { day, dic, id, instant, page, pageQuery, total } from '../fields';
import { COMPANY, route } from '../route';

export const tillFields = z.object({
  /** Of the certificate file. It is not stored. */
  passphrase: z.string().max(200).default(''),
  taxpayerId: dic,
  /** The place of business, as the tax portal numbers it. */
  unitId: z
    .string()
    .trim()
    .regex(/^[1-9]\d{0,8}$/, 'tax_invalid_code'),
});

const status = z.object({
  till: z.object({ taxpayerId: z.string(), unitId: z.string(), expiresOn: day }).nullable(),
  /** `missing`: the duty applies and no valid certificate is here. */
  duty: z.enum(['none', 'optedOut', 'missing', 'met']),
});
export type SalesRecordsStatus = z.infer<typeof status>;

const record = z.object({
  id,
  documentId: id,
  documentNumber: z.string(),
  soldAt: instant,
  amount: total,
  currency: z.string(),
  /** `late` is still being tried after the 48 hours. */
  state: z.enum(['waiting', 'late', 'refused', 'confirmed']),
  /** POK. */
  code: z.string().nullable(),
  /** The tax office's own words. */
  remark: z.string().nullable(),
});
export type SalesRecord = z.infer<typeof record>;

const RECORDS = `${COMPANY}/sales-records` as const;

export const salesRecordRoutes = {
  status: route({
    method: 'GET',
    path: `${RECORDS}/till`,
    summary: 'Whether payments made in person are being reported',
    access: 'read',
    response: status,
  }),
  connect: route({
    method: 'POST',
    path: `${RECORDS}/till`,
    summary:
      'Upload the till certificate (.p12); payments made in person are reported from then on',
    access: 'manage',
    upload: { maxBytes: 100_000 },
    body: tillFields,
    response: status,
  }),
  disconnect: route({
    method: 'DELETE',
    path: `${RECORDS}/till`,
    summary: 'Remove the certificate and stop reporting',
    access: 'manage',
    response: status,
  }),
  list: route({
    method: 'GET',
    path: RECORDS,
    summary: 'Reported sales with their confirmation codes, newest first',
    access: 'read',
    query: pageQuery.extend({ documentId: id.optional() }),
    response: page(record),
  }),
};
