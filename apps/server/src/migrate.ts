import { parseDatabaseSettings } from './configuration';
import { migrateDatabase } from './database/migrations';
import { createLogger } from './logger';
import { runEntryPoint } from './process';

runEntryPoint(async () => {
  await migrateDatabase(parseDatabaseSettings(process.env).DATABASE_URL, createLogger('info'));
});
