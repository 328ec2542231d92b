import { formatMoney, type Minor } from '@haler/core';
import { useLanguage } from '..';

/** Tax amounts are mostly whole crowns, so empty decimals are left out. */
export function useCrowns() {
  const language = useLanguage();
  return (amount: Minor) => formatMoney(amount, 'CZK', language, { short: true });
}
