import type { Day } from '../dates';
import type { Translated } from '../languages';

/** `identified` is registered only for cross-border deals (VAT Act §6g–6i), and is no payer. */
export const VAT_STATUSES = ['nonPayer', 'identified', 'payer'] as const;
export type VatStatus = (typeof VAT_STATUSES)[number];

export interface VatChange {
  from: Day;
  status: VatStatus;
}

/** The day that Czech VAT began: the date of a status that has held "from the start". */
export const VAT_BEGINNING: Day = '1993-01-01';

const byDate = (history: readonly VatChange[]) =>
  [...history].sort((a, b) => a.from.localeCompare(b.from));

/** Before the first change a business is a non-payer. */
export const vatStatusOn = (history: readonly VatChange[], day: Day): VatStatus =>
  byDate(history)
    .filter(change => change.from <= day)
    .pop()?.status ?? 'nonPayer';

/** The history with one more change, which replaces any other of the same day. */
export const withVatChange = (history: readonly VatChange[], change: VatChange) =>
  byDate([...history.filter(one => one.from !== change.from), change]);

export const VAT_STATUS_NAMES: Record<VatStatus, Translated> = {
  nonPayer: {
    en: 'Not a VAT payer',
    cs: 'Neplátce DPH',
    uk: 'Не платник ПДВ',
    ru: 'Не плательщик НДС',
  },
  identified: {
    en: 'Identified person',
    cs: 'Identifikovaná osoba',
    uk: 'Ідентифікована особа',
    ru: 'Идентифицированное лицо',
  },
  payer: { en: 'VAT payer', cs: 'Plátce DPH', uk: 'Платник ПДВ', ru: 'Плательщик НДС' },
};
