import * as z from 'zod';
import { day, email } from '../fields';
import { route } from '../route';

export const GRACE_DAYS = 30;

export const closing = z.object({
  /** The day on which the account is deleted; null unless it is being closed. */
  deleteOn: day.nullable(),
  /** The companies that go with it. */
  companies: z.array(z.object({ id: z.uuid(), name: z.string() })),
});
export type Closing = z.infer<typeof closing>;

const path = '/api/me/closing';

export const closingRoutes = {
  get: route({
    method: 'GET',
    path,
    summary: 'Whether the account is being closed, and what would be deleted',
    access: 'user',
    response: closing,
  }),
  start: route({
    method: 'POST',
    path,
    summary: 'Delete the account and its companies after the grace period',
    access: 'user',
    /** The account's own address, typed as a confirmation. */
    body: z.object({ email }),
    response: closing,
  }),
  cancel: route({
    method: 'DELETE',
    path,
    summary: 'Keep the account',
    access: 'user',
    response: closing,
  }),
};
