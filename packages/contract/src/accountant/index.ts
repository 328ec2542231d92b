import * as z from 'zod';
import { letterRow } from '../data-box';
import { documentRow } from '../documents';
import { id, page, pageQuery } from '../fields';
import { route } from '../route';
import { todo } from '../todos';

const named = z.object({ id, name: z.string() });

export const client = named.extend({
  /** False while the client's plan has no accountant access. */
  open: z.boolean(),
  todoCount: z.int(),
  /** The most pressing few. */
  todos: z.array(todo),
});
export type Client = z.infer<typeof client>;

const clientDocument = documentRow.extend({ client: named });
export type ClientDocument = z.infer<typeof clientDocument>;
const clientLetter = letterRow.extend({ client: named });
export type ClientLetter = z.infer<typeof clientLetter>;

const list = <Path extends string, Item extends z.ZodType>(
  path: Path,
  summary: string,
  item: Item,
) =>
  ({
    method: 'GET',
    path,
    summary,
    access: 'user',
    query: pageQuery,
    response: page(item),
  }) as const;

export const accountantRoutes = {
  clients: route(list('/api/clients', 'The user’s clients, with what needs attention', client)),
  documents: route(
    list('/api/clients/documents', 'All clients’ issued documents, newest first', clientDocument),
  ),
  letters: route(
    list('/api/clients/letters', 'All clients’ data box messages, newest first', clientLetter),
  ),
  deadlines: route(
    list('/api/clients/deadlines', 'Open messages with a deadline, soonest first', clientLetter),
  ),
};
