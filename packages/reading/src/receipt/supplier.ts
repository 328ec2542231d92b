import { hasValidIcoCheckDigit, vatNumberCountry } from '@haler/core';
import { findHeadings, roleOf } from './blocks';
import { findIcos, findVatNumbers, isSameNumber, type Identifier } from './identifiers';
import { phraseMatcher } from './phrases';
import { bothEnds, CERTAIN, highest, type Finding, type Sheet } from './sheet';
import { findSupplierName } from './supplier-name';
import type { Buyer } from './types';

export interface Supplier {
  name: Finding<string> | null;
  ico: Finding<string> | null;
  dic: Finding<string> | null;
  country: string | null;
  /** The paper names the user's own company as the supplier. */
  isBuyer: boolean;
}

const COUNTRIES = Object.entries({
  US: 'united states, USA',
  GB: 'united kingdom, england',
  CH: 'switzerland, schweiz',
  IE: 'ireland',
  DE: 'germany, deutschland, St.-Nr, steuernummer',
  AT: 'austria, österreich',
  SK: 'slovakia, slovensko, slovenská republika',
  NL: 'netherlands',
  CA: 'canada',
  AU: 'australia',
  SG: 'singapore',
  UA: 'ukraine',
}).map(([code, names]) => ({ code, matcher: phraseMatcher(names) }));
const AMERICAN_ADDRESS = /, [A-Z]{2} \d{5}\b/;

function countryOf(sheet: Sheet, ico: Identifier | undefined, dic: Identifier | undefined) {
  // A number that starts with EU belongs to a seller from outside it, in the one-stop shop.
  if (dic && !dic.value.startsWith('EU')) return vatNumberCountry(dic.value).replace('XI', 'GB');
  const short = sheet.cells.filter(cell => cell.plain.length < 60);
  const named = COUNTRIES.find(({ matcher }) => short.some(cell => matcher.test(cell.plain)))?.code;
  // Other countries' company numbers have eight digits too, but seldom this check digit.
  if (ico && !dic && (hasValidIcoCheckDigit(ico.value) || !named))
    return named === 'SK' ? named : 'CZ';
  const american = dic !== undefined || sheet.cells.some(cell => AMERICAN_ADDRESS.test(cell.text));
  return named ?? (american ? 'US' : null);
}

/** A company's DIČ is CZ and its IČO. A person's or a VAT group's is longer. */
const icoInside = (dic: Identifier | undefined) =>
  dic?.value.startsWith('CZ') && hasValidIcoCheckDigit(dic.value.slice(2))
    ? dic.value.slice(2)
    : null;

function judgeIco(
  sheet: Sheet,
  ico: Identifier | undefined,
  implied: string | null,
): Finding<string> | null {
  const valid = ico !== undefined && hasValidIcoCheckDigit(ico.value);
  if (!ico || (!valid && !sheet.exact && implied))
    return implied ? { value: implied, sure: false } : null;
  const wellRead = implied === null ? ico.cell.certainty >= CERTAIN : implied === ico.value;
  return { value: ico.value, sure: valid && wellRead };
}

function judgeDic(
  sheet: Sheet,
  { value, cell }: Identifier,
  ico: Identifier | undefined,
): Finding<string> {
  const shouldMatch = ico !== undefined && /^CZ\d{8}$/.test(value);
  return {
    value,
    sure: shouldMatch ? value === `CZ${ico.value}` : sheet.exact || cell.certainty > 0.95,
  };
}

export function findSupplier(sheet: Sheet, buyer: Buyer): Supplier {
  const headings = findHeadings(sheet);
  const role = (one: Identifier) => roleOf(headings, one.cell);
  const headed = (one: Identifier) => Number(role(one) === 'supplier');
  const isOwn = ({ value }: Identifier) =>
    [buyer.ico, buyer.dic].some(own => own && isSameNumber(value, own));
  const [allIcos, allVatNumbers] = [
    bothEnds(findIcos(sheet), 40),
    bothEnds(findVatNumbers(sheet), 40),
  ];
  const own = [...allIcos, ...allVatNumbers].filter(isOwn);
  // Once the buyer's own number is found, any other belongs to somebody else, wherever it stands.
  const isOthers = (one: Identifier) => !isOwn(one) && (own.length > 0 || role(one) !== 'buyer');
  const [icos, vatNumbers] = [allIcos.filter(isOthers), allVatNumbers.filter(isOthers)];

  const ico = highest(
    icos,
    one =>
      4 * headed(one) +
      2 * Number(hasValidIcoCheckDigit(one.value)) +
      Number(vatNumbers.some(dic => icoInside(dic) === one.value)),
  );
  const dic = highest(
    vatNumbers,
    one =>
      4 * Number(one.value === `CZ${ico?.value}`) +
      2 * headed(one) +
      // With no IČO on the paper, a Czech number beside a foreign one is the buyer's.
      Number(one.value.startsWith('CZ') === (ico !== undefined)),
  );
  const country = countryOf(sheet, ico, dic);
  const isBuyer = own.some(headed) && icos.some(one => role(one) === 'buyer');
  const rivalled =
    ico !== undefined &&
    icos.some(
      one =>
        one.value !== ico.value && hasValidIcoCheckDigit(one.value) && headed(one) >= headed(ico),
    );
  const judged = country === 'CZ' || country === 'SK' ? judgeIco(sheet, ico, icoInside(dic)) : null;

  return {
    name: findSupplierName(sheet, {
      headings,
      supplierNumber: (ico ?? dic)?.cell,
      supplierIsCzech: country === 'CZ',
      buyerNumbers: own.map(one => one.cell),
      buyerName: buyer.name,
    }),
    ico: judged && { ...judged, sure: judged.sure && !rivalled && !isBuyer },
    dic: dic ? judgeDic(sheet, dic, ico) : null,
    country,
    isBuyer,
  };
}
