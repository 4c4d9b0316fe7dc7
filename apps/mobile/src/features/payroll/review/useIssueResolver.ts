import { useNavigation } from '@react-navigation/native';
import type { EmployeeIssue, ReviewedEmployee } from '@workforce/domain/payroll/review/schemas';
import { useHasAccess } from '../../companies/companyContext';
import { useFetchLine } from '../lines/queries';

type OpenEmployee = (employee: ReviewedEmployee) => unknown;

/** Opens the screen on which `issue` is fixed. Undefined if that needs a level that the user lacks. */
export function useIssueResolver(periodId: string, issue: EmployeeIssue): OpenEmployee | undefined {
  const navigation = useNavigation();
  const canReadAttendance = useHasAccess({ attendance: 'read' });
  const fetchLine = useFetchLine(periodId);

  const openRecord: OpenEmployee = ({ id }) => navigation.navigate('Employee', { employeeId: id });
  const openDay: OpenEmployee = ({ id, name, dates: [date] }) =>
    date && navigation.navigate('AttendanceDay', { employeeId: id, employeeName: name, date });
  const openLine: OpenEmployee = async ({ lineId }) =>
    lineId && navigation.navigate('PayrollLine', { line: await fetchLine(lineId) });

  switch (issue) {
    case 'belowMinimumWage':
    case 'invalidClabe':
    case 'invalidNss':
    case 'unpaidDays':
      return openRecord;
    case 'unresolvedAbsence':
      return canReadAttendance ? openDay : undefined;
    case 'unapprovedOvertime':
      return canReadAttendance ? () => navigation.navigate('OvertimeProposals') : undefined;
    case 'unreviewedCheckIn':
      return canReadAttendance ? () => navigation.navigate('FlaggedCheckIns') : undefined;
    default:
      return openLine;
  }
}
