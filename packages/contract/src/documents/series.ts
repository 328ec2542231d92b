import { seriesFault } from '@haler/core/documents';
import * as z from 'zod';
import { requiredText } from '../fields';
import { documentType } from './draft';

export const series = z.object({
  type: documentType,
  format: z.string(),
  yearlyReset: z.boolean(),
  nextCounter: z.int(),
  /** The number of a document issued today. */
  nextNumber: z.string(),
  /** False once a number has been given from this counter: moving it would leave a gap. */
  canSetStart: z.boolean(),
});
export type SeriesView = z.infer<typeof series>;

export const seriesUpdate = z
  .object({
    format: requiredText(40),
    yearlyReset: z.boolean().default(true),
    nextCounter: z.int().min(1).max(999_999_999).optional(),
  })
  .superRefine((value, context) => {
    const fault = seriesFault(value);
    if (fault) context.addIssue({ code: 'custom', path: ['format'], message: fault });
  });
