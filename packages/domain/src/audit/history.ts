import type { AuditEntry, AuditRecord, AuditValues } from './schemas';

/** A logged update, or a logged delete, whose `oldValues` are the whole row. */
export interface RowChange {
  logId: number;
  oldValues: AuditValues;
}

export interface RowHistory {
  /** Null for a row that no longer exists. */
  currentValues: AuditValues | null;
  /** The earliest first. */
  changes: RowChange[];
}

function undoChanges(values: AuditValues | null, changes: RowChange[]): AuditValues {
  return changes.reduceRight((row, { oldValues }) => Object.assign(row, oldValues), { ...values });
}

/**
 * The values of a row at one entry. The log has none for an insert and only the changed ones for an
 * update, so the others are the current row with every later change undone.
 */
export function getValuesAtEntry(
  { currentValues, changes }: RowHistory,
  entry: { id: number; action: AuditEntry['action'] },
): Omit<AuditRecord, 'id'> {
  const changesSinceEntry = changes.filter(({ logId }) => logId >= entry.id);
  if (entry.action !== 'update') {
    return { values: undoChanges(currentValues, changesSinceEntry), oldValues: {} };
  }

  const [update, ...laterChanges] = changesSinceEntry;
  return { values: undoChanges(currentValues, laterChanges), oldValues: update?.oldValues ?? {} };
}
