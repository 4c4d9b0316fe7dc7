import type { MemberAccess } from '@workforce/domain/access';
import type { BulkStatements } from './bulkStatements';
import type { Database } from './database';
import type { Throttle } from './throttle';

/** One open transaction. On its own it has the owner's privileges, and no policy applies. */
export interface SystemContext {
  db: Database;
  bulk: BulkStatements;
  throttle: Throttle;
  /** The Clock's time when the transaction began. SQL reads it with `get_current_time()`. */
  now: Date;
}

/** A transaction under row-level security. */
export interface UserContext extends SystemContext {
  userId: string;
}

export interface CompanyContext extends UserContext {
  companyId: string;
  member: MemberAccess;
}

/** Who an access token identifies. */
export interface Caller {
  userId: string;
  sessionId: string;
}
