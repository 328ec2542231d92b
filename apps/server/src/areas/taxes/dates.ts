import type { Company } from '@haler/contract/companies';
import { type Day } from '@haler/core';
import { taxDates, type TaxDate, type TaxProfile } from '@haler/core/taxes';
import { and, eq, gte } from 'drizzle-orm';
import { found, pragueDay, type Scope } from '../../platform';
import { companies } from '../../platform/access/tables';
import { readCrossBorder } from './books/vat';
import { getProfile } from './profile';
import { taxMarks } from './tables';

export async function readTaxDates(
  scope: Scope,
  { vatHistory }: Company,
  year: number,
  profile: TaxProfile,
) {
  return taxDates({
    year,
    profile,
    vatHistory,
    crossBorder: await readCrossBorder(scope, year, vatHistory),
  });
}

function stateOf(dueDate: Day, today: Day, joined: Day) {
  return dueDate >= today ? 'upcoming' : dueDate < joined ? 'past' : 'overdue';
}

export type CalendarEntry = TaxDate & {
  profile: TaxProfile;
  profileSaved: boolean;
  state: ReturnType<typeof stateOf> | 'done';
};

/** The entries of consecutive tax years, with what became of them. Safe in a transaction. */
export async function readCalendar(
  scope: Scope,
  company: Company,
  years: number[],
): Promise<CalendarEntry[]> {
  const { companyId } = scope;
  const [marks, [row]] = await scope.transact(
    async tx =>
      [
        await tx
          .select()
          .from(taxMarks)
          .where(
            and(
              eq(taxMarks.companyId, companyId),
              gte(taxMarks.period, String(Math.min(...years))),
            ),
          ),
        await tx
          .select({ createdAt: companies.createdAt })
          .from(companies)
          .where(eq(companies.id, companyId)),
      ] as const,
  );
  const done = new Set(marks.map(({ kind, period }) => `${kind}:${period}`));
  const [today, joined] = [scope.today(), pragueDay(found(row).createdAt)];
  const entries: CalendarEntry[] = [];
  for (const year of years) {
    const { profile, version } = await getProfile(scope, year, company);
    for (const date of await readTaxDates(scope, company, year, profile)) {
      const state = done.has(`${date.kind}:${date.period}`)
        ? 'done'
        : stateOf(date.dueDate, today, joined);
      entries.push({ ...date, profile, profileSaved: version !== null, state });
    }
  }
  return entries.sort((a, b) => a.dueDate.localeCompare(b.dueDate));
}

export async function setMark(
  scope: Scope,
  { kind, period }: Pick<TaxDate, 'kind' | 'period'>,
  done: boolean,
) {
  const { companyId } = scope;
  await scope.transact(async tx =>
    done
      ? tx.insert(taxMarks).values({ companyId, kind, period }).onConflictDoNothing()
      : tx
          .delete(taxMarks)
          .where(
            and(
              eq(taxMarks.companyId, companyId),
              eq(taxMarks.kind, kind),
              eq(taxMarks.period, period),
            ),
          ),
  );
}
