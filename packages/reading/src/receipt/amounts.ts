import { scale, sumBy, type Minor } from '@haler/core';
import { ROUNDING_ALLOWANCE, type ExpenseVatRow } from '@haler/core/expenses';
import { mentions } from './circumstances';
import { isConversion, printedRates } from './conversions';
import type { Figure } from './figures';
import { says } from './phrases';
import { CERTAIN, highest, type Finding, type Sheet } from './sheet';
import { findTotalCandidates, type TotalCandidate } from './total-candidates';
import { findVatCandidates, showsVatAmounts, vatSummaries, type VatCandidate } from './vat-rows';

/** Amounts without their signs. */
export interface Amounts {
  total: (Finding<Minor> & { figures: Figure[] }) | null;
  vatRows: Finding<ExpenseVatRow[]>;
  advanceDeducted: boolean;
}

interface Summary {
  rows: VatCandidate[];
  gross: Minor;
  points: number;
}

/** A total, and the VAT summary that adds up to it. */
interface Reading {
  total: TotalCandidate;
  summary: Summary | undefined;
  points: number;
}

const AGREEMENT = 3;
const IMPLIED = 2;
const EXCUSED = 7;
/** A rival this close in points makes the total doubtful. */
const CLOSE = 1.5;

const toSummary = (rows: VatCandidate[]): Summary => ({
  rows,
  gross: sumBy(rows, row => row.base + row.vat),
  points: sumBy(rows, row => row.points) / rows.filter(row => row.rate > 0).length / 5,
});

const plainRows = (rows: readonly ExpenseVatRow[]) =>
  rows.map(({ rate, base, vat }) => ({ rate, base, vat })).sort((a, b) => a.rate - b.rate);

const currencyOf = (total: TotalCandidate) => total.figures.find(one => one.currency)?.currency;

/** A euro, dollar or pound is worth about 20 to 30 crowns, which shows even where OCR lost a sign. */
function mayBeConverted(a: TotalCandidate, b: TotalCandidate): boolean {
  const [first, second] = [currencyOf(a), currencyOf(b)];
  const ratio = Math.max(a.value / b.value, b.value / a.value);
  return first !== second && ((!!first && !!second) || (ratio > 19 && ratio < 32));
}

/** The items above a till's total add up to it, which no misread digit would survive. */
function itemsAddUp(figures: readonly Figure[], total: TotalCandidate): boolean {
  const end = total.figures[0]?.row.index ?? 0;
  const items = figures.filter(one => one.isMoney && one.isLast && one.row.index < end).reverse();
  let sum = 0;
  return items.some(
    (one, i) => (sum += one.negative ? -one.value : one.value) === total.value && i > 0,
  );
}

function weigher(figures: readonly Figure[], summaries: readonly Summary[], asked: Minor | null) {
  const roundings = figures.filter(one => one.value < 100 && says(one.row.plain, 'rounding'));
  const printed = new Set(figures.map(figure => figure.value));
  const roundsTo = (exact: Minor, total: Minor) => {
    const gap = Math.abs(total - exact);
    return (
      gap <= ROUNDING_ALLOWANCE && (total % 100 === 0 || roundings.some(one => one.value === gap))
    );
  };
  const agreement = ({ gross, points }: Summary, total: Minor) => {
    if (gross === total) return AGREEMENT + points;
    if (!roundsTo(gross, total)) return 0;
    return (
      AGREEMENT + points - (printed.has(gross) || printed.has(Math.abs(total - gross)) ? 0 : 0.5)
    );
  };
  return (total: TotalCandidate, _: number, all: readonly TotalCandidate[]): Reading => {
    const best = highest(summaries, one => agreement(one, total.value) + one.rows.length / 100);
    const agreed = best ? agreement(best, total.value) : 0;
    // An item, or one rate's line, agrees with its own VAT; but a larger sum holds it.
    const isPart = summaries.some(
      one =>
        one.gross > total.value + 100 &&
        all.some(other => !other.excuse && agreement(one, other.value) > 0),
    );
    const beforeRounding = all.some(
      other =>
        other !== total &&
        other.value % 100 === 0 &&
        other.points > 1.5 &&
        roundings.length > 0 &&
        roundsTo(total.value, other.value),
    );
    const points =
      total.points +
      (isPart ? agreed / 3 : agreed) +
      Number(asked === total.value) +
      (total.implied ? IMPLIED : 0) -
      (total.excuse ? EXCUSED : 0) -
      (beforeRounding ? 4 : 0);
    return { total, summary: agreed > 0 ? best : undefined, points };
  };
}

/** A Czech invoice in euros may give its VAT only in crowns. */
function convertedSummary(sheet: Sheet, summaries: readonly Summary[], total: Minor) {
  for (const rate of printedRates(sheet)) {
    const inCrowns = summaries.find(summary => isConversion(total, summary.gross, rate));
    if (!inCrowns) continue;
    return inCrowns.rows.map(row => ({
      ...row,
      base: scale(row.base, 1, rate),
      vat: scale(row.vat, 1, rate),
    }));
  }
  return undefined;
}

function isProven(
  sheet: Sheet,
  figures: readonly Figure[],
  { rows, gross }: Summary,
  total: Minor,
) {
  const isPrinted = (value: Minor) =>
    figures.some(figure => figure.value === value && figure.isMoney);
  const sumIsPrinted = isPrinted(gross) || isPrinted(Math.abs(total - gross));
  return rows.every(row => {
    if (row.rate > 0 && row.points < 1) return false;
    if (row.proof === 'sum' || (sheet.exact && row.printed)) return true;
    // A base that was worked out must not contradict one that is printed.
    const contradicted = figures.some(
      one => one.row === row.row && one.value !== row.base && Math.abs(one.value - row.base) < 100,
    );
    return sumIsPrinted && (row.printed || (row.proof === 'rate' && !contradicted));
  });
}

/** Chooses the total and the VAT summary together, since each is the best check on the other. */
export function findAmounts(
  sheet: Sheet,
  figures: readonly Figure[],
  asked: Minor | null,
): Amounts {
  const summaries = vatSummaries(findVatCandidates(sheet, figures)).map(toSummary);
  const readings = findTotalCandidates(sheet, figures, new Set(summaries.map(one => one.gross)))
    .map(weigher(figures, summaries, asked))
    .sort((a, b) => b.points - a.points);
  const [best, ...others] = readings;
  if (!best) return { total: null, vatRows: { value: [], sure: true }, advanceDeducted: false };

  const { total, summary } = best;
  const converted = summary ? undefined : convertedSummary(sheet, summaries, total.value);
  const convincing = summaries.filter(one =>
    one.rows.every(row => row.rate === 0 || row.points >= 3),
  );
  const stray = summary || converted ? undefined : highest(convincing, one => one.gross);
  const rivals = others.filter(
    other => Math.abs(other.total.value - total.value) > ROUNDING_ALLOWANCE,
  );
  const unexplained = rivals.filter(other => !other.total.excuse);
  const places = new Set(total.figures.map(figure => figure.row)).size;
  const wellRead =
    sheet.exact || places > 1 || total.figures.some(one => one.cell.certainty > 0.97);
  const confirmed =
    summary !== undefined ||
    total.implied ||
    asked === total.value ||
    (total.named &&
      (itemsAddUp(figures, total) || (wellRead && total.figures.some(one => one.isMoney))));
  const doubts = [
    !confirmed,
    total.excuse !== undefined,
    stray !== undefined,
    // Rounding that the paper does not mention may be a misread digit.
    !sheet.exact &&
      places === 1 &&
      summary !== undefined &&
      summary.gross !== total.value &&
      !mentions(sheet, 'rounding'),
    // A rate that the paper shows is missing from the summary that seemed to add up.
    summary !== undefined &&
      convincing.some(one =>
        one.rows.some(({ rate }) => rate > 0 && !summary.rows.some(row => row.rate === rate)),
      ),
    others.some(
      other => best.points - other.points < CLOSE && (rivals.includes(other) || !summary),
    ),
    // The same sum may be there in another currency, at a rate that was not made out.
    unexplained.some(other => other.total.named && mayBeConverted(other.total, total)),
    // Something larger is called the total too, and nothing on the paper says why.
    unexplained.some(other => other.total.named && other.total.value > total.value),
    !total.named && unexplained.some(other => other.total.named && !other.summary),
    !total.named && asked !== total.value && !sheet.exact && places === 1,
    asked !== null &&
      asked !== total.value &&
      !rivals.some(one => one.total.value === asked && one.total.excuse),
    !sheet.exact && !summary && total.figures.every(one => one.cell.certainty < CERTAIN),
  ];
  const sure = !doubts.includes(true);
  const rows = summary?.rows ?? converted ?? stray?.rows ?? [];
  return {
    total: { value: total.value, sure, figures: total.figures },
    vatRows: {
      value: plainRows(rows),
      sure: summary
        ? sure && isProven(sheet, figures, summary, total.value)
        : rows.length === 0 && !showsVatAmounts(figures),
    },
    advanceDeducted:
      others.some(other => other.total.named && other.total.excuse?.by === 'advance') ||
      figures.some(one => one.negative && one.value >= total.value && says(one.label, 'advance')),
  };
}
