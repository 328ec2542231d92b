import type { Party } from '@haler/core/documents';
import { documentFacts, documentTitles, label, partyDetails, type Fact } from '../invoice-wording';
import { drawTable, heightOf, wrap, type Row } from '../pdf-kit';
import { STYLES, type Print } from './print';

export const LOGO = { width: 150, height: 54 };
const GAP = 24;
const DRAFT = { tint: '#FFF4D6', ink: '#92400E' };

function drawTitle({ document, sheet, accent }: Print, logo: Buffer | null) {
  const top = sheet.y;
  const width = sheet.width - (logo ? LOGO.width + GAP : 0);
  const [title, otherTitle] = documentTitles(document);
  if (logo) sheet.image(logo, { ...LOGO, x: sheet.right - LOGO.width, y: top });
  sheet.flow([
    ...wrap(title, { size: 13, color: accent, weight: 'bold' }, width),
    ...wrap(otherTitle, STYLES.quiet, width),
    ...wrap(document.number ?? label('draft', document.language), STYLES.number, width),
  ]);
  sheet.y = Math.max(sheet.y, top + (logo ? LOGO.height : 0)) + 10;
}

function drawDraftNotice({ document, sheet }: Print) {
  const style = { ...STYLES.strong, color: DRAFT.ink };
  const rows = wrap(label('draftNotice', document.language), style, sheet.width - 20);
  const height = heightOf(rows) + 12;
  sheet.fill({ x: sheet.left, y: sheet.y, width: sheet.width, height }, DRAFT.tint, 6);
  sheet.text(rows, sheet.left + 10, sheet.y + 6);
  sheet.y += height + 6;
}

function drawParties({ document, sheet, accent }: Print) {
  const { seller, customer, language } = document;
  const width = (sheet.width - GAP) / 2;
  const space: Row = { text: '', style: { ...STYLES.body, leading: 4 } };
  const describe = (role: 'supplier' | 'customer', party: Party, contacts: (string | null)[]) => {
    const { address, numbers } = partyDetails(document, party);
    return [
      ...wrap(label(role, language), { ...STYLES.label, color: accent, weight: 'bold' }, width),
      space,
      ...wrap(party.name, STYLES.name, width),
      ...wrap(address.join('\n'), STYLES.body, width),
      space,
      ...numbers.flatMap(one =>
        wrap(`${label(one.key, language)}: ${one.value}`, STYLES.body, width),
      ),
      ...wrap(contacts.filter(Boolean).join(' · '), { ...STYLES.quiet, size: 8 }, width),
    ];
  };
  const cells = [
    describe('supplier', seller, [
      seller.email,
      seller.phone?.replaceAll(' ', '\u00a0') ?? null,
      seller.web,
    ]),
    customer ? describe('customer', customer, []) : [],
  ];
  const column = { width, align: 'left' } as const;
  drawTable(sheet, { columns: [column, column], body: [cells], gap: GAP, ruled: false });
  sheet.y += 8;
}

/** A tinted band of dates and references, four to a row. */
function drawFacts({ document, sheet, stacked, tint }: Print) {
  const padding = 12;
  const all = documentFacts(document);
  const step = (sheet.width - padding) / 4;
  const width = step - padding;
  const bands = [all.slice(0, 4), all.slice(4)]
    .filter(band => band.length > 0)
    .map((band: Fact[]) => {
      const labels = band.map(fact => stacked(fact.key, width));
      const values = band.map(fact => wrap(fact.value, STYLES.strong, width));
      const labelHeight = Math.max(...labels.map(heightOf)) + 2;
      return {
        labels,
        values,
        labelHeight,
        height: labelHeight + Math.max(...values.map(heightOf)) + 8,
      };
    });
  const height = bands.reduce((total, band) => total + band.height, 10);
  sheet.keepTogether(height);
  sheet.fill({ x: sheet.left, y: sheet.y, width: sheet.width, height }, tint, 8);
  let y = sheet.y + 9;
  for (const band of bands) {
    band.labels.forEach((rows, at) => {
      const x = sheet.left + padding + at * step;
      sheet.text(rows, x, y + band.labelHeight - 2 - heightOf(rows));
      sheet.text(band.values[at] ?? [], x, y + band.labelHeight);
    });
    y += band.height;
  }
  sheet.y += height + 10;
}

/** Everything above the lines. */
export function drawHead(print: Print, logo: Buffer | null) {
  const { document, sheet } = print;
  drawTitle(print, logo);
  if (document.number === null) drawDraftNotice(print);
  drawParties(print);
  drawFacts(print);
  const reason = document.reason && `${label('reason', document.language)}: ${document.reason}`;
  for (const text of [reason, document.intro]) {
    if (!text) continue;
    sheet.flow(wrap(text, STYLES.body, sheet.width));
    sheet.y += 4;
  }
}
