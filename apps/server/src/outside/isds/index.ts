import { defineOutside, type Platform } from '../../platform';
import { IsdsClient, type Certificate } from './client';

export type { Certificate, IsdsClient, OutgoingMessage } from './client';
export { IsdsError } from './soap';

export const isds = defineOutside({
  name: 'the data box system',
  setting: 'ISDS_URL',
  defaultUrl: 'https://ws1c.datovka.gov.cz/cert/DS',
  standIn: async ({ clock }) => new (await import('./stand-in')).IsdsStandIn(clock),
});

/** Signs in by a TLS client certificate for the length of `work`. */
export async function withIsds<T>(
  platform: Platform,
  certificate: Certificate,
  work: (client: IsdsClient) => Promise<T>,
): Promise<T> {
  const { Agent } = await import('undici');
  const agent = new Agent({ connect: certificate });
  try {
    return await work(new IsdsClient(await platform.outside.endpoint(isds), certificate, agent));
  } finally {
    await agent.destroy();
  }
}
