import type { MailKind, MailText } from '@haler/contract/delivery';
import type { Locale } from '@haler/core';
import type { DocumentType } from '@haler/core/documents';

/** What customers read, in their own language. */
export interface CustomerTexts extends Record<MailKind, MailText> {
  names: Record<DocumentType, string>;
  toPay: string;
  dueDate: string;
  accountNumber: string;
  variableSymbol: string;
  scan: string;
  online: string;
}

export const CUSTOMER_TEXTS: Record<Locale, CustomerTexts> = {
  en: {
    document: {
      subject: '{document} {number} from {company}',
      text: 'Hello,\n\nPlease find attached: {document} {number} for {amount}.\n\nKind regards,\n{company}',
    },
    reminder: {
      subject: 'Reminder: {document} {number}',
      text: 'Hello,\n\nWe have not yet received {amount} for {document} {number}, due on {dueDate}. If you have paid in the meantime, thank you, and please ignore this message.\n\nKind regards,\n{company}',
    },
    thanks: {
      subject: 'Thank you for your payment: {document} {number}',
      text: 'Hello,\n\n{document} {number} is now paid in full. Thank you.\n\nKind regards,\n{company}',
    },
    names: {
      invoice: 'Invoice',
      advance: 'Pro forma invoice',
      credit: 'Credit note',
      quote: 'Quote',
      cashReceipt: 'Receipt',
      paymentTax: 'Tax document',
    },
    toPay: 'To pay',
    dueDate: 'Due date',
    accountNumber: 'Account number',
    variableSymbol: 'Payment reference (variable symbol)',
    scan: 'Scan this code in your banking app.',
    online: 'View online',
  },
  cs: {
    document: {
      subject: '{document} {number} – {company}',
      text: 'Dobrý den,\n\nv příloze najdete doklad {document} {number} na částku {amount}.\n\nS pozdravem\n{company}',
    },
    reminder: {
      subject: 'Upomínka: {document} {number}',
      text: 'Dobrý den,\n\nu dokladu {document} {number} se splatností {dueDate} zbývá uhradit {amount}. Pokud jste mezitím zaplatili, děkujeme a tuto zprávu prosím ignorujte.\n\nS pozdravem\n{company}',
    },
    thanks: {
      subject: 'Děkujeme za platbu: {document} {number}',
      text: 'Dobrý den,\n\ndoklad {document} {number} je uhrazen v plné výši. Děkujeme.\n\nS pozdravem\n{company}',
    },
    names: {
      invoice: 'Faktura',
      advance: 'Zálohová faktura',
      credit: 'Dobropis',
      quote: 'Cenová nabídka',
      cashReceipt: 'Pokladní doklad',
      paymentTax: 'Daňový doklad k platbě',
    },
    toPay: 'K úhradě',
    dueDate: 'Datum splatnosti',
    accountNumber: 'Číslo účtu',
    variableSymbol: 'Variabilní symbol',
    scan: 'Načtěte tento kód ve své bankovní aplikaci.',
    online: 'Zobrazit online',
  },
  sk: {
    document: {
      subject: '{document} {number} – {company}',
      text: 'Dobrý deň,\n\nv prílohe nájdete doklad {document} {number} na sumu {amount}.\n\nS pozdravom\n{company}',
    },
    reminder: {
      subject: 'Upomienka: {document} {number}',
      text: 'Dobrý deň,\n\npri doklade {document} {number} so splatnosťou {dueDate} zostáva uhradiť {amount}. Ak ste medzitým zaplatili, ďakujeme a túto správu, prosím, ignorujte.\n\nS pozdravom\n{company}',
    },
    thanks: {
      subject: 'Ďakujeme za platbu: {document} {number}',
      text: 'Dobrý deň,\n\ndoklad {document} {number} je uhradený v plnej výške. Ďakujeme.\n\nS pozdravom\n{company}',
    },
    names: {
      invoice: 'Faktúra',
      advance: 'Zálohová faktúra',
      credit: 'Dobropis',
      quote: 'Cenová ponuka',
      cashReceipt: 'Pokladničný doklad',
      paymentTax: 'Faktúra k prijatej platbe',
    },
    toPay: 'Na úhradu',
    dueDate: 'Dátum splatnosti',
    accountNumber: 'Číslo účtu',
    variableSymbol: 'Variabilný symbol',
    scan: 'Načítajte tento kód vo svojej bankovej aplikácii.',
    online: 'Zobraziť online',
  },
  de: {
    document: {
      subject: '{document} {number} von {company}',
      text: 'Guten Tag,\n\nanbei erhalten Sie: {document} {number} über {amount}.\n\nMit freundlichen Grüßen\n{company}',
    },
    reminder: {
      subject: 'Zahlungserinnerung: {document} {number}',
      text: 'Guten Tag,\n\nzur {document} {number}, fällig am {dueDate}, sind noch {amount} offen. Falls Sie inzwischen bezahlt haben, danken wir Ihnen und bitten Sie, diese Nachricht nicht zu beachten.\n\nMit freundlichen Grüßen\n{company}',
    },
    thanks: {
      subject: 'Vielen Dank für Ihre Zahlung: {document} {number}',
      text: 'Guten Tag,\n\ndie {document} {number} ist vollständig bezahlt. Vielen Dank.\n\nMit freundlichen Grüßen\n{company}',
    },
    names: {
      invoice: 'Rechnung',
      advance: 'Proformarechnung',
      credit: 'Rechnungskorrektur',
      quote: 'Angebot',
      cashReceipt: 'Quittung',
      paymentTax: 'Anzahlungsrechnung',
    },
    toPay: 'Zu zahlen',
    dueDate: 'Fälligkeitsdatum',
    accountNumber: 'Kontonummer',
    variableSymbol: 'Zahlungsreferenz',
    scan: 'Scannen Sie diesen Code in Ihrer Banking-App.',
    online: 'Online ansehen',
  },
  uk: {
    document: {
      subject: '{document} {number} від {company}',
      text: 'Добрий день!\n\nУ вкладенні — {document} {number} на суму {amount}.\n\nЗ повагою,\n{company}',
    },
    reminder: {
      subject: 'Нагадування: {document} {number}',
      text: 'Добрий день!\n\nЗа документом «{document} {number}» зі строком оплати {dueDate} залишилося сплатити {amount}. Якщо ви вже заплатили, дякуємо, і просимо не зважати на цей лист.\n\nЗ повагою,\n{company}',
    },
    thanks: {
      subject: 'Дякуємо за оплату: {document} {number}',
      text: 'Добрий день!\n\n{document} {number} сплачено повністю. Дякуємо.\n\nЗ повагою,\n{company}',
    },
    names: {
      invoice: 'Рахунок',
      advance: 'Авансовий рахунок',
      credit: 'Кредит-нота',
      quote: 'Комерційна пропозиція',
      cashReceipt: 'Квитанція',
      paymentTax: 'Податковий документ',
    },
    toPay: 'До сплати',
    dueDate: 'Строк оплати',
    accountNumber: 'Номер рахунку',
    variableSymbol: 'Варіабельний символ',
    scan: 'Відскануйте цей код у банківському застосунку.',
    online: 'Переглянути онлайн',
  },
  ru: {
    document: {
      subject: '{document} {number} от {company}',
      text: 'Добрый день!\n\nВо вложении — {document} {number} на сумму {amount}.\n\nС уважением,\n{company}',
    },
    reminder: {
      subject: 'Напоминание: {document} {number}',
      text: 'Добрый день!\n\nПо документу «{document} {number}» со сроком оплаты {dueDate} осталось оплатить {amount}. Если вы уже заплатили, спасибо, и не обращайте внимания на это письмо.\n\nС уважением,\n{company}',
    },
    thanks: {
      subject: 'Спасибо за оплату: {document} {number}',
      text: 'Добрый день!\n\n{document} {number} оплачен полностью. Спасибо.\n\nС уважением,\n{company}',
    },
    names: {
      invoice: 'Счёт',
      advance: 'Авансовый счёт',
      credit: 'Кредит-нота',
      quote: 'Коммерческое предложение',
      cashReceipt: 'Квитанция',
      paymentTax: 'Налоговый документ',
    },
    toPay: 'К оплате',
    dueDate: 'Срок оплаты',
    accountNumber: 'Номер счёта',
    variableSymbol: 'Вариабельный символ',
    scan: 'Отсканируйте этот код в банковском приложении.',
    online: 'Открыть онлайн',
  },
};
