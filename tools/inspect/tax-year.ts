import { taxParameters } from '@haler/core/taxes';
import * as z from 'zod';

/** Reads a year as its tax parameters. */
export const taxYear = z.int().transform(year => {
  const law = taxParameters(year);
  if (!law) throw new Error(`There are no tax figures for ${year}`);
  return law;
});

export const months = z.int().min(1).max(12);
