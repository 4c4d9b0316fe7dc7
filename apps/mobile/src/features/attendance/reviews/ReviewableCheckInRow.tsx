import { useNavigation } from '@react-navigation/native';
import type { ListedCheckIn } from '@workforce/domain/attendance/checkInSchemas';
import type { ReactNode } from 'react';
import { useDecisionAccess } from '../approvals/useDecisionAccess';
import { CheckInRow } from '../CheckInRow';

/** A flagged check-in opens its review, for a user who may decide on it. */
export function ReviewableCheckInRow({ checkIn }: { checkIn: ListedCheckIn }): ReactNode {
  const navigation = useNavigation();
  const { canDecide } = useDecisionAccess('write');
  const openReview = (): void => navigation.navigate('CheckInReviewForm', { checkIns: [checkIn] });
  const isReviewable = checkIn.isFlagged && canDecide(checkIn);
  return <CheckInRow checkIn={checkIn} onPress={isReviewable ? openReview : undefined} />;
}
