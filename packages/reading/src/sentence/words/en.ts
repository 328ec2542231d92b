// The notation is described in ../phrases.ts. English gives the shape that the others follow.
export const en = {
  type: {
    invoice: `final|regular|normal|standard|tax|vat|sales? invoice, invoice|invoices|invoicing|inv, !bill|billing|charge`,
    advance: `pre -? invoice, prepay|retainer|booking invoice, part -? payment invoice, advance|deposit|prepayment|upfront|proforma|preliminary payment? invoice|bill|request,
      pro -? forma invoice?, proforma, down payment invoice|request, payment request, for? a|an advance|deposit|prepayment payment? of, request for? a|an? advance|deposit|prepayment`,
    credit: `credit -? note|memo|invoice, creditnote, corrective tax? invoice|document, refund note|invoice`,
    quote: `price|cost quote|quotation|offer|estimate|proposal, quotation`,
    cashReceipt: `cash payment|sale? receipt|slip|voucher|invoice, receipt for cash, petty cash receipt`,
  },
  /** These name a type only where no surer word does: "deposit" may also describe a line. */
  looseType: {
    invoice: '',
    advance: 'advance payment?, deposit, prepayment, down payment, downpayment, upfront payment?',
    credit: '!credit, refund, reimburse|reimbursement|storno, money back, give|pay back',
    quote: 'quote, estimate, offer, proposal, bid, price up, quoting, would|will cost',
    cashReceipt: 'receipt, paid|received|got? me? in? cash',
  },
  not: `no|not|never, no need for, dont|not need|want|make|send, instead of, rather than, forget|skip, dont, do not,
      isnt|arent|wasnt`,
  notNeeded: 'is? not needed|necessary, isnt needed',
  /** Left in a description, these may mean that the default, an invoice, is wrong. */
  typeHint: 'back|return|returned|overcharge|overcharged|overpaid|overpayment, up front',
  cash: 'cash',
  create: `ask|request|create|make|issue|prepare|draft|write|generate|raise|send|new|give|produce|start, !do, draw|write|make|set|whip up|out, put together, send out|over,
      wants|needs|ordered|requested|requests|requires, asked|asks|asking for, would like, tell`,
  filler: `he|she, needs|has to be? billed|invoiced|charged, owes|owe me|us, i|we|ive|weve just? finished|delivered|completed|done, im not vat registered, im not a vat payer, please|pls|plz|kindly|hi|hello|hey|thanks|thx|cheers|ok|okay|um|umm|uh|uhm|er|erm|hmm|just|quick|quickly|also|yeah|right|alright|asap|like|basically|actually|maybe, !so|they|me|us|i|we|now|well|them|him|her|it|its|be,
    what i|we need|want is, how about, thank you, good morning|afternoon|evening, hi|hello|hey there|haler, can|could|would|will you|u|we|i, i|we need|want|have|wanna|gotta to?, id|wed like to?,
    i|we would like to?, need to?, lets, let us|me, go ahead and, time to, for me, help me, it|that is|was|should|will be?, thats|should, i|we did|worked, dont forget to, you know,
      someone|somebody,
      only`,
  article: '!a|an|the|my|our|their|his|some|another',
  and: 'and|plus|&|+, and also|then|another, as well as, then',
  /** Before a customer. */
  to: '!to, addressed to, made out to, !from',
  /** Before a customer, a description or a price. */
  for: 'for',
  /** Before a description or a price, never a customer. */
  about: '!of|re, regarding, covering, being',
  /** Means nothing at the edge of a description. */
  link: '!with|at|in|is|are|was|as|by|that|which|comes|costs|costing|each, comes|came to, makes, i e',
  party: `client|customer|company|firm|buyer called|named?, new client|customer|company called|named?, mr|mrs|ms|miss|dr|mister`,
  woman: 'mrs|ms|miss|madam',
  /** Before a customer's town. */
  located: 'based? in|from',
  legalForm: `ltd|limited|llc|llp|inc|plc|gmbh|ag|ug|kg|bv|nv|sarl|sas|srl|oy|ab|aps|kft|se, gmbh & co kg, &? co ltd?, b v, s a, sp z o o, s r l`,
  /** Words that many businesses have in their names. */
  commonName: `studio|corp|corporation|trade|trading|group|media|design|consulting|services|service|solutions|systems|software|tech|digital|marketing|agency|cafe|coffee|hotel|shop|
    restaurant|bar|school|academy|partners|holding|international|global|labs|lab|logistics|transport|construction|auto|web|photo|print|fitness|yoga|dental|clinic|garden|home|house|
    prague|czech|europe|bakery|books|events|travel|office|sons|brothers|games|music|law|legal|energy|foods|film|club|salon|beauty|language|translation`,
  ico: `company? ico|ic number|no|is?, company|business|registration|reg|identification id|number|no number|no?, !id number|no?`,
  /** A number after these is part of a description. */
  label: `#|№, !no, nr|number|version|ver|order|po|ticket|issue|phase|stage|part|chapter|module|sprint|milestone|week|room|flat|apartment|unit|floor|building|route|level|grade|
    episode|season|volume|batch|lot|contract|case|model|type|size|series|ref|year|page|gate|hall|windows|win|office|microsoft|iphone|ipad|ios|android|galaxy|pixel|playstation|xbox|
    iso|php|java|python|angular|react|vue|drupal|ubuntu|debian|server|autocad|formula|top|covid|boeing|peugeot|fiat|porsche|catch,
      phone|tel`,
  /** A number before these is part of a description. */
  measure:
    'gb|tb|mb|mm|cm|inch|inches|px|dpi|kw|kwp|volt|watt|ml|am|pm|bit|fps|degree|degrees|st|nd|rd|th, oclock',
  /** A number always follows these, so "iPhone 15 900" is two numbers. */
  numbered:
    '#|№|nr|number|version|windows|iphone|ios|android|playstation|php|phase|sprint|chapter|week|room, !no',
  number: {
    0: 'zero',
    0.25: 'a? quarter of? a',
    0.75: 'three quarters of? a',
    0.5: 'half a|an?',
    1: 'one',
    1.5: '',
    2: 'two, a? couple of',
    3: 'three',
    4: 'four',
    5: 'five',
    6: 'six',
    7: 'seven',
    8: 'eight',
    9: 'nine',
    10: '!ten',
    11: 'eleven',
    12: 'twelve, a? dozen',
    13: 'thirteen',
    14: 'fourteen',
    15: 'fifteen',
    16: 'sixteen',
    17: 'seventeen',
    18: 'eighteen',
    19: 'nineteen',
    20: 'twenty',
    30: 'thirty',
    40: 'forty|fourty',
    50: 'fifty',
    60: 'sixty',
    70: 'seventy',
    80: 'eighty',
    90: 'ninety',
    100: '',
    200: '',
    300: '',
    400: '',
    500: '',
    600: '',
    700: '',
    800: '',
    900: '',
  },
  scale: {
    100: 'hundred',
    1000: 'thousand|thousands|grand|k',
    1000000: 'million|millions|mil|mln',
  },
  /** "A" in "a thousand" and "an hour". */
  one: '!a|an',
  andHalf: 'and a? half',
  /** A quantity and its unit in one word. */
  halfUnit: { hour: 'half -? hour', day: 'půlhodin*|půlhoďk*' },
  timesOver: { 2: 'twice', 3: 'thrice', 4: '', 5: '', 6: '', 10: '' },
  numberAnd: '!and',
  point: 'point',
  cents: 'cent|cents|pence|haler|halers|hellers',
  ordinal: {
    1: 'first',
    2: 'second',
    3: 'third',
    4: 'fourth',
    5: 'fifth',
    6: 'sixth',
    7: 'seventh',
    8: 'eighth',
    9: 'ninth',
    10: 'tenth',
    11: 'eleventh',
    12: 'twelfth',
    13: 'thirteenth',
    14: 'fourteenth',
    15: 'fifteenth',
    16: 'sixteenth',
    17: 'seventeenth',
    18: 'eighteenth',
    19: 'nineteenth',
    20: 'twentieth',
    30: 'thirtieth',
  },
  ordinalEnding: 'st|nd|rd|th',
  currency: {
    CZK: 'czk|ck, czech? crown|crowns|koruna|korunas|koruny|krona|kronas',
    EUR: '€|eur|euro|euros',
    USD: '$|usd|bucks, us $, us|american? dollar|dollars',
    GBP: '£|gbp|quid|sterling, british? pound|pounds sterling?',
    CHF: 'chf, swiss? franc|francs',
    PLN: 'pln|zł, polish? zloty|zlotys',
    UAH: '₴|uah|hryvnia|hryvnias|hryvnas',
    HUF: 'huf|forint|forints',
    CAD: 'canadian dollar|dollars, ca|c $',
    AUD: 'aud, australian dollar|dollars, au $',
    SEK: 'sek, swedish crowns|krona|kronor',
    NOK: 'nok, norwegian crowns|krone|kroner',
    DKK: 'dkk, danish crowns|krone|kroner',
    JPY: '¥|jpy|yen',
  },
  /** Currencies that no document is issued in. */
  otherCurrency: `ron|bgn|rub|aed|inr|cny|rmb|ils|nzd|sgd|hkd|brl|mxn|zar|krw|rsd|kzt|btc|eth|usdt|usdc|₽|₹|₿, ruble*|rouble*|rupee*|yuan|dirham*|shekel*|peso|pesos|lira|lei|leva|dinar*|bitcoin*,
      cad|kr`,
  inCurrency: '!in, currency is|to?, payable|paid|billed in, convert|converted it? to|into',
  unit: {
    hour: 'h|hr|hrs|hour|hours, man|billable|working -? hour|hours',
    day: 'day|days|md|mds|manday|mandays, man|person|full -? day|days',
    week: 'week|weeks|wk|wks',
    month: 'month|months|mo|mos|mth',
    year: 'year|years|yr|yrs',
    minute: 'min|mins|minute|minutes',
    piece: 'pc|pcs|piece|pieces|unit|units|item|items',
    page: 'standard? page|pages',
    word: 'word|words',
    km: 'km|kms|kilometre*|kilometer*',
    m: 'm|metre|metres|meter|meters, running|linear metres|meters',
    m2: 'm2|sqm, sq m, square metre*|meter*',
    m3: 'm3, cubic metre*|meter*',
    kg: 'kg|kgs|kilo|kilos|kilogram*',
    litre: 'l|litre|litres|liter|liters',
  },
  /** After a count above one, these belong to a following plural: "11 meter readings". */
  unitAsAdjective: 'meter|metre|day|page|word|hour|week|month|year|unit|piece',
  times: 'x|×|*|times',
  /** Before the price of one. */
  rate: `@, !at, at? a|an|the|my? hourly|daily|day|unit? rate of|is?, unit price of|is?, each at|for|costing,
      one|each one? costs|is`,
  /** After the price of one. */
  each: 'each|ea|apiece|hourly|daily|ph, a piece|pop|head, for each one?, p / h',
  per: '/|per, for each|every|one',
  price: 'price|priced|amount|sum|cost|costs|fee|worth|value is|of|at?, in the amount of, =',
  total:
    'in? total of|is?, totalling|totaling|altogether|overall, all in|together, flat fee|rate?, fixed price|fee, lump sum, for all|everything',
  discount: 'discount|rebate, !off',
  minus: 'minus|less, deduct|deducting|subtract, take off',
  /** What follows replaces what was just said: "5,000, sorry, 6,000". */
  retraction:
    'no? wait|sorry|oops|correction no?, i mean|meant, no? actually, or? rather, no? make it|that, scratch that, !no, discounted|reduced|lowered to',
  /** Before a number that does not apply. */
  insteadOf: 'not, instead of, rather than, down|reduced from',
  /** Before a number, these make it a part of another or something to reckon with. */
  reckoning: `half|third|thirds|quarter|double|triple|twice|between|or|split|divided|shared|has|was|originally|normally|usually|paid|prepaid|received|owed|budget|max|maximum|approx|approximately,
    of which|that|this, out of, including|includes|incl|except|excluding|without, up to, apart from`,
  /** Words around a number that tell about it, and describe no work. */
  remark:
    'will|ill|later|rest|remaining|already|dont|isnt|address|number|penalty, on me|us, last time, next time|month|year',
  /** After the last price, it adds something that has none. */
  plus: `plus|+`,
  /** Left over, these say that only a part of the price may be asked for. */
  partOnly: `instalment*|installment*, paid half|part|some, already paid, half|part now|upfront|paid, first|second|other half`,
  percent: '%|percent|pct, per cent',
  vat: 'vat, !tax, vta, v a t',
  vatRate: 'rate of|is?, !at|of|is',
  taxWork: `return|returns|advice|advisory|consulting|consultation|registration|filing|report|audit|preparation,
      preparations|planning|compliance|review|statement|training|services|accounting|refund`,
  namedRate: {
    0: `no|zero vat|tax, vat|tax -? free|exempt, exempt from vat, zero -? rated,
      dont|not charge|apply any? vat, do not charge|apply any? vat, vat does not apply, not subject to vat, outside the? scope of vat`,
    12: 'reduced vat? rate|vat, lower vat rate?, lower rate of vat, reduced rate of? vat',
    21: 'standard|basic vat rate?, standard rate of? vat, full vat',
  },
  mode: {
    net: `plus|+|excl|ex|exc|excluding|without|before|add, exclusive|net of, not including, w / o,
      pre|adding, not incl|counting|inclusive of?, doesnt|dont include, does|do not include, excludes, and add`,
    gross: 'incl|inc|including|includes|include|with, inclusive of',
  },
  modeAfter: {
    net: `excluded|extra|exclusive|excl, on top, not included, to be added,
      added|additional|separate|separately|excluding, added|comes|goes|charged on top, on top of that|it|this, in addition, not|isnt yet? included|incl|in, not included? in the|this|that price|amount, will be added`,
    gross: 'is? included|inclusive|incl|in, included? in the|this|that price|amount|sum',
  },
  /** May stand between "VAT" and what is said about it. */
  modeLink: 'is|are|already|still, will|should be',
  modeAlone: { net: 'net|netto', gross: 'gross|brutto' },
  /** These say it wherever they stand. */
  modeOfPrice: {
    net: 'net price|amount|sum|total, price|prices|amount|amounts|thats is|are? net, tax base, plus|+|before|excl|excluding taxes, zzgl mwst|ust',
    gross:
      'gross price|amount|sum|total, price|prices|amount|amounts|thats is|are? gross, incl|including all? taxes, inkl mwst|ust, w / vat',
  },
  reverseCharge: 'under|with|as? reverse -? charge|charged',
  due: `payment? is? due date? is?, payable, to? be? paid, to? pay, payment term|terms?, terms, deadline, maturity, valid, validity, expires|expiring, give|giving them|him|her`,
  dueAfter: 'to pay, payment? term|terms, due date?, !net, for payment, payment, validity',
  netDays: 'net',
  /** Left over, these show that a due date was said and not understood. */
  dueWord: 'due|payable',
  mail: 'e? -? mail|email :?',
  within: '!in, within, !after',
  /** Leads a length of time only after a word for "due". */
  withinLoosely: '!of|for|to',
  until: '!by, until|till|til|before, no later than',
  on: '!on|at|the|of|this|coming',
  issued:
    'dated, issue|invoice date is?, date of issue, issued, date it, backdate|backdated it? to?',
  supplied: 'date of taxable? supply, taxable|supply|delivery date, tax point',
  workingDays: 'working|business day|days',
  calendar: 'calendar',
  termUnit: { day: 'd' },
  yearWord: '',
  fromNow: 'from now|today|issue, time',
  nearDay: {
    '-2': 'the? day before yesterday',
    '-1': 'yesterday, last night',
    0: 'today|tonight, this morning',
    1: 'tomorrow|tmrw|tmr|tomorow|tommorow',
    2: 'the? day after tomorrow',
  },
  atOnce: 'immediately|now, on|upon receipt, right away|now, at once, straight away',
  fortnight: 'a? fortnight',
  ago: 'ago',
  endOf: 'end of? the?',
  monthEnd: 'eom, month -? end',
  midMonth: 'mid -?, middle of the?',
  which: { '-1': 'last|previous|past', 0: 'this|current', 1: 'next|following' },
  quarter: 'quarter',
  weekday: {
    1: 'monday|mon',
    2: 'tuesday|tue|tues',
    3: 'wednesday|wed',
    4: 'thursday|thu|thur|thurs',
    5: 'friday|fri',
    6: 'saturday',
    7: 'sunday',
  },
  month: {
    1: 'january, !jan',
    2: 'february|feb|febuary',
    3: 'march|mar',
    4: 'april|apr',
    5: '!may',
    6: 'june|jun',
    7: 'july|jul',
    8: 'august|aug',
    9: 'september|sep|sept',
    10: 'october|oct',
    11: 'november|nov',
    12: 'december|dec',
  },
  repeat: {
    monthly: 'every|each single? month, once a|per month',
    quarterly: 'every|each quarter, every three|3 months, once a|per quarter',
    yearly: 'every|each year, once a|per year, annually, every twelve|12 months',
  },
  /** These repeat the document unless they describe a line: "monthly report". */
  repeatLoosely: { monthly: 'monthly', quarterly: 'quarterly', yearly: 'yearly|annual' },
  /** No rule repeats this often. */
  otherInterval:
    'weekly|biweekly|fortnightly, every|each other|two|2? week|weeks, twice a year|month, every six|6|two|2|other month|months',
  recurring: 'recurring|repeating|repeat|repeats|repeated|recurs|regularly it?, make it recurring',
  language: {
    cs: 'czech',
    en: 'english',
    de: 'german|deutsch',
    sk: 'slovak|slovakian',
    bilingual: 'czech and|/|-|+ english, english and|/|-|+ czech, both|two languages',
  },
  /** A language said in one word, which needs no "in". */
  languageAlone: { cs: '', en: '', de: 'auf deutsch', sk: '', bilingual: 'bilingual|bilingually' },
  inLanguage: '!in, written|write|issued|issue|send|make it? in, language is|to|:?',
  /** Languages that no document is printed in. */
  otherLanguage: 'in ukrainian|russian|polish|french|spanish|italian|dutch|hungarian|vietnamese',
  languageNoun: 'language|version',
  /** After these, a language describes the work: "translation in German". */
  languageWork:
    'translation*|lesson*|course*|text|texts|article*|tutoring|interpreting|subtitles|copy|voiceover|tour|tours|class|classes',
  symbol: 'with? variable symbol, vs',
  original: 'to|for|against|on|of the? invoice|inv no|number|nr|#?',
  question: `how|what|whats|when|who|whos|whom|why|where|wheres|which, !is|are|was|were|did|does|has|have|am|should|any, do i|you|we|they, can|could you tell|show|check|explain|find|list, tell me`,
  moneyTalk: 'paid|pays|owe|owes|owed|owing|unpaid|overdue|outstanding|received|spent',
  /** The speaker is the one who pays. */
  billedToMe: `invoiced|billed|charged me|us, i|we owe`,
  /** After a word for an invoice, it names who issued it. */
  from: `!from`,
  /** Talk about documents and money that asks for no new document. */
  otherBusiness: `owe|owes|owed|owing|paid|pays|unpaid|overdue|outstanding|remind|reminder|chase|cancel|delete|remove|void|show|list|find|search|open|mark|resend|download|export|check|
    spent|bought|expense|received|got|sent|forgot|call|called|meeting|meet|lunch|said|says|wrong|already|yet|status|lost|hate|love|later, look up, thanks for, thank you for, dont|not|never`,
  /** Keywords that are still understood with a slip of the finger. */
  spelling: 'invoice proforma receipt including excluding tomorrow quotation',
  /** The same, where a number stands just before. */
  spellingAfterNumber: 'hundred thousand million euro euros dollars pounds',
};

export type Words = typeof en;
