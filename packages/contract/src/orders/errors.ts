import type { ErrorTable } from '../error-table';

export const ordersErrors = {
  order_columns_missing: {
    status: 400,
    en: 'This is not Shoptet’s export of orders with items. Add these columns to the template: {columns}.',
    cs: 'Toto není export objednávek s položkami ze Shoptetu. Přidejte do šablony sloupce: {columns}.',
    uk: 'Це не експорт замовлень із позиціями з Shoptet. Додайте до шаблону стовпці: {columns}.',
    ru: 'Это не экспорт заказов с позициями из Shoptet. Добавьте в шаблон столбцы: {columns}.',
  },
  order_cancelled: {
    status: 409,
    en: 'The shop cancelled or refunded this order. If it has an invoice, issue a credit note.',
    cs: 'E-shop objednávku stornoval nebo vrátil peníze. Má-li fakturu, vystavte dobropis.',
    uk: 'Магазин скасував замовлення або повернув гроші. Якщо є рахунок, виставте кредит-ноту.',
    ru: 'Магазин отменил заказ или вернул деньги. Если есть счёт, выставьте кредит-ноту.',
  },
  order_changed: {
    status: 409,
    en: 'The order’s total changed in the shop after its invoice was made. Check the invoice.',
    cs: 'Částka objednávky se v e-shopu změnila až po vytvoření faktury. Zkontrolujte fakturu.',
    uk: 'Сума замовлення змінилася після створення рахунку. Перевірте рахунок.',
    ru: 'Сумма заказа изменилась после создания счёта. Проверьте счёт.',
  },
  order_total_differs: {
    status: 409,
    en: 'The items do not add up to the shop’s total. Check the draft before you issue it.',
    cs: 'Položky nedávají celkovou částku z e-shopu. Před vystavením koncept zkontrolujte.',
    uk: 'Позиції не дають суми з магазину. Перевірте чернетку перед виставленням.',
    ru: 'Позиции не дают суммы из магазина. Проверьте черновик перед выставлением.',
  },
  order_vat_unclear: {
    status: 409,
    en: 'The shop’s VAT does not match the Czech rates or your VAT status. Check the draft before you issue it.',
    cs: 'DPH z e-shopu neodpovídá českým sazbám nebo vašemu plátcovství. Před vystavením koncept zkontrolujte.',
    uk: 'ПДВ магазину не відповідає чеським ставкам або вашому статусу. Перевірте чернетку перед виставленням.',
    ru: 'НДС магазина не соответствует чешским ставкам или вашему статусу. Проверьте черновик перед выставлением.',
  },
} satisfies ErrorTable;
