import { dataBoxRoutes } from '@haler/contract/data-box';
import { expenseRoutes } from '@haler/contract/expenses';
import { ledgerRoutes } from '@haler/contract/ledger';
import { taxRoutes } from '@haler/contract/taxes';
import { asMessage, madeUpLetters } from '../../apps/server/src/areas/data-box/made-up-letters';
import { isds } from '../../apps/server/src/outside/isds';
import { madeUpCertificate } from '../../apps/server/src/outside/certificates/made-up';
import { found } from '../../apps/server/src/platform';
import type { TestServer, TestUser } from '../../apps/server/src/testing';

async function answerLetter(server: TestServer, owner: TestUser) {
  const { connection } = await owner.call(dataBoxRoutes.connect, {
    files: [{ name: 'box.p12', bytes: madeUpCertificate('') }],
    body: { understandsDelivery: 'true' },
  });
  const message = await asMessage(madeUpLetters('2027-01-05').request);
  (await server.standIn(isds)).system.post({ ...message, recipientBox: found(connection).boxId });
  await owner.call(dataBoxRoutes.fetch);
  await server.platform.jobs.drain();

  const reply = await owner.call(dataBoxRoutes.draftReply, {
    params: { letterId: found((await owner.call(dataBoxRoutes.list)).items[0]).id },
    body: { notesEn: 'The post box is fixed.' },
  });
  const params = { replyId: reply.id };
  const draftCs = reply.draftCs.replace(/\[\[.*\]\]/g, 'Poštovní schránka je opravena.');
  await owner.call(dataBoxRoutes.updateReply, {
    params,
    body: { version: 1, draftCs, attachmentIds: [] },
  });
  await owner.call(dataBoxRoutes.sendReply, { params, body: { version: 2 } });
}

/** A letter with its reply, the accounts, and a filed return. */
export async function writeOffice(server: TestServer, owner: TestUser) {
  await answerLetter(server, owner);
  await owner.call(ledgerRoutes.saveAccount, {
    body: { code: '518100', czechName: 'Nájem', name: 'Rent' },
  });
  // Reading the books posts what is not in them yet.
  await owner.call(ledgerRoutes.trialBalance);
  // This one waits in the books' queue.
  await owner.call(expenseRoutes.create, { body: { date: '2027-01-06', totalGross: 9900 } });
  await owner.call(taxRoutes.saveProfile, {
    body: { year: 2026, version: null, profile: { regime: 'company', activityCode: '731100' } },
  });
  await owner.call(taxRoutes.mark, { body: { kind: 'vatReturn', period: '2026-11', done: true } });
  const query = { form: 'vatReturn', period: '2026-12' } as const;
  const { fingerprint } = await owner.call(taxRoutes.form, { query });
  await owner.call(taxRoutes.file, { body: { ...query, fingerprint } });
  await server.platform.jobs.drain();
}
