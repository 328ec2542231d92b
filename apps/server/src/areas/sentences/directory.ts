import { Directory } from '@haler/reading/sentence';
import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Scope } from '../../platform';
import { listCustomerNames } from '../customers';
import { customers } from '../customers/tables';

interface Indexed {
  fingerprint: string;
  directory: Directory;
}

/** Sized in customers, which take about a kilobyte each. */
const indexed = new LRUCache<string, Indexed>({ maxSize: 50_000 });

/** Changes whenever any process adds, edits or deletes a customer. */
const FINGERPRINT = sql<string>`concat_ws(':', count(*), sum(${customers.version}), sum(uuid_hash(${customers.id})))`;

/** The company's customers, indexed for recognising them in a sentence. */
export async function loadDirectory(scope: Scope): Promise<Directory> {
  const [{ fingerprint = '' } = {}] = await scope.platform.db.statement(tx =>
    tx
      .select({ fingerprint: FINGERPRINT })
      .from(customers)
      .where(eq(customers.companyId, scope.companyId)),
  );
  const known = indexed.get(scope.companyId);
  if (known?.fingerprint === fingerprint) return known.directory;
  const names = await listCustomerNames(scope);
  const directory = new Directory(names);
  indexed.set(
    scope.companyId,
    { fingerprint, directory },
    { size: Math.min(names.length + 10, 50_000) },
  );
  return directory;
}
