import { foldedWords, hasValidIcoCheckDigit, vatNumberCountry } from '@haler/core';
import { findIcos, findVatNumbers, isSameNumber, type Identifier } from './identifiers';
import { matcherOf, phraseMatcher, says } from './phrases';
import { CERTAIN, highest, type Cell, type Finding, type Sheet } from './sheet';
import type { Buyer } from './types';

export interface Supplier {
  name: Finding<string> | null;
  ico: Finding<string> | null;
  dic: Finding<string> | null;
  country: string | null;
  /** The paper names the user's own company as the supplier. */
  isBuyer: boolean;
}

type Role = 'supplier' | 'buyer';

const LEGAL_FORM =
  /(?<=[a-z\d.].*[ ,])(?:(?:spol[., ]{1,2})?s[. ]{1,2}r[., ]{1,2}[o0]\b\.?|a\. ?s\b\.?|k\. ?s\.|v\. ?o\. ?s\.?|z\. ?[su]\.|o\. ?p\. ?s\.|s\. ?p\.|akciova spolecnost|druzstvo|gmbh(?: & co\.? kg)?|sp\. z o\. ?o\.|b\.v\.|s\.a\.(?:r\.l\.)?|e\.k\.|(?:ltd|inc|corp)\b\.?|(?:limited|llc|plc|pbc|ag|ohg|kft|sarl|uab)(?=$|[,.] ?| [-·|]))/;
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
const BLOCK_ROWS = 9;

/** A heading such as "Odběratel:" starts its cell; the word inside a sentence is none. */
function headingOf(cell: Cell): { role: Role; rest: string } | undefined {
  for (const role of ['supplier', 'buyer'] as const) {
    const match = matcherOf(role).exec(cell.plain);
    const rest = cell.text.slice(match?.[0].length);
    if (match?.index === 0 && /^\s*($|[:/(-])/.test(rest))
      return { role, rest: rest.replace(/^[^:]*:?\s*/, '') };
  }
  return undefined;
}

/** How far `cell` stands below `top` in one block of text; infinite if it is in another. */
function distanceBelow(top: Cell, cell: Cell): number {
  const rows = cell.row.index - top.row.index;
  const indent = cell.left - top.left;
  const centred = Math.abs(cell.left + cell.right - top.left - top.right) < 0.15;
  const inColumn = centred || (indent > -0.2 && indent < 0.36);
  return rows >= 0 && rows <= BLOCK_ROWS && inColumn
    ? rows + 10 * Math.min(Math.abs(indent), 0.3)
    : Infinity;
}

function nearestAbove(tops: readonly Cell[], cell: Cell): Cell | undefined {
  const nearest = highest(tops, top => -distanceBelow(top, cell));
  return nearest && distanceBelow(nearest, cell) < Infinity ? nearest : undefined;
}

function nameIn(cell: Cell): string | null {
  const form = LEGAL_FORM.exec(cell.plain);
  if (!form) return null;
  const name =
    cell.text
      .slice(0, form.index + form[0].length)
      .split(/: ?| [·|] /)
      .at(-1) ?? '';
  return name.length > form[0].length + 1 && name.length < 80
    ? name.replace(/([rR]\. ?)0/, '$1o').trim()
    : null;
}

const looksLikeName = ({ plain }: Cell) =>
  /^[^\d:]*[a-z]{3}[^\d:]*$/.test(plain) &&
  !says(plain, 'documentName', 'total', 'supplier', 'buyer');

export function findSupplier(sheet: Sheet, buyer: Buyer): Supplier {
  const headings = sheet.cells.filter(headingOf);
  const roleOf = (cell: Cell) => {
    const heading = nearestAbove(headings, cell);
    return heading && headingOf(heading)?.role;
  };
  const isOwn = ({ value }: Identifier) =>
    [buyer.ico, buyer.dic].some(own => own && isSameNumber(value, own));
  const [icos, vatNumbers] = [findIcos(sheet), findVatNumbers(sheet)];
  const own = [...icos, ...vatNumbers].filter(isOwn);
  // Once the buyer's own number is found, any other belongs to somebody else, wherever it stands.
  const isOthers = (one: Identifier) =>
    !isOwn(one) && (own.length > 0 || roleOf(one.cell) !== 'buyer');
  const [otherIcos, otherVatNumbers] = [icos.filter(isOthers), vatNumbers.filter(isOthers)];
  const inVatNumber = (ico: string) => otherVatNumbers.some(one => one.value === `CZ${ico}`);
  const headed = (one: Identifier) => Number(roleOf(one.cell) === 'supplier');

  const printedIco = highest(
    otherIcos,
    one =>
      4 * headed(one) +
      2 * Number(hasValidIcoCheckDigit(one.value)) +
      Number(inVatNumber(one.value)),
  );
  const dic = highest(
    otherVatNumbers,
    one =>
      4 * Number(one.value === `CZ${printedIco?.value}`) +
      2 * headed(one) +
      // A foreign seller may print the Czech number of its buyer, but never the other way round.
      Number(one.value.startsWith('CZ') === (printedIco !== undefined)),
  );
  const impliedIco =
    dic?.value.startsWith('CZ') && hasValidIcoCheckDigit(dic.value.slice(2))
      ? dic.value.slice(2)
      : null;
  const isBuyer = own.some(headed) && otherIcos.some(one => roleOf(one.cell) === 'buyer');

  function chooseIco(): Finding<string> | null {
    const valid = printedIco !== undefined && hasValidIcoCheckDigit(printedIco.value);
    if (!printedIco || (!valid && !sheet.exact && impliedIco))
      return impliedIco ? { value: impliedIco, sure: false } : null;
    const { value, cell } = printedIco;
    const rivals = otherIcos.filter(one => one.value !== value && hasValidIcoCheckDigit(one.value));
    const unrivalled = rivals.every(one => headed(one) < headed(printedIco));
    const wellRead = inVatNumber(value) || (cell.certainty >= CERTAIN && impliedIco === null);
    return { value, sure: valid && unrivalled && wellRead && !isBuyer };
  }

  function chooseName(): Finding<string> | null {
    const named = sheet.cells.filter(nameIn);
    const spelling = (text: string | null) => foldedWords(text ?? '').join('');
    const buyersCells = [
      ...headings
        .filter(one => headingOf(one)?.role === 'buyer')
        .map(one => highest(named, cell => -distanceBelow(one, cell)))
        .filter(cell => cell && roleOf(cell) === 'buyer'),
      ...own.map(one => nearestAbove(named, one.cell)),
    ];
    const anchor = printedIco?.cell ?? dic?.cell;
    const beside = anchor && nearestAbove(named, anchor);
    const buyersNames = [
      buyer.name ?? null,
      ...buyersCells.map(cell => (cell && cell !== beside ? nameIn(cell) : null)),
    ].map(spelling);
    const others = named.filter(cell => !buyersNames.includes(spelling(nameIn(cell))));
    const heading = headings.find(one => headingOf(one)?.role === 'supplier');
    const underHeading =
      heading &&
      highest(
        sheet.cells.filter(
          cell =>
            cell !== heading &&
            distanceBelow(heading, cell) < 4 &&
            (nameIn(cell) || looksLikeName(cell)),
        ),
        cell => -distanceBelow(heading, cell),
      );
    const inHeading = heading && (nameIn(heading) ?? headingOf(heading)?.rest.split(',')[0]);
    if (inHeading) return { value: inHeading, sure: true };
    const cell = underHeading ?? others.find(one => one === beside) ?? others[0];
    if (cell)
      return {
        value: nameIn(cell) ?? cell.text,
        sure: cell === underHeading || cell === beside || !anchor || cell.row.index < 3,
      };
    const first = anchor && sheet.cells.find(one => looksLikeName(one) && roleOf(one) !== 'buyer');
    const largest = sheet.cells.slice(0, 3).find(looksLikeName);
    const guess = first ?? largest;
    return guess ? { value: guess.text, sure: false } : null;
  }

  function chooseCountry(): string | null {
    // A number that starts with EU belongs to a seller from outside it, in the one-stop shop.
    if (dic && !dic.value.startsWith('EU')) return vatNumberCountry(dic.value).replace('XI', 'GB');
    const named = COUNTRIES.find(({ matcher }) =>
      sheet.cells.some(cell => cell.plain.length < 60 && matcher.test(cell.plain)),
    );
    if (printedIco && !dic) return named?.code === 'SK' ? 'SK' : 'CZ';
    const american =
      dic !== undefined || sheet.cells.some(cell => AMERICAN_ADDRESS.test(cell.text));
    return named?.code ?? (american ? 'US' : null);
  }

  const dicIsSure = (one: Identifier) =>
    one.value === `CZ${printedIco?.value}` ||
    ((sheet.exact || one.cell.certainty > 0.95) && !(printedIco && /^CZ\d{8}$/.test(one.value)));
  return {
    name: chooseName(),
    ico: chooseIco(),
    dic: dic ? { value: dic.value, sure: dicIsSure(dic) } : null,
    country: chooseCountry(),
    isBuyer,
  };
}
