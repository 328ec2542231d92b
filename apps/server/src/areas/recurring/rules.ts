import { randomUUID } from 'node:crypto';
import { ONE_OCCASION, repeatedContent, type DraftContent } from '@haler/contract/documents';
import type { NewRule, RecurringRule, RuleChanges } from '@haler/contract/recurring';
import { dayParts } from '@haler/core';
import { asksForPayment } from '@haler/core/documents';
import { nextOccurrence } from '@haler/core/recurring';
import { and, eq } from 'drizzle-orm';
import {
  AppError,
  audit,
  invalidField,
  requireRoomFor,
  requireVersion,
  type Scope,
} from '../../platform';
import { getCustomer } from '../customers';
import { getStoredDocument } from '../documents';
import { changeRules } from './change-rules';
import { getRule, loadRule } from './list';
import { runCompanyRules } from './run';
import { recurringRules, type StoredRule } from './tables';

export const countActiveRules = (scope: Scope) =>
  scope.transact(tx =>
    tx.$count(
      recurringRules,
      and(eq(recurringRules.companyId, scope.companyId), eq(recurringRules.active, true)),
    ),
  );

/** A symbol is never inherited, but one that is given to the rule itself serves a standing order. */
const asTemplate = (content: DraftContent): DraftContent => ({
  ...content,
  ...ONE_OCCASION,
  variableSymbol: content.variableSymbol,
});

async function checkRule(scope: Scope, rule: StoredRule, wasActive: boolean): Promise<void> {
  if (!rule.active) return;
  const { type, customerId, lines } = rule.content;
  if (!asksForPayment(type) || !customerId || lines.length === 0)
    throw new AppError('cannot_repeat');
  await getCustomer(scope, customerId);
  if (rule.endDate && rule.endDate < rule.nextDate)
    throw invalidField('endDate', 'ends_before_next');
  if (!wasActive) requireRoomFor(scope, 'recurringRules', await countActiveRules(scope));
}

function startingOn(scope: Scope, nextDate: string) {
  if (nextDate < scope.today()) throw invalidField('nextDate', 'date_in_past');
  return { nextDate, anchor: dayParts(nextDate).date };
}

async function afterSaving(scope: Scope, rule: StoredRule, action: string): Promise<RecurringRule> {
  const { id, mode, active, nextDate } = rule;
  await audit(scope, action, id, { mode, active, nextDate });
  if (active && nextDate <= scope.today())
    await scope.platform.jobs.enqueue(runCompanyRules, { companyId: scope.companyId });
  return getRule(scope, id);
}

async function templateContent(
  scope: Scope,
  { templateDocId, content }: NewRule,
): Promise<DraftContent> {
  const template = templateDocId && (await getStoredDocument(scope, templateDocId));
  if (content) return asTemplate(content);
  if (!template) throw invalidField('templateDocId', 'required');
  return repeatedContent({
    ...template,
    content: { ...template.content, customerId: template.customerId },
  });
}

export function createRule(scope: Scope, input: NewRule): Promise<RecurringRule> {
  const {
    id = randomUUID(),
    templateDocId = null,
    interval,
    endDate = null,
    mode = 'draft',
    active = true,
  } = input;
  return changeRules(scope, async tx => {
    if (await tx.$count(recurringRules, eq(recurringRules.id, id))) return getRule(scope, id);
    const content = await templateContent(scope, input);
    const rule = {
      id,
      companyId: scope.companyId,
      templateDocId,
      content,
      interval,
      endDate,
      mode,
      active,
      version: 1,
      ...startingOn(scope, input.nextDate),
    };
    await checkRule(scope, rule, false);
    await tx.insert(recurringRules).values(rule);
    return afterSaving(scope, rule, 'recurring.created');
  });
}

export function updateRule(
  scope: Scope,
  id: string,
  { version, nextDate, content, ...changes }: RuleChanges,
): Promise<RecurringRule> {
  return changeRules(scope, async tx => {
    const before = await loadRule(scope, id);
    requireVersion(before, version);
    const rule = {
      ...before,
      ...changes,
      version: version + 1,
      ...(content && { content: asTemplate(content) }),
      ...(nextDate && nextDate !== before.nextDate && startingOn(scope, nextDate)),
    };
    // A pause is not downtime: what it skipped is not made up for.
    while (!before.active && rule.active && rule.nextDate < scope.today())
      rule.nextDate = nextOccurrence(rule.nextDate, rule.interval, rule.anchor);
    await checkRule(scope, rule, before.active);
    await tx.update(recurringRules).set(rule).where(eq(recurringRules.id, id));
    return afterSaving(scope, rule, 'recurring.changed');
  });
}

export function deleteRule(scope: Scope, id: string): Promise<void> {
  return changeRules(scope, async tx => {
    await loadRule(scope, id);
    await tx.delete(recurringRules).where(eq(recurringRules.id, id));
    await audit(scope, 'recurring.deleted', id);
  });
}
