// The server that the app's tests run against. It exits when its parent disconnects.
import { startTestServer } from './startTestServer';
import { createTestDatabase } from './testDatabase';

const database = await createTestDatabase();
const server = await startTestServer(database.url);

process.once('disconnect', async () => {
  await server.api.close();
  await database.drop();
});
process.send(server.url);
