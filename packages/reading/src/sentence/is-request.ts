import type { CustomerReading } from './customers';
import type { TypeReading } from './document-type';
import type { LinesReading } from './lines';
import type { Match } from './phrases';
import type { Scan } from './scan';
import { WORDS } from './words';

export const mayBeSaved = ({ id, ico, candidates }: CustomerReading) =>
  id !== null || ico !== null || candidates.length > 0;

interface Findings {
  type: TypeReading | null;
  customer: CustomerReading;
  lines: LinesReading;
  namesOriginal: boolean;
}

/** "Hi, how much…" asks; "can you" and "how about" only lead to a request. */
function opensWithQuestion(whole: Scan): boolean {
  const asksAt = (i: number) =>
    (whole.at(WORDS.question, i)?.end ?? 0) >= (whole.at(WORDS.filler, i)?.end ?? 1);
  // "And how…", "а как…".
  let opening = whole.at(WORDS.link, 0) && asksAt(1) ? 1 : whole.skip(0, WORDS.and);
  while (!asksAt(opening) && (whole.isSign(opening, ',!') || whole.at(WORDS.filler, opening))) {
    opening = whole.at(WORDS.filler, opening)?.end ?? opening + 1;
  }
  return asksAt(opening) && !whole.tokens[opening + 1]?.glued;
}

const hasVerb = (whole: Scan, type: TypeReading) =>
  whole.all(WORDS.create).some(word => word.start < type.start);

const areParted = (scan: Scan, from: number, to: number) =>
  scan.tokens.slice(from, to).some(token => token.dot || ',;:-'.includes(token.key));

/** Whether a word such as "paid" or "remind" is what the text is about, and not part of a line. */
function isOtherBusiness(
  whole: Scan,
  rest: Scan,
  start: number,
  { type, lines }: Findings,
): boolean {
  const priced = lines.lines.length > 0;
  const hyphenated = rest.isSign(start - 1, '-') && rest.tokens[start]?.glued;
  const described = rest.tokens.some(
    (_, i) =>
      i < start && i > (type?.start ?? 0) && (rest.at(WORDS.for, i) ?? rest.at(WORDS.about, i)),
  );
  if (hyphenated) return false;
  if (!type) {
    // After the price, "lunch" and "call" describe; "paid" never does.
    const afterPrice = rest.tokens.slice(0, start).some(token => token.kind === 'number');
    return !described && (!afterPrice || rest.at(WORDS.moneyTalk, start) !== null);
  }
  if (start > type.start) return !priced && !described;
  // "Just got back from the site, bill them 4,700" only tells a story first.
  const endsInOrder = priced && (hasVerb(whole, type) || areParted(rest, start, type.start));
  return !endsInOrder && type.value !== 'cashReceipt';
}

/** Without a word for a document, it takes a price and somebody to pay it. */
function saysEnough(
  whole: Scan,
  rest: Scan,
  { type, customer, lines, namesOriginal }: Findings,
): boolean {
  const priced = lines.lines.length > 0;
  if (type) {
    // "I need to bill a client".
    const bare = rest.fork();
    bare.takeAll(WORDS.filler, WORDS.article, WORDS.party, WORDS.for, WORDS.to);
    const isTerse = (type.start === 0 && customer.name !== null) || bare.rest().length === 0;
    return priced || mayBeSaved(customer) || namesOriginal || hasVerb(whole, type) || isTerse;
  }
  const opensWithVerb = whole.at(WORDS.create, whole.skip(0, WORDS.filler)) !== null;
  // "Vystav Černému za opravu": the verb, the customer and the work leave only the price to ask for.
  if (opensWithVerb && mayBeSaved(customer) && lines.unpriced && rest.first(WORDS.about))
    return true;
  const isOrder = lines.currencies.length > 0 || opensWithVerb;
  return (
    priced &&
    (mayBeSaved(customer) ||
      (customer.name !== null && isOrder && lines.lines.some(line => line.text)))
  );
}

/** What "from" leads to when it names no issuer: "from January", "from me". */
const NO_ISSUER = [
  WORDS.month,
  WORDS.nearDay,
  WORDS.weekday,
  WORDS.which,
  WORDS.ordinal,
  WORDS.filler,
  WORDS.article,
];

/** "An invoice from Alza", "they charged me": the speaker is the customer, unless an order follows. */
export function isBilledToMe(whole: Scan): boolean {
  const types = whole.all(WORDS.type);
  const [first] = types;
  const from = first?.value === 'invoice' ? whole.at(WORDS.from, first.end) : null;
  const namesIssuer =
    from !== null &&
    whole.free(from.end)?.kind === 'word' &&
    !NO_ISSUER.some(list => whole.at<unknown>(list, from.end)) &&
    !whole.at(WORDS.create, whole.skip(0, WORDS.filler));
  const said = namesIssuer ? first : whole.first(WORDS.billedToMe);
  const isOrder = ({ value, start }: Match<string>) =>
    value !== 'invoice' ||
    whole.isSign(
      whole.skipBack(start, WORDS.article, WORDS.create, WORDS.filler, WORDS.and) - 1,
      ',;-',
    );
  if (!said) return false;
  return !types.some(type => type.start < said.start || (type.start > said.start && isOrder(type)));
}

/** Whether the text asks for a new document. `whole` is the scan before any rule, `rest` after. */
export function isRequest(whole: Scan, rest: Scan, findings: Findings): boolean {
  const { type, lines } = findings;
  // Thinking aloud may open with a question, and still end in an order.
  const endsInOrder =
    type &&
    lines.lines.length > 0 &&
    hasVerb(whole, type) &&
    areParted(whole, 0, type.start) &&
    whole.tokens.at(-1)?.key !== '?';
  if ((opensWithQuestion(whole) && !endsInOrder) || isBilledToMe(whole)) return false;
  const others = whole.all(WORDS.otherBusiness).filter(word => rest.free(word.start));
  return (
    saysEnough(whole, rest, findings) &&
    !others.some(word => isOtherBusiness(whole, rest, word.start, findings))
  );
}
