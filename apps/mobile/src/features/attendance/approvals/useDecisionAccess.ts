import { getRestrictedEmployeeId } from '@workforce/domain/attendance/ownRecords';
import { useCompany, useHasAccess } from '../../companies/companyContext';

interface DecisionAccess {
  hasLevel: boolean;
  /** Only an owner decides on their own records. */
  canDecide(record: { employeeId: string }): boolean;
}

export function useDecisionAccess(level: 'write' | 'approve'): DecisionAccess {
  const company = useCompany();
  const hasLevel = useHasAccess({ attendance: level });
  return {
    hasLevel,
    canDecide: ({ employeeId }) => hasLevel && employeeId !== getRestrictedEmployeeId(company),
  };
}
