import { INTERVALS } from '@haler/core/recurring';
import * as z from 'zod';
import { draftContent } from '../documents';
import { day, id, total, version } from '../fields';
import { COMPANY, route } from '../route';

/** `draft` waits to be checked; `send` is issued and e-mailed. */
export const RECURRING_MODES = ['draft', 'send'] as const;
export type RecurringMode = (typeof RECURRING_MODES)[number];

const timing = z.object({
  interval: z.enum(INTERVALS),
  nextDate: day,
  /** The last day on which it may run. */
  endDate: day.nullable(),
  mode: z.enum(RECURRING_MODES),
  active: z.boolean(),
});

const recurringRule = timing.extend({
  id,
  version,
  /** The document that it was made from. */
  templateDocId: id.nullable(),
  /** Its texts may hold `{period}`, `{previousPeriod}` and `{nextPeriod}`. */
  content: draftContent,
  customerName: z.string().nullable(),
  currency: z.string(),
  /** The sum of the lines, in the content's price mode. */
  amount: total,
});
export type RecurringRule = z.infer<typeof recurringRule>;

/** The content is copied from `templateDocId`, a draft or an issued document, unless it is given. */
const newRule = timing
  .partial()
  .required({ interval: true, nextDate: true })
  .extend({ id: id.optional(), templateDocId: id.optional(), content: draftContent.optional() });
export type NewRule = z.output<typeof newRule>;

const ruleChanges = timing.extend({ content: draftContent }).partial().extend({ version });
export type RuleChanges = z.output<typeof ruleChanges>;

const RULES = `${COMPANY}/recurring` as const;
const RULE = `${RULES}/:ruleId` as const;

export const recurringRoutes = {
  list: route({
    method: 'GET',
    path: RULES,
    summary: 'List recurring rules, the next to run first',
    access: 'read',
    response: z.object({ items: z.array(recurringRule) }),
  }),
  create: route({
    method: 'POST',
    path: RULES,
    summary: 'Repeat an invoice or an advance invoice',
    access: 'write',
    body: newRule,
    response: recurringRule,
  }),
  get: route({
    method: 'GET',
    path: RULE,
    summary: 'One recurring rule',
    access: 'read',
    response: recurringRule,
  }),
  update: route({
    method: 'PATCH',
    path: RULE,
    summary: 'Change, pause or resume a rule',
    access: 'write',
    body: ruleChanges,
    response: recurringRule,
  }),
  remove: route({
    method: 'DELETE',
    path: RULE,
    summary: 'Delete a rule; its documents stay',
    access: 'write',
    response: 'none',
  }),
};
