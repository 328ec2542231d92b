import {
  CUSTOMER_DEFAULTS,
  NO_ADDRESS,
  customerFields,
  readCustomerNumbers,
  type Customer,
  type CustomerChanges,
  type CustomerFields,
  type NewCustomer,
} from '@haler/contract/customers';
import { fold, normalizeEuVatNumber, vatNumberCountry } from '@haler/core';
import { searchText } from '@haler/core/register';
import { eq } from 'drizzle-orm';
import {
  AppError,
  audit,
  emit,
  found,
  lockKey,
  requirePermission,
  requireVersion,
  validate,
  type Scope,
  type Tx,
} from '../../platform';
import { customerChanged } from './events';
import { CUSTOMER_COLUMNS, findCustomer, findCustomerByIco, getCustomer } from './find-customers';
import { customers } from './tables';

const given = (fields: object) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

/** Held while a company's customers are written, so that no IČO is saved twice. */
export const lockCustomers = (scope: Scope, tx: Tx) => lockKey(tx, `customers:${scope.companyId}`);

async function toRow(scope: Scope, base: object, changes: Partial<CustomerFields>, ownId?: string) {
  const fields = validate(customerFields, { ...base, ...given(changes) });
  const { country } = fields.address;
  const { ico, dic, errors } = readCustomerNumbers(fields, country);
  if (errors.ico || errors.dic) throw new AppError('invalid_input', {}, errors);
  const twin = ico && (await findCustomerByIco(scope, ico, country));
  if (twin && twin.id !== ownId) {
    throw new AppError('customer_exists', { name: twin.name, customerId: twin.id });
  }
  const customer = { ...fields, ico, dic };
  return {
    ...customer,
    country,
    sortKey: fold(fields.name).slice(0, 100),
    searchText: searchText(customer),
  };
}

/** Where no address is given, another EU state's VAT number tells the country, and so the VAT. */
function impliedAddress({ ico, dic }: Partial<CustomerFields>) {
  const number = ico ? null : normalizeEuVatNumber(dic ?? '');
  return number ? { ...NO_ADDRESS, country: vatNumberCountry(number) } : NO_ADDRESS;
}

/** Repeated with the same id, it gives the customer that the first call saved. */
export function createCustomer(scope: Scope, { id, ...input }: NewCustomer): Promise<Customer> {
  requirePermission(scope, 'write');
  return scope.transact(async tx => {
    await lockCustomers(scope, tx);
    const saved = id && (await findCustomer(scope, id));
    if (saved) return saved;
    const row = await toRow(scope, { ...CUSTOMER_DEFAULTS, address: impliedAddress(input) }, input);
    const [customer] = await tx
      .insert(customers)
      .values({ ...row, id, companyId: scope.companyId, createdAt: scope.platform.clock.now() })
      .returning(CUSTOMER_COLUMNS);
    return found(customer);
  });
}

export function updateCustomer(
  scope: Scope,
  customerId: string,
  { version, ...changes }: CustomerChanges,
): Promise<Customer> {
  requirePermission(scope, 'write');
  return scope.transact(async tx => {
    await lockCustomers(scope, tx);
    const before = await getCustomer(scope, customerId);
    requireVersion(before, version);
    const row = await toRow(scope, before, changes, customerId);
    const [after] = await tx
      .update(customers)
      .set({ ...row, version: version + 1 })
      .where(eq(customers.id, customerId))
      .returning(CUSTOMER_COLUMNS);
    await audit(scope, 'customer.changed', customerId, { fields: Object.keys(changes) });
    await emit(scope, customerChanged, found(after));
    return found(after);
  });
}
