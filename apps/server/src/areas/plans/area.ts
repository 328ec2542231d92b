import { planRoutes } from '@haler/contract/plans';
import { handle, type Area } from '../../platform';
import { describeOwnPlan, describeUsage } from './describe-plan';
import { mailLapse, planTodos } from './lapse';
import { redeemReceipt } from './purchases';
import { storeSettings } from './settings';
import {
  checkAllSubscriptions,
  checkSubscription,
  settleEndedPlans,
  storeNotices,
} from './store-checks';

export const plansArea: Area = {
  handlers: [
    handle(planRoutes.usage, ({ scope }) => describeUsage(scope)),
    handle(planRoutes.own, ({ platform, user }) => describeOwnPlan(platform, user.id)),
    handle(planRoutes.redeem, async ({ platform, user, body }) => {
      await redeemReceipt(platform, user, body);
      return describeOwnPlan(platform, user.id);
    }),
  ],
  pages: storeNotices,
  jobs: [checkSubscription, checkAllSubscriptions, settleEndedPlans, mailLapse],
  todos: planTodos,
  settings: [storeSettings],
};
