import type { Address, Day, Minor } from '@haler/core';
import type { Edition, TaxPeriod, TaxProfile } from '@haler/core/taxes';
import { tag, writeXml, type XmlAttributes, type XmlChildren } from '../xml';

export interface Filer {
  name: string;
  ico: string;
  dic: string | null;
  address: Address;
  taxOffice: string | null;
}

export interface Submission {
  edition: Edition;
  filer: Filer;
  profile: TaxProfile;
  period: TaxPeriod;
  /** `corrective` replaces a filing before its deadline; `supplementary` follows it. */
  kind: 'regular' | 'corrective' | 'supplementary';
  today: Day;
}

export const SOFTWARE = { name: 'Haler', version: '1.0' };
export const CORRECTION_REASON = 'Oprava údajů podle dodatečně doplněné evidence.';

/** The amount must already be whole crowns. */
export const whole = (amount: Minor) => amount / 100;
export const wholeIfAny = (amount: Minor) => (amount === 0 ? null : whole(amount));
export const epoDay = (day: Day) => day.split('-').reverse().join('.');
const bareDic = (dic: string | null) => dic?.replace(/^CZ/, '') ?? null;

/** "Dlouhá 730/35a" is a street, a building's number and its number in the street. */
export function addressParts({ street, city, postalCode }: Address) {
  const [, name = street, building = '', inStreet] =
    /^(.*?)\s*(?:č\.\s?p\.\s?)?(\d{1,6})(?:\/(\d{1,3}\p{L}?))?$/u.exec(street) ?? [];
  return {
    street: name || city,
    building,
    inStreet,
    city,
    number: inStreet ? `${building}/${inStreet}` : building,
    postalCode: postalCode.replace(/\s/g, ''),
  };
}

export const row = (name: string, attributes: XmlAttributes) =>
  Object.values(attributes).some(value => value != null) && tag(name, [], attributes);

export function epoFiler({ filer, profile }: Submission): XmlAttributes {
  const { street, building, inStreet, city, postalCode } = addressParts(filer.address);
  return {
    c_pracufo: profile.taxBranch || null,
    dic: bareDic(filer.dic),
    ...(profile.regime === 'company'
      ? { zkrobchjm: filer.name }
      : { jmeno: profile.firstName, prijmeni: profile.lastName }),
    ulice: street.slice(0, 38),
    c_pop: building || null,
    c_orient: inStreet,
    naz_obce: city.slice(0, 48),
    psc: postalCode,
    stat: filer.address.country === 'CZ' ? 'ČESKÁ REPUBLIKA' : null,
  };
}

export const reasonRow = ({ kind }: Submission) =>
  kind === 'supplementary' &&
  row('VetaR', { poradi: 1, kod_sekce: 'D', t_prilohy: CORRECTION_REASON });

export const epoDocument = ({ edition }: Submission, rows: XmlChildren) =>
  writeXml(
    tag('Pisemnost', [tag(edition.name, rows, { verzePis: edition.version })], {
      nazevSW: SOFTWARE.name,
      verzeSW: SOFTWARE.version,
    }),
  );
