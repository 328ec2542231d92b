import { defineOutside } from '../../platform';
import { createCnbStandIn } from './stand-in';

export * from './client';

export const cnb = defineOutside({
  name: 'ČNB',
  setting: 'CNB_URL',
  defaultUrl: 'https://api.cnb.cz/cnbapi',
  standIn: createCnbStandIn,
});
