import type { ListedCheckIn } from '@workforce/domain/attendance/checkInSchemas';
import { getReviewStatus, isLateUpload } from '@workforce/domain/attendance/reviews/flags';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { ChipLine } from '../../../ui/ChipLine';
import { StatusChip } from '../../../ui/StatusChip';
import { DecisionNote } from '../approvals/DecisionNote';
import { decisionStyles } from '../approvals/decisionStyles';

/** Why a check-in is flagged, whether it counts, and each of its reviews. */
export function FlagDetails({ checkIn }: { checkIn: ListedCheckIn }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { deviceAt, receivedAt, timeZone, isMocked, isCounted, reviews } = checkIn;
  const status = getReviewStatus(checkIn);
  const flags = [
    isMocked && t('checkInReviews.flags.mockLocation'),
    deviceAt &&
      t('checkInReviews.flags.wrongClock', { instant: formatDateTime(deviceAt, timeZone) }),
    isLateUpload(checkIn) &&
      t('checkInReviews.flags.lateUpload', { instant: formatDateTime(receivedAt, timeZone) }),
  ];
  const effect = isCounted ? 'counted' : 'notCounted';

  return (
    <>
      <AppText variant="secondary" tone="warning">
        {flags.filter(Boolean).join(' ')}
      </AppText>
      <ChipLine
        chip={
          <StatusChip {...decisionStyles[status]} label={t(`checkInReviews.statuses.${status}`)} />
        }
        text={t(`checkInReviews.${status === 'pending' ? 'pendingEffects' : 'effects'}.${effect}`)}
      />
      {reviews.map((review) => (
        <DecisionNote
          key={review.id}
          summary={t(`checkInReviews.${review.isAccepted ? 'acceptedBy' : 'rejectedBy'}`, {
            name: review.authorName,
          })}
          decision={review}
          timeZone={timeZone}
        />
      ))}
    </>
  );
}
