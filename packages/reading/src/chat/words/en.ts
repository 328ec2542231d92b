// The notation is described in ../../sentence/phrases.ts.
export const en = {
  answer: {
    yes: `yes|yeah|yea|yep|yup|yess|ya|y|ok|okay|okey|k|kk|sure|correct|right|exactly|perfect|great|good|fine|alright|absolutely|definitely|affirmative|agreed|super|excellent|awesome|lovely|lgtm,
      that|this|it|everything|all? looks|sounds|seems|is|thats|its all? good|great|fine|right|correct|ok|okay|perfect to? me?, all good|correct|right|fine|set, of course, spot on, thats it, that works, works for me, sure thing, no changes|problem, why not,
      yse|yas|yeh|yah|aye|indeed|certainly|brilliant|wonderful|fantastic|okie|okk|deal|roger|accepted|accurate|totally,
      thats|its the one, sounds|looks about right, thats? exactly|just what i wanted|need|needed|meant, im? happy with it|that|this, good to go, i? agree|accept, that will|would do, thatll do, looking good, all? checks out, very good, much? better now?, no more|other|further changes, nothing else? to change, thats? more like it`,
    go: `go ahead|on, go, go for it, do it, proceed, confirm|confirmed|approve|approved it?, lets go, lets do it, make it so, go ahead with it|that,
      please do, do that|so, carry on, fire away, make it happen, lets roll`,
    issue: `issue|finalise|finalize|create|publish|book|generate it|that|this?, issue|finalise|finalize|create the|this|that invoice|quote|document|draft|receipt|advance, issue the credit note, ready to issue`,
    send: `send|email|mail|ship|fire it|that? out|off|over?, send|email|mail it|that? to? them|him|her, send|email it|that? to the customer|client, send|email the|this invoice|quote, e - mail it?`,
    save: `save|record|log|store|keep it|that|this?, save|record|add|log the|this expense|receipt, add it, save it? as a? draft`,
    keepUnsent: `dont|not|without send|sending|email|emailing it? yet?, do not send it? yet?, no need to send it?, ill send it myself|later`,
    cancel: `cancel|discard|abort|scrap|delete|drop|forget|scratch|bin|trash|remove|ditch about? it|that|this|everything|all?, cancel|discard|delete|scrap|drop|forget the|this|that whole? invoice|draft|quote|expense|document|thing|receipt|one,
      never mind, nevermind|nvm|stop, start over|again, throw it away|out, dont|not issue|save|bother it|that|this?, do not issue|save it|that|this?, i? changed my mind, i? dont need|want it|that anymore?, no need, leave it,
      call it off, dont do it|that, kill it`,
    no: `!no, nope|nah|wrong|incorrect, thats|its|that|this is? not|isnt right|correct|it|ok, thats|its|is wrong, not really|quite, dont, none of them|these|those?, neither`,
    wait: `wait|later|hmm|hm|hmmm|maybe|perhaps|probably, hold|hang on, one|a|1 sec|second|moment|minute, not yet|now|sure, let me check|think|see, i guess|think|suppose so?, im not sure, ill check|think about it|decide|confirm later|tomorrow?,
      hold off on? it|that?, not today,
      can|may|could i`,
    thanks: `thanks|thx|ty|cheers|bye|goodbye, thank you very|so? much?, thanks a lot, many thanks, thats all for? now|today?, see you, nice|cool,
      ok|okay bye|goodbye`,
    greeting: `hi|hello|hey|hiya|start there|bot|haler?, good morning|afternoon|evening|day, how are you`,
  },
  /** A yes that may only mean "I heard you". */
  acknowledgement: 'ok|okay|okey|k|kk|sure|right|fine|good|great|alright|super',
  glue: `please|pls|plz|and|but|then|now|just|so|well|actually|oh|ah|right|away|mate|also|too|only|anyway|i|said|you|can|could|as|is|it,
      sir|haler|bot|buddy|man|now|perfectly|ahead|with|that`,
  thisOne: `this|that|the one|invoice|draft|document|expense|receipt?, as it? is|shown, like this|that, for me, to them|him|her, to the? customer|client, by e? -? mail|email, already, all, after all,
      one`,
  removeFiller: 'take|leave|cross|knock|strike|line|can|go',
  but: 'but|and|only',
  change: `actually|instead|rather|sorry|oops|correction|change|changed|update|correct|fix|edit|modify|adjust|switch|increase|decrease|raise|lower|reduce|bump|extend|move|put|use|only|but|wait, !set|no|nope,
    make|change|set|put|update|bump|raise|lower|increase|reduce|switch|turn|convert|move it|that|this|them up|down? to|into|at?, should|must|to be|say|read, it|that should|must be|say, it|that was|is, its|thats, i meant|mean, my bad|mistake, mistake|typo|error|forgot|agreed|apologies, lets say|make|do it?, wrong,
      round it? up|down?, went|goes up|down`,
  /** Before the value that is being replaced. */
  old: 'not|isnt|wasnt, instead of, rather than, !from',
  /** Between the old value and the new. */
  into: '!to|into, - >, →',
  suggestion: 'what|how about|if, make|change|add',
  refusal: 'not, instead of, rather than',
  add: 'add|adding|append|include|plus|also|+, and also|add, also add|include|charge|bill, throw|put in, one more line|item|thing, another|new|second line|item',
  more: 'more|extra|additional|another, longer',
  /** Beside a number, these take it away. */
  less: 'less|fewer|cheaper, cancelled|canceled, fell through',
  factor: {
    2: 'double|doubled it|that|the? price|amount?, twice as much',
    0.5: 'halve|halved it|that|the? price|amount?, half the|that? price|amount, half of it|that, in half',
  },
  /** Without a number, these are one of their kind. */
  oneUnit: 'hour|day|piece|page',
  only: 'only|just, keep only?',
  forgot: 'forgot|missed|missing',
  everyLine: 'both, each|every line|item, all lines|items',
  another: 'another one, one more',
  /** Before a word for spending, these say that it did not happen. */
  notDone:
    'didnt|havent|nearly|almost|might|would, did|have not, going|plan|planning|want to, will|ill',
  by: '!by',
  lower: 'lower|reduce|decrease|cut|drop|knock, shorten',
  remove: `off|out|unnecessary, is? not needed, isnt needed, dont need|want|charge|include|bill for?, no need for, remove|delete|drop|without|scrap|skip|lose|exclude|cancel|minus, take out|off|away, get rid of, leave out|off,
      is|was? free of? charge?, for free, on the house`,
  line: 'line|lines|item|row|position|entry',
  position: {
    1: 'first|1st|former|top',
    2: 'second|2nd|latter',
    3: 'third|3rd',
    4: 'fourth|4th',
    5: 'fifth|5th',
    6: 'sixth',
    '-1': 'last',
  },
  option: 'one|option|number|no|the|that|is|it|its|i|mean|meant|choose|pick|take',
  field: {
    price: 'unit|hourly? price|amount|rate|cost|fee',
    total: 'total|sum',
    quantity: 'quantity|qty|count, number of',
    text: 'description|text|wording|label, call|name it, rename it?, describe it as',
    customer: 'customer|client|recipient|buyer',
    supplier: 'supplier|vendor|seller|shop|store|merchant',
    date: 'date',
    category: 'category',
    other: 'currency|language|type',
  },
  errand: {
    help: `help|commands|menu|instructions, what can|do you|i do|ask|say, how do|does i|you|it|this, who are you`,
    overdue: 'overdue|late, past due, behind on|with',
    owed: `owe|owes|owed|owing|unpaid|outstanding|receivables|debtors|debts, hasnt|havent|didnt|not yet? been? paid|pay, open|pending invoices, waiting for|on payment|payments|money, still has|have|needs|need to pay`,
    invoiced: `invoiced|billed|earned|earn|earnings|revenue|turnover|income|sales, did|have i|we invoice|bill|make|made|issue|issued`,
    spent: `spend|spent|spending|expenses|costs|expenditure`,
    received: `did|have i|we receive|received|get|collect|collected paid?, came|come in, was|were i|we paid`,
    remind: 'remind|reminder|chase|nudge',
    paid: `paid|settled, mark|marked, payment received|arrived|came, received|got the|a? payment|money`,
    fetch:
      'show|resend|download|pdf|copy|get|fetch|find|open|view|see|display|link|qr, send|give|email|forward me, where is',
    send: 'send|email|mail|forward',
    lookUp: `look up, lookup|ares, who is|are, search|check|verify|find for|the? company|firm|ico|register|business?, info|information|details about|on|for, business? register, tell me about`,
    repeat: `same as|like, the? same invoice|thing|again, repeat|duplicate|copy the|my? last|previous, as|like last time|month, as usual, the usual, duplicate`,
    likewise:
      'the? same amount|price|sum|work for|to, another one for|to, the? same one|thing|invoice? for|to',
    convert:
      'convert|turn the|that|this? quote|advance into|to an|a? final? invoice, invoice the|that quote, make|create an? invoice from|for the|that quote, accepted the quote, final invoice for|from the|that advance',
    draft:
      'show|see|repeat me? the|my? draft|summary|it again?, where were we, back to the draft|invoice, summary|continue',
    company:
      'switch|change to? the|my? company|companies|business, switch to, my companies, which company',
    noticesOn:
      'turn|switch on notices|notifications, enable|start notices|notifications, notices|notifications on, turn notices|notifications on, notify me',
    noticesOff:
      'turn|switch off notices|notifications, disable|stop|mute|no notices|notifications, notices|notifications off, turn notices|notifications off, stop notifying me',
  },
  howMuch: 'how much|many, what|whats, total|show|list|sum',
  latest: 'last|latest|previous|recent|it|that|this|the',
  everyone: 'all|everyone|everybody',
  spend: `spent|spend|bought|purchased|expense|expenses|purchase, i|we just? paid|got, ive|weve paid, cost|charged me|us, as an? expense, business expense`,
  /** A purchase, unless a saved customer is the one who paid. */
  spendLoosely: 'paid|cost|receipt from?',
  expenseFiller: 'add|log|record|save|note|new|put|down|ive|have|just|was|on|as',
  /** Beside these, a number is no quantity, price or total. */
  otherNumber: `postcode|iban|oclock|instalments|installments, address is|:, add|put the|a? po, invoice|po|order|account|phone|reference|card number|no|ending, exchange rate, a note, note :, ending in?, split it|that|this, give me, back in, send|issue|do it at|in|by|after`,
  /** Somebody else paid, so it is no purchase. */
  moneyIn: `they|he|she|client|customer have|has? already? paid, refunded|reimbursed|earned|sold`,
  paperNumber: 'document|receipt|invoice number|no',
  taxNumber: 'dic, vat|tax number|id',
  seller: '!at|from',
  method: {
    card: 'by|with|on my|the? credit|debit|company? card',
    cash: 'in|by|with? cash',
    transfer: 'by|via bank? transfer',
  },
  unpaid: 'unpaid, not|havent|isnt yet? paid it? yet?',
  privateUse: 'private|privately|personal',
  yearStep: { '-1': '', 0: 'ytd, year to date' },
  ever: 'ever|overall|altogether, all time, in total',
  quarterMark: 'q',
  aside: 'btw|wait|oh|also|hey|so|first, by the way, quick question',
  since: 'since',
  category: {
    goods: 'material*|goods|stock|timber|paint|parts|supplies|ingredients',
    equipment:
      'equipment|laptop|computer|monitor|keyboard|mouse|printer|camera|tool|tools|drill|headphones|chair|desk|cable|cables|hardware|tablet',
    office: 'office supplies?, stationery|paper|toner|ink|pens|postage|stamps|envelopes',
    software: 'software|licence|license|subscription|hosting|domain|saas',
    phone: 'phone|mobile|internet|sim',
    rent: 'rent|coworking|electricity|utilities',
    car: 'car|fuel|petrol|gas|gasoline|diesel|parking|toll|tyres|tires|vignette',
    travel:
      'travel|taxi|cab|uber|bolt|train|bus|tram|metro|flight|flights|plane|ticket|tickets|hotel|accommodation|airbnb|transport',
    meals: 'meal|meals|lunch|dinner|breakfast|coffee|food|restaurant|snacks|drinks',
    marketing: 'marketing|ads|advert*|flyers|leaflets',
    services: 'services|accountant|accounting|lawyer|courier|cleaning|course|training|shipping',
    fees: 'fees|insurance, bank fee',
    other: '',
  },
};

export type ChatWords = typeof en;
