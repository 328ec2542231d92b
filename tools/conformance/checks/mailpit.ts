// A sent document arrives whole at a mail server that is not ours.
import assert from 'node:assert/strict';
import { deliveryRoutes } from '@haler/contract/delivery';
import { documentRoutes } from '@haler/contract/documents';
import { startTestServer } from '../../../apps/server/src/testing';
import { openBooks } from '../../../apps/server/src/testing/books';
import { freePort } from '../../programs';
import { startProgram } from '../start-program';

interface Received {
  To: { Address: string }[];
  Subject: string;
  Text: string;
  Attachments: { PartID: string; ContentType: string }[];
}

export default async () => {
  const [smtp, http] = [`127.0.0.1:${await freePort()}`, `127.0.0.1:${await freePort()}`];
  const get = (path: string) => fetch(`http://${http}/api/v1/${path}`);
  const flags = [
    '--smtp',
    smtp,
    '--listen',
    http,
    '--disable-version-check',
    '--smtp-disable-rdns',
  ];
  const halt = await startProgram('mailpit', flags, {
    stdio: 'ignore',
    ready: async () => (await get('messages')).ok,
  });
  const server = await startTestServer({ SMTP_URL: `smtp://${smtp}` });
  try {
    const owner = await server.owner();
    const books = await openBooks(owner, { email: 'ucetni@example.com' });
    const { id: documentId, number } = await books.issued();
    await owner.call(deliveryRoutes.send, { params: { documentId }, body: {} });
    await server.platform.jobs.drain();

    assert.equal(((await (await get('messages')).json()) as { total: number }).total, 1);
    const mail = (await (await get('message/latest')).json()) as Received;
    assert.deepEqual(
      mail.To.map(to => to.Address),
      ['ucetni@example.com'],
    );
    assert(number && mail.Subject.includes(number));
    assert.match(mail.Text, /Ateliér Vážka/);
    const part = mail.Attachments.find(one => one.ContentType === 'application/pdf');
    assert.deepEqual(
      Buffer.from(await (await get(`message/latest/part/${part?.PartID}`)).arrayBuffer()),
      await owner.call(documentRoutes.pdf, { params: { documentId } }),
    );
  } finally {
    await server.close();
    await halt();
  }
};
