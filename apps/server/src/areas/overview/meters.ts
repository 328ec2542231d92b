import type { Company } from '@haler/contract/companies';
import type { Overview } from '@haler/contract/overview';
import { makeDay, yearOf } from '@haler/core';
import { occasionalIncomeMeter, vatTurnoverWatch } from '@haler/core/documents';
import type { Scope } from '../../platform';
import { readDailySums } from '../documents';
import { occasionalIncomeOf } from './occasional-income';

export async function getMeters(
  scope: Scope,
  company: Company,
): Promise<Pick<Overview, 'vatTurnover' | 'occasionalIncome'>> {
  const today = scope.today();
  const year = yearOf(today);
  const twoYears = { from: makeDay(year - 1, 1, 1), to: makeDay(year, 12, 31) };
  const watch = company.vatPayer
    ? null
    : vatTurnoverWatch(await readDailySums(scope, ['turnover'], twoYears), today);
  const payerFrom = watch?.mustRegister?.payerFrom;
  const hasRegistered =
    payerFrom &&
    company.vatHistory.some(
      change => change.status === 'payer' && change.from > today && change.from <= payerFrom,
    );
  return {
    vatTurnover: watch && hasRegistered ? { ...watch, mustRegister: null } : watch,
    occasionalIncome:
      company.taxRegime === 'company'
        ? null
        : occasionalIncomeMeter(await occasionalIncomeOf(scope, year), year),
  };
}
