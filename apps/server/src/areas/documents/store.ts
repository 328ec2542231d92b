// Every change to a document's row goes through here, which keeps the derived tables in step.
import { and, eq, inArray, sql } from 'drizzle-orm';
import {
  AppError,
  builtOnce,
  found,
  inChunks,
  insertRows,
  lockKey,
  requirePermission,
  type Scope,
  type Tx,
} from '../../platform';
import { isIssued, wordsOf } from './rows';
import { documentWords, documents, type IssuedDocument, type StoredDocument } from './tables';
import { tallyDocuments } from './tally';

const BLANK = {
  customerId: null,
  relatedDocId: null,
  paymentId: null,
  origin: null,
  frozen: null,
  paid: 0,
  credited: 0,
  balance: 0,
  deductedById: null,
  pdfFileId: null,
  publicToken: null,
  imported: false,
  issuedAt: null,
  sentAt: null,
  version: 1,
};

export type NewRow = Omit<StoredDocument, 'seq' | keyof typeof BLANK> &
  Partial<Pick<StoredDocument, keyof typeof BLANK>>;

export interface Change<D = IssuedDocument> {
  before: D;
  after: D;
}

/** A company's documents change one transaction at a time, so numbers, limits and balances never race. */
export function changeDocuments<T>(scope: Scope, work: (tx: Tx) => Promise<T>): Promise<T> {
  requirePermission(scope, 'write');
  return scope.transact(async tx => {
    await lockKey(tx, `documents:${scope.companyId}`);
    return work(tx);
  });
}

const selectStored = builtOnce(['id'], (tx, { id }) =>
  tx.select().from(documents).where(eq(documents.id, id)),
);

export async function findStored(tx: Tx, id: string): Promise<StoredDocument | undefined> {
  return (await selectStored(tx, { id }))[0];
}

export const loadStored = async (tx: Tx, id: string) => found(await findStored(tx, id));

export function requireIssued(document: StoredDocument): IssuedDocument {
  if (!isIssued(document)) throw new AppError('document_not_issued');
  return document;
}

export const loadIssued = async (tx: Tx, id: string) => requireIssued(await loadStored(tx, id));

export async function loadMany(tx: Tx, ids: readonly string[]): Promise<StoredDocument[]> {
  const rows: StoredDocument[] = [];
  for (const part of inChunks([...new Set(ids)])) {
    rows.push(...(await tx.select().from(documents).where(inArray(documents.id, part))));
  }
  return rows;
}

/** The documents of one type that were made from these, oldest first. */
export async function loadChildren(
  tx: Tx,
  parentIds: string[],
  type: StoredDocument['type'],
): Promise<StoredDocument[]> {
  if (parentIds.length === 0) return [];
  return tx
    .select()
    .from(documents)
    .where(and(inArray(documents.relatedDocId, parentIds), eq(documents.type, type)))
    .orderBy(documents.seq);
}

const without = (words: string[], others: string[]) => words.filter(word => !others.includes(word));

async function addWords(
  tx: Tx,
  rows: readonly StoredDocument[],
  except: string[] = [],
): Promise<void> {
  const entries = rows.map(row => ({
    company: row.companyId,
    words: without(wordsOf(row), except),
    day: row.issueDate,
    seq: row.seq,
  }));
  if (entries.every(entry => entry.words.length === 0)) return;
  await tx.execute(sql`
    insert into ${documentWords} (company_id, word, issue_date, seq)
    select company, unnest(words), day, seq
    from json_to_recordset(${JSON.stringify(entries)}::text::json) as entry(company uuid, words text[], day date, seq bigint)`);
}

async function removeWords(tx: Tx, row: StoredDocument, except: string[] = []): Promise<void> {
  const words = without(wordsOf(row), except);
  if (words.length === 0) return;
  const { companyId, word, issueDate, seq } = documentWords;
  await tx
    .delete(documentWords)
    .where(
      and(
        eq(companyId, row.companyId),
        inArray(word, words),
        eq(issueDate, row.issueDate),
        eq(seq, row.seq),
      ),
    );
}

export async function insertDocuments(tx: Tx, rows: readonly NewRow[]): Promise<StoredDocument[]> {
  const whole = rows.map(row => ({ ...BLANK, ...row }));
  const stored = await insertRows(
    tx,
    documents,
    whole,
    'on conflict (id) do nothing returning id, seq',
  );
  // The id belongs to another company, whose row we cannot see.
  if (stored.length < rows.length) throw new AppError('not_found');
  const seqOf = new Map(stored.map(({ id, seq }) => [id, Number(seq)]));
  const inserted = whole.map(row => ({ ...row, seq: found(seqOf.get(row.id.toLowerCase())) }));
  for (const part of inChunks(inserted)) await addWords(tx, part);
  await tallyDocuments(tx, [], inserted);
  return inserted;
}

/** Saves or issues a draft. */
export async function replaceDraft(
  tx: Tx,
  before: StoredDocument,
  changes: Partial<StoredDocument>,
): Promise<StoredDocument> {
  await tx.update(documents).set(changes).where(eq(documents.id, before.id));
  const after = { ...before, ...changes };
  const sameDay = after.issueDate === before.issueDate;
  await removeWords(tx, before, sameDay ? wordsOf(after) : []);
  await addWords(tx, [after], sameDay ? wordsOf(before) : []);
  await tallyDocuments(tx, [before], [after]);
  return after;
}

export async function deleteDraft(tx: Tx, draft: StoredDocument): Promise<void> {
  await tx.delete(documents).where(eq(documents.id, draft.id));
  await removeWords(tx, draft);
  await tallyDocuments(tx, [draft], []);
}

export async function saveBalances(tx: Tx, changes: readonly Change[]): Promise<void> {
  for (const part of inChunks(changes)) {
    const entries = part.map(
      ({ after: { id, standing, paid, credited, balance, deductedById } }) => ({
        id,
        standing,
        paid,
        credited,
        balance,
        deducted: deductedById,
      }),
    );
    await tx.execute(sql`
      update ${documents} set standing = entry.standing, paid = entry.paid, credited = entry.credited,
        balance = entry.balance, deducted_by_id = entry.deducted
      from json_to_recordset(${JSON.stringify(entries)}::text::json)
        as entry(id uuid, standing text, paid bigint, credited bigint, balance bigint, deducted uuid)
      where ${documents.id} = entry.id and ${inArray(
        documents.id,
        entries.map(entry => entry.id),
      )}`);
  }
  await tallyDocuments(
    tx,
    changes.map(one => one.before),
    changes.map(one => one.after),
  );
}
