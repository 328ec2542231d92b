import { defineOutside, type Endpoint } from '../../platform';
import { JSON_HEADERS, exchange } from '../registers/exchange';
import { REQUESTER_REFUSED, readViesAnswer } from './answers';
import { ViesStandIn } from './stand-in';

export const VIES = defineOutside({
  name: 'VIES',
  setting: 'VIES_URL',
  defaultUrl: 'https://ec.europa.eu/taxation_customs/vies/rest-api',
  standIn: ({ clock }) => new ViesStandIn(() => clock.now()),
});

/** Both numbers carry the prefix that VIES uses. Only a named requester gets a consultation number. */
export async function checkVatNumber(vies: Endpoint, vatNumber: string, requester?: string | null) {
  const check = (asker?: string | null) => {
    const body = JSON.stringify({
      countryCode: vatNumber.slice(0, 2),
      vatNumber: vatNumber.slice(2),
      requesterMemberStateCode: asker?.slice(0, 2),
      requesterNumber: asker?.slice(2),
    });
    return exchange(
      vies,
      ['/check-vat-number', { method: 'POST', headers: JSON_HEADERS, body }],
      reply => readViesAnswer(reply, vatNumber),
    );
  };
  const answer = await check(requester);
  return requester && answer.outcome === 'unknown' && answer.reason === REQUESTER_REFUSED
    ? check()
    : answer;
}
