import { OperatorError, type Environment, type Platform } from '../platform';
import { ALL_AREAS, serve } from '../server';
import type { Print } from './commands';
import { openData } from './open-data';

export async function serveUntilStopped(platform: Platform, print: Print): Promise<void> {
  // Not `once`: npm passes a signal on, so it often arrives twice.
  const asked = new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  try {
    const stop = await serve(platform);
    platform.jobs.start();
    print(`Haler is running at ${platform.urls.public}`);
    if (!platform.mailer.canSend) print('No mail server is set, so sign-in codes appear here.');
    await asked;
    await stop();
  } finally {
    await platform.close();
  }
}

export async function runServer(env: Environment, print: Print): Promise<void> {
  const data = await openData(env, ALL_AREAS);
  if ('owner' in data)
    throw new OperatorError(
      'Another Haler process is using this DATA_DIR. Stop it, or use PostgreSQL for several.',
    );
  await serveUntilStopped(data.platform, print);
}
