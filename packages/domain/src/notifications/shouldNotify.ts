import { satisfiesAccessRule, type MemberAccess } from '../access';
import { notificationAccessRules } from './kinds';
import type { NotificationData, NotificationSettings } from './schemas';

export function shouldNotify(
  member: MemberAccess,
  { disabledKinds, plantIds }: NotificationSettings,
  data: NotificationData,
): boolean {
  if (!satisfiesAccessRule(member, notificationAccessRules[data.kind])) return false;
  if (disabledKinds.includes(data.kind)) return false;
  return data.kind !== 'shiftSummary' || plantIds.length === 0 || plantIds.includes(data.plantId);
}
