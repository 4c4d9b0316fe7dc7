import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/**
 * Logs a request's route pattern, never its URL, which can hold a code, a signature or a name.
 * Logs an error's message and stack only: a database error's other fields hold row values.
 */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  const serializers = {
    req: (request: FastifyRequest) => ({
      method: request.method,
      route: request.routeOptions.url,
    }),
    err: ({ name, message, stack }: Error) => ({ name, message, stack }),
  };
  return pino({ level, serializers }, destination);
}
