import { assistantRoutes } from '@haler/contract/assistant';
import { botRoutes } from '@haler/contract/bot';
import { channelRoutes } from '@haler/contract/channels';
import { closingRoutes } from '@haler/contract/closing';
import { memberRoutes } from '@haler/contract/members';
import { StoredDevice } from '../../apps/server/src/areas/channels/matrix/device';
import { planCommand } from '../../apps/server/src/areas/plans/plan-command';
import type { TestServer, TestUser } from '../../apps/server/src/testing';

/** People, plans and chats. It leaves mail waiting in the queue, as a real backup may. */
export async function writeAccounts(server: TestServer, owner: TestUser) {
  const { platform } = server;
  await owner.call(assistantRoutes.create, { body: { name: 'Laptop' } });
  await owner.call(botRoutes.saveSettings, { body: { notices: true } });
  await owner.call(botRoutes.send, { body: { text: 'Invoice Nord Corp 5000 for consulting' } });
  await owner.call(channelRoutes.linkMail, { body: { companyId: owner.companyId } });
  const device = await StoredDevice.takeOver(platform, '@bot:haler.test', async () => ({
    token: 'made-up-token',
    deviceId: 'MADEUP',
  }));
  await device.save(new Map([['made-up', '{}']]));

  await server.join(owner, 'accountant', { email: 'karel@example.com' });
  await owner.call(memberRoutes.invite, { body: { email: 'eva@example.com', role: 'member' } });

  const email = 'leaving@example.com';
  const leaving = await server.owner({ email, name: 'Jan Novák', uiLanguage: 'uk' });
  await planCommand.run({ platform, args: [email, 'basic'], cwd: '.', print: () => undefined });
  await leaving.call(closingRoutes.start, { body: { email } });
}
