// What banks call their columns, as `columnKey` spells it. Earlier names win.
const CURRENCY = '( v| in)?( (czk|kc|eur|usd|gbp|pln|chf))?';
const withCurrency = (...names: string[]) => names.map(one => RegExp(`^${one}${CURRENCY}$`));

export const COLUMNS = {
  bookingDate: [
    /^dat(um)? (za|z)?uct(ovan|$)/,
    /^datum (zpracovani|dokonceni)|^processing date|^дата (выполнения|виконання|завершення)/,
    /^(date completed|completed date|completed on|finished on|completion date)/,
    /^(booking|posting|posted|booked|accounting) date|^date (booked|posted|of (booking|posting))/,
    /^(zauctovano|zauctovano dne|zauctovani|den zauctovani|ucetni datum|booked|posted|buchungs(tag|datum))$/,
  ],
  otherDate: [
    /^(datum|date)( utc)?$/,
    /^datum (transakce|pohybu|platby|operace|uhrady|provedeni|uskutecneni|a cas$)/,
    /^(transaction|payment|execution|operation) date|^date (of )?(transaction|payment|time)/,
    /^(datum splatnosti|splatnost|due date|maturity date)$/,
    /^(datum valuty|valuta|value date|den|provedeno)$/,
    /^(dat (transakce|pohybu|platby|prov|splat|valuty)|dat[ou]m? (realizace|pripsani)|дата( операц.*)?$)/,
  ],
  amount: [
    /^(castka|suma|objem|hodnota) v mene uctu/,
    /^amount in (the )?account( s)? currency/,
    ...withCurrency(
      'zauctovana castka',
      '(booked|posted|accounted) amount',
      '(castka|ciastka|objem|amount|betrag|сумм?а)',
      'castka (transakce|pohybu|operace|a mena)',
      'transaction amount',
      '(castka (platby|uhrady)|payment amount)',
      '(suma|obrat|volume|hodnota|gross|brutto|hruba castka)',
    ),
  ],
  credit: withCurrency(
    '(castka )?(kredit|prijem|prijmy|pripsano|dal|ve prospech|prichozi)( castka| platb[ay]| uhrad[ay])?',
    '(credit|money in|amount in|received|income|paid in|incoming|deposits?)( amount)?',
  ),
  debit: withCurrency(
    '(castka )?(debet|vydaj|vydaje|vydej|odepsano|ma dati|na vrub|odchozi)( castka| platb[ay]| uhrad[ay])?',
    '(debit|money out|amount out|spent|expenses?|paid out|outgoing|withdrawals?)( amount)?',
  ),
  direction: [
    /^(smer|direction)\b|^prichozi odchozi|^(kredit debet|debet kredit|credit debit|debit credit)/,
    /^(d c|c d|cr dr|dr cr|prijem vydaj|md d|platba vklad)$/,
  ],
  balance: withCurrency('(ucetni |running |account )?(zustatek|balance)( po .*| after .*)?'),
  kind: [/^(typ|druh|type)( (transakce|pohybu|uhrady|platby|operace))?$/, 'transaction type'],
  status: [
    /^(state|status|stav)( (transakce|platby|pohybu))?$/,
    /^ucetni neucetni/,
    'zauctovano',
    'posted',
  ],
  currency: [
    'mena uctu',
    'account currency',
    'mena',
    'currency',
    'payment currency',
    /^(kod meny|currency code|ccy|mena (pohybu|castky))$/,
    'wahrung',
    'валюта',
  ],
  symbol: [/^(variabilni|variabilny|variable|var|v) ?(symbol|sym|code)/, 'vs', /\bvs$|^v(ar)? s$/],
  reference: [/^(payment )?reference( platby| platce)?$/, /^e2e|^end to end/],
  id: [
    /^id (operace|transakce|pohybu|platby)$/,
    /^(transaction|transferwise) id$/,
    /^(identifikace|kod|cislo) transakce$/,
    /^(referencni cislo|bankovni reference|id)$/,
  ],
  ownAccount: ['cislo uctu vlastnika', 'vlastni ucet', 'cislo uctu'],
  counterparty: [
    /^(nazev|jmeno) (protistrany|protiuctu|uctu protistrany|uctu prijemce|platce)/,
    /^(platce prijemce|platce|payer name|payer|payee name|payee|nazev obchodnika|merchant)$/,
    /^(counterparty|counter party|partner|contra account|counter account)( account)? name$/,
    /^(counterparty|protistrana)$/,
  ],
  counterAccount: [
    /^(cislo )?(protiucet|protiuctu)( a)?( kod banky)?$/,
    /^(cislo uctu|ucet) (protistrany|platce)/,
    /^(counterparty|counter|contra|partner) (account( number)?|iban)$/,
    'protistrana',
  ],
  counterPrefix: [/^predcisli (uctu platce|protiuctu)/],
  counterBank: [/^(bankovni kod|kod banky)/, 'banka protiuctu', 'bank code'],
  message: [
    /^(zprava|message)( pro prijemce| prijemci.*| for .*)?$/,
    /^(popis pro prijemce|av pole \d|informace pro prijemce|remittance information)$/,
  ],
  note: [/^(popis|poznamka|description|note|details|text|ucel|komentar|upresneni)\b/],
} satisfies Record<string, (string | RegExp)[]>;

export type ColumnName = keyof typeof COLUMNS;

export const BOOKED =
  /^(completed?|booked|book|posted|settled|executed|done|yes|ano|ucetni|ok|(zauctovan|proveden|dokoncen|zpracovan|realizovan|zuctovan)\w*|выполнено|виконано|завершено|\d.*)$/;
export const NOT_BOOKED =
  /^(pending|pdng|declined|reverted|failed|cancell?ed|rejected|processing|created|scheduled|on hold|hold|no$|ne$|ne(ucetni|zauct|zuct|proved|dokonc|zprac|realiz)|cek|blok|zamitn|zrusen|odmitn|rezerv|vracen|stornov|в ожидании|ожида|отмен|отклон|возвращ|очіку|скасов|відхил|поверн)/;
export const MONEY_OUT =
  /^(odchoz|odesl|vydaj|vydej|odeps|na vrub|debet|debit|dbit|expense|out(going)?\b|(d|dr|md)$)/;
export const MONEY_IN =
  /^(prichoz|dosl|prijem|prijat|prips|ve prospech|vklad|kredit|credit|crdt|income|deposit|in(coming)?\b|(c|cr|k)$)/;
export const SPENDING =
  /^(platba kartou|karetni|card|nakup|purchase|poplatek|fee|vyber|withdrawal|atm)/;
export const TOTAL =
  /\b(celkem|celkov\w+|soucet|suma|mezisoucet|zustatek|stav uctu|obrat\w*|(sub)?totals?|sum|balance)\b/;
