import { PgDialect } from 'drizzle-orm/pg-core';

export const dialect = new PgDialect({ casing: 'snake_case' });

/**
 * Lends a client until `work` ends. A query that outlives its transaction, as the other half of a
 * failed `Promise.all` does, would otherwise run in someone else's.
 */
export async function lend<Client extends object, T>(
  client: Client,
  work: (client: Client) => PromiseLike<T>,
): Promise<T> {
  const { proxy, revoke } = Proxy.revocable(client, {
    get(target, name) {
      const value: unknown = Reflect.get(target, name);
      return typeof value === 'function' ? value.bind(target) : value;
    },
  });
  try {
    return await work(proxy);
  } finally {
    revoke();
  }
}
