import { isEuCountry } from '../address';
import type { VatStatus } from '../companies';
import type { Day } from '../dates';
import { normalizeEuVatNumber } from '../identifiers';
import { VAT_TREATMENTS, type Party, type VatTreatment } from './types';

export const TREATMENT_REASONS = [
  'notRegistered',
  'identifiedAtHome',
  'czechCustomer',
  'euBusiness',
  'euConsumer',
  'foreignConsumer',
  'outsideEu',
  'chosen',
  'asOriginal',
] as const;
export type TreatmentReason = (typeof TREATMENT_REASONS)[number];

export interface TreatmentChoice {
  treatment: VatTreatment;
  reason: TreatmentReason;
}

type Buyer = Pick<Party, 'address' | 'dic' | 'consumer'> | null;

/** Whether the customer has a VAT number of another EU state. */
export function hasForeignEuVatNumber(customer: Buyer): boolean {
  const number = normalizeEuVatNumber(customer?.dic ?? '');
  return number !== null && !number.startsWith('CZ');
}

/** A business seated in another EU state: a service to it is taxed there (§9(1)). */
export const isEuBusiness = (customer: Buyer) =>
  customer !== null &&
  !customer.consumer &&
  customer.address.country !== 'CZ' &&
  isEuCountry(customer.address.country) &&
  hasForeignEuVatNumber(customer);

export function allowedTreatments(vatStatus: VatStatus): VatTreatment[] {
  if (vatStatus === 'nonPayer') return ['nonPayer'];
  if (vatStatus === 'identified') return ['nonPayer', 'euService'];
  return VAT_TREATMENTS.filter(treatment => treatment !== 'nonPayer');
}

function usualTreatment(vatStatus: VatStatus, customer: Buyer): TreatmentChoice {
  if (vatStatus === 'nonPayer') return { treatment: 'nonPayer', reason: 'notRegistered' };
  if (isEuBusiness(customer)) return { treatment: 'euService', reason: 'euBusiness' };
  if (vatStatus === 'identified') return { treatment: 'nonPayer', reason: 'identifiedAtHome' };
  const country = customer?.address.country ?? 'CZ';
  if (country === 'CZ') return { treatment: 'domestic', reason: 'czechCustomer' };
  if (customer?.consumer) return { treatment: 'domestic', reason: 'foreignConsumer' };
  if (isEuCountry(country)) return { treatment: 'domestic', reason: 'euConsumer' };
  return { treatment: 'nonEuService', reason: 'outsideEu' };
}

/**
 * The user's own choice holds only while the seller's status allows it, so that an old template
 * can never make a non-payer charge VAT.
 */
export function chooseTreatment(
  vatStatus: VatStatus,
  customer: Buyer,
  chosen?: VatTreatment | null,
): TreatmentChoice {
  const usual = usualTreatment(vatStatus, customer);
  return chosen && chosen !== usual.treatment && allowedTreatments(vatStatus).includes(chosen)
    ? { treatment: chosen, reason: 'chosen' }
    : usual;
}

const RATES_FROM: [Day, number[]][] = [
  ['2024-01-01', [21, 12]],
  ['2015-01-01', [21, 15, 10]],
  ['2013-01-01', [21, 15]],
  ['2012-01-01', [20, 14]],
  ['2010-01-01', [20, 10]],
  ['2008-01-01', [19, 9]],
];

export const STANDARD_VAT_RATE = 21;

/** The rates in force on a day, the standard one first. */
export const vatRatesOn = (day: Day): number[] =>
  RATES_FROM.find(([from]) => day >= from)?.[1] ?? [19, 5];
