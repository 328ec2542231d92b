import { day, email } from '@haler/contract';
import { PLANS, addDays } from '@haler/core';
import { and, eq } from 'drizzle-orm';
import * as z from 'zod';
import { OperatorError, UsageError, ensureUser, pragueInstant, type Command } from '../../platform';
import { describeOwnPlan } from './describe-plan';
import { settlePlan } from './settle-plan';
import { subscriptions } from './tables';

const argumentList = z.tuple([email, z.enum([...PLANS, 'default']).optional(), day.optional()]);

export const planCommand: Command = {
  async run({ platform, args, print }) {
    const { data } = argumentList.safeParse(args);
    if (!data) throw new UsageError();
    const [address, plan, lastDay] = data;
    if (lastDay && lastDay < platform.clock.today())
      throw new OperatorError(`${lastDay} has passed.`);
    const { id: userId } = await ensureUser(platform, { email: address });
    if (plan) {
      await platform.db.unrestricted(async tx => {
        const source = 'operator';
        await tx
          .delete(subscriptions)
          .where(and(eq(subscriptions.source, source), eq(subscriptions.userId, userId)));
        const endsAt = lastDay ? pragueInstant(addDays(lastDay, 1), '00:00') : null;
        if (plan !== 'default')
          await tx
            .insert(subscriptions)
            .values({ source, reference: userId, userId, plan, endsAt });
        await settlePlan(platform, userId);
      });
    }
    const { plan: current, subscription } = await describeOwnPlan(platform, userId);
    const until = subscription?.endsAt ? `, until ${subscription.endsAt}` : '';
    print(`${address}: ${current}${subscription ? ` (${subscription.source}${until})` : ''}`);
  },
};
