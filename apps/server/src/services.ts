import type pg from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './adapters/clock';
import type { FileStore } from './adapters/fileStore';
import type { Mailer } from './adapters/mailer';
import type { PushSender } from './adapters/pushSender';
import { createDatabase, type Database } from './database/database';
import { createPool } from './database/pool';
import { createTransactions, type Transactions } from './database/transactions';
import { createChangePublisher } from './events/changePublisher';
import { createEncryptedFileStore } from './features/files/encryptedFileStore';
import { createRateLimiter, type RateLimiter } from './http/rateLimiter';
import { createTokenSigner, type TokenSigner } from './http/tokenSigner';

const REQUEST_CONNECTION_COUNT = 16;
const AUXILIARY_CONNECTION_COUNT = 5;
const SNAPSHOT_CONNECTION_COUNT = 4;
/** A large payroll waits for those of other companies, which hold a connection for all their rows. */
const SNAPSHOT_CONNECTION_TIMEOUT_MS = 10 * 60_000;

/** What an entry point hands to the server. */
export interface ServiceOptions {
  databaseUrl: string;
  /** The server's address as phones reach it, for links in e-mail. */
  publicUrl: string;
  /** The address that opens the app. An e-mailed link continues there with its `?code=`. */
  appUrl: string;
  tokenSecret: string;
  /** 32 bytes. */
  fileEncryptionKey: Buffer;
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  fileStore: FileStore;
  logger: Logger;
}

/** The process-wide objects that routes and jobs use. */
export interface Services extends Pick<
  ServiceOptions,
  'publicUrl' | 'appUrl' | 'clock' | 'mailer' | 'pushSender' | 'logger'
> {
  /** Has the owner's privileges. Write company tables only through `transactions`. */
  db: Database;
  transactions: Transactions;
  /**
   * For the job queue, NOTIFY and rate limits. A request that holds a connection can wait for one
   * of these without exhausting its own pool.
   */
  auxiliaryPool: pg.Pool;
  /** Encrypts what it writes. */
  fileStore: FileStore;
  rateLimiter: RateLimiter;
  tokenSigner: TokenSigner;
  close(): Promise<void>;
}

export function createServices(options: ServiceOptions): Services {
  const { databaseUrl, publicUrl, appUrl, clock, mailer, pushSender, logger } = options;
  const requestPool = createPool(databaseUrl, REQUEST_CONNECTION_COUNT, logger);
  const auxiliaryPool = createPool(databaseUrl, AUXILIARY_CONNECTION_COUNT, logger);
  const snapshotPool = createPool(
    databaseUrl,
    SNAPSHOT_CONNECTION_COUNT,
    logger,
    SNAPSHOT_CONNECTION_TIMEOUT_MS,
  );
  const db = createDatabase((query) => requestPool.query(query));
  const { publishChanges, flushChanges } = createChangePublisher(auxiliaryPool, logger);

  return {
    publicUrl,
    appUrl,
    clock,
    mailer,
    pushSender,
    logger,
    db,
    auxiliaryPool,
    transactions: createTransactions({ requestPool, snapshotPool }, clock, publishChanges),
    fileStore: createEncryptedFileStore(options.fileStore, options.fileEncryptionKey),
    rateLimiter: createRateLimiter(auxiliaryPool),
    tokenSigner: createTokenSigner(options.tokenSecret, clock),
    async close() {
      await requestPool.end();
      await snapshotPool.end();
      await flushChanges();
      await auxiliaryPool.end();
    },
  };
}
