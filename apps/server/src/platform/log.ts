import { type DestinationStream, type Logger, pino } from 'pino';

import type { Config } from './config';

/**
 * JSON lines. Addresses and drivers' error details can hold phone numbers and codes, so a request
 * is logged by its route's pattern, and an error by its code and stack alone.
 */
export function createLog(config: Config, destination?: DestinationStream): Logger {
  return pino(
    {
      level: config.LOG_LEVEL,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: {
        req: (request: { method: string }) => ({ method: request.method }),
        err: (error: NodeJS.ErrnoException) => ({ code: error.code, stack: error.stack }),
      },
    },
    destination,
  );
}
