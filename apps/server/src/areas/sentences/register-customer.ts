import type { DraftOrigin } from '@haler/contract/documents';
import type { RegisterHit } from '@haler/contract/register';
import type { CustomerReading } from '@haler/reading/sentence';
import { AppError, type Scope } from '../../platform';
import { saveCustomerFromRegister, searchRegister } from '../register';

const MOST_MATCHES = 5;

/** An IČO names one business exactly, so that one is saved as a customer at once. */
export async function withRegistered(
  scope: Scope,
  customer: CustomerReading,
): Promise<CustomerReading> {
  if (customer.id || !customer.ico || customer.candidates.length > 0) return customer;
  try {
    return { ...customer, id: (await saveCustomerFromRegister(scope, customer.ico)).id };
  } catch (error) {
    if (error instanceof AppError && error.code !== 'read_only')
      return { ...customer, doubtful: true };
    throw error;
  }
}

/** A name may belong to many, so these are only offered. A silent register offers none. */
export async function findRegisterMatches(
  scope: Scope,
  origin: DraftOrigin | null,
): Promise<RegisterHit[]> {
  // One word that fits saved customers, as "Nord" does, is not a new business.
  const fitsSaved = origin?.customerCandidates.length && !origin.customerName?.includes(' ');
  const query = origin?.customerIco ?? (fitsSaved ? null : origin?.customerName);
  if (!query) return [];
  try {
    return (await searchRegister(scope, query)).hits.slice(0, MOST_MATCHES);
  } catch (error) {
    if (error instanceof AppError) return [];
    throw error;
  }
}
