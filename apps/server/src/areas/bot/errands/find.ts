import type { DocumentFilter, DocumentRow } from '@haler/contract/documents';
import type { Reference } from '@haler/reading/chat';
import { findByNumber, getIssuedDocument, listDocuments, toRow } from '../../documents';
import type { Chat } from '../chat';
import { customerIds } from './wording';

/** Issued documents that a message may point at, the likeliest first. */
export async function findMeant(
  chat: Chat,
  { number, customer }: Reference,
  filter: DocumentFilter = {},
): Promise<DocumentRow[]> {
  const { scope } = chat;
  const list = async (more: DocumentFilter) =>
    (await listDocuments(scope, { ...filter, ...more, limit: 50 })).items.filter(
      one => one.number !== null,
    );
  if (number) {
    const exact = await findByNumber(scope, number);
    if (exact.length > 0 || !/^\d{1,4}$/.test(number)) return exact;
    // "Invoice 12" is the newest one whose counter is 12.
    const counter = new RegExp(`(^|\\D|0)${number.replace(/^0+/, '')}$`);
    return (await list({ state: undefined, type: 'invoice' }))
      .filter(one => counter.test(one.number ?? ''))
      .slice(0, 1);
  }
  const ids = customerIds(customer);
  const rows: DocumentRow[] = [];
  for (const customerId of ids) rows.push(...(await list({ customerId })));
  if (ids.length > 0) return rows;
  const last =
    chat.state.lastDocumentId &&
    toRow(await getIssuedDocument(scope, chat.state.lastDocumentId), scope.today());
  const fits =
    last &&
    (filter.state !== 'unpaid' || last.owed > 0) &&
    (filter.type ?? last.type) === last.type &&
    !filter.from;
  return fits ? [last] : list({});
}
