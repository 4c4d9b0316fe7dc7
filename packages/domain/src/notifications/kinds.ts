import type { AccessRule } from '../access';

export const notificationKinds = [
  'shiftSummary',
  'attendanceApprovals',
  'disbursementApprovals',
  'payslip',
  'leaveDecision',
  'correctionDecision',
] as const;
export type NotificationKind = (typeof notificationKinds)[number];

/** Who may receive each kind, and open it. */
export const notificationAccessRules: Record<NotificationKind, AccessRule> = {
  shiftSummary: { attendance: 'write' },
  attendanceApprovals: { attendance: 'write' },
  disbursementApprovals: { treasury: 'approve' },
  payslip: 'employee',
  leaveDecision: 'employee',
  correctionDecision: 'employee',
};

/** The app creates this channel, and every message names it. */
export const ANDROID_CHANNEL_ID = 'default';
