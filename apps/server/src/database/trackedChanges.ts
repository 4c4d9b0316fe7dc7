import type { ChangeEvent } from '@workforce/domain/entities';

/** `setting` is the value of `app.changes`, to which the SQL function `track_change` adds lines. */
export function parseChanges(setting: string): ChangeEvent[] {
  const lines = setting.matchAll(/(\S+) (\S+)/g);
  return [...lines].map(([, companyId, entity]) => ({ companyId, entity }) as ChangeEvent);
}
