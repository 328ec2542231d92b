import { pino, type DestinationStream, type Logger } from 'pino';
import { sqlState } from './errors';

/** Messages quote queries, addresses and users' text, so only the kind and the place are logged. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line));
  return {
    type: error.constructor.name,
    code: sqlState(error) ?? ('code' in error ? error.code : undefined),
    at: frames.slice(0, 8).map(line => line.trim()),
  };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  const err = (error: unknown) =>
    level === 'debug' && error instanceof Error
      ? pino.stdSerializers.err(error)
      : describeError(error);
  // Without a message of its own, pino would take the error's.
  const hooks: pino.LoggerOptions['hooks'] = {
    logMethod(args, method) {
      method.apply(
        this,
        args.length === 1 && typeof args[0] === 'object' ? [args[0], 'failed'] : args,
      );
    },
  };
  return pino(
    { level, base: undefined, serializers: { err }, hooks },
    destination ?? pino.destination(2),
  );
}
