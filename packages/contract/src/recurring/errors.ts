import type { ErrorTable } from '../error-table';

export const recurringErrors = {
  cannot_repeat: {
    status: 422,
    en: 'Only an invoice or advance invoice with a customer and a line can repeat.',
    cs: 'Opakovat lze jen fakturu nebo zálohovou fakturu se odběratelem a položkou.',
    uk: 'Повторювати можна лише рахунок або авансовий рахунок із клієнтом і позицією.',
    ru: 'Повторять можно только счёт или авансовый счёт с клиентом и позицией.',
  },
  date_in_past: {
    status: 400,
    en: 'Choose today or a later day.',
    cs: 'Zvolte dnešek nebo pozdější den.',
    uk: 'Виберіть сьогодні або пізніший день.',
    ru: 'Выберите сегодня или более поздний день.',
  },
  ends_before_next: {
    status: 400,
    en: 'Choose an end after the next date.',
    cs: 'Zvolte konec až po příštím datu.',
    uk: 'Виберіть завершення після наступної дати.',
    ru: 'Выберите окончание после следующей даты.',
  },
} satisfies ErrorTable;
