// The bot by e-mail, through a real IMAP server.
import assert from 'node:assert/strict';
import { channelRoutes } from '@haler/contract/channels';
import { documentRoutes } from '@haler/contract/documents';
import { expenseRoutes } from '@haler/contract/expenses';
import { startTestServer } from '../../../apps/server/src/testing';
import { openBooks } from '../../../apps/server/src/testing/books';
import { composeMail, replyTo, type Letter } from '../../../apps/server/src/testing/made-up-mail';
import { paperPhoto, tillReceipt } from '../../../apps/server/src/testing/made-up-papers';
import { eventually } from '../../programs';
import { startDovecot } from '../dovecot';

export default async () => {
  const dovecot = await startDovecot();
  const server = await startTestServer(dovecot.env);
  try {
    const from = 'jana@example.com';
    const owner = await server.owner({ email: from });
    await openBooks(owner);
    const body = { companyId: owner.companyId };
    const { address: to } = await owner.call(channelRoutes.linkMail, { body });
    let sent = 0;
    async function write(letter: Letter, signedBy = 'example.com') {
      const before = server.mail.received.length;
      await dovecot.deliver(await composeMail({ from, to, ...letter }), { to, signedBy });
      sent++;
      await eventually(async () => (await dovecot.count('Handled')) === sent);
      await server.platform.jobs.drain();
      return server.mail.received[before];
    }

    const summary = await write({ subject: 'Invoice Nord Corp 5000 for consulting' });
    assert(summary);
    assert.match(summary.text ?? '', /5,000/);
    assert.equal(await write(replyTo(summary, 'Yes'), 'elsewhere.example'), undefined);
    const answer = await write(replyTo(summary, 'Yes'));
    const [invoice] = (await owner.call(documentRoutes.list)).items;
    assert(invoice?.number);
    const pdf = await owner.call(documentRoutes.pdf, { params: { documentId: invoice.id } });
    assert.deepEqual(answer?.attachments[0]?.content, pdf);

    const attachments = [{ filename: 'receipt.jpg', content: await paperPhoto(tillReceipt()) }];
    const read = await write({ subject: 'Fwd: Your receipt', text: 'Yes', attachments });
    assert(read);
    assert.match(read.text ?? '', /Sojka/);
    assert.deepEqual((await owner.call(expenseRoutes.list)).items, []);
    await write(replyTo(read, '1'));
    assert.equal((await owner.call(expenseRoutes.list)).items.length, 1);
  } finally {
    await server.close();
    await dovecot.stop();
  }
};
