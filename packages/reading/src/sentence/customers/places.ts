import { numeralAt } from '../numbers';
import type { Span } from '../phrases';
import type { Scan } from '../scan';
import { WORDS } from '../words';

const GRAMMAR = [
  WORDS.type,
  WORDS.create,
  WORDS.filler,
  WORDS.article,
  WORDS.and,
  WORDS.to,
  WORDS.for,
  WORDS.about,
  WORDS.link,
  WORDS.party,
  WORDS.ico,
  WORDS.currency,
  WORDS.unit,
  WORDS.times,
  WORDS.rate,
  WORDS.price,
  WORDS.total,
  WORDS.vat,
  WORDS.mode,
  WORDS.due,
  WORDS.within,
  WORDS.until,
  WORDS.nearDay,
  WORDS.repeat,
  WORDS.repeatLoosely,
  WORDS.recurring,
  WORDS.languageAlone,
  WORDS.netDays,
  WORDS.question,
];

/** How likely a place is to hold the customer. */
export const PLACE = { named: 3, likely: 2, open: 1, description: -1 };

/** A legal form after a name. "se splatností" and "a s DPH" only look like one. */
export function legalFormAt(scan: Scan, start: number): Span | null {
  const form = scan.at(WORDS.legalForm, start + (scan.isSign(start, ',') ? 1 : 0));
  if (!form) return null;
  const first = scan.tokens[form.start];
  if (first?.text === 'kg') return null;
  const looksLikeWords =
    ['se', 'a', 'ab'].includes(first?.key ?? '') && !first?.dot && !first?.capital;
  return looksLikeWords && !scan.isBreak(form.end) && scan.free(form.end)?.kind === 'word'
    ? null
    : form;
}

/** What the words around say about where a name can stand. */
export class Places {
  private readonly grammar: boolean[] = [];

  constructor(
    private readonly scan: Scan,
    private readonly types: readonly Span[],
  ) {
    const spans = [
      ...GRAMMAR.flatMap(list => scan.all<unknown>(list)),
      ...types,
      ...scan.each(i => numeralAt(scan, i)),
    ];
    for (const { start, end } of spans) for (let i = start; i < end; i++) this.grammar[i] = true;
  }

  /** A word that is no part of the grammar: it names somebody or describes something. */
  isPlain = (i: number) => this.scan.free(i)?.kind === 'word' && !this.grammar[i];

  /** Whether plain words outside the span could describe the work. */
  hasPlainOutside = ({ start, end }: Span) =>
    this.scan.tokens.some((_, i) => (i < start || i >= end) && this.isPlain(i));

  /** Where the words that introduce a name begin: "for our client Mr". */
  leadOf(start: number): number {
    const { scan } = this;
    let place = start;
    while (scan.isSign(place - 1, '"„“«:')) place--;
    place = scan.skipBack(place, WORDS.party, WORDS.article);
    return (scan.before(WORDS.to, place) ?? scan.before(WORDS.for, place))?.start ?? place;
  }

  weigh(start: number): number {
    const { scan } = this;
    const lead = this.leadOf(start);
    const introduced = scan.before(WORDS.party, start) !== null;
    let place = scan.skipBack(lead, WORDS.filler);
    if (scan.isSign(place - 1, ':,-')) place--;
    const afterType =
      this.types.some(type => type.end === place || type.end === lead) ||
      scan.before(WORDS.create, place);
    if (introduced || scan.at(WORDS.to, lead)) return PLACE.named;
    if (afterType) return scan.at(WORDS.for, lead) ? PLACE.likely : PLACE.named;
    if (place <= 0) return PLACE.likely;
    if (scan.before(WORDS.about, lead)) return PLACE.description;
    return this.isPlain(lead - 1) && lead === start ? 0 : PLACE.open;
  }
}
