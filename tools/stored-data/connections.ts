import { bankRoutes } from '@haler/contract/bank';
import { cardRoutes } from '@haler/contract/cards';
import { orderRoutes } from '@haler/contract/orders';
import { registerRoutes } from '@haler/contract/register';
import { salesRecordRoutes } from '@haler/contract/sales-records';
import { takeMail } from '../../apps/server/src/areas/mailbox';
import { seedRegister } from '../../apps/server/src/areas/register/demo';
import { fio } from '../../apps/server/src/outside/banks';
import { csobGateway } from '../../apps/server/src/outside/csob-gateway';
import { madeUpCertificate } from '../../apps/server/src/outside/certificates/made-up';
import { MADE_UP } from '../../apps/server/src/outside/registers/made-up-subjects';
import { found } from '../../apps/server/src/platform';
import type { TestServer, TestUser } from '../../apps/server/src/testing';
import { openBooks } from '../../apps/server/src/testing/books';
import { composeMail } from '../../apps/server/src/testing/made-up-mail';
import { WRITTEN_ON } from './data-set';

async function connectBank(server: TestServer, owner: TestUser, symbol: string) {
  const { id, iban } = found((await owner.call(bankRoutes.accounts)).items[0]);
  const { ledger } = (await server.standIn(fio)).system;
  const token = 'made-up-token';
  ledger.open(token, { iban, currency: 'CZK' });
  ledger.book(token, { date: WRITTEN_ON, amount: 500_000, symbol, payer: 'Kavárna' });
  await owner.call(bankRoutes.connect, { params: { accountId: id }, body: { bank: 'fio', token } });
  await owner.call(bankRoutes.revolutCertificate);

  const { address } = await owner.call(bankRoutes.forwarding);
  const mail = { from: 'bank@example.com', to: found(address), subject: 'Code', text: '4821' };
  await takeMail(server.platform, await composeMail(mail));
}

/** The bank, the card gateway, the till, the shop and the registers, each on its stand-in. */
export async function writeConnections(server: TestServer, owner: TestUser) {
  const books = await openBooks(owner, { name: 'Kavárna Na Rohu' });
  const invoice = await books.issued({ variableSymbol: '7' });
  await connectBank(server, owner, '7');

  const keys = (await server.standIn(csobGateway)).system.addMerchant();
  await owner.call(cardRoutes.save, { body: keys });
  await fetch(`${server.url}/i/${invoice.publicToken}/card`, {
    method: 'POST',
    body: new URLSearchParams(),
    redirect: 'manual',
  });

  await owner.call(salesRecordRoutes.connect, {
    files: [{ name: 'till.p12', bytes: madeUpCertificate('') }],
    body: { taxpayerId: 'CZ8001010006', unitId: '11' },
  });
  const lines = [{ text: 'Konzultace', unitPrice: 50_000 }];
  await books.issued({ type: 'cashReceipt', paymentMethod: 'cash', lines });
  await owner.call(orderRoutes.connect);

  await owner.call(registerRoutes.saveCustomer, { body: { number: MADE_UP.studio.ico } });
  await server.platform.jobs.drain();
  await seedRegister(server);
}
