import type { Translated } from '@haler/core';

// prettier-ignore
export const TEXTS = {
  payslip: { en: 'Payslip', cs: 'Výplatní páska', uk: 'Розрахунковий лист', ru: 'Расчётный лист' },
  summary: { en: 'Payroll summary', cs: 'Rekapitulace mezd', uk: 'Зведення зарплат', ru: 'Сводка зарплат' },
  salary: { en: 'Monthly salary', cs: 'Měsíční mzda', uk: 'Місячний оклад', ru: 'Месячный оклад' },
  extra: { en: 'Bonus', cs: 'Odměna', uk: 'Премія', ru: 'Премия' },
  insurer: { en: 'Health insurer', cs: 'Zdravotní pojišťovna', uk: 'Медична страхова', ru: 'Медицинская страховая' },
  account: { en: 'Account', cs: 'Účet', uk: 'Рахунок', ru: 'Счёт' },
  payee: { en: 'Pay to', cs: 'Příjemce', uk: 'Одержувач', ru: 'Получатель' },
  due: { en: 'Due', cs: 'Splatnost', uk: 'Термін', ru: 'Срок' },
  run: { en: 'Run the payroll', cs: 'Spočítat mzdy', uk: 'Розрахувати зарплати', ru: 'Рассчитать зарплаты' },
  wages: { en: 'Pay the wages', cs: 'Vyplatit mzdy', uk: 'Виплатити зарплати', ru: 'Выплатить зарплаты' },
  levies: { en: 'Pay wage tax and insurance, and file the employer’s reports', cs: 'Odvést daň a pojistné z mezd a podat hlášení', uk: 'Сплатити податок і внески із зарплат та подати звіти', ru: 'Уплатить налог и взносы с зарплат и подать отчёты' },
} satisfies Record<string, Translated>;

export const COST_TITLES = {
  wages: { en: 'Wages', cs: 'Mzdy', uk: 'Зарплати', ru: 'Зарплаты' },
  levies: {
    en: 'Levies on wages',
    cs: 'Odvody z mezd',
    uk: 'Відрахування із зарплат',
    ru: 'Отчисления с зарплат',
  },
};
