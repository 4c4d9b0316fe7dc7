import { isActiveDisbursement } from '@workforce/domain/payroll/payments/paymentStatus';
import type { PeriodPayment } from '@workforce/domain/payroll/payments/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { MoneyText } from '../../../ui/MoneyText';
import { Notice } from '../../../ui/Notice';
import { getVisibleData, QueryView } from '../../../ui/query/QueryView';
import { AmountSummary } from '../../treasury/AmountSummary';
import { usePeriod } from '../periods/queries';
import { usePeriodTitle } from '../periods/usePeriodTitle';
import { PayingAccountsRow } from './accounts/PayingAccountsRow';
import { DisbursementRow } from './DisbursementRow';
import { PaymentStatusChip } from './PaymentStatusChip';
import { usePeriodPayment } from './queries';
import { RequestPaymentButton } from './RequestPaymentButton';

function PaymentSections({ payment }: { payment: PeriodPayment }): ReactNode {
  const { status, netTotal, unrequestedAmount, disbursements } = payment;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const hasCancelledFile = disbursements.some(
    (disbursement) => !isActiveDisbursement(disbursement) && disbursement.fileCount > 0,
  );
  const hasManualPayment = disbursements.some(
    (disbursement) => isActiveDisbursement(disbursement) && !disbursement.hasLines,
  );

  return (
    <>
      <AmountSummary
        title={t('payrollPayments.netTotal')}
        chip={<PaymentStatusChip status={status} />}
        amount={<MoneyText variant="figure" amount={netTotal} />}
        description={t(`payrollPayments.descriptions.${status}`, {
          amount: formatMoney(unrequestedAmount),
        })}
      />
      {hasCancelledFile && status !== 'paid' && (
        <Notice tone="warning" message={t('payrollPayments.cancelledFile')} />
      )}
      {disbursements.length > 0 && (
        <Section
          title={t('payrollPayments.disbursements')}
          footnote={hasManualPayment ? t('payrollPayments.manualPayment') : undefined}
        >
          {disbursements.map((disbursement) => (
            <DisbursementRow key={disbursement.id} disbursement={disbursement} />
          ))}
        </Section>
      )}
      <Section>
        <PayingAccountsRow />
      </Section>
    </>
  );
}

export function PaymentScreen({ route }: ScreenProps<'PayrollPayment'>): ReactNode {
  const { periodId } = route.params;
  const { t } = useTranslation();
  const formatTitle = usePeriodTitle();
  const period = getVisibleData(usePeriod(periodId));
  const paymentQuery = usePeriodPayment(periodId);
  const visiblePayment = getVisibleData(paymentQuery);

  return (
    <Screen
      title={t('payrollPayments.title')}
      subtitle={period && formatTitle(period)}
      footer={
        visiblePayment?.status === 'unrequested' && (
          <RequestPaymentButton periodId={periodId} payment={visiblePayment} />
        )
      }
    >
      <QueryView query={paymentQuery}>
        {(payment) => (
          <ScrollContent onRefresh={paymentQuery.refetch}>
            <PaymentSections payment={payment} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
