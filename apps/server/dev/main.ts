import { fileURLToPath } from 'node:url';
import cors from '@fastify/cors';
import { z } from 'zod';
import { createDiskFileStore } from '../src/adapters/fileStore';
import { createSmtpMailer } from '../src/adapters/mailer';
import { closeOnSignals, runEntryPoint } from '../src/process';
import { createServer } from '../src/server';
import { createMigratedDatabase, getDevDatabaseUrl } from './databases';
import { DEMO_PASSWORD, demoEmails } from './demo/demoGroup';
import { seedDemoData } from './demo/seedDemoData';
import { consoleMailer } from './fakeMailer';
import { createFakePushSender, printPushMessage } from './fakePushSender';
import { createDevServerOptions } from './serverOptions';

const FILE_DIRECTORY = fileURLToPath(new URL('../.data/files', import.meta.url));

runEntryPoint(async () => {
  const { HOST = '127.0.0.1', PORT = '3000', RCT_METRO_PORT = '8081', SMTP_URL } = process.env;
  const { PUBLIC_URL = `http://${HOST}:${PORT}`, MAIL_FROM = 'workforce@example.com' } =
    process.env;
  const previewUrl = `http://localhost:${RCT_METRO_PORT}/`;
  const databaseUrl = getDevDatabaseUrl();
  const fileStore = createDiskFileStore(FILE_DIRECTORY);
  const pushSender = createFakePushSender(printPushMessage);

  await createMigratedDatabase(databaseUrl);
  await seedDemoData(databaseUrl, fileStore);

  const { api } = await createServer({
    ...createDevServerOptions(databaseUrl),
    publicUrl: PUBLIC_URL,
    appUrl: previewUrl,
    mailer: SMTP_URL ? createSmtpMailer(SMTP_URL, MAIL_FROM) : consoleMailer,
    pushSender,
    fileStore,
  });
  // Only the browser preview needs CORS.
  await api.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 3600,
  });
  // The preview's dev panel lists these, in place of a phone's notification tray.
  api.get('/dev/push-messages', {
    schema: { hide: true, querystring: z.object({ token: z.string() }) },
    handler: async ({ query }) => pushSender.listMessages(query.token),
  });

  closeOnSignals(api);
  const serverUrl = await api.listen({ host: HOST, port: Number(PORT) });
  console.log(`\nServer:  ${serverUrl}\nPreview: ${previewUrl}`);
  console.log(`\nDemo accounts, all with the password ${DEMO_PASSWORD}:`);
  for (const email of Object.values(demoEmails)) console.log(`  ${email}`);
});
