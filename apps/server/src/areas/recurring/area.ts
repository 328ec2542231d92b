import { recurringRoutes as routes } from '@haler/contract/recurring';
import { handle, type Area } from '../../platform';
import { seedRules } from './demo';
import { issueAndSend } from './issue-and-send';
import { getRule, listRules } from './list';
import { createRule, deleteRule, updateRule } from './rules';
import { runAllRules, runCompanyRules } from './run';
import { forgetRun, recurringTodos } from './todos';

export const recurringArea: Area = {
  handlers: [
    handle(routes.list, async ({ scope }) => ({ items: await listRules(scope) })),
    handle(routes.create, ({ scope, body }) => createRule(scope, body)),
    handle(routes.get, ({ scope, params }) => getRule(scope, params.ruleId)),
    handle(routes.update, ({ scope, params, body }) => updateRule(scope, params.ruleId, body)),
    handle(routes.remove, ({ scope, params }) => deleteRule(scope, params.ruleId)),
  ],
  jobs: [runAllRules, runCompanyRules, issueAndSend],
  listeners: [forgetRun],
  todos: recurringTodos,
  demo: { order: 50, seed: seedRules },
};
