import { sql, type Placeholder, type Query } from 'drizzle-orm';
import type { PreparedQueryConfig, SelectedFieldsOrdered } from 'drizzle-orm/pg-core';
import type { Tx } from './database';

/** Begins a statement whose best plan does not depend on its values. */
export const BY_KEY = '/* by key */';

interface Prepared<Result> {
  getQuery(): Query;
  execute(values: Record<string, unknown>): Promise<Result>;
}

/** What drizzle keeps, untyped, on a prepared query to turn its rows into objects. */
interface RowShape {
  fields?: SelectedFieldsOrdered;
  joinsNotNullableMap?: Record<string, boolean>;
}

/**
 * For a statement by key that most requests run: drizzle takes longer to write its SQL than the
 * database to run it. Drizzle's own `prepare` is tied to one connection; this runs on any.
 * A placeholder that may be null goes inside `sql`, past its column's encoder.
 */
export function builtOnce<Name extends string, Result>(
  names: readonly Name[],
  build: (tx: Tx, given: Record<Name, Placeholder>) => { prepare(name: string): Prepared<Result> },
): (tx: Tx, values: Record<Name, string | number | boolean | Date | null>) => Promise<Result> {
  let built: (RowShape & { query: Query }) | undefined;

  function buildOn(tx: Tx) {
    const given: Record<string, Placeholder> = Object.fromEntries(
      names.map(name => [name, sql.placeholder(name)]),
    );
    const prepared = build(tx, given).prepare('');
    const { fields, joinsNotNullableMap } = prepared as RowShape;
    const { sql: text, params } = prepared.getQuery();
    return { fields, joinsNotNullableMap, query: { sql: `${BY_KEY} ${text}`, params } };
  }

  return (tx, values) => {
    const { query, fields, joinsNotNullableMap } = (built ??= buildOn(tx));
    const bound = tx._.session.prepareQuery<PreparedQueryConfig & { execute: Result }>(
      query,
      fields,
      undefined,
      true,
    );
    return Object.assign(bound, { joinsNotNullableMap }).execute(values);
  };
}
