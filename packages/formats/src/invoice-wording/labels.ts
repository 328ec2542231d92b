import type { DocumentLanguage } from '@haler/core';

export type PrintedLanguage = Exclude<DocumentLanguage, 'bilingual'>;
export type Phrase = Record<PrintedLanguage, string>;

export const phrase = (cs: string, en: string, de: string, sk: string): Phrase => ({
  cs,
  en,
  de,
  sk,
});

// A credit note is never "Gutschrift" in German: that word means self-billing.
// prettier-ignore
export const LABELS = {
  invoice: phrase('Faktura', 'Invoice', 'Rechnung', 'Faktúra'),
  taxInvoice: phrase('Faktura – daňový doklad', 'Invoice – tax document', 'Rechnung', 'Faktúra – daňový doklad'),
  advance: phrase('Zálohová faktura', 'Pro forma invoice', 'Proformarechnung', 'Zálohová faktúra'),
  paymentTax: phrase('Daňový doklad k přijaté platbě', 'Tax document for a received payment', 'Anzahlungsrechnung', 'Faktúra k prijatej platbe'),
  credit: phrase('Dobropis', 'Credit note', 'Rechnungskorrektur', 'Opravná faktúra (dobropis)'),
  taxCredit: phrase('Opravný daňový doklad', 'Credit note', 'Rechnungskorrektur', 'Opravná faktúra (dobropis)'),
  quote: phrase('Cenová nabídka', 'Quote', 'Angebot', 'Cenová ponuka'),
  cashReceipt: phrase('Příjmový pokladní doklad', 'Cash receipt', 'Quittung', 'Príjmový pokladničný doklad'),
  taxCashReceipt: phrase('Příjmový pokladní doklad – daňový doklad', 'Cash receipt – tax document', 'Quittung und Rechnung', 'Príjmový pokladničný doklad – daňový doklad'),
  simplified: phrase('Zjednodušený daňový doklad', 'Simplified tax document', 'Kleinbetragsrechnung', 'Zjednodušená faktúra'),
  draft: phrase('Návrh', 'Draft', 'Entwurf', 'Návrh'),
  draftNotice: phrase('Náhled. Doklad zatím nebyl vystaven, neplaťte.', 'Preview. This document has not been issued; do not pay.', 'Vorschau. Dieses Dokument wurde noch nicht ausgestellt; bitte nicht bezahlen.', 'Náhľad. Doklad zatiaľ nebol vystavený, neplaťte.'),
  notTaxDocument: phrase('Toto není daňový doklad.', 'This is not a tax document.', 'Dies ist keine Rechnung im umsatzsteuerlichen Sinne.', 'Toto nie je daňový doklad.'),
  supplier: phrase('Dodavatel', 'Supplier', 'Lieferant', 'Dodávateľ'),
  customer: phrase('Odběratel', 'Customer', 'Kunde', 'Odberateľ'),
  ico: phrase('IČO', 'Company ID', 'Firmen-ID', 'IČO'),
  dic: phrase('DIČ', 'VAT ID', 'USt-IdNr.', 'IČ DPH'),
  issueDate: phrase('Datum vystavení', 'Issue date', 'Ausstellungsdatum', 'Dátum vyhotovenia'),
  taxableDate: phrase('Datum uskutečnění zdanitelného plnění', 'Date of supply', 'Leistungsdatum', 'Dátum dodania'),
  paymentDate: phrase('Datum přijetí platby', 'Payment received on', 'Zahlungseingang', 'Dátum prijatia platby'),
  correctionDate: phrase('Datum vzniku důvodu opravy', 'Date the reason arose', 'Datum des Korrekturgrunds', 'Dátum vzniku dôvodu opravy'),
  dueDate: phrase('Datum splatnosti', 'Due date', 'Fälligkeitsdatum', 'Dátum splatnosti'),
  validUntil: phrase('Platnost do', 'Valid until', 'Gültig bis', 'Platnosť do'),
  paymentMethod: phrase('Způsob úhrady', 'Payment method', 'Zahlungsart', 'Spôsob úhrady'),
  transfer: phrase('Převodem', 'Bank transfer', 'Überweisung', 'Prevodom'),
  cash: phrase('Hotově', 'Cash', 'Bar', 'V hotovosti'),
  card: phrase('Kartou', 'Card', 'Karte', 'Kartou'),
  orderNumber: phrase('Číslo objednávky', 'Order number', 'Bestellnummer', 'Číslo objednávky'),
  original: phrase('Původní doklad', 'Original document', 'Ursprüngliche Rechnung', 'Pôvodný doklad'),
  reason: phrase('Důvod opravy', 'Reason for correction', 'Korrekturgrund', 'Dôvod opravy'),
  accountNumber: phrase('Číslo účtu', 'Account number', 'Kontonummer', 'Číslo účtu'),
  iban: phrase('IBAN', 'IBAN', 'IBAN', 'IBAN'),
  bic: phrase('BIC (SWIFT)', 'BIC (SWIFT)', 'BIC (SWIFT)', 'BIC (SWIFT)'),
  variableSymbol: phrase('Variabilní symbol', 'Payment reference', 'Zahlungsreferenz', 'Variabilný symbol'),
  qrPayment: phrase('QR platba', 'QR payment', 'QR-Zahlung', 'QR platba'),
  description: phrase('Popis', 'Description', 'Beschreibung', 'Popis'),
  quantity: phrase('Množství', 'Quantity', 'Menge', 'Množstvo'),
  unitPrice: phrase('Cena za jednotku', 'Unit price', 'Einzelpreis', 'Jednotková cena'),
  unitPriceNet: phrase('Cena za j. bez DPH', 'Unit price excl. VAT', 'Einzelpreis netto', 'Jedn. cena bez DPH'),
  unitPriceGross: phrase('Cena za j. včetně DPH', 'Unit price incl. VAT', 'Einzelpreis brutto', 'Jedn. cena vrátane DPH'),
  discount: phrase('Sleva', 'Discount', 'Rabatt', 'Zľava'),
  totalNet: phrase('Celkem bez DPH', 'Total excl. VAT', 'Gesamt netto', 'Spolu bez DPH'),
  totalGross: phrase('Celkem včetně DPH', 'Total incl. VAT', 'Gesamt brutto', 'Spolu vrátane DPH'),
  base: phrase('Základ daně', 'Tax base', 'Nettobetrag', 'Základ dane'),
  vatRate: phrase('Sazba DPH', 'VAT rate', 'USt-Satz', 'Sadzba DPH'),
  vat: phrase('DPH', 'VAT', 'USt.', 'DPH'),
  vatSummary: phrase('Rekapitulace DPH', 'VAT summary', 'USt-Übersicht', 'Rekapitulácia DPH'),
  exchangeRate: phrase('Kurz', 'Exchange rate', 'Wechselkurs', 'Kurz'),
  difference: phrase('Rozdíl', 'Difference', 'Differenz', 'Rozdiel'),
  rounding: phrase('Zaokrouhlení', 'Rounding', 'Rundung', 'Zaokrúhlenie'),
  lessAdvance: phrase('Odpočet zálohy', 'Less advance paid', 'Abzüglich Anzahlung', 'Odpočet zálohy'),
  total: phrase('Celkem', 'Total', 'Gesamtbetrag', 'Spolu'),
  paidOnReplaced: phrase('Uhrazeno na doklad', 'Paid on invoice', 'Gezahlt auf Rechnung', 'Uhradené na doklad'),
  totalDue: phrase('Celkem k úhradě', 'Total due', 'Zu zahlen', 'Spolu na úhradu'),
  paid: phrase('Uhrazeno, neplaťte', 'Paid, do not pay', 'Bereits bezahlt', 'Uhradené, neplaťte'),
  receivedBy: phrase('Přijal (podpis)', 'Received by (signature)', 'Erhalten (Unterschrift)', 'Prijal (podpis)'),
  page: phrase('Strana', 'Page', 'Seite', 'Strana'),
};
export type LabelKey = keyof typeof LABELS;

/** The language whose dates and figures a document uses. */
export const documentLocale = (language: DocumentLanguage): PrintedLanguage =>
  language === 'bilingual' ? 'cs' : language;

/** One text, or on a bilingual document the Czech one and then the English. */
export const labelParts = (key: LabelKey, language: DocumentLanguage): string[] =>
  language === 'bilingual'
    ? [...new Set([LABELS[key].cs, LABELS[key].en])]
    : [LABELS[key][language]];

export const label = (key: LabelKey, language: DocumentLanguage) =>
  labelParts(key, language).join(' / ');
