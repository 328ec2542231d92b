import type { ErrorTable } from '../error-table';

export const stockErrors = {
  stock_shortfall: {
    status: 409,
    en: 'Only {qty} of “{name}” is in stock. Record a receipt, or confirm in the app that stock goes below zero.',
    cs: 'Položky „{name}“ je skladem jen {qty}. Zapište příjem, nebo v aplikaci potvrďte záporný stav.',
    uk: 'На складі лише {qty} «{name}». Запишіть надходження або підтвердьте в застосунку від’ємний залишок.',
    ru: 'На складе только {qty} «{name}». Запишите поступление или подтвердите в приложении отрицательный остаток.',
  },
  stock_code_taken: {
    status: 400,
    en: 'Another item has this code.',
    cs: 'Tento kód už má jiná položka.',
    uk: 'Цей код уже має інший товар.',
    ru: 'Этот код уже есть у другого товара.',
  },
  stock_cost_unknown: {
    status: 400,
    en: 'This item has no cost yet. Record a receipt or its opening stock first.',
    cs: 'Položka zatím nemá cenu. Nejprve zapište příjem nebo počáteční stav.',
    uk: 'Товар ще не має собівартості. Спершу запишіть надходження або початковий залишок.',
    ru: 'У товара ещё нет себестоимости. Сначала запишите поступление или начальный остаток.',
  },
} satisfies ErrorTable;
