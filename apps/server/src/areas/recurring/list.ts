import type { RecurringRule } from '@haler/contract/recurring';
import { sumBy } from '@haler/core';
import { lineAmount } from '@haler/core/documents';
import { desc, eq } from 'drizzle-orm';
import { found, type Scope } from '../../platform';
import { getCustomers } from '../customers';
import { recurringRules, type StoredRule } from './tables';

async function describeRules(scope: Scope, rules: StoredRule[]): Promise<RecurringRule[]> {
  const customers = await getCustomers(
    scope,
    rules.flatMap(rule => rule.content.customerId ?? []),
  );
  const names = new Map<string | null, string>(
    customers.map(customer => [customer.id, customer.name]),
  );
  return rules.map(rule => ({
    ...rule,
    customerName: names.get(rule.content.customerId) ?? null,
    currency: rule.content.currency ?? 'CZK',
    amount: sumBy(rule.content.lines, lineAmount),
  }));
}

export const listRules = (scope: Scope) =>
  scope.transact(async tx =>
    describeRules(
      scope,
      await tx
        .select()
        .from(recurringRules)
        .where(eq(recurringRules.companyId, scope.companyId))
        .orderBy(desc(recurringRules.active), recurringRules.nextDate),
    ),
  );

export const loadRule = (scope: Scope, id: string) =>
  scope.transact(async tx =>
    found((await tx.select().from(recurringRules).where(eq(recurringRules.id, id)))[0]),
  );

export const getRule = (scope: Scope, id: string) =>
  scope.transact(async () => found((await describeRules(scope, [await loadRule(scope, id)]))[0]));
