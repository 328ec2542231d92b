import { sum } from '@haler/core';
import { exchangeRateText, label, legalNotes, totalSteps } from '../invoice-wording';
import { drawTable, heightOf, shrunkToFit, tableHeight, wrap } from '../pdf-kit';
import { paymentPanel } from './payment';
import { STYLES, type Print } from './print';
import { SUMS_WIDTH, sumTables } from './sums';

const TOTAL_HEIGHT = 42;
const SPACE = 8;
const WHITE = '#FFFFFF';

function drawTotal({ document, sheet, stacked, money, accent }: Print) {
  const { key, amount } = totalSteps(document).last;
  const x = sheet.right - SUMS_WIDTH;
  const name = stacked(key, 90, { ...STYLES.strong, color: WHITE, leading: 12 });
  const text = money(amount);
  const style = { size: 16, color: WHITE, weight: 'bold', leading: TOTAL_HEIGHT } as const;
  sheet.keepTogether(TOTAL_HEIGHT);
  sheet.fill({ x, y: sheet.y, width: SUMS_WIDTH, height: TOTAL_HEIGHT }, accent, 8);
  sheet.text(name, x + 12, sheet.y + (TOTAL_HEIGHT - heightOf(name)) / 2);
  sheet.text(
    [{ text, style: shrunkToFit(text, style, SUMS_WIDTH - 114) }],
    sheet.right - 12,
    sheet.y,
    'right',
  );
  sheet.y += TOTAL_HEIGHT;
}

/** Everything below the lines. The sums and the way to pay stay together on one page. */
export function drawClosing(print: Print) {
  const { document, sheet } = print;
  const tables = sumTables(print);
  const panel = paymentPanel(print, sheet.width - SUMS_WIDTH - 20);
  const rate = exchangeRateText(document);
  const rateRows = wrap(
    rate && `${label('exchangeRate', document.language)}: ${rate}`,
    STYLES.label,
    SUMS_WIDTH,
  );
  const sumsHeight =
    sum(tables.map(table => tableHeight(table) + SPACE)) +
    TOTAL_HEIGHT +
    SPACE +
    heightOf(rateRows);
  const legal = wrap(legalNotes(document).join('\n'), { ...STYLES.strong, size: 8.5 }, sheet.width);

  sheet.keepTogether(
    Math.max(sumsHeight, panel.height) + (legal.length > 0 ? 12 + heightOf(legal) : 0),
  );
  sheet.keepTogether(panel.height);
  const start = { page: sheet.page, y: sheet.y };
  panel.draw(start.y);
  for (const table of tables) {
    drawTable(sheet, table);
    sheet.y += SPACE;
  }
  drawTotal(print);
  sheet.y += SPACE;
  sheet.flow(rateRows, sheet.right, 'right');
  if (sheet.page === start.page) sheet.y = Math.max(sheet.y, start.y + panel.height);

  for (const rows of [legal, wrap(document.note, STYLES.body, sheet.width)]) {
    if (rows.length === 0) continue;
    sheet.y += 12;
    sheet.flow(rows);
  }
}
