import type { AuditEntry, AuditUser } from '@workforce/domain/audit/schemas';
import { useTranslation } from 'react-i18next';

/** Accepting an invitation inserts the member as that user, who did not add themselves. */
function isOwnMemberInsert({ entity, action, userId, record }: AuditEntry): boolean {
  return (
    entity === 'members' && action === 'insert' && (record.values.userId as AuditUser).id === userId
  );
}

/** `Olivia Dueñas changed a wage` */
export function useEntrySummary(entry: AuditEntry): string {
  const { t } = useTranslation();
  const { userId, userName, action, entity, recordCount } = entry;
  return t(`audit.summaries.${isOwnMemberInsert(entry) ? 'join' : action}`, {
    user: userName ?? t(userId ? 'audit.deletedAccount' : 'audit.system'),
    records: t(`audit.entities.${entity}.${recordCount === 1 ? 'singular' : 'plural'}`),
  });
}
