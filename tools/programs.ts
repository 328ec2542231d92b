import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Tries again until `attempt` stops throwing, as when a program is still starting. */
export async function eventually<T>(attempt: () => T | Promise<T>, seconds = 30): Promise<T> {
  for (
    const deadline = Date.now() + seconds * 1000;
    ;
    await new Promise(resolve => setTimeout(resolve, 100))
  ) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}
