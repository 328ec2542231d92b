// People and programs word their headers in more ways than a list can hold.
import type { SheetField } from '@haler/core/sheets';
import { readType } from '../exchange';
import { columnKey, looksLikeDay } from '../table';
import { readState } from './read-row';

type Holds = (cell: string) => boolean;
const isAmount: Holds = cell =>
  /^\D{0,5}\d[\d\s.,']*(e[-+]?\d+)?\D{0,6}$/i.test(cell) && !looksDotted(cell);
const looksDotted: Holds = cell => /^\d\d?\. ?\d\d?\./.test(cell);
/** A day that lost its format in a spreadsheet, and shows as a count of days. */
const isDayCount: Holds = cell => /^4\d{4}$/.test(cell);
const isText: Holds = cell => /\p{L}/u.test(cell) && !/@/.test(cell);
const isCode: Holds = cell => /\d/.test(cell) && !looksDotted(cell);
const isCurrency: Holds = cell => /^(k[čc]|czk|eur|usd|gbp|[€$£])$/i.test(cell);

export const TO_PAY = /\b(k|na) (uhrad|plat|zaplac)|to pay|payable/;
export const WITH_VAT =
  /\b(s|vc|vcetne|vratane) (dph|dan)|\b(inc|incl\w*|with) (vat|tax)|gross|brutto|з пдв|с ндс/;
const SUM = 'celk|total|castka|ciastka|amount|sum[am]?\\b|cena|price|value|hodnota|сум';
const OTHER_SUM =
  /slev|zlav|discount|zaloh|deposit|doprav|shipping|poplat|\bfees\b|native|kus|jedn|unit|\bmj\b|hodin|hour|pocet|polozk|\b(line|item)|orig|puvod|naklad|cost|\bkm\b|slov|words|stran|pages|running|kumul/;

/** The first rule that fits a column's name and its cells says what it means. Null is nothing of use. */
// prettier-ignore
const RULES: [SheetField | null, RegExp, Holds][] = [
  ['dueDate', /splat|\bdue\b|pay by|deadline|falli/, looksLikeDay],
  ['paidDate', /uhra|zaplac|platb|paid|payment|оплат/, looksLikeDay],
  ['taxableDate', /duzp|uzp|plnen|dodan|supply|tax/, looksLikeDay],
  [null, /zmen|uprav|updat|modif|upomin|remind|storn|cancel|objedn|order|prijet|prisl|receiv|obdob|period|export|start|\b(od|do|from|to|end)\b/, looksLikeDay],
  ['issueDate', /vyst|issu|fakt|invoic|billed|виставл|выставл/, looksLikeDay],
  ['issueDate', /dat|vytvor|creat|sent|odesl|kdy|when|\b(den|day)\b|дата/, looksLikeDay],
  ['issueDate', /^(dat\w* )?(kdy )?(vyst\w*|issued?)( (dne|on|date|faktury|dokladu))?$/, isDayCount],
  [null, /ciz|foreign|orig|puvod|\bcm\b|home|domac|poplat|fee/, isCurrency],
  ['currency', /^/, isCurrency],
  ['type', /typ|druh|kind/, cell => readType(cell) !== null],
  ['state', /^(?!.*(odesl|sent|mail|export|eet|ucet))(?=.*(stav|status))/, cell => readState(cell) !== null],
  ['orderNumber', /objedn|order|\bpo\b/, isCode],
  ['variableSymbol', /^var\w* ?sym|^v s$/, isCode],
  [null, OTHER_SUM, isAmount],
  ['owed', /zbyva|zostava|dluh|dluz|nedoplat|neuhra|remain|unpaid|outstanding|owed|balance/, isAmount],
  ['total', TO_PAY, isAmount],
  [null, /uhra|zaplac|paid|receiv|prijat/, isAmount],
  ['net', /\bbez (dph|dane)|\b(ex|excl\w*|without|before|pre) (vat|tax)|\bnet(to)?\b|без (пдв|ндс)/, isAmount],
  ['total', WITH_VAT, isAmount],
  ['vat', /^(?=.*\b(dph|vat)\b)(?=.*(celk|total|castka|amount|suma|vyse))\D*$/, isAmount],
  [null, /dph|vat|tax|\bdan|zaklad/, isAmount],
  ['total', RegExp(`${SUM}|fakturovano|invoiced|billed|odmena|honorar|\\bfee\\b|^(kc|czk|eur|usd)$`), isAmount],
  ['number', /^(?=.*\b(fakt\w*|fa|fv|dokl\w*|inv\w*|doc\w*|bill))(?=.*\b(c|cis\w*|no|nr|num\w*|ref\w*|id|kod|oznaceni)\b)|^(\S+ )?(рахун|сч[её]т|[іи]нво|фактур)\S*$/, isCode],
  ['number', /^(fa|fv|kod|ref|oznaceni|ev\w* (c|cis\w*))$/, isCode],
  ['name', /^(?=.*(odberat|zakazn|klient|client|customer|dodavat|supplier|firm|company))(?=.*(nazev|nazov|jmeno|meno|name|firma))|^(komu|pro koho|kdo|who|to|recipient|prijemce|objednatel)$/, isText],
  ['subject', /popis|descr|^(nazev )?polozk[ay]( nazev)?$|^(line ?)?item name|^za co|^(product|produkt|project|projekt|work|prace|zakazka|services?|sluzby)$/, isText],
];

/** The columns that may hold each field, going by the words in their names. The surest come first. */
export function columnsByWords(names: string[], cellsOf: (column: number) => string[]) {
  const found = names.flatMap((name, column) => {
    const key = columnKey(name.replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' '));
    const filled = cellsOf(column).filter(cell => /[\p{L}\p{Sc}1-9]/u.test(cell));
    // Not all cells: a row of totals or a remark may lie among them.
    const most = (holds: Holds) => filled.filter(holds).length > filled.length / 2;
    const rank = RULES.findIndex(([, words, holds]) => words.test(key) && most(holds));
    return rank < 0 ? [] : [{ column, rank, field: RULES[rank]?.[0] }];
  });
  /** Two columns that fit equally well are for the user to choose from. */
  return (field: SheetField, taken: (number | undefined)[] = []): number | undefined => {
    const [best, next] = found
      .filter(one => one.field === field && !taken.includes(one.column))
      .sort((a, b) => a.rank - b.rank);
    return best?.rank === next?.rank && field !== 'subject' ? undefined : best?.column;
  };
}
