import { readFile } from 'node:fs/promises';
import { APP_SCHEME } from '@workforce/domain/auth/schemas';
import { systemClock } from './adapters/clock';
import { createDiskFileStore } from './adapters/fileStore';
import { createSmtpMailer } from './adapters/mailer';
import { createExpoPushSender } from './adapters/pushSender';
import { parseServerSettings } from './configuration';
import { createLogger } from './logger';
import { closeOnSignals, runEntryPoint } from './process';
import { createServer } from './server';

runEntryPoint(async () => {
  const settings = parseServerSettings(process.env);
  const { TLS_CERTIFICATE_PATH: certificatePath, TLS_KEY_PATH: keyPath } = settings;

  const { api } = await createServer({
    databaseUrl: settings.DATABASE_URL,
    publicUrl: settings.PUBLIC_URL.replace(/\/$/, ''),
    appUrl: `${APP_SCHEME}://code`,
    tokenSecret: settings.TOKEN_SECRET,
    fileEncryptionKey: Buffer.from(settings.FILE_ENCRYPTION_KEY, 'hex'),
    tls:
      certificatePath && keyPath
        ? { cert: await readFile(certificatePath), key: await readFile(keyPath) }
        : undefined,
    trustedProxy: settings.TRUSTED_PROXY,
    clock: systemClock,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    pushSender: createExpoPushSender(settings.EXPO_PUSH_URL, settings.EXPO_ACCESS_TOKEN),
    fileStore: createDiskFileStore(settings.FILE_DIRECTORY),
    logger: createLogger(settings.LOG_LEVEL),
  });

  closeOnSignals(api);
  await api.listen({ host: settings.HOST, port: settings.PORT });
});
