import { randomUUID } from 'node:crypto';
import type { Employee, EmployeeFields } from '@haler/contract/payroll';
import { eq } from 'drizzle-orm';
import {
  audit,
  found,
  invalidField,
  lockKey,
  requirePermission,
  requireVersion,
  type Scope,
  type Tx,
} from '../../platform';
import { employees } from './tables';

/** Colleagues must not see each other's pay. */
export function readPayroll<T>(scope: Scope, work: (tx: Tx) => PromiseLike<T>) {
  requirePermission(scope, 'readPay');
  return scope.transact(work);
}

export const changePayroll = <T>(scope: Scope, work: (tx: Tx) => Promise<T>) =>
  scope.transact(async tx => {
    await lockKey(tx, `payroll:${scope.companyId}`);
    return work(tx);
  });

export async function listEmployees(scope: Scope): Promise<Employee[]> {
  const rows = await readPayroll(scope, tx =>
    tx.select().from(employees).where(eq(employees.companyId, scope.companyId)),
  );
  return rows
    .map(({ id, version, fields }) => ({ ...fields, id, version }))
    .sort((a, b) => a.name.localeCompare(b.name, 'cs'));
}

export const saveEmployee = (
  scope: Scope,
  { id = randomUUID(), version, ...fields }: EmployeeFields & { id?: string; version?: number },
) =>
  changePayroll(scope, async (tx): Promise<Employee> => {
    if (fields.endDate && fields.endDate < fields.startDate)
      throw invalidField('endDate', 'invalid_date');
    const [before] = await tx.select().from(employees).where(eq(employees.id, id));
    if (before) requireVersion(before, version ?? 1);
    const [saved] = before
      ? await tx
          .update(employees)
          .set({ fields, version: before.version + 1 })
          .where(eq(employees.id, id))
          .returning()
      : await tx
          .insert(employees)
          .values({ id, fields, companyId: scope.companyId })
          .onConflictDoNothing()
          .returning();
    await audit(scope, 'employee.saved', id);
    return { ...fields, id, version: found(saved).version };
  });

export const removeEmployee = (scope: Scope, id: string) =>
  changePayroll(scope, async tx => {
    found((await tx.delete(employees).where(eq(employees.id, id)).returning())[0]);
    await audit(scope, 'employee.removed', id);
  });
