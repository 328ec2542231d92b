import type { Endpoint } from '../../platform';
import { unknown, type Reply, type Unknown } from './answer';

export const JSON_HEADERS = { accept: 'application/json', 'content-type': 'application/json' };

/** One call to a register. Whatever goes wrong on the way is unknown, and nothing is thrown. */
export async function exchange<Read>(
  endpoint: Endpoint,
  [path, init]: Parameters<Endpoint['fetch']>,
  read: (reply: Reply) => Read,
): Promise<Read | Unknown> {
  const pending = endpoint.fetch(path, init);
  let reply: Reply;
  try {
    const response = await pending;
    reply = { status: response.status, body: await response.text() };
  } catch (error) {
    return unknown(
      error instanceof Error && error.name === 'TimeoutError' ? 'time-out' : 'no connection',
    );
  }
  return read(reply);
}
