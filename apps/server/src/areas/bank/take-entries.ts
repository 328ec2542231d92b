import { randomUUID } from 'node:crypto';
import { addDays } from '@haler/core';
import { BOOKING_DELAY_DAYS, findRepeats, type BankEntry } from '@haler/core/matching';
import { and, between, eq, sql } from 'drizzle-orm';
import { audit, type Scope, type Tx } from '../../platform';
import { flagReturned } from './flag-returned';
import { matchBySymbol } from './match-by-symbol';
import { TRANSACTION_COLUMNS, changeBank, saveTransactions } from './store';
import { bankTransactions, type Transaction } from './tables';

export interface Arrival {
  entry: BankEntry;
  account: { id: string; currency: string };
}

export interface Origin {
  source: Transaction['source'];
  /** See `Sighting`. */
  route: string;
  tellsSymbols: boolean;
  verified: boolean;
}

function toTransaction(
  scope: Scope,
  { entry, account }: Arrival,
  { source, route, tellsSymbols, verified }: Origin,
): Transaction {
  const { date, amount, variableSymbol, counterparty, counterAccount, message, bankId } = entry;
  return {
    date,
    amount,
    variableSymbol,
    counterparty,
    counterAccount,
    message,
    source,
    verified,
    id: randomUUID(),
    companyId: scope.companyId,
    accountId: account.id,
    currency: entry.currency ?? account.currency,
    sightings: [{ route, bankId, date, tellsSymbol: tellsSymbols, early: source === 'email' }],
    matched: 0,
    decided: false,
    needsLook: !verified && amount > 0,
  };
}

async function loadAround(scope: Scope, tx: Tx, arriving: Transaction[]): Promise<Transaction[]> {
  const days = arriving.map(one => one.date).sort();
  const [first, last = first] = [days[0], days.at(-1)];
  if (!first || !last) return [];
  const near = between(
    bankTransactions.date,
    addDays(first, -BOOKING_DELAY_DAYS),
    addDays(last, BOOKING_DELAY_DAYS),
  );
  const amounts = [...new Set(arriving.map(one => one.amount))].join();
  const sameAmount = sql`${bankTransactions.amount} = any (${`{${amounts}}`}::text::bigint[])`;
  const rows = await tx
    .select(TRANSACTION_COLUMNS)
    .from(bankTransactions)
    .where(and(eq(bankTransactions.companyId, scope.companyId), near, sameAmount))
    .orderBy(bankTransactions.seq);
  // A notice's account may be a guess, and a file filed under the wrong account must not pay twice.
  const accounts = new Set(arriving.map(one => (one.source === 'email' ? 'any' : one.accountId)));
  return rows.filter(
    one =>
      accounts.has('any') ||
      accounts.has(one.accountId) ||
      one.source === 'email' ||
      (one.amount > 0 && one.variableSymbol),
  );
}

/** The known transaction with what another route adds to it; itself if that is nothing. */
function merged(known: Transaction, fresh: Transaction): Transaction {
  const unseen = fresh.sightings.filter(
    one => !known.sightings.some(old => old.route === one.route),
  );
  const gainsSymbol = fresh.verified && !known.variableSymbol && fresh.variableSymbol;
  if (unseen.length === 0 && !gainsSymbol) return known;
  const sightings = [...known.sightings, ...unseen];
  if (!fresh.verified) return { ...known, sightings };
  // The bank's books outrank a notice, and anything from the bank outranks an unverified one.
  const outranks = !known.verified || (known.source === 'email' && fresh.source !== 'email');
  const [best, other] = outranks ? [fresh, known] : [known, fresh];
  const detail = (name: 'variableSymbol' | 'counterparty' | 'counterAccount' | 'message') =>
    best[name] ?? (other.verified ? other[name] : null);
  return {
    ...best,
    sightings,
    id: known.id,
    matched: known.matched,
    decided: known.decided,
    needsLook: known.verified && known.needsLook,
    variableSymbol: detail('variableSymbol'),
    counterparty: detail('counterparty'),
    counterAccount: detail('counterAccount'),
    message: detail('message'),
  };
}

/** The one way in, for statements, notices and direct connections: all of it is stored, or none. */
export function takeEntries(scope: Scope, arrivals: readonly Arrival[], origin: Origin) {
  return changeBank(scope, async tx => {
    const arriving = arrivals.map(one => toTransaction(scope, one, origin));
    const repeats = findRepeats(arriving, await loadAround(scope, tx, arriving));
    const current = arriving.map((fresh, index) => {
      const known = repeats[index];
      return known ? merged(known, fresh) : fresh;
    });
    const changed = current.filter((one, index) => one !== repeats[index]);
    await saveTransactions(tx, changed);
    const imported = repeats.filter(known => !known).length;
    if (imported > 0)
      await audit(scope, 'bank.imported', null, { source: origin.source, imported });
    if (origin.verified)
      await flagReturned(
        scope,
        tx,
        arriving.filter((_, index) => !repeats[index]),
      );
    // Uploading again is a wish to match again; a poll that overlaps the last one is not.
    const matched = origin.verified
      ? await matchBySymbol(scope, tx, origin.source === 'statement' ? current : changed)
      : 0;
    return { imported, duplicates: arriving.length - imported, matched };
  });
}
