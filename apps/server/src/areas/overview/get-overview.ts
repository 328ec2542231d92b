import type { Company } from '@haler/contract/companies';
import type { Overview } from '@haler/contract/overview';
import {
  PLAN_TERMS,
  addMonths,
  endOfMonth,
  monthOf,
  monthPeriod,
  startOfMonth,
  sumBy,
} from '@haler/core';
import { sql } from 'drizzle-orm';
import { found, type Scope, type Tx } from '../../platform';
import { getCompany } from '../companies';
import { customers } from '../customers/tables';
import { byCurrency, owedTotals, readDailySums, salesByMonth } from '../documents';
import { documentSums, documents } from '../documents/tables';
import { costsByMonth } from '../expenses';
import { expenses } from '../expenses/tables';
import { getMeters } from './meters';

const CHART_MONTHS = 12;

async function getChart(scope: Scope, { vatHistory }: Company): Promise<Overview['chart']> {
  const today = scope.today();
  const from = addMonths(startOfMonth(today), 1 - CHART_MONTHS);
  const period = { from, to: endOfMonth(today) };
  const sales = await salesByMonth(scope, period);
  const costs = await costsByMonth(scope, period, vatHistory);
  return Array.from({ length: CHART_MONTHS }, (_, step) => monthOf(addMonths(from, step))).map(
    month => ({
      month,
      income: sales.find(one => one.month === month)?.amount ?? 0,
      expenses: costs.get(month) ?? 0,
    }),
  );
}

async function getChecklist(
  tx: Tx,
  { id, accounts, logoFileId }: Company,
): Promise<Overview['checklist']> {
  const { rows } = await tx.execute<
    Record<'hasCustomer' | 'hasIssuedDocument' | 'hasSentDocument' | 'hasExpense', boolean>
  >(sql`
    select exists (select from ${customers} where company_id = ${id}) as "hasCustomer",
      exists (select from ${documentSums} where company_id = ${id} and standing <> 'draft') as "hasIssuedDocument",
      (select min(sent_at) from ${documents} where company_id = ${id}) is not null as "hasSentDocument",
      exists (select from ${expenses} where company_id = ${id}) as "hasExpense"`);
  return { ...found(rows[0]), hasBankAccount: accounts.length > 0, hasLogo: logoFileId !== null };
}

export function getOverview(scope: Scope): Promise<Overview> {
  const today = scope.today();
  return scope.transact(async tx => {
    const company = await getCompany(scope);
    const thisMonth = await readDailySums(
      scope,
      ['received', 'invoices'],
      monthPeriod(monthOf(today)),
    );
    const invoices = thisMonth.filter(one => one.measure === 'invoices');
    return {
      today,
      ...(await owedTotals(scope)),
      paidThisMonth: byCurrency(
        thisMonth.filter(one => one.measure === 'received'),
        one => one.amount,
      ),
      chart: await getChart(scope, company),
      checklist: await getChecklist(tx, company),
      invoiceUsage: {
        used: sumBy(invoices, one => one.count),
        limit: PLAN_TERMS[scope.plan].limits.invoicesPerMonth,
      },
      ...(await getMeters(scope, company)),
    };
  });
}
