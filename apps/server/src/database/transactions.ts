import { resolveAccessLevels, type AccessLevels } from '@workforce/domain/access';
import type { ChangeEvent } from '@workforce/domain/entities';
import { NotFoundError, UnauthorizedError } from '@workforce/domain/errors';
import { sql, type IsolationLevel } from 'kysely';
import pg from 'pg';
import type { Clock } from '../adapters/clock';
import type { Caller, CompanyContext, SystemContext, UserContext } from './context';
import { withTransactionDatabase } from './transactionDatabase';

type Work<Context, Result> = (context: Context) => Promise<Result>;

export interface TransactionOptions {
  isolationLevel?: IsolationLevel;
  /**
   * Prepares each statement once per connection. For frequent, small requests, where planning
   * costs more than executing. Not for bulk work: a plan made while a table was small stays slow.
   */
  reusesPlans?: boolean;
}

interface UserScope extends Caller, TransactionOptions {
  isReadOnly?: boolean;
}

interface CompanyScope extends UserScope {
  companyId: string;
}

/** Each method runs `work` in one transaction, and publishes its changes after the commit. */
export interface Transactions {
  runAsSystem<Result>(work: Work<SystemContext, Result>): Promise<Result>;
  runAsUser<Result>(scope: UserScope, work: Work<UserContext, Result>): Promise<Result>;
  runAsMember<Result>(scope: CompanyScope, work: Work<CompanyContext, Result>): Promise<Result>;
}

/** The result of the SQL function `prepare_transaction`. */
interface CallerAccess {
  /** Null for a user who is not a member. */
  isOwner: boolean | null;
  grantedLevels: Partial<AccessLevels>;
  employeeId: string | null;
}

/** Two statements share one round trip only without parameters, so values are escaped literals. */
async function runStatementPair(
  client: pg.PoolClient,
  first: string,
  second: string,
): Promise<[pg.QueryResult, pg.QueryResult]> {
  return (await client.query(`${first}; ${second}`)) as unknown as [pg.QueryResult, pg.QueryResult];
}

async function beginTransaction(
  client: pg.PoolClient,
  scope: Partial<CompanyScope>,
  now: Date,
): Promise<CallerAccess> {
  const { userId, sessionId, companyId, isolationLevel = 'read committed' } = scope;
  const literals = [now.toISOString(), userId, sessionId, companyId].map((value) =>
    value ? pg.escapeLiteral(value) : 'null',
  );
  const [, { rows }] = await runStatementPair(
    client,
    `begin isolation level ${isolationLevel} ${scope.isReadOnly ? 'read only' : 'read write'}`,
    `select prepare_transaction(${literals.join(', ')}) as access`,
  );
  if (userId && !rows[0].access) {
    throw new UnauthorizedError('SESSION_REVOKED', `session ${sessionId} has ended`);
  }
  return rows[0].access;
}

/** Reading the changes also fails an aborted transaction, which COMMIT alone rolls back silently. */
async function commitTransaction(client: pg.PoolClient): Promise<ChangeEvent[]> {
  const [{ rows }] = await runStatementPair(client, 'show app.changes', 'commit');
  const lines = String(rows[0]['app.changes']).matchAll(/(\S+) (\S+)/g);
  return [...lines].map(([, companyId, entity]) => ({ companyId, entity }) as ChangeEvent);
}

export function createTransactions(
  pool: pg.Pool,
  clock: Clock,
  publishChanges: (changes: ChangeEvent[]) => void,
): Transactions {
  async function runTransaction<Result>(
    scope: Partial<CompanyScope>,
    work: (context: SystemContext, access: CallerAccess) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect();
    let isConnectionBroken = false;
    try {
      const now = clock.getCurrentTime();
      const access = await beginTransaction(client, scope, now);
      const result = await withTransactionDatabase(client, scope.reusesPlans ?? false, (db, bulk) =>
        work({ db, bulk, now }, access),
      );
      if (scope.isReadOnly) await client.query('commit');
      else publishChanges(await commitTransaction(client));
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (isConnectionBroken = true));
      throw error;
    } finally {
      client.release(isConnectionBroken);
    }
  }

  return {
    runAsSystem: (work) => runTransaction({}, (context) => work(context)),

    runAsUser: (scope, work) =>
      runTransaction(scope, (context) => work({ ...context, userId: scope.userId })),

    runAsMember: (scope, work) =>
      runTransaction(scope, (context, { isOwner, grantedLevels, employeeId }) => {
        const { userId, companyId } = scope;
        if (isOwner === null) throw new NotFoundError('company', companyId);

        const accessLevels = resolveAccessLevels(grantedLevels, isOwner);
        return work({
          ...context,
          userId,
          companyId,
          member: { isOwner, accessLevels, employeeId },
        });
      }),
  };
}

/** Attributes the rest of a system transaction's writes to `userId` in the audit log. */
export async function setAuditUser(context: SystemContext, userId: string): Promise<void> {
  await sql`select set_config('app.user_id', ${userId}, true)`.execute(context.db);
}
