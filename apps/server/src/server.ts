import type { AddressInfo } from 'node:net';
import { AREAS } from './areas/all';
import type { Platform, Stop } from './platform';
import { housekeeping } from './platform/housekeeping';
import { createApp } from './platform/http/create-app';
import { openPlatform, type PlatformOptions } from './platform/platform';

export const ALL_AREAS = [housekeeping, ...AREAS];

export const openHaler = (options: Omit<PlatformOptions, 'areas'>) =>
  openPlatform({ ...options, areas: ALL_AREAS });

/** Listens and starts the areas. Stopping lets requests in progress finish. */
export async function serve(platform: Platform): Promise<Stop> {
  const { HOST, PORT, PUBLIC_URL } = platform.settings;
  const app = await createApp(platform);
  await app.listen({ host: HOST, port: PORT });
  const { address, port } = app.server.address() as AddressInfo;
  const host = address === '0.0.0.0' || address === '::' ? '127.0.0.1' : address;
  const local = `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
  platform.urls = { local, public: PUBLIC_URL ?? local };

  const stops: Stop[] = [];
  for (const { start } of platform.areas) if (start) stops.push(await start(platform));
  return async () => {
    // A browser opens connections ahead of need, and those never count as idle.
    const cutOff = setTimeout(() => app.server.closeAllConnections(), 5000);
    await app.close();
    clearTimeout(cutOff);
    for (const stop of stops) await stop();
  };
}
