import { fill } from '@haler/core';
import {
  isSimplified,
  isTaxDocument,
  type FrozenDocument,
  type VatTreatment,
} from '@haler/core/documents';
import { LABELS, phrase, type LabelKey, type Phrase } from './labels';

/** "Daň odvede zákazník" is prescribed by §29(2), and its translations by each country's own act. */
const TREATMENT_WORDING: Record<Exclude<VatTreatment, 'domestic'>, Phrase> = {
  nonPayer: phrase(
    'Dodavatel není plátcem DPH.',
    'The supplier is not registered for VAT.',
    'Der Lieferant ist nicht umsatzsteuerpflichtig.',
    'Dodávateľ nie je platiteľom DPH.',
  ),
  domesticReverse: phrase(
    'Daň odvede zákazník (§ 92a zákona č. 235/2004 Sb.).',
    'Reverse charge (Section 92a of the Czech VAT Act).',
    'Steuerschuldnerschaft des Leistungsempfängers (§ 92a des tschechischen UStG).',
    'Prenesenie daňovej povinnosti (§ 92a českého zákona o DPH).',
  ),
  euService: phrase(
    'Daň odvede zákazník (čl. 196 směrnice 2006/112/ES).',
    'Reverse charge (Article 196 of Directive 2006/112/EC).',
    'Steuerschuldnerschaft des Leistungsempfängers (Art. 196 der Richtlinie 2006/112/EG).',
    'Prenesenie daňovej povinnosti (čl. 196 smernice 2006/112/ES).',
  ),
  euGoods: phrase(
    'Osvobozeno od daně podle § 64 zákona č. 235/2004 Sb.',
    'Exempt intra-Community supply (Article 138 of Directive 2006/112/EC).',
    'Steuerfreie innergemeinschaftliche Lieferung (Art. 138 der Richtlinie 2006/112/EG).',
    'Dodanie je oslobodené od dane (čl. 138 smernice 2006/112/ES).',
  ),
  nonEuService: phrase(
    'Místo plnění je mimo tuzemsko (§ 9 odst. 1 zákona č. 235/2004 Sb.), není předmětem české DPH.',
    'Not subject to Czech VAT: the place of supply is outside the EU.',
    'In Tschechien nicht steuerbar: Leistungsort außerhalb der EU.',
    'Miesto dodania je mimo EÚ, nie je predmetom českej DPH.',
  ),
  export: phrase(
    'Osvobozeno od daně podle § 66 zákona č. 235/2004 Sb.',
    'Exempt export of goods (Article 146 of Directive 2006/112/EC).',
    'Steuerfreie Ausfuhrlieferung (Art. 146 der Richtlinie 2006/112/EG).',
    'Dodanie je oslobodené od dane (čl. 146 smernice 2006/112/ES).',
  ),
  exempt: phrase(
    'Osvobozeno od daně podle § {section} zákona č. 235/2004 Sb.',
    'Exempt from VAT under Section {section} of the Czech VAT Act.',
    'Steuerfrei gemäß § {section} des tschechischen UStG.',
    'Dodanie je oslobodené od dane (§ {section} českého zákona o DPH).',
  ),
};

/** §51 lists every exemption without the right to deduct. */
const ANY_EXEMPTION = '51';

type Titled = Pick<FrozenDocument, 'type' | 'treatment' | 'customer' | 'language'>;

function titleKey(document: Titled): LabelKey {
  if (!isTaxDocument(document)) return document.type;
  if (isSimplified(document)) return 'simplified';
  const taxTitles: Partial<Record<Titled['type'], LabelKey>> = {
    invoice: 'taxInvoice',
    credit: 'taxCredit',
    cashReceipt: 'taxCashReceipt',
  };
  return taxTitles[document.type] ?? document.type;
}

/** The reader's language first. The Czech text is always there, for the tax office. */
function withCzech(text: Phrase, { language }: Titled): string[] {
  return [...new Set(language === 'bilingual' ? [text.cs, text.en] : [text[language], text.cs])];
}

/** The document's name, followed by its Czech or English name where it has two. */
export const documentTitles = (document: Titled): string[] =>
  withCzech(LABELS[titleKey(document)], document);

/** The sentences that the law wants on this document, each followed by its translation. */
export function legalNotes(document: Titled & Pick<FrozenDocument, 'exemptSection'>): string[] {
  const { type, treatment, exemptSection } = document;
  return [
    ...(type === 'advance' ? [LABELS.notTaxDocument] : []),
    ...(treatment === 'domestic' ? [] : [TREATMENT_WORDING[treatment]]),
  ]
    .flatMap(text => withCzech(text, document))
    .map(text => fill(text, { section: exemptSection ?? ANY_EXEMPTION }));
}
