// Text as it stands on a page, whether it came from a PDF's text layer or from OCR.

/** A run of words with no wide gap inside. Places are shares of the page's width. */
export interface PrintedCell {
  text: string;
  left: number;
  right: number;
  height: number;
  /** How sure OCR is of the least certain digit, from 0 to 1. A text layer has 1. */
  certainty: number;
}

/** Cells that stand side by side, from the left. */
export interface PrintedLine {
  cells: PrintedCell[];
  /** The distance from the top of the page, in page widths. */
  top: number;
}

export type PrintedPage = PrintedLine[];

export const printedText = (pages: readonly PrintedPage[]) =>
  pages
    .map(page => page.map(line => line.cells.map(cell => cell.text).join('  ')).join('\n'))
    .join('\n\n');
