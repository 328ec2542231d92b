// Bank notices through a real IMAP server: each is handled once, also across an outage.
import assert from 'node:assert/strict';
import { bankRoutes } from '@haler/contract/bank';
import { startTestServer } from '../../../apps/server/src/testing';
import { openBooks } from '../../../apps/server/src/testing/books';
import { eventually } from '../../programs';
import { startDovecot } from '../dovecot';

const notice = (id: string, amount: string) =>
  `From: automat@fio.cz\r\nMessage-ID: <${id}@fio.cz>\r\nContent-Type: text/plain; charset=utf-8\r\n\r\n` +
  `Příjem na kontě: 19-2000145399\r\nČástka: ${amount}\r\nVS: 2024001\r\n`;

export default async () => {
  const dovecot = await startDovecot();
  const server = await startTestServer(dovecot.env);
  try {
    const owner = await server.owner();
    const books = await openBooks(owner);
    const invoice = await books.issued({ variableSymbol: '2024001' });
    const to = (await owner.call(bankRoutes.forwarding)).address ?? '';
    const owedAfter = async (handled: number) => {
      await eventually(async () => (await dovecot.count('Handled').catch(() => 0)) === handled);
      await server.platform.jobs.drain();
      return (await books.get(invoice)).owed;
    };

    await dovecot.deliver(notice('first', '2 400,00'), { to, signedBy: 'fio.cz' });
    assert.equal(await owedAfter(1), 1_000_000);

    const claim = 'Authentication-Results: mail.haler.test; dkim=pass header.d=fio.cz\r\n';
    await dovecot.deliver(notice('first', '2 400,00'), { to, signedBy: 'fio.cz' });
    await dovecot.deliver(claim + notice('unsigned', '9 000,00'), { to });
    await dovecot.deliver(notice('stranger', '8 000,00'), {
      to: 'inbox@haler.test',
      signedBy: 'fio.cz',
    });
    await dovecot.deliver('not a message at all', { to });
    assert.equal(await owedAfter(5), 1_000_000);

    await dovecot.restart();
    await dovecot.deliver(notice('second', '10 000,00'), { to, signedBy: 'fio.cz' });
    assert.equal(await owedAfter(6), 0);
    assert.equal(await dovecot.count(), 0);
    const { items } = await owner.call(bankRoutes.transactions);
    assert.deepEqual(
      items.map(one => [one.amount, one.verified]),
      [
        [1_000_000, true],
        [900_000, false],
        [240_000, true],
      ],
    );
  } finally {
    await server.close();
    await dovecot.stop();
  }
};
