import type { FigureSource } from '@haler/contract/taxes';
import { defineEvent } from '../../platform';

/** Asks for a year's deductible costs that are not among the expenses, by when they arose or were paid. */
export const costsWanted = defineEvent<{ year: number; by: 'date' | 'paidDate' }, FigureSource[]>(
  'taxes.costs',
);
