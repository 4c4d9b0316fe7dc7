import type { StatusStyle } from '../../../ui/StatusChip';

export const decisionStyles = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  accepted: { tone: 'success', icon: 'check' },
  approved: { tone: 'success', icon: 'check' },
  rejected: { tone: 'critical', icon: 'close' },
} satisfies Record<string, StatusStyle>;
