// The Czech wording around a time limit, in plain (folded) letters.
import { anyOf } from './text';

export const PAY = /uhra[dz]|uhrad|zapla[tc]|splatn|\bplatb|pouka[zs]|dopla[tc]/;
export const OBJECT = /odvola[nt]|\bodpor(?:u|em)?\b|namitk|rozklad|zalobu|stiznost/;
export const APPEAR =
  /dostav|predvol|\bkona\b|konat|narizuj|narizen[oa]|uskutecni|probehne|bude (?:zahajen|proveden)/;
// The polite command: "doložte", "uhraďte".
export const IMPERATIVE =
  /\b(?!jste|byste|abyste|lhute|meste|miste|ceste|dite|urcite|okamzite|nalezite|identite|state|splate)\w{2,}(?:[^aeiouy]|e)te\b(?<![mzj]ete|udete)/;
export const DEMAND = anyOf(
  '\\baby(?:ste)?\\b|vyzyva|\\bzada(?:me|m)?\\b|uklada|prosime|povin(?:en|na|ni)\\b|\\bmusi|nutn[eo]|\\btreba|\\bje splatn|jsou splatn',
  IMPERATIVE.source,
  '\\bmate\\b|\\blze\\b|\\bmuze|mate pravo|stanov(?:i|uje)|urcuje',
);
export const HISTORY = anyOf(
  '\\b(?:byla?|byli|jste|jsme)\\b.{0,60}\\b(?:vyzva[nl]|ulozen|ulozil|pozadal|stanoven|stanovil|poucen|upozorn[ie][ln])',
  '\\b(?:vyzval|ulozil|stanovil|pozadal)[ai]?\\b|\\bmel[aoi]?\\b(?! by)|\\bbyl[aoiy]? (?:\\w+ )?(?:splatn|povin)|\\bcinila\\b',
);
export const OFFICE_ACTS = anyOf(
  '\\bbud(?:e|ou) (?:\\w+ ){0,4}(?:vrac|odesl|zasl|pouk|vyplac|vyriz|vyda|preved|prips|rozhod|zverej|zapsa|zpracov)',
  '\\b(?:vratime|vrati|zasleme|odesleme|poukazeme|vyplatime|vyridime|vyridi|rozhodneme|rozhodne|vydame|vyrozumime|obdrzite|zpracujeme|odpovime|zobraz\\w+|projevi)\\b|zpravidla|obvykle',
);
export const OTHER_DELIVERY =
  /ne(?:ni|byla?)-li.{0,60}(?:datov|dorucov)|nedorucuje|nevyzvedn|neprihlasi|k vyzvednuti|povazuje.{0,30}za dorucen/;

export const LIMIT_BEFORE =
  /(?:\bdo|\bmate|behem|v prubehu|nejpozdeji|nejdele|lhut\w*|termin\w*|splatn\w*)(?:[^.;]{0,90}(?:\bcini|\bje|delce|trvani|\bna|:))?[ ,]*$|lhut\w* (?:k|pro|na) [^.;]{0,70}$/;
const SINCE = '^[^;]{0,60}?\\b(?:ode?|po|pocinaje|nasledujici\\w*|dnem)\\b[^;]{0,55}?';
export const STARTS = [
  ['final', new RegExp(`${SINCE}(?:pravni moci|uplynuti|skonceni lhuty|marnem)`)],
  ['arrival', new RegExp(`${SINCE}(?:dodani|dodan[ao]?\\b)`)],
  ['delivery', new RegExp(`${SINCE}(?:doruc|oznamen|obdrz|prevz|prijeti|seznamen|dozved)`)],
  [
    'written',
    new RegExp(
      `${SINCE}(?:vydani|odeslani|vystaveni|vyhotoveni|vyveseni|(?:data|dne) (?:tohoto|teto)|dnesni)`,
    ),
  ],
] as const;

export const DUE_BEFORE =
  /(?:\bdo|nejpozdeji|nejdele|splatn\w+(?: \w+){0,3}|termin\w*(?: \w+){0,4}|lhut\w+[^.;]{0,70}(?:konci|uplyne|\bje|\bna|:))[ :]*(?:(?:ke? |ve? )?(?:dne|dni|data|pondeli|utery|stred[uy]|ctvrt[ek]+u?|pat[ek]+u?|sobot[uy]|nedel[ei])[ :,]*){0,2}$/;
export const RANGE_BEFORE = /\bod (?:dne )?\d[\d. ]*(?:[a-z]+ )?(?:\d{4} )?do (?:dne )?$/;
export const VALID_BEFORE =
  /(?:\bplati|platn(?:ost\w*|[eyaou]+)|uzavren\w*|prerusen\w*|pozastaven\w*|obdobi)\b[^,;]{0,40}$/;

export const NEW_DEMAND =
  /vyzyva|\bzadame|uklada|proto|nyni|znovu|opetovne|nahradni|dodatecn|prodluzuj/;
// The same passive verbs, when it is the reader who must send or return something.
export const READER_ACTS =
  /\bjinak\b|\bnas ucet|\bnam\b|spravci dane|\buradu\b(?! prace)|\b(?:prijemce|poplatnik|platce|zalovan\w|subjekt|ucastnik) vrati/;
export const UNREAD_LIMIT = anyOf(
  '\\b(?:do|lhute|behem)\\b.{1,40}\\b(?:ode?|po)\\b.{0,25}(?:doruceni|oznameni|obdrzeni)|\\b(?:ihned|obratem)\\b',
  '\\bdo konce (?:\\w+ )?(?:tydne|mesice|ctvrtleti)\\b(?! [a-z]+a\\b)|\\bdo [a-z]+eho (?:[a-z]+eho )?(?:led|uno|bre|dub|kve|cer|srp|zar|rij|lis|pro)',
  '\\bden (?:nasledujici )?po doruceni|\\bdo (?:zitr|pondeli|utery|stredy|ctvrtka|patku)\\w*\\b(?! (?:dne )?\\d)',
);
