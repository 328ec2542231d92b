import { printedText } from '@haler/core/printed';
import { expect, it } from 'vitest';
import { renderReport } from '.';
import { withPdf } from '../pdf-reading';

it('pages a table under repeated heads, and breaks a word that is wider than its column', async () => {
  const rows = Array.from({ length: 120 }, (_, at) => [
    `Jízda ${at}.`,
    'ш'.repeat(at === 7 ? 300 : 1),
    '1 234 567,00',
  ]);
  const columns = [{ title: 'Účel' }, { title: 'Poznámka' }, { title: 'Částka', align: 'right' }];
  const bytes = await renderReport({
    title: 'Kniha jízd',
    locale: 'cs',
    createdAt: new Date(0),
    blocks: [{ kind: 'table', columns, rows, totals: ['Celkem', '', '9,00'] }],
  });
  const pages = await withPdf(bytes, pdf =>
    Array.from({ length: pdf.pageCount }, (_, page) => printedText([pdf.text(page)])),
  );
  const text = pages.join('\n');
  expect(pages.length).toBeGreaterThan(2);
  for (const page of pages) expect(page).toMatch(/Účel\s+Poznámka\s+Částka/);
  expect(text.match(/Jízda \d+\./g)).toEqual(rows.map(row => row[0]));
  expect(text.match(/1 234 567,00/g)).toHaveLength(120);
  expect(text.match(/ш/g)).toHaveLength(419);
  expect(pages.at(-1)).toContain('Celkem');
});
