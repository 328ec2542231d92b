import * as z from 'zod';
import { day } from '../fields';
import { COMPANY, route } from '../route';

const TODO_ICONS = [
  'document',
  'payment',
  'expense',
  'customer',
  'company',
  'bank',
  'letter',
  'tax',
  'stock',
  'plan',
] as const;

export const todo = z.object({
  /** Stays the same for as long as the matter does. */
  id: z.string(),
  icon: z.enum(TODO_ICONS),
  urgency: z.enum(['high', 'normal', 'low']),
  /** Both in the user's language. */
  title: z.string(),
  reason: z.string(),
  dueDate: day.nullable(),
  /** The app's link to the screen where it is dealt with, such as `/documents/<id>`. */
  link: z.string(),
});
export type Todo = z.infer<typeof todo>;

export const todoRoutes = {
  list: route({
    method: 'GET',
    path: `${COMPANY}/todos`,
    summary: 'What needs doing, from every area, most pressing first',
    access: 'read',
    response: z.object({ items: z.array(todo) }),
  }),
};
