import type { LocalDate } from '../../calendar';
import { BusinessRuleError } from '../../errors';

/** What decides the dates from which one employee can change groups. */
export interface MoveCandidate {
  id: string;
  name: string;
  hireDate: LocalDate;
  /** The day after the last ordinary period in which the employee has a line. */
  firstUncalculatedDate: LocalDate | null;
  /** The day after the last such period that is approved or closed. */
  firstUnpaidDate: LocalDate | null;
}

export interface DatedMove {
  employeeId: string;
  validFrom: LocalDate;
}

function assertDaysAreUnpaid(candidates: MoveCandidate[], validFrom: LocalDate): void {
  for (const { id, name, firstUnpaidDate } of candidates) {
    if (firstUnpaidDate && validFrom < firstUnpaidDate) {
      throw new BusinessRuleError(
        'MOVE_DAYS_ALREADY_PAID',
        `validFrom ${validFrom} is before ${firstUnpaidDate}, the first unpaid day of employee ${id}`,
        { name, date: firstUnpaidDate },
      );
    }
  }
}

function assertDaysArePayable(firstOpenDate: LocalDate | null, validFrom: LocalDate): void {
  if (firstOpenDate && validFrom < firstOpenDate) {
    throw new BusinessRuleError(
      'MOVE_DAYS_NOT_PAYABLE',
      `validFrom ${validFrom} is before ${firstOpenDate}, the first day that the pay group can still pay`,
      { date: firstOpenDate },
    );
  }
}

/**
 * Dates each move so that no day is paid twice or left without a period. From `firstOpenDate` on, the
 * new group has no approved period and no gap. It is null for a group without periods.
 */
export function planMoves(
  candidates: MoveCandidate[],
  firstOpenDate: LocalDate | null,
  validFrom: LocalDate | undefined,
): DatedMove[] {
  if (validFrom && candidates.length > 0) {
    assertDaysAreUnpaid(candidates, validFrom);
    assertDaysArePayable(firstOpenDate, validFrom);
  }
  return candidates.map(({ id, hireDate, firstUncalculatedDate }) => {
    const date = firstUncalculatedDate ?? hireDate;
    const defaultDate = firstOpenDate && firstOpenDate > date ? firstOpenDate : date;
    return { employeeId: id, validFrom: validFrom ?? defaultDate };
  });
}
