import { INK } from './colors';
import type { Sheet } from './sheet';
import { heightOf, rowHeight, type Align, type Row } from './text';

export interface Column {
  width: number;
  align: Align;
}

/** One cell for each column, already wrapped to its width. */
export type Cells = readonly (readonly Row[])[];

export interface Table {
  columns: readonly Column[];
  /** Repeated on each page. */
  head?: Cells;
  body: readonly Cells[];
  left?: number;
  gap?: number;
  padding?: number;
  headRuleColor?: string;
  ruled?: boolean;
}

export const COLUMN_GAP = 12;
const PADDING = 6;
/** A taller record breaks across pages, since moving it whole would leave a large hole. */
const TALLEST_UNBROKEN = 120;

const tallest = (cells: Cells) => Math.max(0, ...cells.map(heightOf));

export const tableHeight = ({ head, body, padding = PADDING }: Table) =>
  [...(head ? [head] : []), ...body].reduce((sum, cells) => sum + tallest(cells) + 2 * padding, 0);

/** How many of a cell's rows fit into `room`. */
function fitting(rows: readonly Row[], room: number): number {
  const over = rows.findIndex(row => (room -= rowHeight(row.style)) < -0.01);
  return over === -1 ? rows.length : over;
}

/** Draws a table at the sheet's cursor, turning pages so that no row of text is lost. */
export function drawTable(sheet: Sheet, table: Table) {
  const { columns, head, body, left = sheet.left, gap = COLUMN_GAP, padding = PADDING } = table;
  let right = left - gap;
  const anchors = columns.map(({ width, align }) => {
    right += gap + width;
    return right - width * { left: 1, center: 0.5, right: 0 }[align];
  });
  const span = { from: left, to: right };

  const draw = (cells: Cells, { atFoot = false } = {}) => {
    const height = tallest(cells);
    cells.forEach((rows, at) => {
      const top = sheet.y + padding + (atFoot ? height - heightOf(rows) : 0);
      sheet.text(rows, anchors[at] ?? left, top, columns[at]?.align);
    });
    sheet.y += height + 2 * padding;
  };
  const drawHead = () => {
    if (!head) return;
    draw(head, { atFoot: true });
    sheet.rule(sheet.y, { ...span, color: table.headRuleColor ?? INK, weight: 0.8 });
  };
  const turnPage = () => {
    sheet.newPage();
    drawHead();
  };
  const leastRoom = (cells: Cells) =>
    (tallest(cells) > TALLEST_UNBROKEN ? TALLEST_UNBROKEN / 3 : tallest(cells)) + 2 * padding;

  sheet.keepTogether(tableHeight({ ...table, body: [] }) + leastRoom(body[0] ?? []));
  drawHead();
  for (const record of body) {
    if (leastRoom(record) > sheet.room) turnPage();
    let rest = record;
    while (tallest(rest) + 2 * padding > sheet.room + 0.01) {
      const counts = rest.map(rows => Math.max(1, fitting(rows, sheet.room - 2 * padding)));
      draw(rest.map((rows, at) => rows.slice(0, counts[at])));
      rest = rest.map((rows, at) => rows.slice(counts[at]));
      turnPage();
    }
    draw(rest);
    if (table.ruled ?? true) sheet.rule(sheet.y, span);
  }
}
