import { sumBy, type Day, type Period } from '@haler/core';
import { vatStatusOn } from '@haler/core/companies';
import {
  DOCUMENT_TYPES,
  czkSums,
  grossOfRates,
  hasTaxableDate,
  negateRates,
  originalNumberOf,
  type Sums,
} from '@haler/core/documents';
import { inCrowns } from '@haler/core/expenses';
import {
  filledRates,
  linesOfRates,
  type ExchangeSums,
  type ExportedDocument,
} from '@haler/formats/exchange';
import { and, inArray, isNull, max } from 'drizzle-orm';
import type { Scope } from '../../platform';
import { getCompany } from '../companies';
import { listCustomers } from '../customers';
import { readIssued, type IssuedDocument } from '../documents';
import { payments } from '../documents/tables';
import { expenseRowsIn } from '../expenses';
import type { ExpenseRow } from '../expenses/tables';

const BATCH = 500;

/** Cancelled with no credit note to offset it, so it must reach no accounting program. */
export const isVoided = (document: IssuedDocument) =>
  document.standing === 'cancelled' && document.credited === 0;

function sumsOf({ rates, dueRates, net, rounding, deducted }: Sums): ExchangeSums {
  const taxed = filledRates([...rates, ...negateRates(dueRates)]);
  return {
    rounding,
    rates: rates.length > 0 ? rates : [{ rate: 0, base: net, vat: 0 }],
    advances: filledRates([...taxed, { rate: 0, base: deducted - grossOfRates(taxed), vat: 0 }]),
  };
}

function fromDocument(document: IssuedDocument, paidOn: Day | null): ExportedDocument {
  const { id, type, number, subject, frozen } = document;
  const paid = type === 'paymentTax' ? document.payable : document.paid;
  const {
    issueDate,
    taxableDate,
    dueDate,
    currency,
    treatment,
    variableSymbol,
    orderNumber,
    paymentMethod,
  } = frozen;
  return {
    id,
    type,
    number,
    subject,
    issueDate,
    taxableDate,
    dueDate,
    currency,
    treatment,
    variableSymbol,
    orderNumber,
    paymentMethod,
    ...sumsOf(frozen.totals),
    czk: sumsOf(czkSums(frozen.totals)),
    side: 'issued',
    fxRate: frozen.exchangeRate?.rate,
    party: frozen.customer,
    lines: frozen.lines.map(line => ({
      text: line.text,
      qty: line.qty,
      unit: line.unit ?? null,
      rate: line.vatRate,
      base: line.net,
      vat: line.vat,
    })),
    originalNumber: type === 'credit' ? originalNumberOf(frozen) : null,
    paid: paid === 0 ? null : { date: paidOn ?? taxableDate, amount: paid },
    isClosed: document.balance === 0,
    isCredited: document.standing === 'cancelled' && document.credited > 0,
    cancelled: isVoided(document),
  };
}

export interface Selection extends Period {
  /** An accountant's month is the VAT period: an invoice of January for December's supply is December's. */
  forAccounting?: boolean;
}

export async function* issuedIn(scope: Scope, { from, to, forAccounting }: Selection) {
  const untaxed = DOCUMENT_TYPES.filter(type => !hasTaxableDate(type));
  yield* readIssued(scope, {
    by: 'issueDate',
    from,
    to,
    types: forAccounting ? untaxed : undefined,
  });
  if (forAccounting) yield* readIssued(scope, { by: 'taxableDate', from, to });
}

export async function* readSales(
  scope: Scope,
  period: Selection,
): AsyncGenerator<ExportedDocument[]> {
  for await (const batch of issuedIn(scope, period)) {
    const lastPayments = await scope.transact(tx =>
      tx
        .select({ id: payments.documentId, date: max(payments.date) })
        .from(payments)
        .where(
          and(
            inArray(
              payments.documentId,
              batch.map(one => one.id),
            ),
            isNull(payments.undoneAt),
          ),
        )
        .groupBy(payments.documentId),
    );
    const paidOn = new Map(lastPayments.map(one => [one.id, one.date]));
    yield batch.map(one => fromDocument(one, paidOn.get(one.id) ?? null));
  }
}

function fromExpense(row: ExpenseRow): ExportedDocument {
  const {
    id,
    number,
    dueDate,
    currency,
    fxRate,
    paymentMethod,
    category,
    claimVat,
    privatePercent,
    totalGross,
  } = row;
  const rest = totalGross - grossOfRates(row.vatRows);
  const rounding = row.vatRows.length > 0 && Math.abs(rest) < 100 ? rest : 0;
  const rates = filledRates([...row.vatRows, { rate: 0, base: rest - rounding, vat: 0 }]);
  const inCzk = rates.map(({ rate, base, vat }) => ({
    rate,
    base: inCrowns(base, row),
    vat: inCrowns(vat, row),
  }));
  const named = row.supplierName || row.supplierIco;
  const address = { street: '', city: '', postalCode: '', country: row.supplierCountry ?? 'CZ' };
  return {
    id,
    number,
    dueDate,
    currency,
    fxRate,
    paymentMethod,
    category,
    claimVat,
    privatePercent,
    rates,
    rounding,
    side: 'received',
    type: totalGross < 0 ? 'credit' : 'invoice',
    issueDate: row.issueDate ?? row.date,
    taxableDate: row.date,
    party: named
      ? { name: named, ico: row.supplierIco, dic: row.supplierDic, email: null, address }
      : null,
    subject: row.description,
    lines: [],
    advances: [],
    czk: { rates: inCzk, advances: [], rounding: row.totalCzk - grossOfRates(inCzk) },
    treatment: row.vatTreatment,
    paid: row.paidDate ? { date: row.paidDate, amount: totalGross } : null,
  };
}

export async function* readPurchases(
  scope: Scope,
  period: Period,
): AsyncGenerator<ExportedDocument[]> {
  const { vatHistory } = await getCompany(scope);
  const claims = (row: ExpenseRow) => row.claimVat && vatStatusOn(vatHistory, row.date) === 'payer';
  for await (const rows of expenseRowsIn(scope, period))
    yield rows.map(row => fromExpense({ ...row, claimVat: claims(row) }));
}

/** VAT that was paid abroad, or may not be deducted, is a cost and must not land in a Czech rate. */
function withDeductibleVatOnly(document: ExportedDocument): ExportedDocument {
  if (document.treatment !== 'foreign' && document.claimVat !== false) return document;
  const untaxed = ({ rates }: ExchangeSums) => [
    { rate: 0, base: sumBy(rates, one => one.base + one.vat), vat: 0 },
  ];
  return {
    ...document,
    rates: untaxed(document),
    czk: { ...document.czk, rates: untaxed(document.czk) },
  };
}

/** What an accounting program books: no quotes and nothing voided, and lines on everything. */
export async function* booked(
  ...sources: AsyncIterable<ExportedDocument[]>[]
): AsyncGenerator<ExportedDocument[]> {
  for (const source of sources) {
    for await (const batch of source) {
      yield batch
        .filter(one => one.type !== 'quote' && !one.cancelled)
        .map(withDeductibleVatOnly)
        .map(one => (one.lines.length > 0 ? one : { ...one, lines: linesOfRates(one) }));
    }
  }
}

export async function* readCustomers(scope: Scope) {
  let cursor: string | undefined;
  do {
    const page = await listCustomers(scope, { limit: BATCH, cursor });
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
