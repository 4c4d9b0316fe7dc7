import type { AuditEntry } from '@workforce/domain/audit/schemas';
import { useTranslation } from 'react-i18next';

/** `Olivia Dueñas changed a wage` */
export function useEntrySummary({
  userId,
  userName,
  action,
  entity,
  recordCount,
}: AuditEntry): string {
  const { t } = useTranslation();
  return t(`audit.summaries.${action}`, {
    user: userName ?? t(userId ? 'audit.deletedAccount' : 'audit.system'),
    records: t(`audit.entities.${entity}.${recordCount === 1 ? 'singular' : 'plural'}`),
  });
}
