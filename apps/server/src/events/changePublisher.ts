import type { ChangeEvent, Entity } from '@workforce/domain/entities';
import type pg from 'pg';
import type { Logger } from 'pino';

export const CHANGE_CHANNEL = 'changes';

const COALESCING_DELAY_MS = 100;

/** The payload of one notification. */
export interface CompanyChanges {
  companyId: string;
  entities: Entity[];
}

export interface ChangePublisher {
  publishChanges(changes: ChangeEvent[]): void;
  flushChanges(): Promise<void>;
}

/**
 * Sends committed changes to every server process. It coalesces them and sends them outside their
 * transactions, because NOTIFY inside a transaction serializes commits.
 */
export function createChangePublisher(pool: pg.Pool, logger: Logger): ChangePublisher {
  const pendingEntitiesByCompanyId = new Map<string, Set<Entity>>();
  let flushTimer: NodeJS.Timeout | undefined;

  function publishChanges(changes: ChangeEvent[]): void {
    for (const { companyId, entity } of changes) {
      const entities = pendingEntitiesByCompanyId.get(companyId) ?? new Set();
      pendingEntitiesByCompanyId.set(companyId, entities.add(entity));
      flushTimer ??= setTimeout(flushChanges, COALESCING_DELAY_MS);
    }
  }

  async function flushChanges(): Promise<void> {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    const payloads = [...pendingEntitiesByCompanyId].map(([companyId, entities]) =>
      JSON.stringify({ companyId, entities: [...entities] } satisfies CompanyChanges),
    );
    pendingEntitiesByCompanyId.clear();
    try {
      await pool.query('select pg_notify($1, payload) from unnest($2::text[]) as payload', [
        CHANGE_CHANNEL,
        payloads,
      ]);
    } catch (error) {
      logger.error(error, 'NOTIFY failed');
    }
  }

  return { publishChanges, flushChanges };
}
