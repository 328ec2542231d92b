import { sum, type Locale } from '@haler/core';
import { BRAND, INK, MUTED } from './colors';
import { Sheet } from './sheet';
import { COLUMN_GAP, drawTable } from './table';
import { shrunkToFit, widthOf, wrap, type Align, type TextStyle } from './text';

export interface ReportTable {
  kind: 'table';
  /** Widths follow the content. Align figures right. */
  columns: readonly { title: string; align?: Align }[];
  rows: readonly (readonly string[])[];
  /** A last row in bold. */
  totals?: readonly string[];
}

export type ReportBlock =
  | { kind: 'heading'; text: string }
  | { kind: 'paragraph'; text: string; align?: Align; tone?: 'strong' | 'muted' }
  | { kind: 'facts'; rows: readonly (readonly [label: string, value: string])[] }
  | ReportTable
  | { kind: 'pageBreak' };

export interface Report {
  title: string;
  subtitle?: string;
  author?: string;
  locale: Locale;
  createdAt: Date;
  landscape?: boolean;
  /** A letter carries its title only in the file's properties and the footer. */
  hideTitle?: boolean;
  /** Printed at the foot of each page, in place of the title. */
  footer?: string;
  blocks: readonly ReportBlock[];
}

const TITLE: TextStyle = { size: 18, color: INK, weight: 'bold' };
const HEADING: TextStyle = { size: 11.5, color: BRAND, weight: 'bold' };
const BODY: TextStyle = { size: 10, color: INK, leading: 15 };
const TONES = {
  strong: { ...BODY, weight: 'bold' },
  muted: { size: 8.5, color: MUTED },
} satisfies Record<string, TextStyle>;
const CELL: TextStyle = { size: 8.5, color: INK };
const TOTAL: TextStyle = { ...CELL, weight: 'bold' };
const COLUMN_HEAD: TextStyle = { size: 7.5, color: MUTED, weight: 'bold' };
const FOOTER: TextStyle = { size: 7.5, color: MUTED };

/** Narrow columns get what they need, and the wide ones share the rest. */
function shareWidth(needs: readonly number[], available: number): number[] {
  const spare = available - sum(needs);
  if (spare >= 0) return needs.map(need => need + spare / needs.length);
  let cap = 0;
  for (const [served, need] of needs.toSorted((a, b) => a - b).entries()) {
    cap = available / (needs.length - served);
    if (need > cap) break;
    available -= need;
  }
  return needs.map(need => Math.min(need, cap));
}

function drawReportTable(sheet: Sheet, { columns, rows, totals }: ReportTable) {
  const needs = columns.map(({ title }, at) =>
    rows.reduce(
      (widest, row) => Math.max(widest, widthOf(row[at] ?? '', CELL)),
      Math.max(
        widthOf(totals?.[at] ?? '', TOTAL),
        ...title.split(' ').map(word => widthOf(word, COLUMN_HEAD)),
      ),
    ),
  );
  const widths = shareWidth(needs, sheet.width - COLUMN_GAP * (columns.length - 1));
  const cells = (texts: readonly string[], style: TextStyle) =>
    widths.map((width, at) => {
      const text = texts[at] ?? '';
      const isFigure = style !== COLUMN_HEAD && columns[at]?.align === 'right' && text.length < 30;
      return wrap(text, isFigure ? shrunkToFit(text, style, width) : style, width);
    });
  drawTable(sheet, {
    columns: widths.map((width, at) => ({ width, align: columns[at]?.align ?? 'left' })),
    head: cells(
      columns.map(column => column.title),
      COLUMN_HEAD,
    ),
    body: [...rows.map(row => cells(row, CELL)), ...(totals ? [cells(totals, TOTAL)] : [])],
    padding: 4,
  });
}

function drawBlock(sheet: Sheet, block: ReportBlock) {
  switch (block.kind) {
    case 'heading':
      sheet.y += 6;
      sheet.keepTogether(80);
      sheet.flow(wrap(block.text, HEADING, sheet.width));
      sheet.y += 4;
      return;
    case 'pageBreak':
      return sheet.newPage();
    case 'paragraph': {
      const { text, tone, align = 'left' } = block;
      const x = { left: sheet.left, center: sheet.pageWidth / 2, right: sheet.right }[align];
      sheet.flow(wrap(text, tone ? TONES[tone] : BODY, sheet.width), x, align);
      break;
    }
    case 'facts': {
      const width = (sheet.width - COLUMN_GAP) / 2;
      const label = { ...CELL, color: MUTED };
      drawTable(sheet, {
        columns: [
          { width, align: 'left' },
          { width, align: 'right' },
        ],
        body: block.rows.map(row => [wrap(row[0], label, width), wrap(row[1], CELL, width)]),
        padding: 4,
      });
      break;
    }
    case 'table':
      drawReportTable(sheet, block);
  }
  sheet.y += 10;
}

/** A plain, paged PDF/A: tax forms, payslips, ledgers, logs and letters. */
export function renderReport(report: Report): Promise<Buffer> {
  const footerWidth = 440;
  const footer = wrap(report.footer ?? report.title, FOOTER, footerWidth);
  const sheet = new Sheet({ ...report, language: report.locale, footerHeight: footer.length * 11 });
  if (!report.hideTitle) {
    sheet.flow(wrap(report.title, TITLE, sheet.width));
    sheet.flow(wrap(report.subtitle, { ...BODY, color: MUTED }, sheet.width));
    sheet.y += 14;
  }
  for (const block of report.blocks) drawBlock(sheet, block);
  return sheet.finish((page, pages) => {
    sheet.text(footer, sheet.left, sheet.bottom + 14);
    sheet.text(
      [{ text: `${page} / ${pages}`, style: FOOTER }],
      sheet.right,
      sheet.bottom + 14,
      'right',
    );
  });
}
