import type { FastifyInstance } from 'fastify';
import { AppError } from '../errors';
import type { Platform } from '../platform';
import { sha256 } from '../secrets';

/** Prometheus figures at /metrics, for whoever has METRICS_TOKEN. */
export async function serveMetrics(
  app: FastifyInstance,
  { settings, db }: Platform,
): Promise<void> {
  if (!settings.METRICS_TOKEN) return;
  const { Gauge, Histogram, Registry, collectDefaultMetrics } = await import('prom-client');
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });
  const requests = new Histogram({
    name: 'haler_request_seconds',
    help: 'Time to answer',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.01, 0.05, 0.25, 1, 5, 30],
    registers,
  });
  const jobs = new Gauge({
    name: 'haler_jobs',
    help: 'Jobs waiting, running or given up',
    labelNames: ['job', 'state'],
    registers,
  });

  app.addHook('onResponse', async ({ method, routeOptions }, reply) => {
    requests.observe(
      { method, route: routeOptions.url ?? '', status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
  });
  app.get('/metrics', async (request, reply) => {
    if (sha256(request.headers.authorization ?? '') !== sha256(`Bearer ${settings.METRICS_TOKEN}`))
      throw new AppError('signed_out');
    jobs.reset();
    for (const row of await db.query(
      "select data ->> 'name' as job, state, count(*) from pgboss.job where state <> 'completed' group by 1, 2",
    )) {
      jobs.set({ job: String(row.job), state: String(row.state) }, Number(row.count));
    }
    return reply.type(register.contentType).send(await register.metrics());
  });
}
