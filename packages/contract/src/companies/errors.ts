import type { ErrorTable } from '../error-table';

export const companiesErrors = {
  dic_needed: {
    status: 400,
    en: 'Enter the tax ID (DIČ): a business registered for VAT must print it.',
    cs: 'Vyplňte DIČ: podnikatel registrovaný k DPH je musí uvádět.',
    uk: 'Вкажіть податковий номер (DIČ): зареєстровані для ПДВ мусять його зазначати.',
    ru: 'Укажите налоговый номер (DIČ): зарегистрированные по НДС обязаны его указывать.',
  },
  vat_dates_clash: {
    status: 400,
    en: 'Two VAT statuses start on the same day. Remove one.',
    cs: 'Dva stavy DPH začínají ve stejný den. Jeden odeberte.',
    uk: 'Два статуси ПДВ починаються одного дня. Вилучіть один.',
    ru: 'Два статуса НДС начинаются в один день. Удалите один.',
  },
  account_exists: {
    status: 409,
    en: 'You already have this account in this currency.',
    cs: 'Tento účet v této měně už máte.',
    uk: 'Цей рахунок у цій валюті вже додано.',
    ru: 'Этот счёт в этой валюте уже добавлен.',
  },
  invalid_bic: {
    status: 400,
    en: 'A BIC has 8 or 11 characters, such as GIBACZPX.',
    cs: 'BIC má 8 nebo 11 znaků, například GIBACZPX.',
    uk: 'BIC має 8 або 11 знаків, наприклад GIBACZPX.',
    ru: 'BIC состоит из 8 или 11 знаков, например GIBACZPX.',
  },
  invalid_color: {
    status: 400,
    en: 'Write the colour like #1E5BAC.',
    cs: 'Zapište barvu ve tvaru #1E5BAC.',
    uk: 'Запишіть колір у вигляді #1E5BAC.',
    ru: 'Запишите цвет в виде #1E5BAC.',
  },
  logo_unreadable: {
    status: 400,
    en: 'This file is not a picture that we can read. Choose a PNG, JPEG or WebP.',
    cs: 'Tento soubor není obrázek, který umíme přečíst. Vyberte PNG, JPEG nebo WebP.',
    uk: 'Не вдалося прочитати це зображення. Виберіть PNG, JPEG або WebP.',
    ru: 'Не удалось прочитать это изображение. Выберите PNG, JPEG или WebP.',
  },
} satisfies ErrorTable;
