import type { RegisterCard } from '@haler/contract/register';
import { normalizeEuVatNumber, normalizeIco, type Address } from '@haler/core';
import { bareCard, czechCard, euCard, numberToAskVatRegister } from './cards';
import type { Asker } from './manners';
import { recall, type Recall } from './memory';
import { euTraders, fileNumbers, subjects, vatEntries } from './sources';

export const isIco = (number: string) => /^\d/.test(number);

/** The IČO or foreign VAT number that a register can be asked about; null if it is neither. */
export function readRegisterNumber(typed: string): string | null {
  const number = normalizeIco(typed) ?? normalizeEuVatNumber(typed);
  return number?.startsWith('CZ') ? normalizeIco(number.slice(2)) : number;
}

export interface Numbered {
  ico: string | null;
  dic: string | null;
  address: Address;
}

/** A foreign company ID can look like an IČO, and means nothing to ARES. */
export const registerNumberOf = ({ ico, dic, address }: Numbered) =>
  address.country === 'CZ' && ico
    ? ico
    : dic && normalizeEuVatNumber(dic)
      ? readRegisterNumber(dic)
      : null;

interface Ways {
  /** `recallStored` calls nobody. */
  from?: Recall;
  /** Asks the public register for a file mark that the summary lacks: a call for each. */
  withFileNumber?: boolean;
}

/** The cards of many numbers, for one call to ARES and one to the VAT register in each hundred. */
export async function lookUpAll(
  asker: Asker,
  numbers: readonly string[],
  { from = recall, withFileNumber = false }: Ways = {},
): Promise<(number: string | null) => RegisterCard> {
  const ares = await from(asker, subjects, numbers.filter(isIco));
  const czech = [...ares.values()].flatMap(known => known.value ?? []);
  const unmarked = czech.filter(one => withFileNumber && one.inPublicRegister && !one.fileNumber);
  const [vat, marks, vies] = await Promise.all([
    from(
      asker,
      vatEntries,
      czech.flatMap(subject => numberToAskVatRegister(subject) ?? []),
    ),
    from(
      asker,
      fileNumbers,
      unmarked.map(subject => subject.ico),
    ),
    from(
      asker,
      euTraders,
      numbers.filter(number => !isIco(number)),
    ),
  ]);
  return number => {
    if (!number) return bareCard('noNumber', []);
    if (!isIco(number)) return euCard(number, vies.get(number));
    const subject = ares.get(number);
    const dic = subject?.value && numberToAskVatRegister(subject.value);
    const parts = { ares: subject, vat: vat.get(dic ?? ''), fileNumber: marks.get(number)?.value };
    return czechCard(number, parts, asker.platform.clock.today());
  };
}

export const lookUpNumber = async (asker: Asker, number: string | null, ways?: Ways) =>
  (await lookUpAll(asker, number ? [number] : [], ways))(number);

/** Everything about one IČO, company DIČ or EU VAT number. An outage is an outcome, never a throw. */
export const lookUpSubject = (asker: Asker, typed: string) =>
  lookUpNumber(asker, readRegisterNumber(typed), { withFileNumber: true });
