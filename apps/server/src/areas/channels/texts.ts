import { UI_LANGUAGES, type Translated } from '@haler/core';

export const TEXTS = {
  howToLink: {
    en: 'This chat is not linked. In the Haler app open Settings → Linked chats, and send me the code.',
    cs: 'Tento chat není propojený. V aplikaci Haler otevřete Nastavení → Propojené chaty a pošlete mi kód.',
    uk: 'Цей чат не підключено. У застосунку Haler відкрийте Налаштування → Підключені чати й надішліть мені код.',
    ru: 'Этот чат не подключён. В приложении Haler откройте Настройки → Подключённые чаты и отправьте мне код.',
  },
  wrongCode: {
    en: 'That code is wrong, used or too old. Get a new one in the Haler app: Settings → Linked chats.',
    cs: 'Kód je chybný, použitý nebo starý. Nový získáte v aplikaci Haler: Nastavení → Propojené chaty.',
    uk: 'Код хибний, використаний або застарілий. Отримайте новий у застосунку Haler: Налаштування → Підключені чати.',
    ru: 'Код неверный, использован или устарел. Получите новый в приложении Haler: Настройки → Подключённые чаты.',
  },
  tooManyTries: {
    en: 'Too many tries. Wait ten minutes, then send a new code.',
    cs: 'Příliš mnoho pokusů. Počkejte deset minut a pošlete nový kód.',
    uk: 'Забагато спроб. Зачекайте десять хвилин і надішліть новий код.',
    ru: 'Слишком много попыток. Подождите десять минут и отправьте новый код.',
  },
  notPrivate: {
    en: 'Others can read this room, so I do nothing here. Write to me in a direct chat.',
    cs: 'Tuto místnost mohou číst i jiní, proto tu nic nedělám. Napište mi v přímém chatu.',
    uk: 'Цю кімнату можуть читати інші, тому тут я нічого не роблю. Напишіть мені в особистому чаті.',
    ru: 'Эту комнату могут читать другие, поэтому здесь я ничего не делаю. Напишите мне в личном чате.',
  },
  linked: {
    en: 'This chat is now linked to {email}. Write “Invoice Nord Corp 5000 for consulting”, send a photo of a receipt, or write “help”.',
    cs: 'Chat je propojený s účtem {email}. Napište „Faktura pro Nord Corp 5000 za konzultace“, pošlete fotku účtenky, nebo napište „nápověda“.',
    uk: 'Чат підключено до {email}. Напишіть «Рахунок для Nord Corp 5000 за консультації», надішліть фото чека або напишіть «допомога».',
    ru: 'Чат подключён к {email}. Напишите «Счёт для Nord Corp 5000 за консультации», отправьте фото чека или напишите «помощь».',
  },
  unreadable: {
    en: 'I could not open that message. Please send it again.',
    cs: 'Tuto zprávu se mi nepodařilo otevřít. Pošlete ji prosím znovu.',
    uk: 'Не вдалося відкрити це повідомлення. Надішліть його ще раз.',
    ru: 'Не удалось открыть это сообщение. Отправьте его ещё раз.',
  },
  noEdits: {
    en: 'I do not follow edits. Send the change as a new message.',
    cs: 'Úpravy zpráv nesleduji. Pošlete změnu jako novou zprávu.',
    uk: 'Я не стежу за редагуванням. Надішліть зміну новим повідомленням.',
    ru: 'Я не слежу за правками. Отправьте изменение новым сообщением.',
  },
  failed: {
    en: 'I could not finish answering a message. Check in the app what was done before you send it again.',
    cs: 'Na jednu zprávu se mi nepodařilo odpovědět. Než ji pošlete znovu, ověřte v aplikaci, co se provedlo.',
    uk: 'Не вдалося відповісти на повідомлення. Перш ніж надсилати його знову, перевірте в застосунку, що виконано.',
    ru: 'Не удалось ответить на сообщение. Прежде чем отправлять его снова, проверьте в приложении, что выполнено.',
  },
  noCompany: {
    en: 'Your account has no company. Set one up in the Haler app first.',
    cs: 'Váš účet nemá žádnou firmu. Nejprve ji založte v aplikaci Haler.',
    uk: 'У вашому обліковому записі немає компанії. Спершу додайте її в застосунку Haler.',
    ru: 'В вашей учётной записи нет компании. Сначала добавьте её в приложении Haler.',
  },
  noticeSubject: {
    en: 'Notice from Haler',
    cs: 'Upozornění z aplikace Haler',
    uk: 'Сповіщення від Haler',
    ru: 'Уведомление от Haler',
  },
} satisfies Record<string, Translated>;

export type TextKey = keyof typeof TEXTS;

/** For someone whose language we do not know, or must not give away. */
export const inEveryLanguage = (key: TextKey) =>
  UI_LANGUAGES.map(language => TEXTS[key][language]).join('\n\n');
