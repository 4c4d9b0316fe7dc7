import type { LocalDate } from '../../calendar';
import { BusinessRuleError, ValidationError } from '../../errors';
import type { Contract, ContractTerms } from './schemas';
import { isCancelled } from './status';

type ContractDates = Pick<ContractTerms, 'start' | 'end'>;

function endsBefore(first: ContractDates, second: ContractDates): boolean {
  return first.end !== null && first.end < second.start;
}

/** Until a rehire, undoing the termination brings a cancelled contract back. */
function isVoid(contract: Contract): boolean {
  return contract.isFromPastEmployment && isCancelled(contract);
}

/** The error's parameters are the other contract's `contractId`, `start` and, if it has one, `end`. */
export function assertNoOverlap(dates: ContractDates, otherContracts: Contract[]): void {
  const overlappingContract = otherContracts.find(
    (other) => !isVoid(other) && !endsBefore(dates, other) && !endsBefore(other, dates),
  );
  if (!overlappingContract) return;

  const { id, start, end } = overlappingContract;
  throw new BusinessRuleError(
    end ? 'CONTRACT_OVERLAP' : 'OPEN_CONTRACT_OVERLAP',
    `the dates overlap contract ${id}, which has start ${start} and end ${end}`,
    { contractId: id, start, ...(end && { end }) },
  );
}

/** A null `date` is an open end. */
export function assertNotAfterTermination(
  field: keyof ContractDates,
  date: LocalDate | null,
  terminationDate: LocalDate | null,
): void {
  if (terminationDate !== null && (date === null || date > terminationDate)) {
    const detail = `must be terminationDate ${terminationDate} or earlier`;
    throw new ValidationError({ [field]: { code: 'CONTRACT_AFTER_TERMINATION', detail } });
  }
}
