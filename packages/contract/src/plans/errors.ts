import type { ErrorTable } from '../error-table';

export const plansErrors = {
  purchase_invalid: {
    status: 422,
    en: 'The store did not confirm this purchase.',
    cs: 'Obchod tento nákup nepotvrdil.',
    uk: 'Магазин не підтвердив цю покупку.',
    ru: 'Магазин не подтвердил эту покупку.',
  },
  purchase_not_active: {
    status: 422,
    en: 'This subscription has ended, was refunded or is not paid yet.',
    cs: 'Toto předplatné skončilo, bylo vráceno nebo ještě není zaplaceno.',
    uk: 'Ця підписка закінчилася, кошти за неї повернуто або її ще не сплачено.',
    ru: 'Эта подписка закончилась, деньги за неё возвращены или она ещё не оплачена.',
  },
  purchase_taken: {
    status: 422,
    en: 'This subscription belongs to another Haler account. Sign in to that one.',
    cs: 'Toto předplatné patří k jinému účtu Haler. Přihlaste se k němu.',
    uk: 'Ця підписка належить іншому обліковому запису Haler. Увійдіть у нього.',
    ru: 'Эта подписка принадлежит другой учётной записи Haler. Войдите в неё.',
  },
  purchase_is_test: {
    status: 422,
    en: 'This is a test purchase, which does not count here.',
    cs: 'Jde o testovací nákup, který zde neplatí.',
    uk: 'Це тестова покупка, вона тут не діє.',
    ru: 'Это тестовая покупка, она здесь не действует.',
  },
  store_unavailable: {
    status: 503,
    en: 'The store is not answering. If you paid, use “Restore purchases” in a moment.',
    cs: 'Obchod neodpovídá. Pokud jste zaplatili, použijte za chvíli „Obnovit nákupy“.',
    uk: 'Магазин не відповідає. Якщо ви заплатили, трохи згодом натисніть «Відновити покупки».',
    ru: 'Магазин не отвечает. Если вы заплатили, чуть позже нажмите «Восстановить покупки».',
  },
} satisfies ErrorTable;
