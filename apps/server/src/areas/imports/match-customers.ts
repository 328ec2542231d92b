import { fold } from '@haler/core';
import { and, eq, inArray, or } from 'drizzle-orm';
import { inChunks, type Scope } from '../../platform';
import { createCustomer, lockCustomers } from '../customers';
import { customers } from '../customers/tables';
import type { CustomerToSave } from './tables';

const nameKey = (name: string) => fold(name).slice(0, 100);

export const customerKey = ({ name, ico, address }: CustomerToSave) =>
  `${address?.country} ${ico ?? nameKey(name)}`;

/** Saved customers' ids by `customerKey`: the same IČO, or the same name where either has no IČO. */
export async function findSavedCustomers(
  scope: Scope,
  wanted: readonly CustomerToSave[],
): Promise<Map<string, string>> {
  const ids = new Map<string, string>();
  const { id, ico, country, sortKey, companyId } = customers;
  for (const part of inChunks([...new Map(wanted.map(one => [customerKey(one), one])).values()])) {
    const alike = or(
      inArray(
        ico,
        part.flatMap(one => one.ico ?? []),
      ),
      inArray(
        sortKey,
        part.map(one => nameKey(one.name)),
      ),
    );
    const rows = await scope.transact(tx =>
      tx
        .select({ id, ico, country, sortKey })
        .from(customers)
        .where(and(eq(companyId, scope.companyId), alike)),
    );
    const byIco = new Map(rows.map(row => [`${row.country} ${row.ico}`, row]));
    for (const one of part) {
      const name = nameKey(one.name);
      const saved =
        (one.ico && byIco.get(customerKey(one))) ||
        rows.find(row => row.sortKey === name && !(one.ico && row.ico));
      if (saved) ids.set(customerKey(one), saved.id);
    }
  }
  return ids;
}

/** The same, after saving those that are new. A saved customer is never changed. */
export function ensureCustomers(
  scope: Scope,
  wanted: readonly CustomerToSave[],
): Promise<Map<string, string>> {
  return scope.transact(async tx => {
    await lockCustomers(scope, tx);
    const ids = await findSavedCustomers(scope, wanted);
    for (const one of wanted)
      if (!ids.has(customerKey(one)))
        ids.set(customerKey(one), (await createCustomer(scope, one)).id);
    return ids;
  });
}
