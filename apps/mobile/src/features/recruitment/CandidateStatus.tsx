import type { Candidate } from '@workforce/domain/recruitment/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { StatusChip } from '../../ui/StatusChip';
import { ExpectedArrivalChip } from './arrivals/ExpectedArrivalChip';
import { useInstantFormatter } from './useInstantFormatter';

/** The latest fact about a candidate that the stage alone does not show. */
export function CandidateStatus({ candidate }: { candidate: Candidate }): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDateTime } = useInstantFormatter();
  const { employeeId, arrivedAt, rejectReason, timeZone, stage } = candidate;

  if (employeeId) {
    const label = t('recruitment.conversion.converted');
    return <StatusChip tone="neutral" icon="badge-account-outline" label={label} />;
  }
  if (arrivedAt) {
    const time = formatLocalDateTime(arrivedAt, timeZone);
    const label = t('recruitment.arrivals.arrivedAt', { time });
    return <StatusChip tone="success" icon="map-marker-check-outline" label={label} />;
  }
  if (rejectReason) {
    return (
      <AppText variant="secondary" tone="critical" numberOfLines={2}>
        {rejectReason}
      </AppText>
    );
  }
  return stage === 'hired' && <ExpectedArrivalChip candidate={candidate} />;
}
