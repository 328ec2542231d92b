import type { Todo } from '@haler/contract/todos';
import {
  addDays,
  addMonths,
  formatMonth,
  monthOf,
  monthPeriod,
  planHas,
  roleMay,
  type Day,
  type Month,
} from '@haler/core';
import { leviesDue, wagesDue } from '@haler/core/payroll';
import type { Scope } from '../../platform';
import { listEmployees } from './employees';
import { loadRuns } from './runs';
import { TEXTS } from './texts';

export async function payrollTodos(scope: Scope): Promise<Todo[]> {
  if (!planHas(scope.plan, 'payroll') || !roleMay(scope.actor.role, 'readPay')) return [];
  const staff = await listEmployees(scope);
  if (staff.length === 0) return [];
  const { language } = scope.actor;
  const todo = (
    step: 'run' | 'wages' | 'levies',
    month: Month,
    dueDate: Day,
    link: string,
  ): Todo => ({
    id: `payroll:${step}:${month}`,
    icon: 'payment',
    dueDate,
    link,
    urgency: dueDate <= addDays(scope.today(), 5) ? 'high' : 'normal',
    title: TEXTS[step][language],
    reason: formatMonth(month, language),
  });
  const runs = await loadRuns(scope);
  const todos = runs.flatMap(({ id, month, wagesPaidOn, leviesPaidOn }) => [
    ...(wagesPaidOn ? [] : [todo('wages', month, wagesDue(month), `/payroll/runs/${id}`)]),
    ...(leviesPaidOn ? [] : [todo('levies', month, leviesDue(month), `/payroll/runs/${id}`)]),
  ]);
  const last = monthOf(addMonths(scope.today(), -1));
  const { from, to } = monthPeriod(last);
  if (
    !runs.some(run => run.month >= last) &&
    staff.some(one => one.startDate <= to && (one.endDate ?? to) >= from)
  )
    todos.push(todo('run', last, leviesDue(last), '/payroll'));
  return todos;
}
