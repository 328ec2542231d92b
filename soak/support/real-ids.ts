import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { tablePath } from '../../apps/server/src/platform/backup/manifest';

/** The table, and the column if not `id`, whose values fit a parameter or field of this name. */
const SOURCES = {
  accountId: 'company_accounts',
  advanceIds: 'documents',
  attachmentIds: 'files',
  changeId: 'register_checks.change_id',
  chatId: 'chat_links',
  customerCandidates: 'customers',
  customerId: 'customers',
  documentId: 'documents',
  employeeId: 'employees',
  entryId: 'ledger_entries',
  exceptId: 'expenses',
  fileId: 'files',
  fileIds: 'files',
  filingId: 'tax_filings',
  importId: 'imports',
  invitationId: 'invitations',
  itemId: 'stock_items',
  letterId: 'letters',
  orderId: 'shop_orders',
  paymentId: 'payments',
  relatedDocId: 'documents',
  replyId: 'letter_replies',
  ruleId: 'recurring_rules',
  runId: 'payroll_runs',
  stockItemId: 'stock_items',
  templateDocId: 'documents',
  tokenId: 'assistant_tokens',
  transactionId: 'bank_transactions',
  tripId: 'trips',
  userId: 'members.user_id',
  vehicleId: 'vehicles',
};
/** Where a path says more than its parameter's name does. */
const sourcesFor = path => ({
  ...SOURCES,
  ...(path.includes('/expenses/{id}') && { id: 'expenses' }),
  ...(path.includes('/occasional-income/') && { entryId: 'occasional_income' }),
  ...(path.includes('/shortfalls/') && { documentId: 'stock_shortfalls.document_id' }),
  ...(path.includes('{paymentId}') && { documentId: 'payments.document_id' }),
});
const MOST_OF_A_KIND = 40;

export const rowsOf = (backup, table) =>
  String(gunzipSync(readFileSync(tablePath(backup, table))))
    .split('\n')
    .filter(Boolean)
    .map(line => JSON.parse(line));

/** Narrows every id in an OpenAPI description to the records that a company has in a backup. */
export function withRealIds(description, backup, companyId) {
  const idsIn = source => {
    const [table, column = 'id'] = source.split('.');
    return rowsOf(backup, table)
      .filter(row => (row.company_id ?? companyId) === companyId)
      .flatMap(row => row[column] ?? [])
      .slice(-MOST_OF_A_KIND);
  };

  function narrow(node, name, sources) {
    if (!(node instanceof Object)) return;
    if (node.format === 'uuid') {
      const ids = name === 'companyId' ? [companyId] : sources[name] && idsIn(sources[name]);
      if (ids?.length) node.enum = [...new Set(ids)];
    }
    for (const [key, child] of Object.entries(node)) {
      if (key !== 'properties') narrow(child, name, sources);
      else for (const [field, schema] of Object.entries(child)) narrow(schema, field, sources);
    }
  }

  for (const [path, operations] of Object.entries(description.paths)) {
    for (const { parameters, requestBody } of Object.values(operations)) {
      for (const { name, schema } of parameters) narrow(schema, name, sourcesFor(path));
      narrow(requestBody, '', SOURCES);
    }
  }
  return description;
}
