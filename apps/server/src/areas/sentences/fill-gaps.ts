import { fold, parseAmount, parseDecimal } from '@haler/core';
import { readSentence, type SentenceContext, type SentenceReading } from '@haler/reading/sentence';
import * as z from 'zod';
import { askModel, hasModel } from '../../outside/model';
import type { Platform } from '../../platform';

const INSTRUCTIONS = `A small business owner asks for an invoice or a similar document. Copy, exactly as written in the
message, the customer's name and each line's description, quantity and price of one unit. Write numbers in digits.
Leave empty whatever the message does not say. Set isRequest to false for small talk and questions.`;

const answer = z.object({
  isRequest: z.boolean(),
  customer: z.string().max(200),
  lines: z
    .array(
      z.object({ text: z.string().max(300), qty: z.string().max(12), price: z.string().max(18) }),
    )
    .max(20),
});

/** Each number in digits, as an amount. "2 500" may be one number or two. */
const numbersIn = (text: string) =>
  [/\d+(?:[.,'’]\d+)*/g, /\d{1,3}(?:\s\d{3})+(?:[.,]\d+)?/g].flatMap(pattern =>
    (text.match(pattern) ?? []).flatMap(number => parseAmount(number) ?? []),
  );

/**
 * Asks the operator's model, if there is one, for the customer or lines that the grammar missed.
 * Small models make up a price where none is said, so only words and numbers that are in the
 * sentence are believed, and all that it adds is marked doubtful.
 */
export async function fillGaps(
  platform: Platform,
  text: string,
  reading: SentenceReading,
  context: SentenceContext,
): Promise<SentenceReading> {
  const { id, ico, name, candidates } = reading.customer;
  const lacksCustomer = !(id ?? ico ?? name) && candidates.length === 0;
  const numbers = numbersIn(text);
  const lacksLines = reading.lines.length === 0 && numbers.length > 0;
  if (!hasModel(platform) || !(lacksCustomer || lacksLines)) return reading;
  const proposal = await askModel(platform, { instructions: INSTRUCTIONS, text, answer });
  if (!proposal?.isRequest) return reading;

  const isSaid = (words: string) => words.trim() !== '' && fold(text).includes(fold(words.trim()));
  const filled = { ...reading, doubtful: [...reading.doubtful] };
  if (lacksCustomer && isSaid(proposal.customer)) {
    const { customer } = readSentence(`Invoice "${proposal.customer}"`, context);
    filled.customer = { ...customer, doubtful: true };
    filled.doubtful.push('customer');
  }
  const lines = proposal.lines.flatMap(line => {
    const unitPrice = parseAmount(line.price);
    const qty = parseDecimal(line.qty || '1');
    const isCounted = qty === '1' || numbers.some(number => number === parseAmount(line.qty));
    return unitPrice && numbers.includes(unitPrice) && qty && isCounted && isSaid(line.text)
      ? [{ text: line.text, qty, unitPrice, unit: null, vatRate: null }]
      : [];
  });
  if (lacksLines && lines.length > 0) {
    filled.lines = lines;
    filled.doubtful.push('lines');
  }
  return {
    ...filled,
    understood: reading.understood || filled.doubtful.length > reading.doubtful.length,
  };
}
