import { foldedWords } from '@haler/core';
import { distanceBelow, nearest, roleOf, type Heading } from './blocks';
import { says } from './phrases';
import type { Cell, Finding, Sheet } from './sheet';

const LEGAL_FORMS = [
  String.raw`(?:spol[., ]{1,2})?s[. ]{1,2}r[., ]{1,2}[o0]\b\.?|a\. ?s\b\.?|k\. ?s\.|v\. ?o\. ?s\.?`,
  String.raw`z\. ?[su]\.|o\. ?p\. ?s\.|s\. ?p\.|akciova spolecnost|druzstvo`,
  String.raw`gmbh(?: & co\.? kg)?|e\.k\.|sp\. z o\. ?o\.|b\.v\.|s\.a\.(?:r\.l\.)?|(?:ltd|inc|corp)\b\.?`,
  String.raw`(?:limited|llc|plc|pbc|ag|ohg|kft|sarl|uab)(?=$|[,.]| [-·|])`,
];
const LEGAL_FORM = new RegExp(`(?<=[ ,])(?:${LEGAL_FORMS.join('|')})`);
const BEFORE_NAME = /: ?| [·|] |^(?:Operated by|Provozuje) /;

/** A company's name, which ends with its legal form. */
function companyIn(cell: Cell): string | null {
  const form = LEGAL_FORM.exec(cell.plain);
  if (!form) return null;
  const name =
    cell.text
      .slice(0, form.index + form[0].length)
      .split(BEFORE_NAME)
      .at(-1) ?? '';
  return name.length > form[0].length + 1 && name.length < 80
    ? name.replace(/(r\. ?)0/i, '$1o').trim()
    : null;
}

const looksLikeName = ({ plain }: Cell) =>
  /^[^\d:]*$/.test(plain) &&
  /[a-z]{3}/.test(plain) &&
  !says(plain, 'documentName', 'total', 'supplier', 'buyer');

const spelling = (name: string | null | undefined) => foldedWords(name ?? '').join('');

export interface NameClues {
  headings: readonly Heading[];
  /** Where the supplier's own number stands. */
  supplierNumber: Cell | undefined;
  supplierIsCzech: boolean;
  buyerNumbers: readonly Cell[];
  buyerName: string | null | undefined;
}

function nameUnderHeading(sheet: Sheet, { cell: top, rest }: Heading): string | undefined {
  if (rest !== '') return companyIn(top) ?? rest.split(',')[0];
  const close = sheet.cells.filter(cell => cell !== top && distanceBelow(top, cell) < 4);
  const cell = nearest(
    close.filter(one => companyIn(one) ?? looksLikeName(one)),
    one => distanceBelow(top, one),
  );
  return cell && (companyIn(cell) ?? cell.text);
}

export function findSupplierName(sheet: Sheet, clues: NameClues): Finding<string> | null {
  const { headings, supplierNumber } = clues;
  const heading = headings.find(one => one.role === 'supplier');
  const headed = heading && nameUnderHeading(sheet, heading);
  if (headed) return { value: headed, sure: true };

  // Beside a Czech tax number, a foreign company is the guest or the maker of the goods.
  const companies = sheet.cells.filter(
    cell => companyIn(cell) && !(clues.supplierIsCzech && /gmbh|ltd|inc\b/.test(cell.plain)),
  );
  const companyOver = (cell: Cell) => nearest(companies, one => distanceBelow(one, cell));
  const overNumber = supplierNumber && companyOver(supplierNumber);
  const underBuyerHeadings = headings
    .filter(one => one.role === 'buyer')
    .map(({ cell }) => nearest(companies, one => distanceBelow(cell, one)));
  const buyersNames = [...underBuyerHeadings, ...clues.buyerNumbers.map(companyOver)]
    .map(cell => (cell && cell !== overNumber ? companyIn(cell) : null))
    .concat(clues.buyerName ?? null)
    .map(spelling);
  const others = companies.filter(cell => !buyersNames.includes(spelling(companyIn(cell))));
  const cell = others.find(one => one === overNumber) ?? others[0];
  if (cell) {
    return {
      value: companyIn(cell) ?? '',
      sure: cell === overNumber || !supplierNumber || cell.row.index < 3,
    };
  }
  const guess = sheet.cells
    .slice(0, supplierNumber ? undefined : 3)
    .find(
      one =>
        looksLikeName(one) &&
        roleOf(headings, one) !== 'buyer' &&
        !buyersNames.includes(spelling(one.text)),
    );
  return guess ? { value: guess.text, sure: false } : null;
}
