import type { ErrorTable } from '../error-table';

export const expensesErrors = {
  invalid_supplier_tax_number: {
    status: 400,
    en: 'Enter the tax number with its country’s letters, such as CZ12345678 or DE123456789.',
    cs: 'Zadejte DIČ včetně kódu země, například CZ12345678 nebo DE123456789.',
    uk: 'Введіть податковий номер із кодом країни, наприклад CZ12345678 або DE123456789.',
    ru: 'Введите налоговый номер с кодом страны, например CZ12345678 или DE123456789.',
  },
  expense_voided: {
    status: 409,
    en: 'This expense is voided and cannot be changed. Add a new one.',
    cs: 'Tento výdaj je stornovaný a nelze ho měnit. Přidejte nový.',
    uk: 'Цю витрату анульовано, змінити її не можна. Додайте нову.',
    ru: 'Этот расход аннулирован, изменить его нельзя. Добавьте новый.',
  },
  expense_vat_too_large: {
    status: 400,
    en: 'The VAT is more than the total allows. Check both.',
    cs: 'DPH je vyšší, než celková částka dovoluje. Zkontrolujte obojí.',
    uk: 'ПДВ більший, ніж дозволяє загальна сума. Перевірте обидва.',
    ru: 'НДС больше, чем позволяет общая сумма. Проверьте оба.',
  },
  expense_rate_unknown: {
    status: 400,
    en: 'The Czech National Bank’s rate is not available. Enter how many crowns one unit was worth.',
    cs: 'Kurz České národní banky není k dispozici. Zadejte, kolik korun stála jedna jednotka měny.',
    uk: 'Курс Чеського національного банку недоступний. Введіть, скільки крон коштувала одна одиниця валюти.',
    ru: 'Курс Чешского национального банка недоступен. Введите, сколько крон стоила одна единица валюты.',
  },
  paper_unsupported: {
    status: 415,
    en: 'This kind of file cannot be read. Use a JPEG, PNG, WebP, HEIC, PDF or ISDOC file.',
    cs: 'Tento typ souboru nelze přečíst. Použijte JPEG, PNG, WebP, HEIC, PDF nebo ISDOC.',
    uk: 'Файл такого типу прочитати не можна. Використайте JPEG, PNG, WebP, HEIC, PDF або ISDOC.',
    ru: 'Файл такого типа прочитать нельзя. Используйте JPEG, PNG, WebP, HEIC, PDF или ISDOC.',
  },
  paper_broken: {
    status: 422,
    en: 'This file is damaged and cannot be opened. Get a new copy, or enter the details by hand.',
    cs: 'Soubor je poškozený a nelze ho otevřít. Pořiďte novou kopii, nebo údaje zadejte ručně.',
    uk: 'Файл пошкоджено, його не можна відкрити. Візьміть нову копію або введіть дані вручну.',
    ru: 'Файл повреждён и не открывается. Возьмите новую копию или введите данные вручную.',
  },
  paper_encrypted: {
    status: 422,
    en: 'This PDF is locked with a password. Save a copy without it, or enter the details by hand.',
    cs: 'PDF je chráněné heslem. Uložte kopii bez hesla, nebo údaje zadejte ručně.',
    uk: 'PDF захищено паролем. Збережіть копію без пароля або введіть дані вручну.',
    ru: 'PDF защищён паролем. Сохраните копию без пароля или введите данные вручную.',
  },
  paper_too_large: {
    status: 413,
    en: 'This file is too large to read: the limits are {megapixels} megapixels and {pages} pages. Use a smaller one, or enter the details by hand.',
    cs: 'Soubor je na přečtení příliš velký: nejvýše {megapixels} megapixelů a {pages} stran. Použijte menší, nebo údaje zadejte ručně.',
    uk: 'Файл завеликий: щонайбільше {megapixels} мегапікселів і {pages} сторінок. Візьміть менший або введіть дані вручну.',
    ru: 'Файл слишком большой: не больше {megapixels} мегапикселей и {pages} страниц. Возьмите поменьше или введите данные вручную.',
  },
  paper_unreadable: {
    status: 422,
    en: 'No receipt or invoice could be made out. Try a sharper, straighter picture, or enter the details by hand.',
    cs: 'Účtenku ani fakturu se nepodařilo rozpoznat. Zkuste ostřejší a rovnější snímek, nebo údaje zadejte ručně.',
    uk: 'Не вдалося розпізнати чек чи рахунок. Спробуйте чіткіший і рівніший знімок або введіть дані вручну.',
    ru: 'Не удалось распознать чек или счёт. Попробуйте более чёткий и ровный снимок или введите данные вручную.',
  },
  reader_busy: {
    status: 503,
    en: 'Reading is taking too long just now. Try again in a minute, or enter the details by hand.',
    cs: 'Čtení teď trvá příliš dlouho. Zkuste to za minutu, nebo údaje zadejte ručně.',
    uk: 'Розпізнавання зараз триває задовго. Повторіть за хвилину або введіть дані вручну.',
    ru: 'Распознавание сейчас идёт слишком долго. Повторите через минуту или введите данные вручную.',
  },
} satisfies ErrorTable;
