import { isDeepStrictEqual } from 'node:util';
import { sumBy } from '@haler/core';
import { computeTotals, grandTotal, salesOf } from '@haler/core/documents';
import { sql, type SQL } from 'drizzle-orm';
import type { Scope } from '../../platform';
import { readIssued } from './read';
import { settle } from './rows';
import { changeDocuments } from './store';
import { readDailySums } from './sums';
import {
  dailySums,
  documentCounters,
  documentSums,
  documents,
  payments,
  type IssuedDocument,
} from './tables';

const ALL_TIME = { from: '1900-01-01', to: '2199-12-31' };

function faultsOf(document: IssuedDocument): string[] {
  const { frozen, imported, type, number } = document;
  const { totals, lines } = frozen;
  // An import keeps its source's figures, and a credit note may take a last haléř of its original.
  const fromLines =
    type === 'credit'
      ? { net: sumBy(lines, line => line.net), vat: sumBy(lines, line => line.vat) }
      : computeTotals(frozen);
  const faults = {
    'its totals do not follow from its lines':
      !imported && (fromLines.net !== totals.net || fromLines.vat !== totals.vat),
    'its listed total is not the printed one': document.totalGross !== grandTotal(totals),
    'its balance or state does not follow from what was paid and credited': !isDeepStrictEqual(
      settle(document),
      document,
    ),
  };
  return Object.entries(faults)
    .filter(([, found]) => found)
    .map(([fault]) => `${type} ${number}: ${fault}`);
}

/** Each query gives one `fault` for each thing that is wrong. */
function queries(companyId: string): SQL[] {
  const ours = sql`company_id = ${companyId}`;
  const sumsOf = (table: typeof documents | typeof documentSums, count: SQL) => sql`
    select standing, currency, sum(${count}) as count, sum(total_gross) as gross, sum(paid) as paid, sum(balance) as balance
    from ${table} where ${ours} group by 1, 2`;
  return [
    sql`select format('the %s series has a gap: %s numbers were given, and %s documents have them', type, coalesce(given, 0), coalesce(held, 0)) as fault
      from (select type, sum(given) as given from ${documentCounters} where ${ours} group by 1) as counters
      full join (select type, count(*) as held from ${documents} where ${ours} and number is not null and not imported group by 1) as issued using (type)
      where coalesce(given, 0) <> coalesce(held, 0)`,
    sql`select format('%s %s: what it shows as paid is not the sum of its payments', type, number) as fault from ${documents}
      where ${ours} and paid <> (select coalesce(sum(amount), 0) from ${payments} where document_id = documents.id and undone_at is null)`,
    sql`select format('%s %s: what it shows as credited is not the sum of its credit notes', type, number) as fault from ${documents}
      where ${ours} and credited <> -(select coalesce(sum(credit.payable), 0) from ${documents} as credit
        where credit.related_doc_id = documents.id and credit.type = 'credit' and credit.number is not null)`,
    sql`select format('%s %s: its PDF was never stored', type, number) as fault from ${documents}
      where ${ours} and pdf_file_id is null and id::text in (select subject_id from audit_log where ${ours} and action = 'document.issued')`,
    sql`select format('the kept sums of %s documents in %s differ from the documents', standing, currency) as fault
      from (${sumsOf(documents, sql`1`)}) as actual full join (${sumsOf(documentSums, sql`count`)}) as kept using (standing, currency)
      where (coalesce(actual.count, 0), coalesce(actual.gross, 0), coalesce(actual.paid, 0), coalesce(actual.balance, 0))
        <> (coalesce(kept.count, 0), coalesce(kept.gross, 0), coalesce(kept.paid, 0), coalesce(kept.balance, 0))`,
    sql`select format('the kept sum of %s received differs from the payments', currency) as fault from (
        select received_currency as currency, received_amount as amount from ${payments} where ${ours} and undone_at is null
        union all select currency, -amount from ${dailySums} where ${ours} and measure = 'received') as both_sides
      group by currency having sum(amount) <> 0`,
  ];
}

/** What is wrong in a company's documents, for the operator. It holds their lock, so that they keep still. */
export async function verifyDocuments(scope: Scope): Promise<string[]> {
  const faults: string[] = [];
  await changeDocuments(scope, async tx => {
    for (const query of queries(scope.companyId)) {
      faults.push(...(await tx.execute<{ fault: string }>(query)).rows.map(row => row.fault));
    }
    let sales = 0;
    for await (const batch of readIssued(scope, { by: 'issueDate', ...ALL_TIME })) {
      faults.push(...batch.flatMap(faultsOf));
      sales += sumBy(batch, one => (one.isSale ? salesOf(one.frozen) : 0));
    }
    if (sales !== sumBy(await readDailySums(scope, ['sales'], ALL_TIME), one => one.amount)) {
      faults.push('the kept sum of sales differs from the documents');
    }
  });
  return faults;
}
