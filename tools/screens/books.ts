import { assistantRoutes } from '@haler/contract/assistant';
import { botRoutes } from '@haler/contract/bot';
import { channelRoutes } from '@haler/contract/channels';
import { dataBoxRoutes } from '@haler/contract/data-box';
import { expenseRoutes } from '@haler/contract/expenses';
import { fileRoutes } from '@haler/contract/files';
import { memberRoutes } from '@haler/contract/members';
import { orderRoutes } from '@haler/contract/orders';
import { recurringRoutes } from '@haler/contract/recurring';
import { salesRecordRoutes } from '@haler/contract/sales-records';
import { stockRoutes } from '@haler/contract/stock';
import { addDays } from '@haler/core';
import { madeUpCertificate } from '../../apps/server/src/outside/certificates/made-up';
import {
  DEMO_ACCOUNTANT,
  DEMO_ACCOUNTS,
  found,
  seedDemo,
  type DemoKind,
} from '../../apps/server/src/platform';
import type { TestServer } from '../../apps/server/src/testing';
import { openBooks } from '../../apps/server/src/testing/books';
import { previewImport } from '../../apps/server/src/testing/importing';
import { paperPdf, tillReceipt } from '../../apps/server/src/testing/made-up-papers';

const LONG_NAME = 'Českomoravská vodohospodářská a stavební společnost Žďár nad Sázavou, s.r.o.';
const LONG_TEXT = 'Návrh, výroba a montáž výstavního stánku včetně dopravy a likvidace odpadu';

const invoicesCsv = (series: string, today: string) => ({
  name: `faktury-vydane-${series}-export-z-puvodniho-programu.csv`,
  bytes: [
    'Číslo;Datum;Odběratel;Popis;Základ;Sazba DPH;Uhrazeno',
    `${series}-118;${addDays(today, -3)};Vrba s.r.o.;Překlad;1000;21;ano`,
    `${series}-119;${addDays(today, -2)};${LONG_NAME};${LONG_TEXT};1250000;21;ne`,
    `${series}-120;někdy;Vrba s.r.o.;Korektura;800;21;ne`,
  ].join('\r\n'),
});

/** The demo books, and in Petra's company what they lack: long names, large sums, connections. */
export async function fillBooks(server: TestServer) {
  const { today } = await seedDemo(server.platform);
  const signIn = async (kind: DemoKind) =>
    (await server.user({ email: DEMO_ACCOUNTS[kind].email })).in(DEMO_ACCOUNTS[kind].companyId);
  const payer = await signIn('payer');
  const users = {
    payer,
    trader: await signIn('trader'),
    identified: await signIn('identified'),
    accountant: await server.user({ email: DEMO_ACCOUNTANT.email }),
    newcomer: await server.owner({ email: 'new@example.com' }),
    invited: await server.user({ email: 'invited@example.com' }),
    basic: await server.owner({ email: 'basic@example.com', plan: 'basic' }),
  };

  const books = await openBooks(payer, {
    name: LONG_NAME,
    email: 'fakturace.a.uctarna@ceskomoravska-vodohospodarska.example',
  });
  const lines = [{ text: LONG_TEXT, qty: '12.5', unit: 'h', unitPrice: 98_765_432 }];
  const invoice = await books.issued({ lines });
  const draft = await books.draft({ lines });
  const rule = await payer.call(recurringRoutes.create, {
    body: { templateDocId: invoice.id, interval: 'monthly', nextDate: addDays(today, 20) },
  });

  const bytes = await paperPdf([tillReceipt()]);
  const file = await payer.call(fileRoutes.upload, { files: [{ name: 'receipt.pdf', bytes }] });
  const expense = await payer.call(expenseRoutes.create, {
    body: {
      fileId: file.id,
      supplierName: LONG_NAME,
      description: LONG_TEXT,
      category: 'office',
      date: today,
      totalGross: 121_000_000,
      vatRows: [{ rate: 21, base: 100_000_000, vat: 21_000_000 }],
    },
  });

  const item = await payer.call(stockRoutes.save, { body: { name: LONG_TEXT, unit: 'ks' } });
  await payer.call(stockRoutes.move, {
    params: { itemId: item.id },
    body: { kind: 'opening', qty: '1200', cost: 148_800_000, note: LONG_NAME },
  });

  await payer.call(salesRecordRoutes.connect, {
    files: [{ name: 'till.p12', bytes: madeUpCertificate('') }],
    body: { taxpayerId: 'CZ8001010006', unitId: '11' },
  });
  await books.issued({ type: 'cashReceipt', paymentMethod: 'cash' });
  await payer.call(assistantRoutes.create, {
    body: { name: 'Notebook v kanceláři na Vinohradech' },
  });
  await payer.call(botRoutes.send, { body: { text: 'Invoice Nord Corp 5000 for consulting' } });
  await payer.call(memberRoutes.invite, {
    body: { email: users.invited.user.email, role: 'member' },
  });
  await server.join(payer, 'member', { email: 'bohuslava.novotna-prochazkova@example.com' });

  await payer.call(channelRoutes.linkMail, { body: { companyId: payer.companyId } });
  // Set after the start, so the app offers Matrix and nothing connects.
  Object.assign(server.env, {
    MATRIX_URL: 'http://localhost',
    MATRIX_USER: '@haler:haler.test',
    MATRIX_PASSWORD: 'made-up',
  });

  await payer.call(orderRoutes.connect);
  const letters = (await payer.call(dataBoxRoutes.list)).items;
  const letterId = found(letters[0]).id;
  const { version } = await payer.call(dataBoxRoutes.get, { params: { letterId } });
  // Or the tabs that open it would race to do so.
  await payer.call(dataBoxRoutes.update, {
    params: { letterId },
    body: { version, state: 'read' },
  });
  const answered = found(letters.at(-1));
  await payer.call(dataBoxRoutes.draftReply, {
    params: { letterId: answered.id },
    body: { notesEn: 'I need 14 more days. The post box is fixed.' },
  });

  const imported = await (await previewImport(payer, [invoicesCsv('F', today)])).run();
  const preview = await previewImport(payer, [invoicesCsv('G', today)]);
  return {
    users,
    today,
    invoice,
    draft,
    rule,
    expense,
    file,
    item,
    answered,
    imported,
    preview,
    customer: books.customer,
  };
}

export type Books = Awaited<ReturnType<typeof fillBooks>>;
