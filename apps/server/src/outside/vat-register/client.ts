import { tag, writeSoap } from '@haler/formats/xml';
import { defineOutside, type Endpoint } from '../../platform';
import { exchange } from '../registers/exchange';
import { readVatAnswer } from './answers';
import { NAMESPACE, SOAP_ACTION } from './soap';
import { VatRegisterStandIn } from './stand-in';

export const VAT_REGISTER = defineOutside({
  name: 'VAT register',
  setting: 'VAT_REGISTER_URL',
  defaultUrl: 'https://mojedane.gov.cz/dpr/axis2/services/rozhraniCRPDPH.rozhraniCRPDPHSOAP',
  standIn: () => new VatRegisterStandIn(),
});

export const VAT_REGISTER_BATCH = 100;

export function getVatEntries(register: Endpoint, dics: readonly string[]) {
  // With its `CZ` a number is simply not found.
  const numbers = dics.map(dic => tag('dic', dic.replace(/^CZ/, '')));
  const body = writeSoap(
    tag('StatusNespolehlivySubjektRozsirenyV2Request', numbers, { xmlns: NAMESPACE }),
  );
  const headers = { 'content-type': 'text/xml; charset=utf-8', soapaction: SOAP_ACTION };
  return exchange(register, ['', { method: 'POST', headers, body }], readVatAnswer);
}
