import { companyRoutes } from '@haler/contract/companies';
import { expenseRoutes } from '@haler/contract/expenses';
import { rateRoutes } from '@haler/contract/rates';
import { isDay, type Day } from '@haler/core';
import { vatStatusOn, type VatStatus } from '@haler/core/companies';
import { useMemo } from 'react';
import { useApiQuery, useDebounced, useToday } from '..';
import { isAmount, type ExpenseValues } from './expense-form';

/** The company's own VAT status on a day; undefined until it is known. */
export function useVatStatusOn(day: Day): VatStatus | undefined {
  const today = useToday();
  const company = useApiQuery(companyRoutes.get).data;
  return company && vatStatusOn(company.vatHistory, day || today);
}

export function useBankRate({ currency, date }: ExpenseValues): string | undefined {
  const enabled = currency !== 'CZK' && isDay(date);
  return useApiQuery(rateRoutes.get, { query: { currency, date } }, { enabled, offline: false })
    .data?.rate?.rate;
}

/** The supplier's last category and likely duplicates, asked again as the form changes. */
export function useExpenseHints(values: ExpenseValues, exceptId: string | undefined) {
  const { supplierName, supplierIco, number, date, currency, totalGross, fileId } = values;
  const likeness = useMemo(
    () => ({
      supplierName: supplierName.slice(0, 200),
      supplierIco: supplierIco.slice(0, 20),
      number: number.slice(0, 60),
      date: isDay(date) ? date : undefined,
      currency,
      totalGross: isAmount(totalGross) ? totalGross : undefined,
      fileId: fileId || undefined,
      exceptId,
    }),
    [supplierName, supplierIco, number, date, currency, totalGross, fileId, exceptId],
  );
  return useApiQuery(
    expenseRoutes.hints,
    { query: useDebounced(likeness) },
    { offline: false, keepPrevious: true },
  ).data;
}
