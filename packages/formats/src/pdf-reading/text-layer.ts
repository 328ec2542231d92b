import type { PrintedCell, PrintedPage } from '@haler/core/printed';
import { withMemory, type Pdfium } from './pdfium';

/** A letter or a run of them, in points, with y growing downwards. */
interface Run {
  text: string;
  left: number;
  right: number;
  middle: number;
  height: number;
}

const INVISIBLE = 3;
const MAX_LETTERS = 40_000;
/** Gaps, in heights of the text, that make a space and that end a cell. */
const SPACE = 0.1;
const COLUMN = 0.65;

/** Turns the page so that text with this many clockwise quarter turns runs to the right. */
function upright(text: string, box: Float32Array, quarterTurns: number): Run {
  const [left = 0, top = 0, right = 0, bottom = 0] = box;
  const corner = (x: number, y: number) =>
    [
      { x, y: -y },
      { x: -y, y: -x },
      { x: -x, y },
      { x: y, y: x },
    ][quarterTurns] ?? { x, y };
  const [a, b] = [corner(left, top), corner(right, bottom)];
  return {
    text,
    left: Math.min(a.x, b.x),
    right: Math.max(a.x, b.x),
    middle: (a.y + b.y) / 2,
    height: Math.abs(a.y - b.y),
  };
}

/** Only the letters that run the way most do, which drops watermarks and notes in the margin. */
function visibleLetters(pdfium: Pdfium, textPage: number): Run[] {
  const byTurns: Run[][] = [[], [], [], []];
  const count = Math.min(pdfium._FPDFText_CountChars(textPage), MAX_LETTERS);
  withMemory(pdfium, 16, box => {
    for (let i = 0; i < count; i++) {
      if (pdfium._FPDFText_IsGenerated(textPage, i)) continue;
      const object = pdfium._FPDFText_GetTextObject(textPage, i);
      if (pdfium._FPDFTextObj_GetTextRenderMode(object) === INVISIBLE) continue;
      const turns = pdfium._FPDFText_GetCharAngle(textPage, i) / (Math.PI / 2);
      // Imitated italics lean by up to 20 degrees.
      if (Math.abs(turns - Math.round(turns)) > 0.25) continue;
      pdfium._FPDFText_GetLooseCharBox(textPage, i, box);
      // PDFium gives a hyphen at the end of a line the code 2.
      const code = pdfium._FPDFText_GetUnicode(textPage, i);
      const letter = code === 2 ? '-' : String.fromCharCode(Math.max(code, 32));
      const quarterTurns = Math.round(turns) % 4;
      const place = new Float32Array(pdfium.HEAPU8.buffer, box, 4);
      byTurns[quarterTurns]?.push(upright(letter, place, quarterTurns));
    }
  });
  return byTurns.reduce((most, one) => (one.length > most.length ? one : most));
}

/** Joins neighbours in the order given, for as long as they follow each other closely. */
function joinRuns(runs: readonly Run[]): Run[] {
  const joined: Run[] = [];
  let spaced = false;
  for (const run of runs) {
    if (run.text.trim() === '') {
      spaced = true;
      continue;
    }
    const last = joined.at(-1);
    const height = Math.max(last?.height ?? 0, run.height);
    const gap = last ? (run.left - last.right) / height : Infinity;
    if (last && gap > -1 && gap < COLUMN && Math.abs(run.middle - last.middle) < height / 3) {
      last.text += (spaced || gap > SPACE ? ' ' : '') + run.text;
      last.right = Math.max(last.right, run.right);
    } else {
      joined.push({ ...run });
    }
    spaced = false;
  }
  return joined;
}

function intoRows(runs: Run[]): Run[][] {
  const rows: Run[][] = [];
  for (const run of runs.sort((a, b) => a.middle - b.middle)) {
    const row = rows.at(-1);
    const first = row?.[0];
    if (first && run.middle - first.middle < Math.min(run.height, first.height) / 2) row.push(run);
    else rows.push([run]);
  }
  return rows.map(row => joinRuns(row.sort((a, b) => a.left - b.left)));
}

export function readTextLayer(pdfium: Pdfium, page: number): PrintedPage {
  const textPage = pdfium._FPDFText_LoadPage(page);
  const runs = joinRuns(visibleLetters(pdfium, textPage));
  pdfium._FPDFText_ClosePage(textPage);
  const width = pdfium._FPDF_GetPageWidth(page);
  const originX = Math.min(0, ...runs.map(run => run.left));
  const originY = Math.min(...runs.map(run => run.middle));
  const toCell = (run: Run): PrintedCell => ({
    text: run.text.normalize('NFKC'),
    left: (run.left - originX) / width,
    right: (run.right - originX) / width,
    height: run.height / width,
    certainty: 1,
  });
  return intoRows(runs).map(row => ({
    cells: row.map(toCell),
    top: ((row[0]?.middle ?? 0) - originY) / width,
  }));
}
