import type { DocumentLanguage } from '@haler/core';

const TEXTS = {
  payment: {
    cs: 'Přijatá platba k zálohové faktuře',
    en: 'Payment received on pro forma invoice',
    de: 'Anzahlung zur Proformarechnung',
    sk: 'Prijatá platba k zálohovej faktúre',
  },
  advance: {
    cs: 'Záloha podle cenové nabídky',
    en: 'Advance on quote',
    de: 'Anzahlung gemäß Angebot',
    sk: 'Záloha podľa cenovej ponuky',
  },
  alreadyPaid: {
    cs: 'Již uhrazeno na nahrazenou fakturu',
    en: 'Already paid on the replaced invoice',
    de: 'Bereits gezahlt auf die ersetzte Rechnung',
    sk: 'Už uhradené na nahradenú faktúru',
  },
  leftToPay: {
    cs: 'Zbývá uhradit',
    en: 'Left to pay',
    de: 'Noch zu zahlen',
    sk: 'Zostáva uhradiť',
  },
  remainder: {
    cs: 'Zbývající část dokladu',
    en: 'Remainder of document',
    de: 'Restbetrag des Belegs',
    sk: 'Zostávajúca časť dokladu',
  },
};

/** A line that we write ourselves, ending in a document's number or an amount. */
export function lineText(
  kind: keyof typeof TEXTS,
  language: DocumentLanguage,
  ending: string,
): string {
  const texts = TEXTS[kind];
  return `${language === 'bilingual' ? `${texts.cs} / ${texts.en}` : texts[language]} ${ending}`;
}
