// The crypto library keeps its keys only in IndexedDB. This is one in memory, as plain records.
import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import { deserialize, serialize } from 'node:v8';
import { deleteDB, openDB } from 'idb';

const DATABASES = ['matrix-sdk-crypto', 'matrix-sdk-crypto-meta'];

/** Each record's name and content. Every database has one more that holds its layout. */
export type KeyRecords = Map<string, string>;

interface Layout {
  version: number;
  stores: { name: string; indexes: { name: string; keyPath: string; unique: boolean }[] }[];
}
type Entry = [database: string, store: string, key: string, value: unknown];

const pack = (value: unknown) => serialize(value).toString('base64');
const unpack = (text: string) => deserialize(Buffer.from(text, 'base64')) as Entry;

export class KeyStore {
  readonly name = randomUUID();

  /** The layout is restored as it was saved, so that a newer library migrates it by itself. */
  async restore(contents: string[]): Promise<void> {
    const entries = contents.map(unpack);
    for (const [database, , , layout] of entries.filter(([, store]) => !store)) {
      const { version, stores } = layout as Layout;
      const db = await openDB(`${this.name}::${database}`, version, {
        upgrade(fresh) {
          for (const { name, indexes } of stores) {
            const store = fresh.createObjectStore(name);
            for (const index of indexes) store.createIndex(index.name, index.keyPath, index);
            for (const [owner, storeName, key, value] of entries)
              if (owner === database && storeName === name) void store.put(value, key);
          }
        },
      });
      db.close();
    }
  }

  async read(): Promise<KeyRecords> {
    const records: KeyRecords = new Map();
    const add = (...entry: Entry) => records.set(JSON.stringify(entry.slice(0, 3)), pack(entry));
    for (const database of DATABASES) {
      const db = await openDB(`${this.name}::${database}`);
      const layout: Layout = { version: db.version, stores: [] };
      for (const name of db.objectStoreNames) {
        const { store } = db.transaction(name);
        const indexes = [...store.indexNames].map(indexName => {
          const { keyPath, unique } = store.index(indexName);
          return { name: indexName, keyPath: keyPath as string, unique };
        });
        layout.stores.push({ name, indexes });
        const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()]);
        keys.forEach((key, i) => add(database, name, key as string, values[i]));
      }
      add(database, '', '', layout);
      db.close();
    }
    return records;
  }

  discard(): void {
    for (const database of DATABASES) void deleteDB(`${this.name}::${database}`);
  }
}
