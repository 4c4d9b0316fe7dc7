import { useNavigation } from '@react-navigation/native';
import { defaultReasons } from '@workforce/domain/payroll/settlements/reasons';
import type { EndedEmployment } from '@workforce/domain/payroll/settlements/schemas';

/** Opens the employment's settlement, or the preview from which it is created. */
export function useOpenSettlement(): (employment: EndedEmployment) => void {
  const navigation = useNavigation();
  return ({ employeeId, employeeName, terminationDate, terminationCause, settlement }) => {
    if (settlement) return navigation.navigate('PayrollPeriod', { periodId: settlement.id });

    const values = { reason: defaultReasons[terminationCause] };
    navigation.navigate('NewSettlement', { employeeId, employeeName, terminationDate, values });
  };
}
