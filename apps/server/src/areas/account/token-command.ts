import { email } from '@haler/contract';
import { UsageError, createSession, ensureUser, type Command } from '../../platform';

export const tokenCommand: Command = {
  async run({ platform, args, print }) {
    const address = email.safeParse(args[0]);
    if (!address.success) throw new UsageError();
    const user = await ensureUser(platform, { email: address.data });
    print(await createSession(platform, user.id, 'haler token'));
  },
};
