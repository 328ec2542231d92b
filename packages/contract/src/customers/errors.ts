import type { ErrorTable } from '../error-table';

export const customersErrors = {
  customer_exists: {
    status: 409,
    en: 'You already have a customer with this company ID (IČO): {name}.',
    cs: 'Odběratele s tímto IČO už máte: {name}.',
    uk: 'Клієнт із цим IČO вже є: {name}.',
    ru: 'Клиент с этим IČO уже есть: {name}.',
  },
  customer_in_use: {
    status: 409,
    en: 'This customer cannot be deleted, because issued documents refer to them.',
    cs: 'Tohoto odběratele nelze smazat, protože na něj odkazují vystavené doklady.',
    uk: 'Цього клієнта не можна видалити: на нього посилаються виставлені документи.',
    ru: 'Этого клиента нельзя удалить: на него ссылаются выставленные документы.',
  },
  invalid_vat_number: {
    status: 400,
    en: 'Start the VAT number with its country’s two letters, such as DE123456789.',
    cs: 'Začněte DIČ dvěma písmeny státu, například DE123456789.',
    uk: 'Почніть номер ПДВ із двох літер країни, наприклад DE123456789.',
    ru: 'Начните номер НДС с двух букв страны, например DE123456789.',
  },
} satisfies ErrorTable;
