import { getArrivalStatus, type ArrivalStatus } from '@workforce/domain/recruitment/arrivals';
import type { Candidate } from '@workforce/domain/recruitment/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../../device/useCurrentTime';
import { useFormatter } from '../../../i18n/useFormatter';
import { StatusChip, type StatusStyle } from '../../../ui/StatusChip';

const statusStyles: Record<ArrivalStatus, StatusStyle> = {
  upcoming: { tone: 'neutral', icon: 'calendar-blank-outline' },
  today: { tone: 'info', icon: 'calendar-today' },
  overdue: { tone: 'critical', icon: 'clock-alert-outline' },
};

/** Renders nothing unless the candidate is hired and has an expected arrival. */
export function ExpectedArrivalChip({ candidate }: { candidate: Candidate }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatter();
  const status = getArrivalStatus(candidate, useCurrentTime());
  if (!status || !candidate.expectedArrival) return null;

  const date = formatWeekdayDate(candidate.expectedArrival);
  const label = t(`recruitment.arrivals.statuses.${status}`, { date });
  return <StatusChip {...statusStyles[status]} label={label} />;
}
