import { deliveryRoutes } from '@haler/contract/delivery';
import { documentRoutes } from '@haler/contract/documents';
import { expenseRoutes } from '@haler/contract/expenses';
import { fileRoutes } from '@haler/contract/files';
import { recurringRoutes } from '@haler/contract/recurring';
import { stockRoutes } from '@haler/contract/stock';
import { ledgerArea } from '../../apps/server/src/areas/ledger/area';
import { mileageArea } from '../../apps/server/src/areas/mileage/area';
import { ordersArea } from '../../apps/server/src/areas/orders/area';
import { overviewArea } from '../../apps/server/src/areas/overview/area';
import { payrollArea } from '../../apps/server/src/areas/payroll/area';
import { runAllRules } from '../../apps/server/src/areas/recurring/run';
import { stockArea } from '../../apps/server/src/areas/stock/area';
import { MADE_UP_ABROAD } from '../../apps/server/src/outside/registers/made-up-subjects';
import { found } from '../../apps/server/src/platform';
import type { TestServer, TestUser } from '../../apps/server/src/testing';
import { openBooks } from '../../apps/server/src/testing/books';
import { previewImport } from '../../apps/server/src/testing/importing';
import { paperPdf, tillReceipt } from '../../apps/server/src/testing/made-up-papers';
import { WRITTEN_ON } from './data-set';

async function writeDocuments({ platform }: TestServer, owner: TestUser) {
  const { draft, issue, issued, pay, on } = await openBooks(owner, { email: 'nord@example.com' });
  await owner.call(documentRoutes.saveSeries, {
    params: { type: 'quote' },
    body: { format: 'N{YYYY}-{NNN}' },
  });
  const quote = await issued({ type: 'quote' });
  const convert = (from: { id: string }, to: 'advance' | 'invoice', percent = 100) =>
    owner.call(documentRoutes.convert, { ...on(from), body: { to, percent } });
  const advance = await issue(await convert(quote, 'advance', 50));
  await pay(advance);
  const query = { type: 'paymentTax', state: 'draft' } as const;
  for (const one of (await owner.call(documentRoutes.list, { query })).items) await issue(one);
  const invoice = await issue(await convert(advance, 'invoice'));

  const own = { subject: '{number} for {customer}', text: 'Thank you for your order.' };
  await owner.call(deliveryRoutes.saveText, { body: { kind: 'document', locale: 'en', own } });
  await owner.call(deliveryRoutes.updateSettings, { body: { automaticReminders: false } });
  await owner.call(deliveryRoutes.send, { ...on(invoice), body: {} });

  const abroad = await openBooks(owner, {
    name: 'Müller & Söhne GmbH',
    dic: MADE_UP_ABROAD.german.vatNumber,
    address: { street: 'Musterstraße 8', postalCode: '01067', city: 'Dresden', country: 'DE' },
    language: 'de',
  });
  const inEuros = await abroad.issued({ currency: 'EUR' });
  await issue(await owner.call(documentRoutes.credit, { ...on(inEuros), body: {} }));

  await owner.call(recurringRoutes.create, {
    body: { templateDocId: (await draft()).id, interval: 'monthly', nextDate: WRITTEN_ON },
  });
  await runAllRules.run(platform, undefined, { isLast: true });

  const stockItemId = found((await owner.call(stockRoutes.list)).items[0]).id;
  const lines = [{ text: 'Hrnek', qty: '100', unitPrice: 20_000, stockItemId }];
  await owner.call(stockRoutes.allowShortfall, on(await draft({ lines })));
}

async function writeExpense(owner: TestUser) {
  const bytes = await paperPdf([tillReceipt({ day: '5. 1. 2027' })]);
  const file = await owner.call(fileRoutes.upload, { files: [{ name: 'receipt.pdf', bytes }] });
  await owner.call(expenseRoutes.read, { body: { fileId: file.id } });
  await owner.call(expenseRoutes.create, {
    body: {
      fileId: file.id,
      supplierName: 'Papírnictví Sojka s.r.o.',
      category: 'office',
      date: '2027-01-05',
      totalGross: 48_400,
      vatRows: [{ rate: 21, base: 40_000, vat: 8400 }],
    },
  });
}

export async function writeBooks(server: TestServer, owner: TestUser) {
  const { platform } = server;
  const world = {
    platform,
    from: '2026-01-01',
    today: WRITTEN_ON,
    owner: async () => owner.user,
    scope: () => owner.scope(),
  };
  // These parts of the demo are only a few rows each.
  for (const area of [overviewArea, mileageArea, stockArea, payrollArea, ordersArea, ledgerArea])
    await area.demo?.seed(world);

  await writeDocuments(server, owner);
  await writeExpense(owner);
  const bytes = [
    'Číslo;Datum;Odběratel;Popis;Základ;Sazba DPH;Uhrazeno',
    'F-118;2026-12-14;Vrba s.r.o.;Překlad;1000;21;ano',
  ].join('\r\n');
  await (await previewImport(owner, [{ name: 'invoices.csv', bytes }])).run();
}
