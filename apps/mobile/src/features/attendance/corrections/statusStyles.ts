import type { CorrectionStatus } from '@workforce/domain/attendance/corrections/schemas';
import type { StatusStyle } from '../../../ui/StatusChip';

export const correctionStatusStyles: Record<CorrectionStatus, StatusStyle> = {
  requested: { tone: 'warning', icon: 'clock-outline' },
  approved: { tone: 'success', icon: 'check' },
  rejected: { tone: 'critical', icon: 'close' },
  cancelled: { tone: 'neutral', icon: 'undo' },
};
