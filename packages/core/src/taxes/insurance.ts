import type { Minor } from '../money';
import type { SocialActivity, TaxParameters } from './parameters';
import { percentUp, upToCrown } from './rounding';

interface Earnings {
  profit: Minor;
  /** Of the year in which the business ran. */
  months: number;
}
type SocialFacts = Earnings & { activity: SocialActivity };
type HealthFacts = Earnings & { minimumApplies: boolean };

export function socialInsurance(
  { social }: TaxParameters,
  { profit, months, activity }: SocialFacts,
) {
  const threshold =
    social.secondaryInsuredFrom - upToCrown(social.secondaryInsuredFrom, 1, 12) * (12 - months);
  if (activity === 'secondary' && profit < threshold)
    return { computed: 0, minimum: 0, base: 0, premium: 0 };
  const computed = percentUp(Math.max(0, profit), social.sharePercent);
  const minimum = social.minimumBase[activity] * months;
  const base = Math.min(Math.max(computed, minimum), social.maximumBase);
  return { computed, minimum, base, premium: percentUp(base, social.percent) };
}

/** `law` is that of the year in which the advance is paid. */
export function socialAdvance(
  { social }: TaxParameters,
  { profit, months, activity }: SocialFacts,
) {
  const computed = upToCrown(Math.max(0, profit), social.sharePercent, 100 * months);
  const base = Math.min(Math.max(computed, social.minimumBase[activity]), social.maximumBase / 12);
  return { base, amount: percentUp(base, social.percent) };
}

export function healthInsurance(
  { health }: TaxParameters,
  { profit, months, minimumApplies }: HealthFacts,
) {
  const computed = percentUp(Math.max(0, profit), health.sharePercent);
  const minimum = minimumApplies ? health.minimumBase * months : 0;
  const base = Math.max(computed, minimum);
  return { computed, minimum, base, premium: percentUp(base, health.percent) };
}

/** `law` is that of the year in which the advance is paid. */
export function healthAdvance(
  { health }: TaxParameters,
  { profit, months, minimumApplies }: HealthFacts,
) {
  const computed = upToCrown(
    Math.max(0, profit),
    health.sharePercent * health.percent * 10,
    100_000 * months,
  );
  const minimum = minimumApplies ? percentUp(health.minimumBase, health.percent) : 0;
  return { computed, minimum, amount: Math.max(computed, minimum) };
}
