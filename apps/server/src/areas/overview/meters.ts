import type { Company } from '@haler/contract/companies';
import type { Overview } from '@haler/contract/overview';
import { yearOf } from '@haler/core';
import { occasionalIncomeMeter } from '@haler/core/documents';
import type { Scope } from '../../platform';
import { watchTurnover } from '../documents';
import { occasionalIncomeOf } from './occasional-income';

export async function getMeters(
  scope: Scope,
  company: Company,
): Promise<Pick<Overview, 'vatTurnover' | 'occasionalIncome'>> {
  const today = scope.today();
  const year = yearOf(today);
  const registeredFrom = company.vatHistory.find(
    change => change.status === 'payer' && change.from > today,
  )?.from;
  const watch = company.vatPayer ? null : await watchTurnover(scope, registeredFrom !== undefined);
  const payerFrom = watch?.mustRegister?.payerFrom;
  const hasRegistered = payerFrom && registeredFrom && registeredFrom <= payerFrom;
  return {
    vatTurnover: watch && hasRegistered ? { ...watch, mustRegister: null } : watch,
    occasionalIncome:
      company.taxRegime === 'company'
        ? null
        : occasionalIncomeMeter(await occasionalIncomeOf(scope, year), year),
  };
}
