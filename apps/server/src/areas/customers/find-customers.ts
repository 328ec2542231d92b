import type { Customer } from '@haler/contract/customers';
import { and, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import { builtOnce, found, inChunks, type Scope } from '../../platform';
import { customers } from './tables';

const {
  sortKey,
  searchText: _search,
  country: _country,
  createdAt: _created,
  ...columns
} = getTableColumns(customers);
export const CUSTOMER_COLUMNS = columns;

const select = (scope: Scope, filter?: SQL): Promise<Customer[]> =>
  scope.transact(tx =>
    tx
      .select(columns)
      .from(customers)
      .where(and(eq(customers.companyId, scope.companyId), filter))
      .orderBy(sortKey, customers.id),
  );

const selectById = builtOnce(['id'], (tx, { id }) =>
  tx.select(columns).from(customers).where(eq(customers.id, id)),
);

export const findCustomer = async (scope: Scope, id: string): Promise<Customer | null> =>
  (await scope.transact(tx => selectById(tx, { id })))[0] ?? null;

export const getCustomer = async (scope: Scope, customerId: string) =>
  found(await findCustomer(scope, customerId));

export async function getCustomers(scope: Scope, ids: readonly string[]): Promise<Customer[]> {
  const all: Customer[] = [];
  for (const part of inChunks(ids)) all.push(...(await select(scope, inArray(customers.id, part))));
  return all;
}

export const findCustomerByIco = async (scope: Scope, ico: string, country = 'CZ') =>
  (await select(scope, and(eq(customers.ico, ico), eq(customers.country, country))))[0] ?? null;

/** For foreign businesses only: members of a Czech VAT group share their number. */
export const findCustomerByVatNumber = async (scope: Scope, vatNumber: string) =>
  (await select(scope, eq(customers.dic, vatNumber)))[0] ?? null;

/** What a sentence's customer is recognised among. */
export const listCustomerNames = (scope: Scope) =>
  scope.transact(tx =>
    tx
      .select({ id: customers.id, name: customers.name, ico: customers.ico })
      .from(customers)
      .where(eq(customers.companyId, scope.companyId))
      .orderBy(sortKey, customers.id),
  );
