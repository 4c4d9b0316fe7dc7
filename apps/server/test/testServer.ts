// A Vitest setup file: each test file gets its own clone of the template database and its own server.
import { afterAll, beforeEach, inject } from 'vitest';
import { startTestServer } from './startTestServer';
import { cloneDatabase } from './testDatabase';

/** Tuesday, 12:00 in Mexico City. */
export const DEFAULT_TEST_TIME = '2027-01-12T18:00:00.000Z';

const database = await cloneDatabase(inject('templateDatabaseName'));

export const testServer = await startTestServer(database.url);
process.env.TEST_SERVER_URL = testServer.url;

beforeEach(() => testServer.clock.setTime(DEFAULT_TEST_TIME));

afterAll(async () => {
  await testServer.api.close();
  await database.drop();
});
