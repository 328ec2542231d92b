import { PRICE_MODES, computeTotals } from '@haler/core/documents';
import * as z from 'zod';

const line = z.object({ qty: z.coerce.string(), unitPrice: z.int(), vatRate: z.int() });
const schema = z.object({
  lines: z.array(line),
  priceMode: z.enum(PRICE_MODES),
  vatPayer: z.boolean(),
  cash: z.boolean().optional(),
});

export default function totals(input: unknown) {
  const { lines, priceMode, vatPayer, cash } = schema.parse(input);
  const { rates, net, vat, gross, rounding, payable } = computeTotals({
    lines: lines.map(one => ({ ...one, text: '' })),
    priceMode,
    treatment: vatPayer ? 'domestic' : 'nonPayer',
    cash,
  });
  return { rates, net, vat, gross, ...(cash && { rounding, payable }) };
}
