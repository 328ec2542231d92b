import { rateRoutes } from '@haler/contract/rates';
import { defineJob, handle, type Area } from '../../platform';
import { getRate } from './index';

// So that an outage of ČNB later on does not hold up an invoice.
const fetchToday = defineJob({
  name: 'fetch-rates',
  schedule: { dailyAtHour: 15 },
  run: platform => getRate(platform, 'EUR', platform.clock.today()),
});

export const ratesArea: Area = {
  handlers: [
    handle(rateRoutes.get, async ({ platform, user, query }) => {
      await platform.limits.enforce({ key: `rates:${user.id}`, max: 120, seconds: 60 });
      return { rate: await getRate(platform, query.currency, query.date) };
    }),
  ],
  jobs: [fetchToday],
};
