import type { Address } from '@haler/core';

const POSTCODE_FIRST =
  /^(?:[A-Z]{1,2}-)?(\d{3} \d{2}|\d{2}-\d{3}|\d{4}-\d{3}|\d{4} ?[A-Z]{2}|\d{4,6}) (.+)$/;
const POSTCODE_ALONE = /^(?:PSČ:? ?)?(\d{3}) ?(\d{2})$/i;

/** Splits an address that a register gives only as lines. No line is lost. */
export function addressFromLines(lines: readonly string[], country: string): Address {
  const build = (rest: string[], city: string, postalCode: string): Address => ({
    street: rest[0] ?? '',
    district: rest.slice(1).join(', ') || null,
    city,
    postalCode,
    country,
  });
  const without = (index: number) => lines.filter((_, i) => i !== index);

  // The first of several lines is the street, which in some countries begins with a number.
  const townAt = lines.findLastIndex(
    (line, i) => (i > 0 || lines.length === 1) && POSTCODE_FIRST.test(line),
  );
  const [, postalCode, city] = POSTCODE_FIRST.exec(lines[townAt] ?? '') ?? [];
  if (postalCode && city) return build(without(townAt), city, postalCode);

  // Old court entries read "Praha 4, Hvězdova 2, PSČ 14078".
  const codeAt = lines.findIndex(line => POSTCODE_ALONE.test(line));
  if (codeAt >= 0 && country === 'CZ') {
    const [town = '', ...rest] = without(codeAt);
    return build(rest, town, (lines[codeAt] ?? '').replace(POSTCODE_ALONE, '$1 $2'));
  }
  return build(lines.slice(0, -1), lines.at(-1) ?? '', '');
}
