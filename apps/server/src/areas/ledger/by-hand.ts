import { randomUUID } from 'node:crypto';
import type { NewEntry } from '@haler/contract/ledger';
import type { Day } from '@haler/core';
import { reversed } from '@haler/core/ledger';
import { eq } from 'drizzle-orm';
import { AppError, audit, found, invalidField, type Scope } from '../../platform';
import { changeBooks, getChart } from './books';
import { requireComplete } from './catch-up';
import { findEntry } from './journal';
import { ledgerBooks } from './tables';

/** Repeated with the same id, it changes nothing. */
export async function postEntry(scope: Scope, { id = randomUUID(), ...entry }: NewEntry) {
  await changeBooks(scope, async (_, post, { closedThrough }) => {
    if (await findEntry(scope, id)) return;
    if (closedThrough && entry.date <= closedThrough)
      throw invalidField('date', 'ledger_period_closed');
    const chart = new Set((await getChart(scope)).map(account => account.code));
    for (const [at, line] of entry.lines.entries()) {
      for (const side of ['debit', 'credit'] as const)
        if (!chart.has(line[side]))
          throw invalidField(`lines.${at}.${side}`, 'ledger_unknown_account');
      if (line.debit === line.credit)
        throw invalidField(`lines.${at}.credit`, 'ledger_same_account');
    }
    await audit(scope, 'entry.posted', id, post({ ...entry, id }));
  });
  return found(await findEntry(scope, id));
}

export const reverseEntry = (scope: Scope, id: string) =>
  changeBooks(scope, async (_, post) => {
    const { kind, date, text, lines, number, reversible } = found(await findEntry(scope, id));
    if (!reversible) throw new AppError('ledger_not_reversible');
    await audit(
      scope,
      'entry.reversed',
      id,
      post({ kind, date, text, lines: reversed(lines), reverses: number }),
    );
  });

export async function closeBooks(scope: Scope, through: Day | null) {
  if (through && through >= scope.today()) throw invalidField('through', 'ledger_close_past_only');
  await requireComplete(scope);
  await changeBooks(scope, async (tx, _, { closedThrough }) => {
    await tx
      .update(ledgerBooks)
      .set({ closedThrough: through })
      .where(eq(ledgerBooks.companyId, scope.companyId));
    await audit(scope, 'ledger.closed', null, { before: closedThrough, through });
  });
}
