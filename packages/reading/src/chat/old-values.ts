import { amountAt, type Amount } from '../sentence/money';
import type { Scan } from '../sentence/scan';
import { WORDS } from '../sentence/words';
import { CHAT } from './words';

/** Takes the 2,000 of "2,500, not 2,000" and of "change 2,000 to 2,500". */
export function takeOldAmount(scan: Scan): Amount | null {
  const amounts = scan.each(i => amountAt(scan, i));
  if (amounts.length < 2) return null;
  const endOf = (amount: Amount) => scan.skip(amount.end, WORDS.unit);
  const leadOf = ({ start }: Amount) => scan.before(CHAT.old, scan.skipBack(start, WORDS.within));
  const old =
    amounts.findLast(leadOf) ??
    amounts.find(
      (amount, i) => scan.at(CHAT.into, endOf(amount))?.end === (amounts[i + 1]?.start ?? -1),
    );
  if (!old) return null;
  const unit = scan.at(WORDS.unit, old.end);
  // In "from 6 hours to 8" the unit is said once, with the old value.
  const isShared = unit && amounts.every(other => other === old || !scan.at(WORDS.unit, other.end));
  scan.take({ start: leadOf(old)?.start ?? old.start, end: isShared ? old.end : endOf(old) });
  return old;
}

/** The "one" of "the other one" counts nothing. */
export const isPronoun = ({ numeral, isMoney }: Amount) =>
  numeral.form === 'words' && numeral.value === 1 && !isMoney;
