import type { ListedCheckIn } from '../checkInSchemas';

/** As in the column `check_ins.is_flagged`. */
const MAX_UPLOAD_DELAY_MS = 24 * 60 * 60 * 1000;

export function isLateUpload({ source, at, receivedAt }: ListedCheckIn): boolean {
  return source === 'phone' && Date.parse(receivedAt) - Date.parse(at) > MAX_UPLOAD_DELAY_MS;
}

type ReviewStatus = 'pending' | 'accepted' | 'rejected';

/** For a flagged check-in. */
export function getReviewStatus({ reviews: [latestReview] }: ListedCheckIn): ReviewStatus {
  if (!latestReview) return 'pending';
  return latestReview.isAccepted ? 'accepted' : 'rejected';
}
