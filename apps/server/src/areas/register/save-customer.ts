import type { Customer } from '@haler/contract/customers';
import { AppError, requirePermission, type Scope } from '../../platform';
import {
  createCustomer,
  findCustomerByIco,
  findCustomerByVatNumber,
  lockCustomers,
} from '../customers';
import { isIco, lookUpNumber, readRegisterNumber } from './look-up';

/** Gives the saved customer with this IČO or EU VAT number, saving them from the register if new. */
export async function saveCustomerFromRegister(scope: Scope, typed: string): Promise<Customer> {
  requirePermission(scope, 'write');
  const number = readRegisterNumber(typed);
  if (!number) throw new AppError('register_not_found');
  const findSaved = (country?: string) =>
    isIco(number)
      ? findCustomerByIco(scope, number, country)
      : findCustomerByVatNumber(scope, number);
  const saved = await findSaved();
  if (saved) return saved;

  const { outcome, subject } = await lookUpNumber(scope, number);
  if (!subject)
    throw new AppError(outcome === 'unknown' ? 'register_unavailable' : 'register_not_found');
  if (!subject.name) throw new AppError('register_hides_name');
  const { name, ico, dic, ownDic, vatStatus, address } = subject;
  return scope.transact(async tx => {
    await lockCustomers(scope, tx);
    const meanwhile = await findSaved(address.country);
    return (
      meanwhile ??
      createCustomer(scope, { name: name.slice(0, 300), ico, dic, ownDic, vatStatus, address })
    );
  });
}
