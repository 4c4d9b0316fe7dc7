import type { CheckIn } from '@workforce/domain/attendance/checkInSchemas';
import type { CheckInReview } from '@workforce/domain/attendance/reviewSchemas';
import type { CompanyContext } from '../../../database/context';

/** The caller is the author. */
export function insertReview(
  { db, companyId }: CompanyContext,
  { id: checkInId, employeeId }: CheckIn,
  review: Pick<CheckInReview, 'isAccepted' | 'reason'>,
): Promise<CheckInReview> {
  return db
    .insertInto('checkInReviews')
    .values({ ...review, companyId, checkInId, employeeId })
    .returningAll()
    .executeTakeFirstOrThrow();
}
