import { startOfMonth } from '@haler/core';
import { movesMoney, salesOf, turnoverOf } from '@haler/core/documents';
import { and, eq, inArray } from 'drizzle-orm';
import { inChunks, insertRows, pragueDay, type Tx } from '../../platform';
import { dailySums, documentSums, type StoredDocument, type StoredPayment } from './tables';

type DocumentSum = typeof documentSums.$inferSelect;
type DailySum = typeof dailySums.$inferSelect;

/** Adds up the `figures` of entries that agree in everything else, and drops those that come to nothing. */
function merge<Figure extends string, Entry extends Record<Figure, number>>(
  entries: readonly Entry[],
  figures: readonly Figure[],
): Entry[] {
  const merged = new Map<string, Entry>();
  for (const entry of entries) {
    const key = Object.entries(entry)
      .map(([name, value]) => (figures.includes(name as Figure) ? '' : value))
      .join();
    const sum: Record<Figure, number> | undefined = merged.get(key);
    if (!sum) merged.set(key, { ...entry });
    else for (const figure of figures) sum[figure] += entry[figure];
  }
  return [...merged.values()].filter(entry => figures.some(figure => entry[figure] !== 0));
}

/** Adds the entries' figures to those of the rows with the same key. */
const adding = (table: string, key: string, figures: string[]) =>
  `on conflict (company_id, ${key}) do update set ` +
  figures.map(figure => `${figure} = ${table}.${figure} + excluded.${figure}`).join();

const ADD_DAILY = adding('daily_sums', 'measure, day, currency', ['count', 'amount']);
const ADD_SUMS = adding(
  'document_sums',
  'standing, issue_date, due_date, type, currency, is_sale',
  ['count', 'total_gross', 'paid', 'balance'],
);

async function addDaily(tx: Tx, entries: readonly DailySum[]): Promise<void> {
  await insertRows(tx, dailySums, merge(entries, ['count', 'amount']), ADD_DAILY);
}

async function addSums(tx: Tx, entries: readonly DocumentSum[]): Promise<void> {
  const { companyId, standing, issueDate, count } = documentSums;
  for (const part of inChunks(merge(entries, ['count', 'totalGross', 'paid', 'balance']))) {
    await insertRows(tx, documentSums, part, ADD_SUMS);
    // Open documents have a row for each due date, and those would pile up.
    const left = part.filter(entry => entry.standing === 'open' && entry.count < 0);
    if (!left[0]) continue;
    await tx.delete(documentSums).where(
      and(
        eq(companyId, left[0].companyId),
        eq(standing, 'open'),
        inArray(
          issueDate,
          left.map(entry => entry.issueDate),
        ),
        eq(count, 0),
      ),
    );
  }
}

function sumEntry(document: StoredDocument, sign: number): DocumentSum {
  const { companyId, standing, type, currency, isSale } = document;
  const issueDate = startOfMonth(document.issueDate);
  return {
    companyId,
    standing,
    type,
    currency,
    isSale,
    issueDate,
    dueDate: (standing === 'open' && document.dueDate) || issueDate,
    count: sign,
    totalGross: sign * document.totalGross,
    paid: sign * document.paid,
    balance: sign * document.balance,
  };
}

function dailyEntries({
  companyId,
  frozen,
  imported,
  issuedAt,
  isSale,
}: StoredDocument): DailySum[] {
  if (!frozen?.taxableDate || !isSale) return [];
  const entry = { companyId, day: frozen.taxableDate, currency: 'CZK', count: 1 };
  const entries: DailySum[] = [
    { ...entry, measure: 'sales', amount: salesOf(frozen) },
    { ...entry, measure: 'turnover', amount: turnoverOf(frozen) },
  ];
  if (frozen.type !== 'invoice' || imported || !issuedAt) return entries;
  return [...entries, { ...entry, measure: 'invoices', day: pragueDay(issuedAt), amount: 0 }];
}

/** Takes documents as they were out of the sums, and puts them in as they are. */
export async function tallyDocuments(
  tx: Tx,
  before: readonly StoredDocument[],
  after: readonly StoredDocument[],
): Promise<void> {
  await addSums(tx, [
    ...before.map(one => sumEntry(one, -1)),
    ...after.map(one => sumEntry(one, 1)),
  ]);
  const counted = new Set(before.filter(one => one.frozen).map(one => one.id));
  await addDaily(tx, after.filter(one => !counted.has(one.id)).flatMap(dailyEntries));
}

export function tallyPayments(
  tx: Tx,
  payments: readonly StoredPayment[],
  sign: 1 | -1,
): Promise<void> {
  const entries = payments
    .filter(payment => movesMoney(payment.kind))
    .map((payment): DailySum => ({
      companyId: payment.companyId,
      measure: 'received',
      day: payment.date,
      currency: payment.receivedCurrency,
      count: payment.kind === 'payment' ? sign : 0,
      amount: sign * payment.receivedAmount,
    }));
  return addDaily(tx, entries);
}
