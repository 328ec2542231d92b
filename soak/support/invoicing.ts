import { randomUUID } from 'node:crypto';
import { customerRoutes } from '@haler/contract/customers';
import { deliveryRoutes } from '@haler/contract/delivery';
import { documentRoutes } from '@haler/contract/documents';
import { expect } from 'vitest';
import { TEST_ADDRESS } from '../../apps/server/src/testing';
import { eventually } from '../../tools/programs';
import { allDocuments, counters, oneTo, persist } from './haler';

/** Keeps drafting, issuing, sending and part-paying from each client, and notes every answer. */
export async function keepInvoicing(clients) {
  const email = 'pays@example.com';
  const customer = await clients[0].call(customerRoutes.create, {
    body: { name: 'Vrba s.r.o.', address: TEST_ADDRESS, email },
  });
  const acknowledged = new Map();
  let going = true;

  async function work(client) {
    // Below the day's limit of mails, which repeated calls count against.
    while (going && acknowledged.size < 800) {
      const id = randomUUID();
      const params = { documentId: id };
      await persist(() =>
        client.call(documentRoutes.create, {
          body: { id, customerId: customer.id, lines: [{ text: id, unitPrice: 12345 }] },
        }),
      );
      acknowledged.set(
        id,
        (await persist(() => client.call(documentRoutes.issue, { params }))).number,
      );
      await persist(() => client.call(deliveryRoutes.send, { params, body: { id } }));
      const payment = { id: randomUUID(), amount: 100 };
      await persist(() => client.call(documentRoutes.recordPayment, { params, body: payment }));
    }
  }
  const workers = Promise.all(clients.map(work));

  return {
    acknowledged,
    /** Stops, and checks that everything acknowledged is there exactly once. Gives the mails. */
    async finish(mail) {
      going = false;
      await workers;
      const documents = (await allDocuments(clients[0])).filter(one => !one.imported);
      expect(new Map(documents.map(one => [one.id, one.number]))).toEqual(acknowledged);
      expect(counters(documents)).toEqual(oneTo(acknowledged.size));
      expect(documents.filter(one => one.totalGross - one.owed !== 100)).toEqual([]);
      await eventually(
        async () => (await allDocuments(clients[0])).every(one => one.sentAt || one.imported),
        900,
      );
      expect(new Set(mail.to(email).map(one => one.messageId)).size).toBe(acknowledged.size);
      return mail.to(email);
    },
  };
}
