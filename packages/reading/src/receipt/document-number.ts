import { datesIn } from './dates';
import { matcherOf, says } from './phrases';
import {
  cellAbove,
  CERTAIN,
  highest,
  textBefore,
  type Cell,
  type Finding,
  type Sheet,
} from './sheet';

const CODE =
  /(?<![\p{L}\d/.,-])[\p{Lu}\d][\p{L}\d]*(?:[-/_][\p{L}\d]+)*(?![\p{L}\d]|[.,:/]\d| ?%)/gu;
/** Other numbers that stand near a word for a document. */
const OTHER_NUMBER =
  /bank|uctu|objedn|order|zakazn|customer|kunde|puvodn|original|zaloh|k fakt|k dokl|dodaci|symbol|datum|date|code|betrag|ico|dic/;

function labelPoints(label: string): number {
  const name = [...label.matchAll(new RegExp(matcherOf('documentName'), 'g'))].at(-1);
  if (!name || OTHER_NUMBER.test(label.slice(Math.max(name.index - 12, 0)))) return 0;
  const between = label.slice(name.index + name[0].length);
  if (between.length > 20 || /\d/.test(between)) return 0;
  const numbered = says(label, 'numberSign') || /#|nummer|nr\b/.test(label);
  // "Účet" alone is as often a bank account as a bill.
  if (/^u.?et$/.test(name[0]) && !numbered) return 0;
  return 2 + Number(numbered) - Number(/[a-z]{4}/.test(between) && !numbered);
}

function codesOf(sheet: Sheet, cell: Cell) {
  const dates = datesIn(cell.plain);
  return [...cell.text.matchAll(CODE)]
    .filter(match => /\d.*\d/.test(match[0]) && match[0].length >= 3 && match[0].length <= 30)
    .filter(match => !dates.some(date => date.start <= match.index && match.index < date.end))
    .map(match => {
      const beside = labelPoints(textBefore(cell, match.index).slice(-50));
      const above =
        match[0] === cell.text ? labelPoints(cellAbove(sheet, cell)?.plain ?? '') - 0.5 : 0;
      // A card terminal's slip, further down, has an "invoice" number of its own.
      const onSlip = /merchant|terminal|batch/.test(cell.row.plain);
      // Whatever the title says, a code that stands alone right under it is the paper's own.
      const title = sheet.rows
        .slice(0, Math.min(cell.row.index, 3))
        .map(row => row.plain)
        .join(' ');
      const underTitle =
        match[0] === cell.text &&
        cell.row.index <= 2 &&
        says(title, 'documentName', 'proforma') &&
        !/\d{3}/.test(title);
      return { value: match[0], cell, points: onSlip ? 0 : underTitle ? 3 : beside || above };
    });
}

export function findDocumentNumber(sheet: Sheet): Finding<string> | null {
  const codes = sheet.cells.flatMap(cell => codesOf(sheet, cell)).filter(code => code.points > 0);
  const best = highest(codes, code => code.points - code.cell.row.index / 15);
  if (!best) return null;
  // The control statement needs it letter for letter, and OCR confuses O with 0.
  const wellRead = sheet.exact || (best.cell.certainty >= CERTAIN && !/[OIl]/.test(best.value));
  return { value: best.value, sure: wellRead && best.points >= 1.5 };
}
