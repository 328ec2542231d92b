import { hasValidIcoCheckDigit, isEuCountry, vatNumberCountry } from '@haler/core';
import { cellAbove, textBefore, type Cell, type Sheet } from './sheet';

export interface Identifier {
  value: string;
  cell: Cell;
}

const ICO_LABEL =
  /(?<![a-z])(?:[il1] ?c ?[o0]?|[il1][eo](?=[ .:])|ident[a-z]* ?.?islo|firmen-id|(?:company|business) (?:id|no|number)|(?:reg|registration|id)\.? ?(?:no|number))[ .:)/]*(?:dic[ .:]*)?$/;
const EIGHT_DIGITS =
  /(?<![\d.,/-])(?:\d{6,8}|\d{3} \d{2} \d{3}|\d{3} \d{3} \d{2}|\d{2} \d{3} \d{3}|\d{2} \d{2} \d{2} \d{2}|\d{4} \d{4}|(?:\d ?){7}\d)(?![\d]|[.,/-]\d)/g;
// OCR reads the Z of CZ as 2, 7 or a slash.
const CZECH_VAT_NUMBER =
  /(?<![a-z\d])(?:dic[ .:]*)?c ?[z27/] ?((?:\d ?){7}\d{1,3})(?! ?\d{4})(?!\d)/g;
const FOREIGN_VAT_NUMBER =
  /(?<![a-z\d])(atu|che|[a-z]{2})[ -]?(\d(?:[ .]?\d){6,11}(?:[a-z]{1,2}\d{0,2})?|\d[a-z]\d{5}[a-z])(?![a-z\d])/g;
const VAT_NUMBER_LABEL = /vat|ust|uid|dph|dic|nip|tva|btw|mwst|tax|oss/;
const OUTSIDE_EU = ['GB', 'CH', 'NO', 'XI', 'EU'];

export function findIcos(sheet: Sheet): Identifier[] {
  return sheet.cells.flatMap(cell =>
    [...cell.plain.matchAll(EIGHT_DIGITS)].flatMap(match => {
      // "IC0" runs into the number where OCR loses the space after it.
      const value = match[0].replace(/ /g, '').padStart(8, '0');
      const beside = textBefore(cell, match.index);
      const label =
        match[0] === cell.plain && !ICO_LABEL.test(beside) ? cellAbove(sheet, cell)?.plain : beside;
      const garbled =
        /(?<![a-z])[il1][a-z&?]?[o0]? ?: ?$/.test(beside) && hasValidIcoCheckDigit(value);
      return ICO_LABEL.test(label ?? '') || (garbled && !sheet.exact) ? [{ value, cell }] : [];
    }),
  );
}

export function findVatNumbers(sheet: Sheet): Identifier[] {
  return sheet.cells.flatMap(cell => {
    const czech = [...cell.plain.matchAll(CZECH_VAT_NUMBER)].map(
      match => `CZ${match[1]?.replace(/ /g, '')}`,
    );
    const foreign = [...cell.plain.matchAll(FOREIGN_VAT_NUMBER)]
      .filter(match => VAT_NUMBER_LABEL.test(textBefore(cell, match.index).slice(-30)))
      .map(match => `${match[1]}${match[2]}`.replace(/[ .]/g, '').toUpperCase())
      .filter(number => {
        const country = vatNumberCountry(number);
        return country !== 'CZ' && (isEuCountry(country) || OUTSIDE_EU.includes(country));
      });
    return [...czech, ...foreign].map(value => ({ value, cell }));
  });
}

/** True also where OCR got one digit wrong, which breaks the check digit. */
export function isSameNumber(read: string, known: string): boolean {
  const [a, b] = [read.replace(/^CZ/, ''), known.replace(/^CZ/, '')];
  const differing = [...a].filter((digit, i) => digit !== b[i]).length;
  return a === b || (a.length === b.length && differing === 1 && !hasValidIcoCheckDigit(a));
}
