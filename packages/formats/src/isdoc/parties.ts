import type { FrozenDocument, Party } from '@haler/core/documents';
import { countryName } from '../invoice-wording';
import { tag } from '../xml';

const HOUSE_NUMBER = /^(.*\S)\s+(\d[\w/]*)$/;

function party(
  { name, address, ico, dic, email }: Party,
  registerNote: string | null = null,
  phone: string | null = null,
) {
  const [, street = address.street, building = ''] = HOUSE_NUMBER.exec(address.street) ?? [];
  return tag('Party', [
    tag('PartyIdentification', [tag('ID', ico ?? '')]),
    tag('PartyName', [tag('Name', name)]),
    tag('PostalAddress', [
      tag('StreetName', street),
      tag('BuildingNumber', building),
      tag('CityName', address.city),
      tag('PostalZone', address.postalCode),
      tag('Country', [
        tag('IdentificationCode', address.country),
        tag('Name', countryName(address.country, 'cs')),
      ]),
    ]),
    dic ? tag('PartyTaxScheme', [tag('CompanyID', dic), tag('TaxScheme', 'VAT')]) : null,
    registerNote ? tag('RegisterIdentification', [tag('Preformatted', registerNote)]) : null,
    phone || email ? tag('Contact', [tag('Telephone', phone), tag('ElectronicMail', email)]) : null,
  ]);
}

export function parties({ id, seller, customer, treatment }: FrozenDocument) {
  const dic = treatment === 'nonPayer' ? null : seller.dic;
  return [
    tag('AccountingSupplierParty', [party({ ...seller, dic }, seller.registerNote, seller.phone)]),
    customer
      ? tag('AccountingCustomerParty', [party(customer)])
      : tag('AnonymousCustomerParty', [tag('ID', id), tag('IDScheme', 'urn:uuid')]),
  ];
}
