import type { Leave } from '@workforce/domain/attendance/leaves/schemas';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';
import { Timeline } from '../../../../ui/Timeline';
import { useCompany } from '../../../companies/companyContext';
import { leaveStatusStyles } from '../leaveStyles';

function appendReason(label: string, reason: string | null): string {
  return reason ? `${label}: ${reason}` : label;
}

export function LeaveTimeline({ leave }: { leave: Leave }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { timeZone } = useCompany();
  const { decidedAt, shortenedAt, originalEndDate, cancelledAt } = leave;
  const terminationReason = t('leaves.events.termination');

  const events: ComponentProps<typeof Timeline>['events'] = [
    {
      ...leaveStatusStyles.requested,
      label: t('leaves.events.requested'),
      authorName: leave.requestedByName,
      at: leave.requestedAt,
    },
  ];
  if (decidedAt) {
    const status = leave.status === 'rejected' ? 'rejected' : 'approved';
    const label = appendReason(t(`leaves.statuses.${status}`), leave.rejectionReason);
    const authorName = leave.decidedByName;
    events.push({ ...leaveStatusStyles[status], label, authorName, at: decidedAt });
  }
  if (shortenedAt && originalEndDate) {
    const label = appendReason(
      t('leaves.events.shortened', { date: formatDate(originalEndDate) }),
      leave.shorteningReason ?? terminationReason,
    );
    const authorName = leave.shortenedByName;
    events.push({ tone: 'info', icon: 'calendar-arrow-left', label, authorName, at: shortenedAt });
  }
  if (cancelledAt) {
    const authorName = leave.cancelledByName;
    const reason = authorName ? leave.cancellationReason : terminationReason;
    const label = appendReason(t('leaves.statuses.cancelled'), reason);
    events.push({ ...leaveStatusStyles.cancelled, label, authorName, at: cancelledAt });
  }

  events.sort((first, second) => first.at.localeCompare(second.at));
  return <Timeline events={events} timeZone={timeZone} />;
}
