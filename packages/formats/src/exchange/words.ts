import { foldedWords } from '@haler/core';
import type { DocumentType, PaymentMethod } from '@haler/core/documents';
import type { ExchangeDocument } from './model';

/** The Czech and the English name, which we write, and then others that we read. */
export type Names = readonly [cs: string, en: string, ...others: string[]];

export const TYPE_WORDS: Record<DocumentType, Names> = {
  invoice: [
    'Faktura',
    'Invoice',
    'Faktura vydaná',
    'Vydaná faktura',
    'Faktura přijatá',
    'Přijatá faktura',
    'Daňový doklad',
    'Faktura – daňový doklad',
    'Tax invoice',
    'Bill',
    'FV',
    'FP',
    'Vrubopis',
    'Konečná faktura',
    'Vyúčtovací faktura',
    'Final invoice',
    'Sales invoice',
    'Běžná',
    'Normální',
    'Ostrá',
    'Regular',
    'Рахунок',
    'Счёт',
    'Фактура',
  ],
  advance: [
    'Zálohová faktura',
    'Advance invoice',
    'Záloha',
    'Zálohová',
    'Advance',
    'Proforma',
    'Pro forma',
    'Proforma faktura',
    'Proforma invoice',
    'Výzva k platbě',
    'Výzva k úhradě',
    'Zálohový list',
    'Vydaná zálohová faktura',
    'ZF',
    'Partial proforma',
    'Аванс',
  ],
  credit: [
    'Dobropis',
    'Credit note',
    'Credit',
    'Opravný daňový doklad',
    'Opravný doklad',
    'ODD',
    'Correction',
    'Sales credit note',
    'Credit memo',
  ],
  quote: ['Nabídka', 'Quote', 'Cenová nabídka', 'Estimate'],
  cashReceipt: [
    'Příjmový pokladní doklad',
    'Cash receipt',
    'Pokladní doklad',
    'Prodejka',
    'Účtenka',
    'Receipt',
    'PPD',
  ],
  paymentTax: [
    'Daňový doklad k přijaté platbě',
    'Tax document for a payment',
    'Daňový doklad k platbě',
    'Daňový doklad k záloze',
    'Daňový doklad k přijaté záloze',
    'Tax document for a received payment',
    'DDPP',
  ],
};

export const TREATMENT_WORDS: Record<NonNullable<ExchangeDocument['treatment']>, Names> = {
  nonPayer: ['Neplátce DPH', 'Not a VAT payer'],
  domestic: ['Tuzemské plnění', 'Domestic'],
  domesticReverse: ['Přenesená daňová povinnost', 'Domestic reverse charge'],
  euService: ['Služba v EU', 'EU service'],
  euGoods: ['Zboží v EU', 'EU goods'],
  nonEuService: ['Služba mimo EU', 'Service outside the EU'],
  export: ['Vývoz', 'Export'],
  exempt: ['Osvobozené plnění', 'Exempt'],
  foreign: ['Zdaněno v zahraničí', 'Taxed abroad'],
};

export const METHOD_WORDS: Record<PaymentMethod, Names> = {
  transfer: ['převodem', 'transfer', 'bank', 'banka', 'příkazem', 'draft', 'bank transfer'],
  cash: ['hotově', 'cash', 'hotovost', 'v hotovosti'],
  card: ['kartou', 'card', 'karta', 'creditcard', 'plat. kartou'],
};

const keyOf = (text: string) => foldedWords(text).join(' ');

/** Looks a text up among the names, whatever its case, diacritics and punctuation. */
export function wordReader<Key extends string>(table: Record<Key, readonly string[]>) {
  const keys = new Map(
    (Object.keys(table) as Key[]).flatMap(key =>
      table[key].map(name => [keyOf(name), key] as const),
    ),
  );
  return (text: string | null | undefined): Key | null =>
    (text && keys.get(keyOf(text.slice(0, 200)))) || null;
}

export const readType = wordReader(TYPE_WORDS);
export const readTreatment = wordReader(TREATMENT_WORDS);
export const readMethod = wordReader(METHOD_WORDS);

/** Tells the accountant what neither Pohoda nor Money S3 has a portable field for. */
export const noteOf = ({
  type,
  treatment,
  claimVat,
  privatePercent,
}: ExchangeDocument): string | null =>
  [
    (type === 'cashReceipt' || type === 'paymentTax') && TYPE_WORDS[type][0],
    treatment && TREATMENT_WORDS[treatment][0],
    claimVat === false && 'Bez nároku na odpočet',
    privatePercent && `Soukromé užití ${privatePercent} %`,
  ]
    .filter(Boolean)
    .join('; ') || null;

export function readNote(note: string | null) {
  const parts = note?.slice(0, 200).split('; ') ?? [];
  const type = (['cashReceipt', 'paymentTax'] as const).find(
    one => parts[0] === TYPE_WORDS[one][0],
  );
  return {
    ...(type && { type }),
    treatment: readTreatment(parts[type ? 1 : 0]),
    claimVat: !parts.includes('Bez nároku na odpočet'),
    privatePercent: Number(/; Soukromé užití (\d+) %$/.exec(note ?? '')?.[1] ?? 0),
  };
}
