import { defineEvent, type Html } from '../../platform';
import type { IssuedDocument } from '../documents/tables';

/** Asks for further ways to pay an open document. Each reply is put on its public page, under the amount. */
export const payOptionsWanted = defineEvent<
  { document: IssuedDocument; query: unknown },
  Html | null
>('publicPage.payOptions');
