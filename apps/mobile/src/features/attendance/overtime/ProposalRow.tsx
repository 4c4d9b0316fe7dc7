import type {
  ListedOvertimeDecision,
  ListedProposal,
} from '@workforce/domain/attendance/overtime/schemas';
import type { WorkPeriod } from '@workforce/domain/attendance/results/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import type { RowAction } from '../approvals/DecisionListScreen';
import { DecisionNote } from '../approvals/DecisionNote';
import { useAttendanceFormatter } from '../useAttendanceFormatter';
import { ProposalChips } from './ProposalChips';

export function ProposalRow({
  proposal,
  ...action
}: RowAction & { proposal: ListedProposal }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { formatDuration } = useAttendanceFormatter();
  const { employeeName, status, minutes, periods, decisions } = proposal;

  function formatPeriod({ shift, checkInAt, checkOutAt, timeZone }: WorkPeriod): string {
    const [checkIn, checkOut] = [checkInAt, checkOutAt].map((instant) =>
      instant ? formatTime(instant, timeZone) : '—',
    );
    return shift
      ? t('overtime.shiftPeriod', { start: shift.start, end: shift.end, checkOut })
      : t('overtime.unscheduledPeriod', { checkIn, checkOut });
  }

  function formatDecision({ approvedMinutes, authorName: name }: ListedOvertimeDecision): string {
    return approvedMinutes > 0
      ? t('overtime.approvedBy', { name, duration: formatDuration(approvedMinutes) })
      : t('overtime.rejectedBy', { name });
  }

  return (
    <Row {...action} title={employeeName}>
      <AppText variant="strong">{formatDuration(minutes)}</AppText>
      <AppText variant="secondary">{periods.map(formatPeriod).join('\n')}</AppText>
      <ProposalChips proposal={proposal} />
      {status === 'pending' && decisions.length > 0 && (
        <AppText variant="secondary" tone="warning">
          {t('overtime.grewAfterDecision')}
        </AppText>
      )}
      {decisions.map((decision) => (
        <DecisionNote
          key={decision.id}
          summary={formatDecision(decision)}
          decision={decision}
          timeZone={proposal.timeZone}
        />
      ))}
    </Row>
  );
}
