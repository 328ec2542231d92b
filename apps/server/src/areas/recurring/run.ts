import { PLAN_TERMS } from '@haler/core';
import { fillPeriod, nextOccurrence } from '@haler/core/recurring';
import { and, eq, lte } from 'drizzle-orm';
import { defineJob, forEachCompany, systemScope, type Scope } from '../../platform';
import { getCompany } from '../companies';
import { findCustomer } from '../customers';
import { createDraft } from '../documents';
import { changeRules } from './change-rules';
import { issueAndSend } from './issue-and-send';
import { recurringRules, recurringRuns, type StoredRule } from './tables';

const isActive = eq(recurringRules.active, true);

async function draftFor(
  scope: Scope,
  { content, nextDate, interval }: StoredRule,
): Promise<{ id: string }> {
  const company = await getCompany(scope);
  // Without its customer or account it is still drafted, and Issue then says what is missing.
  const customer = content.customerId ? await findCustomer(scope, content.customerId) : null;
  const language = content.language ?? customer?.language ?? company.invoiceLanguage;
  const named = (text: string) => fillPeriod(text, nextDate, interval, language);
  return createDraft(scope, {
    ...content,
    customerId: customer?.id ?? null,
    accountId: company.accounts.find(account => account.id === content.accountId)?.id ?? null,
    // After downtime it is issued late, but the supply stays in its own period.
    taxableDate: nextDate < scope.today() ? nextDate : null,
    lines: content.lines.map(line => ({ ...line, text: named(line.text) })),
    intro: content.intro && named(content.intro),
    note: content.note && named(content.note),
  });
}

/** Makes the oldest due document. The draft and the rule's next date commit together, so none is doubled. */
function runOldest(scope: Scope): Promise<boolean> {
  const { companyId } = scope;
  return changeRules(scope, async tx => {
    const active = await tx
      .select()
      .from(recurringRules)
      .where(and(eq(recurringRules.companyId, companyId), isActive))
      .orderBy(recurringRules.id);
    const [rule] = active
      .filter(one => one.nextDate <= scope.today())
      .sort((a, b) => a.nextDate.localeCompare(b.nextDate));
    if (!rule) return false;
    // On a lapsed plan the rules past its limit only draft, so that no billing is silently lost.
    const withinPlan =
      active.indexOf(rule) < (PLAN_TERMS[scope.plan].limits.recurringRules ?? Infinity);
    const mode = withinPlan ? rule.mode : 'draft';
    const { id: documentId } = await draftFor(scope, rule);
    await tx.insert(recurringRuns).values({ documentId, companyId, mode });
    if (mode === 'send') await scope.platform.jobs.enqueue(issueAndSend, { companyId, documentId });
    const nextDate = nextOccurrence(rule.nextDate, rule.interval, rule.anchor);
    await tx
      .update(recurringRules)
      .set({
        nextDate,
        active: rule.endDate === null || nextDate <= rule.endDate,
        version: rule.version + 1,
      })
      .where(eq(recurringRules.id, rule.id));
    return true;
  });
}

async function runDue(scope: Scope): Promise<void> {
  while (await runOldest(scope));
}

export const runCompanyRules = defineJob<{ companyId: string }>({
  name: 'run-company-rules',
  run: async (platform, { companyId }) => runDue(await systemScope(platform, companyId)),
});

export const runAllRules = defineJob({
  name: 'run-recurring-rules',
  // ČNB's rate of the day is out by then.
  schedule: { dailyAtHour: 15 },
  slow: true,
  async run(platform) {
    const due = await platform.db.statement(tx =>
      tx
        .selectDistinct({ id: recurringRules.companyId })
        .from(recurringRules)
        .where(and(isActive, lte(recurringRules.nextDate, platform.clock.today()))),
    );
    await forEachCompany(
      platform,
      due.map(row => row.id),
      runDue,
    );
  },
});
