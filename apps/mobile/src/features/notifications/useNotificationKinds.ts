import { satisfiesAccessRule } from '@workforce/domain/access';
import {
  notificationAccessRules,
  notificationKinds,
  type NotificationKind,
} from '@workforce/domain/notifications/kinds';
import { useCompany } from '../companies/companyContext';

/** The kinds that the user may receive from the selected company. */
export function useNotificationKinds(): NotificationKind[] {
  const company = useCompany();
  return notificationKinds.filter((kind) =>
    satisfiesAccessRule(company, notificationAccessRules[kind]),
  );
}
