import { vatStatusOn, type VatChange } from '@haler/core/companies';
import type { Day } from '@haler/core';
import { invalidField } from '../../platform';

/** A business that is registered for VAT today, or will be, must have a DIČ to print. */
export function requireVatDetails(
  history: VatChange[],
  dic: string | null | undefined,
  today: Day,
) {
  if (new Set(history.map(change => change.from)).size < history.length) {
    throw invalidField('vatHistory', 'vat_dates_clash');
  }
  const ahead = history.filter(change => change.from > today).map(change => change.status);
  const registered = [vatStatusOn(history, today), ...ahead].some(status => status !== 'nonPayer');
  if (registered && !dic) throw invalidField('dic', 'dic_needed');
}
