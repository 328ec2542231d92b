import { isPaidOnIssue, label, paymentFacts, type Fact } from '../invoice-wording';
import { heightOf, shrunkToFit, wrap } from '../pdf-kit';
import { STYLES, type Print } from './print';

/** A part of the page whose height is known before it is drawn. */
export interface Panel {
  height: number;
  draw(top: number): void;
}

const PADDING = 12;
/** 30 mm, as the banks' standard asks. */
const QR_SIDE = 85;

function paidPanel({ document, sheet, stacked, accent }: Print, width: number): Panel {
  const paid = stacked('paid', width, { ...STYLES.name, color: accent });
  const signs = document.type === 'cashReceipt';
  const lineAt = heightOf(paid) + 44;
  return {
    height: signs ? lineAt + 14 : heightOf(paid),
    draw(top) {
      sheet.text(paid, sheet.left, top);
      if (!signs) return;
      sheet.rule(top + lineAt, { to: sheet.left + 160, color: STYLES.label.color });
      sheet.text(
        wrap(label('receivedBy', document.language), STYLES.label, width),
        sheet.left,
        top + lineAt + 3,
      );
    },
  };
}

/** How to pay: the QR code with the short details beside it and the IBAN under it. */
export function paymentPanel(print: Print, width: number): Panel {
  const { document, sheet, stacked, tint } = print;
  if (isPaidOnIssue(document)) return paidPanel(print, width);
  const facts = paymentFacts(document);
  if (facts.length === 0) return { height: 0, draw: () => undefined };

  const { qrPayload, language } = document;
  const inner = width - 2 * PADDING;
  const besideWidth = inner - QR_SIDE - PADDING;
  const describe = (room: number) => (fact: Fact) => [
    ...stacked(fact.key, room),
    ...wrap(fact.value, shrunkToFit(fact.value, STYLES.strong, room), room),
    { text: '', style: { ...STYLES.label, leading: 6 } },
  ];
  const isBeside = (fact: Fact) => qrPayload !== null && fact.key !== 'iban';
  const beside = facts.filter(isBeside).flatMap(describe(besideWidth));
  const below = facts.filter(fact => !isBeside(fact)).flatMap(describe(inner));
  const caption = wrap(
    label('qrPayment', language),
    { ...STYLES.label, size: 7 },
    QR_SIDE + PADDING,
  );
  const upper = qrPayload ? Math.max(QR_SIDE + 8 + heightOf(caption) + 4, heightOf(beside)) : 0;
  const height = upper + heightOf(below) + 2 * PADDING - 7;
  return {
    height,
    draw(top) {
      const x = sheet.left + PADDING;
      const y = top + PADDING;
      sheet.fill({ x: sheet.left, y: top, width, height }, tint, 8);
      if (qrPayload) {
        sheet.qr(qrPayload, x, y, QR_SIDE);
        sheet.text(caption, x + QR_SIDE / 2, y + QR_SIDE + 6, 'center');
        sheet.text(beside, x + QR_SIDE + PADDING, y - 2);
      }
      sheet.text(below, x, y + upper);
    },
  };
}
