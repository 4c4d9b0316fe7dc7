import { createFakeClock } from '../dev/fakeClock';
import { createFakeFileStore } from '../dev/fakeFileStore';
import { createFakeMailer } from '../dev/fakeMailer';
import { createFakePushSender } from '../dev/fakePushSender';
import { createDevServerOptions } from '../dev/serverOptions';
import { createServer } from '../src/server';

/** The real server with fake adapters, on a free port, plus one route that reads the fake mailbox. */
export async function startTestServer(databaseUrl: string) {
  const fakes = {
    clock: createFakeClock(),
    mailer: createFakeMailer(),
    pushSender: createFakePushSender(),
    fileStore: createFakeFileStore(),
  };
  const { api, services } = await createServer({
    ...createDevServerOptions(databaseUrl),
    ...fakes,
  });
  api.get('/test/mail', { schema: { hide: true } }, ({ query }) =>
    fakes.mailer.waitForMail(query.to),
  );
  const url = await api.listen({ host: '127.0.0.1', port: 0 });
  return { url, databaseUrl, api, services, db: services.db, ...fakes };
}
