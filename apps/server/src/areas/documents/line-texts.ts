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
  remainder: {
    cs: 'Zbývající část dokladu',
    en: 'Remainder of document',
    de: 'Restbetrag des Belegs',
    sk: 'Zostávajúca časť dokladu',
  },
};

/** The text of a line that we write ourselves, about the document with this number. */
export function lineText(kind: keyof typeof TEXTS, language: DocumentLanguage, number: string): string {
  const texts = TEXTS[kind];
  return `${language === 'bilingual' ? `${texts.cs} / ${texts.en}` : texts[language]} ${number}`;
}
