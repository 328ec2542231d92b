import { day } from '@haler/contract';
import { PERIOD_UNITS, deliveryDay, termEnd } from '@haler/core/deadlines';
import * as z from 'zod';

const facts = z.object({
  arrived: day,
  loggedIn: day.nullish(),
  period: z.int().min(1).max(1000),
  unit: z.enum(PERIOD_UNITS),
  countFrom: z.enum(['delivery', 'arrival']),
  procedure: z.enum(['tax', 'general']),
});

export default function deadline(input: unknown) {
  const { arrived, loggedIn, period, unit, countFrom, procedure } = facts.parse(input);
  const delivered = deliveryDay(arrived, loggedIn ?? null);
  const term = { count: period, unit, procedure, from: countFrom };
  return { delivered, deadline: termEnd(term, { arrived, delivered }) };
}
