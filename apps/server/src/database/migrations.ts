import { fileURLToPath } from 'node:url';
import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../jobs/workerLogger';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the job queue's migrations, then the product's pending ones in one transaction. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await runWorkerMigrations({ connectionString: databaseUrl, logger: createWorkerLogger(logger) });
  await runner({
    databaseUrl,
    dir: MIGRATION_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger,
  });
}
