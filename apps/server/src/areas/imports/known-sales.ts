import { foldedWords } from '@haler/core';
import type { DocumentType, Party, RateTotal } from '@haler/core/documents';
import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import type { Scope } from '../../platform';
import type { ImportedDocument } from '../documents';
import { documents } from '../documents/tables';
import type { Sale } from './pair-advances';
import type { PlannedRecord } from './plan-records';

export interface Known extends Sale {
  type?: string;
  party: Party | null;
  rates: RateTotal[];
  /** Both are absent on one that is in the books. */
  document?: ImportedDocument;
  record?: PlannedRecord;
}

export function newSale(record: PlannedRecord): Known[] {
  const { planned, shown, ties } = record;
  if (planned?.kind !== 'documents' || planned.document.cancelled) return [];
  const { document } = planned;
  return [
    {
      ...ties,
      document,
      record,
      rates: document.totals?.rates ?? [],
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
export async function savedSales(scope: Scope, type: DocumentType): Promise<Known[]> {
  const { frozen } = documents;
  const rows = await scope.transact(tx =>
    tx
      .select({
        number: sql<string>`${documents.number}`,
        date: sql<string>`${frozen} ->> 'issueDate'`,
        party: sql<Party | null>`${frozen} -> 'customer'`,
        deducted: sql`${frozen} -> 'totals' ->> 'deducted'`.mapWith(Number),
        rates: sql<RateTotal[]>`${frozen} -> 'totals' -> 'rates'`,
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
export function byCustomer(sales: Known[]): Known[][] {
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
