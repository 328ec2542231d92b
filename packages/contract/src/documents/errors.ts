import type { UiLanguage } from '@haler/core';
import type { ErrorTable } from '../error-table';
import { PROBLEM_TEXTS } from './problem-texts';

const problemText = (language: UiLanguage) => (values: Record<string, string | number>) =>
  (Object.entries(PROBLEM_TEXTS).find(([code]) => code === values.problem)?.[1] ??
    PROBLEM_TEXTS.lines_missing)[language];

export const documentsErrors = {
  /** `values.problem` is the first problem that blocks the draft. */
  cannot_issue: {
    status: 422,
    en: problemText('en'),
    cs: problemText('cs'),
    uk: problemText('uk'),
    ru: problemText('ru'),
  },
  invalid_symbol: {
    status: 400,
    en: 'A variable symbol has up to 10 digits.',
    cs: 'Variabilní symbol má nejvýše 10 číslic.',
    uk: 'Варіабельний символ має до 10 цифр.',
    ru: 'Вариабельный символ содержит до 10 цифр.',
  },
  invalid_rate: {
    status: 400,
    en: 'Enter how many crowns one unit costs, such as 24.5.',
    cs: 'Zadejte, kolik korun stojí jedna jednotka měny, například 24,5.',
    uk: 'Введіть, скільки крон коштує одна одиниця валюти, наприклад 24,5.',
    ru: 'Введите, сколько крон стоит одна единица валюты, например 24,5.',
  },
  invalid_discount: {
    status: 400,
    en: 'Enter a discount from 0 to 100%.',
    cs: 'Zadejte slevu od 0 do 100 %.',
    uk: 'Введіть знижку від 0 до 100 %.',
    ru: 'Введите скидку от 0 до 100 %.',
  },
  document_issued: {
    status: 409,
    en: 'An issued document cannot be changed or deleted. Correct it with a credit note.',
    cs: 'Vystavený doklad nelze změnit ani smazat. Opravte ho dobropisem.',
    uk: 'Виставлений документ не можна змінити чи видалити. Виправте його кредит-нотою.',
    ru: 'Выставленный документ нельзя изменить или удалить. Исправьте его кредит-нотой.',
  },
  document_not_issued: {
    status: 409,
    en: 'This is still a draft. Issue it first.',
    cs: 'Toto je zatím koncept. Nejprve ho vystavte.',
    uk: 'Це ще чернетка. Спершу виставте її.',
    ru: 'Это ещё черновик. Сначала выставьте его.',
  },
  document_action_unavailable: {
    status: 409,
    en: 'This cannot be done with the document as it is now. Reload it to see what can.',
    cs: 'S dokladem v tomto stavu to udělat nelze. Načtěte ho znovu a uvidíte, co je možné.',
    uk: 'З документом у цьому стані це неможливо. Оновіть його, щоб побачити доступні дії.',
    ru: 'С документом в этом состоянии это невозможно. Обновите его, чтобы увидеть доступные действия.',
  },
  payment_tax_needs_payment: {
    status: 400,
    en: 'A tax document for a payment is prepared when you record a payment on an advance invoice.',
    cs: 'Daňový doklad k platbě se připraví, jakmile zapíšete úhradu zálohové faktury.',
    uk: 'Податковий документ на платіж буде підготовлено, коли ви запишете оплату авансового рахунку.',
    ru: 'Налоговый документ на платёж будет подготовлен, когда вы запишете оплату авансового счёта.',
  },
  nothing_owed: {
    status: 409,
    en: 'Nothing is left to settle on this document.',
    cs: 'Na tomto dokladu už nezbývá nic k úhradě.',
    uk: 'За цим документом більше нічого сплачувати.',
    ru: 'По этому документу больше нечего оплачивать.',
  },
  payment_in_future: {
    status: 400,
    en: 'A payment cannot be dated in the future. Choose the day when it arrived.',
    cs: 'Platba nemůže mít budoucí datum. Zvolte den, kdy přišla.',
    uk: 'Платіж не може мати майбутню дату. Виберіть день, коли він надійшов.',
    ru: 'Платёж не может иметь будущую дату. Выберите день, когда он поступил.',
  },
  write_off_too_large: {
    status: 400,
    en: 'Only a small difference can be written off: up to a tenth of the document. For more, make a credit note.',
    cs: 'Odepsat lze jen malý rozdíl, nejvýše desetinu dokladu. Na vyšší částku vystavte dobropis.',
    uk: 'Списати можна лише невелику різницю: до десятої частини документа. На більшу суму створіть кредит-ноту.',
    ru: 'Списать можно только небольшую разницу: до десятой части документа. На большую сумму создайте кредит-ноту.',
  },
  refund_too_large: {
    status: 400,
    en: 'This is more than is due back to the customer. Make a credit note first.',
    cs: 'To je více, než má odběratel dostat zpět. Nejprve vystavte dobropis.',
    uk: 'Це більше, ніж належить повернути клієнту. Спершу створіть кредит-ноту.',
    ru: 'Это больше, чем нужно вернуть клиенту. Сначала создайте кредит-ноту.',
  },
  payment_locked: {
    status: 409,
    en: 'An issued document rests on this payment. Credit that document first.',
    cs: 'Z této platby vychází vystavený doklad. Nejprve k němu vystavte dobropis.',
    uk: 'На цьому платежі ґрунтується виставлений документ. Спершу створіть до нього кредит-ноту.',
    ru: 'На этом платеже основан выставленный документ. Сначала создайте к нему кредит-ноту.',
  },
  series_format_invalid: {
    status: 400,
    en: 'Use letters, digits, - / . and exactly one counter, as in {YYYY}-{NNN}.',
    cs: 'Použijte písmena, číslice, - / . a právě jedno počitadlo, například {YYYY}-{NNN}.',
    uk: 'Використайте латинські літери, цифри, - / . і рівно один лічильник, наприклад {YYYY}-{NNN}.',
    ru: 'Используйте латинские буквы, цифры, - / . и ровно один счётчик, например {YYYY}-{NNN}.',
  },
  series_needs_year: {
    status: 400,
    en: 'A series that restarts each year needs {YYYY} or {YY} in its format.',
    cs: 'Řada, která každý rok začíná znovu, musí mít ve formátu {YYYY} nebo {YY}.',
    uk: 'Серія, що починається щороку заново, повинна мати у форматі {YYYY} або {YY}.',
    ru: 'Серия, которая каждый год начинается заново, должна содержать в формате {YYYY} или {YY}.',
  },
  series_too_long: {
    status: 400,
    en: 'Keep the number to 20 characters and 10 digits, so that it can be the variable symbol.',
    cs: 'Číslo může mít nejvýše 20 znaků a 10 číslic, aby mohlo být variabilním symbolem.',
    uk: 'Номер може мати до 20 знаків і 10 цифр, щоб бути варіабельним символом.',
    ru: 'Номер может содержать до 20 знаков и 10 цифр, чтобы служить вариабельным символом.',
  },
  series_clash: {
    status: 400,
    en: 'This could give the same variable symbols as the series {format}. Add a digit that sets it apart.',
    cs: 'Mohly by vzniknout stejné variabilní symboly jako v řadě {format}. Přidejte číslici, která řady odliší.',
    uk: 'Можуть виникнути ті самі варіабельні символи, що й у серії {format}. Додайте цифру, яка їх розрізнить.',
    ru: 'Могут получиться те же вариабельные символы, что и в серии {format}. Добавьте цифру, которая их различит.',
  },
  series_started: {
    status: 400,
    en: 'This series has already given numbers, so moving it would leave a gap or repeat one. Keep its next number.',
    cs: 'Z této řady už byla přidělena čísla; posunem by vznikla mezera nebo duplicita. Ponechte další číslo beze změny.',
    uk: 'У цій серії вже є номери, тож зсув створив би пропуск або повтор. Залиште наступний номер без змін.',
    ru: 'В этой серии уже есть номера, поэтому сдвиг создал бы пропуск или повтор. Оставьте следующий номер без изменений.',
  },
} satisfies ErrorTable;
