import type { ErrorTable } from '../error-table';

export const assistantErrors = {
  assistant_token_unknown: {
    status: 401,
    en: 'This token is unknown or was revoked. Make a new one in Haler’s Settings.',
    cs: 'Tento token neznáme, nebo byl zrušen. Vytvořte nový v Nastavení Haleru.',
    uk: 'Цей токен невідомий або відкликаний. Створіть новий у налаштуваннях Haler.',
    ru: 'Этот токен неизвестен или отозван. Создайте новый в настройках Haler.',
  },
  assistant_too_many_tokens: {
    status: 422,
    en: 'A company can have {max} tokens. Revoke one first.',
    cs: 'Firma může mít nejvýše {max} tokenů. Nejdřív některý zrušte.',
    uk: 'Компанія може мати до {max} токенів. Спершу відкличте один.',
    ru: 'У компании может быть до {max} токенов. Сначала отзовите один.',
  },
  assistant_total_differs: {
    status: 409,
    en: 'Nothing was issued: the draft’s total is {total}. Show the draft to the user again.',
    cs: 'Nic nebylo vystaveno: koncept je na {total}. Ukažte ho uživateli znovu.',
    uk: 'Нічого не виставлено: сума чернетки — {total}. Покажіть її користувачеві ще раз.',
    ru: 'Ничего не выставлено: сумма черновика — {total}. Покажите его пользователю ещё раз.',
  },
} satisfies ErrorTable;
