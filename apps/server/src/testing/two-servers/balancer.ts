import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Passes each request, as it came, to the server that `pick` names. */
export async function startBalancer(pick: () => Promise<string>) {
  const server = createServer((incoming, outgoing) => {
    const { method, url: path, headers } = incoming;
    const fail = () => outgoing.headersSent || outgoing.destroy();
    void pick().then(target => {
      const passed = request(target, { method, path, headers }, answer => {
        answer.pipe(outgoing.writeHead(answer.statusCode ?? 502, answer.headers));
      });
      incoming.pipe(passed.on('error', fail));
    }, fail);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
