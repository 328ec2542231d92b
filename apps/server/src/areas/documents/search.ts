import { foldedWords, sumBy, type Day } from '@haler/core';
import { and, like, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Tx } from '../../platform';
import { LONGEST_WORD } from './rows';
import { documentWords, documents } from './tables';

const MOST_TERMS = 6;
/** A beginning shared by more words than this is read as one range of the index. */
const MOST_COMPLETIONS = 40;
/** Enough to tell a rare word from a common one. */
const COUNT_UP_TO = 200;
/** How many documents or words are tried before a wider search. */
const SAMPLE = 400;
const LAST_LETTER = '\u{10ffff}';

export type Position = [issueDate: Day, seq: number];

export const searchTerms = (text: string) =>
  [...new Set(foldedWords(text).map(word => [...word].slice(0, LONGEST_WORD).join('')))].slice(
    0,
    MOST_TERMS,
  );

/** The different words that begin with a term, found by hopping through the index from each to the next. */
async function completions(tx: Tx, companyId: string, term: string, countUpTo: number) {
  const firstWord = (bound: SQL) => sql`(
    select word from ${documentWords}
    where company_id = ${companyId} and ${bound} and word < ${term + LAST_LETTER} order by word limit 1)`;
  const { rows } = await tx.execute<{ word: string; count: number }>(sql`
    with recursive hop(found) as (
      select ${firstWord(sql`word >= ${term}`)}
      union all select ${firstWord(sql`word > hop.found`)} from hop where found is not null)
    select found as word, (
      select count(*)::int from (
        select from ${documentWords} where company_id = ${companyId} and word = found
        order by issue_date, seq limit ${countUpTo}) as sample) as count
    from hop where found is not null limit ${MOST_COMPLETIONS + 1}`);
  return rows;
}

async function hasFewDocuments(tx: Tx, customerId: string): Promise<boolean> {
  const { rows } = await tx.execute(sql`
    select 1 from ${documents} where customer_id = ${customerId}
    order by issue_date, seq offset ${COUNT_UP_TO} limit 1`);
  return rows.length === 0;
}

interface Search {
  companyId: string;
  text: string;
  /** The customer that `narrowed` keeps to, if any. */
  customerId?: string;
  narrowed: SQL | undefined;
  span: (table: Record<'issueDate' | 'seq', SQLWrapper>) => SQL | undefined;
  limit: number;
}

/**
 * The newest matches of a term that begins many words. Either they are common, and fill a page at
 * once, or they are numbers, which rise with time: the last ones then show how far back the page
 * reaches, and the index skips all that is older. Null when neither holds.
 */
async function amongManyWords(
  tx: Tx,
  { companyId, narrowed, span, limit }: Search,
  term: string,
  hasAll: SQL,
): Promise<string[] | null> {
  const { rows: common } = await tx.execute<{ id: string }>(sql`
    select id from (
      select id, search_text, issue_date, seq from ${documents} where ${and(narrowed, span(documents))}
      order by issue_date desc, seq desc limit ${SAMPLE}) as ${documents}
    where ${hasAll} order by issue_date desc, seq desc limit ${limit}`);
  if (common.length === limit) return common.map(row => row.id);

  const begin = and(
    sql`company_id = ${companyId} and word >= ${term} and word < ${term + LAST_LETTER}`,
    span(documentWords),
  );
  const newest = async (words: SQL) =>
    (
      await tx.execute<{ id: string; day: Day }>(sql`
      select document.id, hit.issue_date::text as day
      from (
        select distinct issue_date, seq from (select issue_date, seq from ${documentWords} where ${words}) as entry
        order by issue_date desc, seq desc) as hit, lateral (
        select id from ${documents}
        where issue_date = hit.issue_date and seq = hit.seq and ${and(narrowed, hasAll)} limit 1) as document
      order by hit.issue_date desc, hit.seq desc limit ${limit}`)
    ).rows;
  const oldest = (await newest(sql`${begin} order by word desc limit ${SAMPLE}`))[limit - 1];
  if (!oldest) return null;
  return (await newest(sql`${begin} and issue_date >= ${oldest.day}::date`)).map(row => row.id);
}

/** The ids of the newest matches, read from the rarest term's words; or else a condition to filter by. */
export async function searchCondition(tx: Tx, search: Search): Promise<string[] | SQL | undefined> {
  const { companyId, text, customerId, narrowed, span, limit } = search;
  const terms = searchTerms(text);
  const hasAll = and(...terms.map(term => like(documents.searchText, `% ${term}%`)));
  if (!hasAll) return undefined;
  // Reading one customer's few documents beats reading a common word's thousands.
  if (customerId && (await hasFewDocuments(tx, customerId))) return hasAll;
  let rarest: { words: string[]; count: number } | undefined;
  for (const term of terms) {
    const found = await completions(tx, companyId, term, terms.length > 1 ? COUNT_UP_TO : 0);
    if (found.length === 0) return [];
    const count = sumBy(found, one => one.count);
    if (found.length <= MOST_COMPLETIONS && count < (rarest?.count ?? Infinity))
      rarest = { words: found.map(one => one.word), count };
  }
  if (!rarest) {
    const longest = terms.reduce((one, other) => (other.length > one.length ? other : one));
    return (await amongManyWords(tx, search, longest, hasAll)) ?? hasAll;
  }
  const { rows } = await tx.execute<{ id: string }>(sql`
    select distinct hit.id, hit.issue_date, hit.seq
    from json_array_elements_text(${JSON.stringify(rarest.words)}::text::json) as wanted(word), lateral (
      select document.id, ${documentWords.issueDate}, ${documentWords.seq}
      from ${documentWords}, lateral (
        select ${documents.id} from ${documents}
        where ${documents.issueDate} = ${documentWords.issueDate} and ${documents.seq} = ${documentWords.seq}
          and ${and(narrowed, hasAll)} limit 1) as document
      where ${and(sql`${documentWords.companyId} = ${companyId} and ${documentWords.word} = wanted.word`, span(documentWords))}
      order by ${documentWords.issueDate} desc, ${documentWords.seq} desc limit ${limit}) as hit
    order by hit.issue_date desc, hit.seq desc limit ${limit}`);
  return rows.map(row => row.id);
}
