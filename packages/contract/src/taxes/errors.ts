import type { ErrorTable } from '../error-table';

export const taxesErrors = {
  tax_invalid_code: {
    status: 400,
    en: 'Check the number of digits.',
    cs: 'Zkontrolujte počet číslic.',
    uk: 'Перевірте кількість цифр.',
    ru: 'Проверьте количество цифр.',
  },
  tax_invalid_birth_number: {
    status: 400,
    en: 'This birth number has a typing mistake.',
    cs: 'V rodném čísle je překlep.',
    uk: 'В особистому номері є помилка.',
    ru: 'В личном номере есть опечатка.',
  },
  tax_months_reversed: {
    status: 400,
    en: 'The last month cannot be before the first.',
    cs: 'Poslední měsíc nemůže být před prvním.',
    uk: 'Останній місяць не може бути раніше за перший.',
    ru: 'Последний месяц не может быть раньше первого.',
  },
  tax_flat_closed: {
    status: 400,
    en: 'A VAT payer cannot use the flat-rate tax.',
    cs: 'Plátce DPH nemůže být v paušálním režimu.',
    uk: 'Платник ПДВ не може сплачувати паушальний податок.',
    ru: 'Плательщик НДС не может платить паушальный налог.',
  },
  tax_form_not_ready: {
    status: 409,
    en: 'This form is not ready: {reason}',
    cs: 'Formulář není připraven: {reason}',
    uk: 'Форма не готова: {reason}',
    ru: 'Форма не готова: {reason}',
  },
  tax_form_changed: {
    status: 409,
    en: 'The form has changed since you opened it. Review it again.',
    cs: 'Formulář se od otevření změnil. Zkontrolujte ho znovu.',
    uk: 'Форма змінилася після відкриття. Перегляньте її ще раз.',
    ru: 'Форма изменилась после открытия. Проверьте её ещё раз.',
  },
} satisfies ErrorTable;
