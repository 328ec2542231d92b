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

/** A line that we write ourselves, ending in a document's number or an amount. */
export function lineText(
  kind: keyof typeof TEXTS,
  language: DocumentLanguage,
  ending: string,
): string {
  const texts = TEXTS[kind];
  return `${language === 'bilingual' ? `${texts.cs} / ${texts.en}` : texts[language]} ${ending}`;
}
