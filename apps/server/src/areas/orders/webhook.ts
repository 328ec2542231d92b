import { createHmac, timingSafeEqual } from 'node:crypto';
import { id } from '@haler/contract';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { requireFeature, systemScope, type Platform } from '../../platform';
import { webhookPath } from './settings';
import { shopSettings } from './tables';
import { takeOrders } from './take-orders';

async function isSigned(platform: Platform, companyId: string, body: Buffer, signature: unknown) {
  if (!id.safeParse(companyId).success || typeof signature !== 'string') return false;
  const [shop] = await platform.db.statement(tx =>
    tx.select().from(shopSettings).where(eq(shopSettings.companyId, companyId)),
  );
  if (!shop?.sealedSecret) return false;
  const expected = createHmac('sha256', platform.secrets.open(shop.sealedSecret))
    .update(body)
    .digest();
  const given = Buffer.from(signature, 'base64');
  return given.length === expected.length && timingSafeEqual(given, expected);
}

function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    return null;
  }
}

export function serveWebhook(app: FastifyInstance, platform: Platform) {
  // The signature is over the bytes as they were sent.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));

  app.post<{ Params: { companyId: string }; Body: Buffer | undefined }>(
    webhookPath(':companyId'),
    async ({ params, headers, body = Buffer.alloc(0) }, reply) => {
      // WooCommerce tries a new address with an unsigned form.
      if (/^webhook_id=\d+$/.test(body.toString('latin1', 0, 40))) return reply.send();
      if (!(await isSigned(platform, params.companyId, body, headers['x-wc-webhook-signature'])))
        return reply.code(401).send();
      const scope = await systemScope(platform, params.companyId);
      requireFeature(scope, 'orders');
      const { readWooOrder } = await import('@haler/formats/orders');
      const json = parseJson(body);
      const order = readWooOrder(json);
      if (order) await takeOrders(scope, [order]);
      // A failure shows in the shop's log, and enough of them switch the webhook off.
      return reply.code(order || isNoOrder(json) ? 200 : 422).send();
    },
  );
}

const isNoOrder = (json: unknown) =>
  typeof json === 'object' &&
  json !== null &&
  (!('line_items' in json) || ('status' in json && String(json.status).endsWith('draft')));
