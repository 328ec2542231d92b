import { defineOutside } from '../../platform';

export * from './client';

export const eet = defineOutside({
  name: 'the sales records system',
  setting: 'EET_URL',
  defaultUrl: 'https://trzbyeet.gov.cz/eet/services/EETServiceSOAP/v4',
  standIn: async ({ clock }) => (await import('./stand-in')).createEetStandIn(clock),
});
