import type { NewCustomer } from '@haler/contract/customers';
import { customerRoutes } from '@haler/contract/customers';
import { documentRoutes, type NewDraft, type NewPayment } from '@haler/contract/documents';
import type { ApiClient } from './api-client';

const ADDRESS = { street: 'Žďárská 7', city: 'Praha', postalCode: '110 00', country: 'CZ' };

/** Shorthands for making documents through the API, for one customer unless another is named. */
export async function openBooks(owner: ApiClient, customerFields: Partial<NewCustomer> = {}) {
  const customer = await owner.call(customerRoutes.create, {
    body: { name: 'Nord Corp s.r.o.', address: ADDRESS, ...customerFields },
  });
  const draft = (fields: NewDraft = {}) =>
    owner.call(documentRoutes.create, {
      body: {
        customerId: customer.id,
        lines: [{ text: 'Translation', unitPrice: 1_240_000 }],
        ...fields,
      },
    });
  const on = ({ id }: { id: string }) => ({ params: { documentId: id } });
  const issue = (document: { id: string }) => owner.call(documentRoutes.issue, on(document));
  return {
    customer,
    on,
    draft,
    issue,
    issued: async (fields?: NewDraft) => issue(await draft(fields)),
    get: (document: { id: string }) => owner.call(documentRoutes.get, on(document)),
    pay: (document: { id: string }, body: NewPayment = {}) =>
      owner.call(documentRoutes.recordPayment, { ...on(document), body }),
  };
}
