import type { Translated } from '@haler/core';
import type { DocumentType } from '@haler/core/documents';

export const DOCUMENT_TYPE_NAMES: Record<DocumentType, Translated> = {
  invoice: {
    en: 'Invoice',
    cs: 'Faktura',
    uk: 'Рахунок',
    ru: 'Счёт',
  },
  advance: {
    en: 'Advance invoice',
    cs: 'Zálohová faktura',
    uk: 'Авансовий рахунок',
    ru: 'Авансовый счёт',
  },
  credit: {
    en: 'Credit note',
    cs: 'Dobropis',
    uk: 'Кредит-нота',
    ru: 'Кредит-нота',
  },
  quote: {
    en: 'Quote',
    cs: 'Cenová nabídka',
    uk: 'Цінова пропозиція',
    ru: 'Ценовое предложение',
  },
  cashReceipt: {
    en: 'Cash receipt',
    cs: 'Pokladní doklad',
    uk: 'Касовий ордер',
    ru: 'Кассовый ордер',
  },
  paymentTax: {
    en: 'Tax document for a payment',
    cs: 'Daňový doklad k platbě',
    uk: 'Податковий документ на платіж',
    ru: 'Налоговый документ на платёж',
  },
};
