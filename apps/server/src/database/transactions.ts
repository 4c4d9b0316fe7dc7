import { resolveAccessLevels, type AccessLevels } from '@workforce/domain/access';
import type { ChangeEvent } from '@workforce/domain/entities';
import { NotFoundError, UnauthorizedError } from '@workforce/domain/errors';
import { sql, type IsolationLevel } from 'kysely';
import type { Clock } from '../adapters/clock';
import type { Caller, CompanyContext, SystemContext, UserContext } from './context';
import type { Database } from './database';

type Work<Context, Result> = (context: Context) => Promise<Result>;

interface CompanyScope extends Caller {
  companyId: string;
  isolationLevel?: IsolationLevel;
}

/** Each method runs `work` in one transaction, and publishes its changes after the commit. */
export interface Transactions {
  runAsSystem<Result>(work: Work<SystemContext, Result>): Promise<Result>;
  runAsUser<Result>(caller: Caller, work: Work<UserContext, Result>): Promise<Result>;
  runAsMember<Result>(scope: CompanyScope, work: Work<CompanyContext, Result>): Promise<Result>;
}

interface RequestAccess {
  isSessionActive: boolean | null;
  isOwner: boolean | null;
  grantedLevels: Partial<AccessLevels>;
  employeeId: string | null;
}

async function beginRequest(
  { db, now }: SystemContext,
  { userId, sessionId }: Caller,
  companyId: string | null,
): Promise<RequestAccess> {
  const { rows } = await sql<RequestAccess>`
    select * from begin_request(${userId}, ${sessionId}, ${companyId}, ${now.toISOString()})
  `.execute(db);
  const access = rows[0];
  if (!access?.isSessionActive) {
    throw new UnauthorizedError('SESSION_REVOKED', `session ${sessionId} has ended`);
  }
  return access;
}

export function createTransactions(
  database: Database,
  clock: Clock,
  publishChanges: (changes: ChangeEvent[]) => void,
): Transactions {
  async function runTransaction<Result>(
    work: Work<SystemContext, Result>,
    isolationLevel: IsolationLevel = 'read committed',
  ): Promise<Result> {
    const { result, changes } = await database
      .transaction()
      .setIsolationLevel(isolationLevel)
      .execute(async (db) => {
        const result = await work({ db, now: clock.getCurrentTime() });
        const { rows } = await sql<{ changes: ChangeEvent[] | null }>`
          select nullif(current_setting('app.changes', true), '')::json as changes
        `.execute(db);
        return { result, changes: rows[0]?.changes ?? [] };
      });
    publishChanges(changes);
    return result;
  }

  return {
    runAsSystem: (work) =>
      runTransaction(async (context) => {
        await sql`select set_config('app.now', ${context.now.toISOString()}, true)`.execute(
          context.db,
        );
        return work(context);
      }),

    runAsUser: (caller, work) =>
      runTransaction(async (context) => {
        await beginRequest(context, caller, null);
        return work({ ...context, userId: caller.userId });
      }),

    runAsMember: (scope, work) =>
      runTransaction(async (context) => {
        const { userId, companyId } = scope;
        const { isOwner, grantedLevels, employeeId } = await beginRequest(
          context,
          scope,
          companyId,
        );
        if (isOwner === null) throw new NotFoundError('company', companyId);

        const accessLevels = resolveAccessLevels(grantedLevels, isOwner);
        return work({
          ...context,
          userId,
          companyId,
          member: { isOwner, accessLevels, employeeId },
        });
      }, scope.isolationLevel),
  };
}

/** Attributes the rest of a system transaction's writes to `userId` in the audit log. */
export async function setAuditUser(context: SystemContext, userId: string): Promise<void> {
  await sql`select set_config('app.user_id', ${userId}, true)`.execute(context.db);
}
