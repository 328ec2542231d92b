import { payrollRoutes as routes } from '@haler/contract/payroll';
import { handle, on, type Area } from '../../platform';
import { costsWanted } from '../taxes/events';
import { payrollCosts } from './costs';
import { seedPayroll } from './demo';
import { listEmployees, removeEmployee, saveEmployee } from './employees';
import { payrollPdf } from './pdf';
import { cancelRun, loadRun, loadRuns, markPaid, runPayroll, toRun } from './runs';
import { payrollTodos } from './todos';

export const payrollArea: Area = {
  handlers: [
    handle(routes.overview, async ({ scope }) => ({
      employees: await listEmployees(scope),
      runs: (await loadRuns(scope)).map(toRun),
    })),
    handle(routes.saveEmployee, ({ scope, body }) => saveEmployee(scope, body)),
    handle(routes.removeEmployee, ({ scope, params }) => removeEmployee(scope, params.employeeId)),
    handle(routes.run, ({ scope, body }) => runPayroll(scope, body)),
    handle(routes.get, async ({ scope, params }) => toRun(await loadRun(scope, params.runId))),
    handle(routes.markPaid, ({ scope, params, body }) => markPaid(scope, params.runId, body)),
    handle(routes.cancel, ({ scope, params }) => cancelRun(scope, params.runId)),
    handle(routes.pdf, ({ scope, params, query }) =>
      payrollPdf(scope, params.runId, query.employeeId),
    ),
  ],
  listeners: [on(costsWanted, payrollCosts)],
  todos: payrollTodos,
  demo: { order: 71, seed: seedPayroll },
};
