/** A register's reply as it came. */
export interface Reply {
  status: number;
  body: string;
}

/** The register did not say yes or no. The reason is ours, and safe to log. */
export interface Unknown {
  outcome: 'unknown';
  reason: string;
}

export interface Found<T> {
  outcome: 'found';
  value: T;
}

export type Answer<T> = Found<T> | { outcome: 'notFound' } | Unknown;

export const found = <T>(value: T): Found<T> => ({ outcome: 'found', value });
export const unknown = (reason: string): Unknown => ({ outcome: 'unknown', reason });

export const unreadable = ({ status }: Reply) =>
  unknown(status === 200 ? 'unreadable answer' : `HTTP ${status}`);

// The database refuses a NUL or half a surrogate pair, and one would fail a whole batch.
const storable = (_key: string, value: unknown) =>
  typeof value === 'string' ? value.replace(/(?![\n\t])[\p{Cc}\p{Cs}]/gu, '') : value;

export function jsonOf({ body }: Reply): unknown {
  try {
    return JSON.parse(body, storable);
  } catch {
    return undefined;
  }
}
