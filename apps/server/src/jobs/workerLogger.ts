import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** Forwards the job queue's failures to `logger`, and its routine messages at debug level. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message: string) => {
    if (level === 'error') logger.error(message);
    else logger.debug(message);
  });
}
