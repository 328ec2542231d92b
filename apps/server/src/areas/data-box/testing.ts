import { dataBoxRoutes } from '@haler/contract/data-box';
import { addDays } from '@haler/core';
import { isds } from '../../outside/isds';
import { madeUpCertificate } from '../../outside/certificates/made-up';
import { found } from '../../platform';
import type { TestServer } from '../../testing';
import { asMessage, madeUpLetters } from './made-up-letters';

/** A new company whose box is connected to the stand-in. */
export async function connectedOwner(server: TestServer) {
  const owner = await server.owner();
  const { connection } = await owner.call(dataBoxRoutes.connect, {
    files: [{ name: 'box.p12', bytes: madeUpCertificate('heslo') }],
    body: { passphrase: 'heslo', understandsDelivery: 'true' },
  });
  const { system } = await server.standIn(isds);
  const { boxId } = found(connection);

  async function post(
    name: keyof ReturnType<typeof madeUpLetters>,
    changes: Partial<Parameters<typeof system.post>[0]> = {},
  ) {
    const letter = madeUpLetters(addDays(server.clock.today(), -1))[name];
    return system.post({ ...(await asMessage(letter)), recipientBox: boxId, ...changes });
  }

  /** Fetches the inbox, and gives its newest letter once that has been read. */
  async function fetch() {
    await owner.call(dataBoxRoutes.fetch);
    await server.platform.jobs.drain();
    const { items } = await owner.call(dataBoxRoutes.list);
    return owner.call(dataBoxRoutes.get, { params: { letterId: found(items[0]).id } });
  }
  return { owner, boxId, system, post, fetch };
}
