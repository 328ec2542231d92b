import { day, id, instant } from '@haler/contract';
import { and, desc, inArray, ne, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { found, readCursor, toPage, type Tx } from '../../platform';
import { LETTER_COLUMNS, toLetterRow } from '../data-box';
import { letters } from '../data-box/tables';
import { ROW_COLUMNS, toRow } from '../documents';
import { documents } from '../documents/tables';
import { findClients, pageOf, type ListCall } from './clients';

/** Reads with row-level security set to the clients whose plan lets their accountant in. */
async function readAcross<Row extends { companyId: string }>(
  call: ListCall,
  read: (tx: Tx, companyIds: string[]) => Promise<Row[]>,
) {
  const open = (await findClients(call)).filter(client => client.open);
  const clients = new Map(open.map(client => [client.id, client]));
  const ids = [...clients.keys()];
  const rows = ids.length > 0 ? await call.platform.db.forCompanies(ids, tx => read(tx, ids)) : [];
  return rows.map(row => ({ row, client: found(clients.get(row.companyId)) }));
}

export async function listClientDocuments(call: ListCall) {
  const { limit, cursor } = call.query;
  const after = readCursor(cursor, z.tuple([day, z.int()]));
  const rows = await readAcross(call, (tx, ids) => {
    // Each client's newest come straight from an index; all of them together would have to be sorted.
    const newest = sql`(
      select newest.id from unnest(${`{${ids.join()}}`}::text::uuid[]) as client, lateral (
        select id, issue_date, seq from ${documents}
        where company_id = client and number is not null
          ${after ? sql`and (issue_date, seq) < (${after[0]}::date, ${after[1]}::bigint)` : sql``}
        order by issue_date desc, seq desc limit ${limit + 1}) as newest
      order by newest.issue_date desc, newest.seq desc limit ${limit + 1})`;
    return tx
      .select(ROW_COLUMNS)
      .from(documents)
      .where(inArray(documents.id, newest))
      .orderBy(desc(documents.issueDate), desc(documents.seq));
  });
  const page = toPage(rows, limit, ({ row }) => [row.issueDate, row.seq]);
  const today = call.platform.clock.today();
  return {
    ...page,
    items: page.items.map(({ row, client }) => ({ ...toRow(row, today), client })),
  };
}

async function readLetters(call: ListCall, which: SQL | undefined, limit?: number) {
  const rows = await readAcross(call, (tx, ids) => {
    const newest = tx
      .select({ ...LETTER_COLUMNS, companyId: letters.companyId })
      .from(letters)
      .where(and(inArray(letters.companyId, ids), which))
      .orderBy(desc(letters.receivedAt), desc(letters.id));
    return limit ? newest.limit(limit) : newest;
  });
  return rows.map(({ row, client }) => ({ ...toLetterRow(row, call.language), client }));
}

export async function listClientLetters(call: ListCall) {
  const { limit, cursor } = call.query;
  const after = readCursor(cursor, z.tuple([instant, id]));
  const older =
    after &&
    sql`(${letters.receivedAt}, ${letters.id}) < (${after[0]}::timestamptz, ${after[1]}::uuid)`;
  return toPage(await readLetters(call, older, limit + 1), limit, row => [row.receivedAt, row.id]);
}

/** A letter whose deadline could not be read comes first, since it may be the soonest. */
export async function listClientDeadlines(call: ListCall) {
  const pressing = (await readLetters(call, ne(letters.state, 'done')))
    .filter(letter => letter.deadline || letter.deadlineUnsure)
    .sort((a, b) => (a.deadline ?? '').localeCompare(b.deadline ?? ''));
  return pageOf(pressing, call.query);
}
