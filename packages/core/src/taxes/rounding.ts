import { toMinor, type Minor } from '../money';

export const crowns = (whole: number): Minor => Math.round(whole * 100);

/** `amount × times ÷ by`, up to a whole crown, with no rounding on the way. */
export function upToCrown(amount: Minor, times = 1, by = 1): Minor {
  const top = BigInt(amount) * BigInt(times);
  const bottom = BigInt(by) * 100n;
  return toMinor((top / bottom + (top % bottom > 0n ? 1n : 0n)) * 100n);
}

/** A percentage with at most one decimal, up to a whole crown. */
export const percentUp = (amount: Minor, percent: number) =>
  upToCrown(amount, Math.round(percent * 10), 1000);

/** Down to a multiple of `step` crowns, and never below nothing. */
export const downTo = (amount: Minor, step: number): Minor =>
  Math.max(0, amount - (amount % crowns(step)));
