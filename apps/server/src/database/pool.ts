import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
/** A new connection compiles every policy and function again, just when requests are queuing. */
const IDLE_TIMEOUT_MS = 600_000;

/** `pg.types.builtins` has no array types. */
const arrayTypeIds: Record<'text' | 'date', number> = { text: 1009, date: 1182 };

/** Rows hold dates, times and instants in the API's own formats. `numeric` is already a string. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { builtins } = pg.types;
  const parseInstant: (text: string) => Date = pg.types.getTypeParser(builtins.TIMESTAMPTZ);
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(builtins.DATE, (text) => text);
  parsers.setTypeParser(arrayTypeIds.date, pg.types.getTypeParser(arrayTypeIds.text));
  parsers.setTypeParser(builtins.TIME, (text) => text.slice(0, 'HH:mm'.length));
  parsers.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseInstant(text).toISOString());
  parsers.setTypeParser(builtins.INT8, Number);
  return parsers;
}

export function createPool(
  databaseUrl: string,
  maxConnections: number,
  logger: Logger,
  timeoutMs = CONNECTION_TIMEOUT_MS,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: timeoutMs,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    types: createTypeParsers(),
  });

  // Without both listeners, a lost connection is an uncaught exception.
  function logConnectionError(error: Error): void {
    logger.warn(`database connection lost: ${error.message}`);
  }
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
