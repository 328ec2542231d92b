import type { FigureSource, FormKey, TaxFormView } from '@haler/contract/taxes';
import * as z from 'zod';
import { found, readCursor, toPage, type Scope } from '../../platform';
import { plainLine, type DraftLine, type FormContext } from './forms/draft';
import { draftForm, openForm, prepareForm, type PreparedForm } from './forms/prepare';

/** After a change, the balance as it was filed and the difference follow the form's own lines. */
export function linesOf(
  { words }: FormContext,
  { draft, last, changed }: PreparedForm,
): DraftLine[] {
  const [now, filed] = [draft.figures.balance, last?.figures.balance ?? null];
  return changed && now !== null && filed !== null
    ? [
        ...draft.lines,
        plainLine(words, 'filedBalance', filed),
        plainLine(words, 'difference', now - filed),
      ]
    : draft.lines;
}

export async function getForm(scope: Scope, key: FormKey): Promise<TaxFormView> {
  const context = await openForm(scope, key);
  const prepared = await prepareForm(context);
  const { draft, hasXml, isNew, unsettled } = prepared;
  return {
    ...prepared,
    form: key.form,
    period: key.period,
    title: context.words.title(key.form, key.period),
    lines: linesOf(context, prepared).map(line => ({
      ...line,
      traced: line.sources !== undefined,
    })),
    recipient: draft.recipient,
    canFile: (hasXml && isNew) || unsettled !== undefined,
  };
}

export async function listSources(
  scope: Scope,
  query: FormKey & { line: string; limit: number; cursor?: string },
) {
  const [start = 0] = readCursor(query.cursor, z.tuple([z.int().min(0)])) ?? [];
  const { lines } = await draftForm(await openForm(scope, query));
  const sources: FigureSource[] =
    found(lines.find(line => line.key === query.line)).sources?.() ?? [];
  const rows = sources
    .slice(start, start + query.limit + 1)
    .map((source, at) => ({ ...source, id: String(start + at) }));
  return toPage(rows, query.limit, () => [start + query.limit]);
}
