import { useNavigation } from '@react-navigation/native';
import { isActiveDisbursement } from '@workforce/domain/payroll/payments/paymentStatus';
import type { PeriodPayment } from '@workforce/domain/payroll/payments/schemas';

/** Opens the bank file of a payment's only disbursement, or else the list of its disbursements. */
export function useOpenBankFile(periodId: string): (payment: PeriodPayment) => void {
  const navigation = useNavigation();
  return ({ disbursements }) => {
    const [disbursement, ...otherDisbursements] = disbursements.filter(isActiveDisbursement);
    if (disbursement?.hasLines && otherDisbursements.length === 0) {
      navigation.navigate('PayrollDispersal', { disbursementId: disbursement.id });
    } else navigation.navigate('PayrollPayment', { periodId });
  };
}
