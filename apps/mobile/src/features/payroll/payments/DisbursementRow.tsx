import { useNavigation } from '@react-navigation/native';
import { isActiveDisbursement } from '@workforce/domain/payroll/payments/paymentStatus';
import type { PeriodDisbursement } from '@workforce/domain/payroll/payments/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountGroup, AmountLine } from '../../../ui/AmountLine';
import { ChipLine } from '../../../ui/ChipLine';
import { AmountRow } from '../lines/AmountRow';
import { PaymentStatusChip } from './PaymentStatusChip';

export function DisbursementRow({ disbursement }: { disbursement: PeriodDisbursement }): ReactNode {
  const { id, account, amount, status, rejectReason, hasLines, fileCount } = disbursement;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chip = <PaymentStatusChip status={status} />;

  if (!hasLines || !isActiveDisbursement(disbursement)) {
    return (
      <AmountGroup>
        <AmountLine label={account.name} amount={amount} />
        <ChipLine chip={chip} text={rejectReason ?? ''} />
      </AmountGroup>
    );
  }
  return (
    <AmountRow
      label={account.name}
      amount={amount}
      onPress={() => navigation.navigate('PayrollDispersal', { disbursementId: id })}
    >
      <ChipLine
        chip={chip}
        text={
          fileCount === 0
            ? t('payrollPayments.noFile')
            : t('payrollPayments.fileCount', { count: fileCount })
        }
      />
    </AmountRow>
  );
}
