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

export function jsonOf({ body }: Reply): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}
