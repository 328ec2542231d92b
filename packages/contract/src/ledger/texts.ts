import type { Translated } from '@haler/core';

/** Words that the screens and the exported reports share. */
// prettier-ignore
export const LEDGER_WORDS = {
  trialBalance: { en: 'Trial balance', cs: 'Obratová předvaha', uk: 'Оборотна відомість', ru: 'Оборотная ведомость' },
  profitAndLoss: { en: 'Profit and loss', cs: 'Výsledovka', uk: 'Прибутки та збитки', ru: 'Прибыли и убытки' },
  balanceSheet: { en: 'Balance sheet', cs: 'Rozvaha', uk: 'Баланс', ru: 'Баланс' },
  journal: { en: 'Journal', cs: 'Účetní deník', uk: 'Журнал', ru: 'Журнал' },
  account: { en: 'Account', cs: 'Účet', uk: 'Рахунок', ru: 'Счёт' },
  date: { en: 'Date', cs: 'Datum', uk: 'Дата', ru: 'Дата' },
  text: { en: 'Description', cs: 'Popis', uk: 'Опис', ru: 'Описание' },
  debit: { en: 'Debit', cs: 'Má dáti', uk: 'Дебет', ru: 'Дебет' },
  credit: { en: 'Credit', cs: 'Dal', uk: 'Кредит', ru: 'Кредит' },
  openingBalance: { en: 'Opening', cs: 'Počáteční stav', uk: 'На початок', ru: 'На начало' },
  closingBalance: { en: 'Closing', cs: 'Konečný stav', uk: 'На кінець', ru: 'На конец' },
  total: { en: 'Total', cs: 'Celkem', uk: 'Разом', ru: 'Итого' },
  revenue: { en: 'Revenue', cs: 'Výnosy', uk: 'Доходи', ru: 'Доходы' },
  costs: { en: 'Costs', cs: 'Náklady', uk: 'Витрати', ru: 'Расходы' },
  result: { en: 'Profit or loss', cs: 'Výsledek hospodaření', uk: 'Прибуток або збиток', ru: 'Прибыль или убыток' },
  assets: { en: 'Assets', cs: 'Aktiva', uk: 'Активи', ru: 'Активы' },
  equity: { en: 'Equity before the result', cs: 'Vlastní kapitál bez výsledku', uk: 'Капітал без результату', ru: 'Капитал без результата' },
  liabilities: { en: 'Liabilities', cs: 'Cizí zdroje', uk: 'Зобов’язання', ru: 'Обязательства' },
  funding: { en: 'Equity and liabilities', cs: 'Pasiva', uk: 'Пасиви', ru: 'Пассивы' },
  reverses: { en: 'Reverses', cs: 'Storno', uk: 'Сторно', ru: 'Сторно' },
  sale: { en: 'Sale', cs: 'Prodej', uk: 'Продаж', ru: 'Продажа' },
  payment: { en: 'Payment', cs: 'Úhrada', uk: 'Оплата', ru: 'Оплата' },
  expense: { en: 'Expense', cs: 'Nákup', uk: 'Витрата', ru: 'Расход' },
  payroll: { en: 'Payroll', cs: 'Mzdy', uk: 'Зарплати', ru: 'Зарплаты' },
  stock: { en: 'Stock', cs: 'Sklad', uk: 'Склад', ru: 'Склад' },
  manual: { en: 'By hand', cs: 'Ruční zápis', uk: 'Вручну', ru: 'Вручную' },
  opening: { en: 'Opening balances', cs: 'Počáteční stavy', uk: 'Початкові залишки', ru: 'Начальные остатки' },
} satisfies Record<string, Translated>;
export type LedgerWord = keyof typeof LEDGER_WORDS;
