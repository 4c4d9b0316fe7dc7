import { addDays, type LocalDate } from '../../calendar';
import type { Contract } from './schemas';

/** A contract is listed for renewal from this many days before its end. */
export const RENEWAL_NOTICE_DAY_COUNT = 30;

/** `ending` and `expired` need a renewal: the employee stays, and no contract follows. */
export type ContractStatus = 'upcoming' | 'current' | 'ending' | 'expired' | 'ended' | 'cancelled';

type ContractState = Pick<Contract, 'start' | 'end' | 'terminationDate' | 'hasSuccessor'>;

/** Whether the employment ends before the contract starts. */
export function isCancelled({ start, terminationDate }: ContractState): boolean {
  return terminationDate !== null && terminationDate < start;
}

/** The contract's last day, which a termination can bring forward. */
export function getEffectiveEnd(contract: ContractState): LocalDate | null {
  const { end, terminationDate } = contract;
  if (terminationDate === null || isCancelled(contract)) return end;
  return end !== null && end < terminationDate ? end : terminationDate;
}

export function getContractStatus(contract: ContractState, today: LocalDate): ContractStatus {
  const { start, terminationDate, hasSuccessor } = contract;
  if (isCancelled(contract)) return 'cancelled';

  const end = getEffectiveEnd(contract);
  const needsRenewal = terminationDate === null && !hasSuccessor;
  if (end !== null && end < today) return needsRenewal ? 'expired' : 'ended';
  if (end !== null && end <= addDays(today, RENEWAL_NOTICE_DAY_COUNT) && needsRenewal) {
    return 'ending';
  }
  return start > today ? 'upcoming' : 'current';
}
