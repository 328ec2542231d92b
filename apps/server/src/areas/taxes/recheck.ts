// Notices when the books no longer give what was filed.
import { monthOf, quarterOf, yearOf, type Day } from '@haler/core';
import { isVatForm } from '@haler/core/taxes';
import { and, eq, inArray } from 'drizzle-orm';
import { defineJob, forEachCompany, on, onAll, type Scope } from '../../platform';
import { sendNotice } from '../bot';
import {
  documentIssued,
  documentsImported,
  paymentRecorded,
  paymentUndone,
  type PaymentChange,
} from '../documents/events';
import { expenseCorrected, expenseSaved, expenseVoided } from '../expenses/events';
import { filingsOf, readFilings } from './filings';
import { blocks, draftForm, openForm } from './forms/prepare';
import { taxFilings } from './tables';
import { wordsIn } from './texts';

const filedForms = (scope: Scope, periods: string[]) =>
  scope.transact(tx =>
    tx
      .selectDistinct({ form: taxFilings.form, period: taxFilings.period })
      .from(taxFilings)
      .where(and(eq(taxFilings.companyId, scope.companyId), inArray(taxFilings.period, periods))),
  );

async function recheck(scope: Scope, periods: string[]) {
  for (const key of await filedForms(scope, periods)) {
    const { last } = await readFilings(scope, key);
    const draft = await draftForm(await openForm(scope, key));
    // Without its exchange rates a year would only seem to have changed.
    if (!isVatForm(key.form) && blocks(draft.notes)) continue;
    const outdated = last && last.figures.digest !== draft.figures.digest ? last : null;
    await scope.transact(async tx => {
      await tx.update(taxFilings).set({ outdated: false }).where(filingsOf(scope, key));
      if (!outdated) return;
      await tx.update(taxFilings).set({ outdated: true }).where(eq(taxFilings.id, outdated.id));
      await sendNotice(scope, {
        key: `outdated:${outdated.id}`,
        text: language =>
          `${wordsIn(language).title(key.form, key.period)}: ${wordsIn(language).say('changedSince')}`,
      });
    });
  }
}

export const recheckFilings = defineJob<{ companyId: string; periods: string[] }>({
  name: 'taxes-recheck',
  slow: true,
  run: (platform, { companyId, periods }) =>
    forEachCompany(platform, [companyId], scope => recheck(scope, periods)),
});

export async function recheckSoon(scope: Scope, periods: string[]): Promise<void> {
  if (periods.length > 0 && (await filedForms(scope, periods)).length > 0)
    await scope.platform.jobs.enqueue(recheckFilings, { companyId: scope.companyId, periods });
}

/** Trips and occasional income raise no event, so filed years are also looked at every night. */
export const recheckYears = defineJob({
  name: 'taxes-recheck-years',
  schedule: { dailyAtHour: 3 },
  slow: true,
  async run(platform) {
    const years = [1, 2].map(back => String(yearOf(platform.clock.today()) - back));
    const rows = await platform.db.statement(tx =>
      tx
        .selectDistinct({ id: taxFilings.companyId })
        .from(taxFilings)
        .where(inArray(taxFilings.period, years)),
    );
    await forEachCompany(
      platform,
      rows.map(row => row.id),
      scope => recheck(scope, years),
    );
  },
});

/** A period can be filed only once it is over, so this month's days need no look. */
function touched(scope: Scope, days: (Day | null)[]) {
  const periods = days
    .filter(day => day !== null)
    .filter(day => monthOf(day) < monthOf(scope.today()))
    .flatMap(day => [monthOf(day), `${yearOf(day)}-Q${quarterOf(day)}`, String(yearOf(day))]);
  return recheckSoon(scope, [...new Set(periods)]);
}

const paymentsTouched = (scope: Scope, changes: readonly PaymentChange[]) =>
  touched(
    scope,
    changes.map(one => one.payment.date),
  );

export const bookListeners = [
  on(documentIssued, (scope, { document }) => touched(scope, [document.taxableDate])),
  on(documentsImported, (scope, { documents }) =>
    touched(
      scope,
      documents.flatMap(one => [one.taxableDate, one.dueDate]),
    ),
  ),
  onAll(paymentRecorded, paymentsTouched),
  onAll(paymentUndone, paymentsTouched),
  on(expenseSaved, (scope, { date, paidDate }) => touched(scope, [date, paidDate])),
  on(expenseVoided, (scope, { date, paidDate }) => touched(scope, [date, paidDate])),
  on(expenseCorrected, (scope, { before, after }) =>
    touched(scope, [before.date, before.paidDate, after.date, after.paidDate]),
  ),
];
