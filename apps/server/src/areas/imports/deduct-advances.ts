import type { AdvanceQuestion, ImportChoices } from '@haler/contract/imports';
import { foldedWords, type Minor } from '@haler/core';
import { mergeRates, type Party } from '@haler/core/documents';
import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import type { Scope } from '../../platform';
import type { ImportedDocument } from '../documents';
import { documents } from '../documents/tables';
import { pairAdvances, type Pair, type Sale } from './pair-advances';
import type { PlannedRecord } from './plan-records';

type Known = Sale & { type?: string; party: Party | null; document?: ImportedDocument };

function newSale({ planned, shown, ties }: PlannedRecord): Known[] {
  if (planned?.kind !== 'documents' || planned.document.cancelled) return [];
  const { document } = planned;
  return [
    {
      ...ties,
      document,
      type: document.type,
      party: document.customer ?? null,
      number: document.number,
      name: shown.name,
      date: document.issueDate,
      currency: document.currency ?? 'CZK',
      total: shown.total ?? 0,
      deducted: document.totals?.deducted ?? 0,
      paid: document.paid?.amount ?? 0,
      paidOn: document.paid?.date ?? null,
      orderNumber: document.orderNumber ?? null,
      isSaved: false,
    },
  ];
}

/** Advances and their invoices often come in separate exports, and so in separate imports. */
async function savedSales(scope: Scope, type: 'advance' | 'invoice'): Promise<Known[]> {
  const { frozen } = documents;
  const rows = await scope.transact(tx =>
    tx
      .select({
        number: sql<string>`${documents.number}`,
        date: sql<string>`${frozen} ->> 'issueDate'`,
        party: sql<Party | null>`${frozen} -> 'customer'`,
        deducted: sql`${frozen} -> 'totals' ->> 'deducted'`.mapWith(Number),
        orderNumber: sql<string | null>`${frozen} ->> 'orderNumber'`,
        currency: documents.currency,
        total: documents.totalGross,
        paid: documents.paid,
      })
      .from(documents)
      .where(
        and(
          eq(documents.companyId, scope.companyId),
          eq(documents.type, type),
          eq(documents.imported, true),
          ne(documents.standing, 'cancelled'),
          isNull(documents.deductedById),
        ),
      ),
  );
  const unknown = {
    paidOn: null,
    isSettled: false,
    mayHideAdvance: true,
    related: [],
    isSaved: true,
  };
  return rows.map(row => ({ ...row, ...unknown, type, name: row.party?.name ?? null }));
}

/** One file may give a customer's IČO and another only the name. */
function byCustomer(sales: Known[]): Known[][] {
  const nameOf = (one: Known) => foldedWords(one.name ?? '').join('');
  const icos = new Map(
    sales.flatMap(one => (one.party?.ico ? [[nameOf(one), one.party.ico]] : [])),
  );
  const groups = new Map<string, Known[]>();
  for (const one of sales) {
    const key = `${one.currency} ${one.party?.ico ?? icos.get(nameOf(one)) ?? nameOf(one)}`;
    if (!groups.get(key)?.push(one)) groups.set(key, [one]);
  }
  return [...groups.values()];
}

function setPaid(document: ImportedDocument, amount: Minor) {
  document.paid = document.paid && amount > 0 ? { ...document.paid, amount } : null;
}

function deduct({ advance, invoice, amount }: Pair<Known>, taxDocuments: Known[]) {
  const { document } = invoice;
  if (!document?.totals) {
    // The saved invoice holds this money already.
    if (advance.document) Object.assign(advance.document, { cancelled: true, paid: null });
    return;
  }
  const { totals } = document;
  totals.deducted = (totals.deducted ?? 0) + amount;
  const at = taxDocuments.findIndex(one => one.total === amount && one.date >= advance.date);
  const taxed = at < 0 ? [] : (taxDocuments.splice(at, 1)[0]?.document?.totals?.rates ?? []);
  totals.deductedRates = mergeRates([
    ...(totals.deductedRates ?? []),
    ...taxed.filter(one => one.rate > 0),
  ]);
  // What a part-paid invoice shows as paid includes its advance, so its remainder stays as stated.
  const paid = document.paid?.amount ?? 0;
  const own = invoice.isSettled || paid < amount ? paid : paid - amount;
  setPaid(document, Math.min(own, invoice.total - totals.deducted));
}

/** Other programs show an advance and its final invoice as both paid, though the money came once. */
export async function deductAdvances(
  scope: Scope,
  records: PlannedRecord[],
  answers: ImportChoices['advances'],
): Promise<AdvanceQuestion[]> {
  const fresh = records.flatMap(newSale);
  for (const { document, deducted, paid, total } of fresh)
    if (document && deducted > 0 && paid === total) setPaid(document, total - deducted);
  if (fresh.length === 0) return [];
  const isPaidAdvance = (one: Known) => one.type === 'advance' && one.paid > 0;
  const sales = [...fresh, ...(await savedSales(scope, 'advance'))];
  if (!sales.some(isPaidAdvance)) return [];

  return byCustomer([...sales, ...(await savedSales(scope, 'invoice'))]).flatMap(group => {
    const invoices = group.filter(one => one.type === 'invoice');
    const { pairs, questions } = pairAdvances(group.filter(isPaidAdvance), invoices, answers);
    const taxDocuments = group.filter(one => one.type === 'paymentTax');
    for (const pair of pairs) deduct(pair, taxDocuments);
    return questions;
  });
}
