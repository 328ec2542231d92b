import { fold, parseAmount } from '@haler/core';
import { amountsIn, daysIn, type Buyer, type Receipt } from '@haler/reading/receipt';
import * as z from 'zod';
import { askModel } from '../../outside/model';
import type { Platform } from '../../platform';

const QUESTIONS = {
  supplierName: 'supplierName: the seller’s name, never the buyer’s',
  date: 'date: the taxable date, or else the date of issue, as YYYY-MM-DD',
  totalGross: 'totalGross: the price of the purchase with VAT, as a number with a decimal point',
};
type Gap = keyof typeof QUESTIONS;
const GAPS = Object.keys(QUESTIONS) as Gap[];

const MAX_TEXT = 6000;
const said = z.union([z.string().max(200), z.number()]).nullish();

/**
 * Asks the operator's model, if there is one, for the main fields that the reader did not find.
 * An answer counts only if it stands in the paper's text, and is then still doubtful.
 */
export async function fillGaps(
  platform: Platform,
  receipt: Receipt,
  text: string,
  buyer: Buyer,
): Promise<Receipt> {
  const gaps = GAPS.filter(field => receipt[field] === null);
  if (gaps.length === 0 || text.trim() === '') return receipt;
  const answer = await askModel(platform, {
    instructions: `Find these in a receipt’s text, or give null:\n${gaps.map(gap => QUESTIONS[gap]).join('\n')}`,
    text:
      text.length > MAX_TEXT
        ? `${text.slice(0, MAX_TEXT / 2)}\n${text.slice(-MAX_TEXT / 2)}`
        : text,
    answer: z.object(Object.fromEntries(gaps.map(gap => [gap, said]))),
  });
  if (!answer) return receipt;

  const given = (gap: Gap) => String(answer[gap] ?? '').trim();
  const [name, amount] = [fold(given('supplierName')), parseAmount(given('totalGross'))];
  const nameFits = name.length > 2 && fold(text).includes(name) && name !== fold(buyer.name ?? '');
  return {
    ...receipt,
    ...(nameFits && { supplierName: given('supplierName') }),
    ...(daysIn(text).includes(given('date')) && { date: given('date') }),
    ...(amount && amountsIn(text).includes(Math.abs(amount)) && { totalGross: amount }),
    doubtful: [...new Set([...receipt.doubtful, ...gaps])],
  };
}
