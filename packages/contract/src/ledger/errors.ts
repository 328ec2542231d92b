import type { ErrorTable } from '../error-table';

export const ledgerErrors = {
  invalid_account_code: {
    status: 400,
    en: 'Enter 3 to 6 digits, starting with 0 to 7.',
    cs: 'Zadejte 3 až 6 číslic, první od 0 do 7.',
    uk: 'Введіть від 3 до 6 цифр, перша від 0 до 7.',
    ru: 'Введите от 3 до 6 цифр, первая от 0 до 7.',
  },
  ledger_unknown_account: {
    status: 400,
    en: 'Choose an account from the chart.',
    cs: 'Vyberte účet z účtového rozvrhu.',
    uk: 'Виберіть рахунок із плану рахунків.',
    ru: 'Выберите счёт из плана счетов.',
  },
  ledger_same_account: {
    status: 400,
    en: 'The two sides need different accounts.',
    cs: 'Na obou stranách nemůže být stejný účet.',
    uk: 'Рахунки дебету й кредиту мають різнитися.',
    ru: 'Счета дебета и кредита должны различаться.',
  },
  ledger_not_started: {
    status: 409,
    en: 'Start the books first.',
    cs: 'Nejprve zapněte účetnictví.',
    uk: 'Спершу ввімкніть облік.',
    ru: 'Сначала включите учёт.',
  },
  ledger_period_closed: {
    status: 400,
    en: 'The books are closed on that day. Choose a later one.',
    cs: 'Toto období je uzavřené. Vyberte pozdější den.',
    uk: 'Цей період закрито. Виберіть пізніший день.',
    ru: 'Этот период закрыт. Выберите более поздний день.',
  },
  ledger_close_past_only: {
    status: 400,
    en: 'Only a day that has passed can be closed.',
    cs: 'Uzavřít lze jen den, který už uplynul.',
    uk: 'Закрити можна лише день, що минув.',
    ru: 'Закрыть можно только прошедший день.',
  },
  ledger_not_reversible: {
    status: 409,
    en: 'This entry is already reversed or automatic. To change an automatic one, correct its source.',
    cs: 'Zápis je už stornovaný nebo automatický. Automatický opravíte opravou dokladu.',
    uk: 'Проведення вже сторновано або воно автоматичне. Автоматичне виправте в його документі.',
    ru: 'Проводка уже сторнирована или автоматическая. Автоматическую исправьте в её документе.',
  },
  ledger_catching_up: {
    status: 409,
    en: 'Your records are still being posted to the books. Try again in a few minutes.',
    cs: 'Vaše doklady se ještě účtují. Zkuste to za několik minut.',
    uk: 'Ваші документи ще проводяться в обліку. Спробуйте за кілька хвилин.',
    ru: 'Ваши документы ещё проводятся в учёте. Попробуйте через несколько минут.',
  },
  ledger_rates_missing: {
    status: 409,
    en: 'Some payments wait for the Czech National Bank’s rate, so the books are incomplete. Try again later.',
    cs: 'Některé úhrady čekají na kurz ČNB, účetnictví proto není úplné. Zkuste to později.',
    uk: 'Деякі платежі чекають на курс ČNB, тому облік неповний. Спробуйте пізніше.',
    ru: 'Некоторые платежи ждут курса ČNB, поэтому учёт неполный. Попробуйте позже.',
  },
  ledger_too_long: {
    status: 400,
    en: 'That is over {rows} entries. Choose a shorter period, or CSV in place of PDF.',
    cs: 'To je přes {rows} zápisů. Zvolte kratší období nebo CSV místo PDF.',
    uk: 'Це понад {rows} проведень. Виберіть коротший період або CSV замість PDF.',
    ru: 'Это более {rows} проводок. Выберите период короче или CSV вместо PDF.',
  },
} satisfies ErrorTable;
