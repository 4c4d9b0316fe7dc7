import { APP_SCHEME } from '@workforce/domain/auth/schemas';
import { systemClock } from '../src/adapters/clock';
import { createLogger } from '../src/logger';
import type { ServerOptions } from '../src/server';
import { createFakeFileStore } from './fakeFileStore';
import { createFakeMailer } from './fakeMailer';
import { createFakePushSender } from './fakePushSender';

/** Options with fakes and public secrets, for development, tests and benchmarks. */
export function createDevServerOptions(databaseUrl: string): ServerOptions {
  return {
    databaseUrl,
    publicUrl: 'http://localhost:3000',
    appUrl: `${APP_SCHEME}://code`,
    tokenSecret: 'development-only-token-secret-0000',
    fileEncryptionKey: Buffer.alloc(32, 'development-only'),
    clock: systemClock,
    mailer: createFakeMailer(),
    pushSender: createFakePushSender(),
    fileStore: createFakeFileStore(),
    logger: createLogger('error'),
  };
}
