import { isActiveDisbursement } from '@workforce/domain/payroll/payments/paymentStatus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { Screen } from '../../../../ui/layout/Screen';
import { ScrollContent } from '../../../../ui/layout/ScrollContent';
import { MoneyText } from '../../../../ui/MoneyText';
import { Notice } from '../../../../ui/Notice';
import { getVisibleData, QueryView } from '../../../../ui/query/QueryView';
import { AmountSummary } from '../../../treasury/AmountSummary';
import { PaymentStatusChip } from '../PaymentStatusChip';
import { CreateFileButton } from './CreateFileButton';
import { DispersalSections } from './DispersalSections';
import { useDispersal } from './queries';

export function DispersalScreen({ route }: ScreenProps<'PayrollDispersal'>): ReactNode {
  const { t } = useTranslation();
  const query = useDispersal(route.params.disbursementId);
  const visibleDispersal = getVisibleData(query);

  return (
    <Screen
      title={t('payrollPayments.dispersal.title')}
      footer={
        visibleDispersal &&
        isActiveDisbursement(visibleDispersal) &&
        visibleDispersal.totals.ready.lineCount > 0 && (
          // The key gives each file a new id.
          <CreateFileButton key={visibleDispersal.files.length} dispersal={visibleDispersal} />
        )
      }
    >
      <QueryView query={query}>
        {(dispersal) => (
          <ScrollContent onRefresh={query.refetch}>
            <AmountSummary
              title={dispersal.account.name}
              chip={<PaymentStatusChip status={dispersal.status} />}
              amount={<MoneyText variant="figure" amount={dispersal.amount} />}
              description={
                dispersal.status === 'requested'
                  ? t('payrollPayments.dispersal.awaitingApproval')
                  : dispersal.rejectReason
              }
            />
            {isActiveDisbursement(dispersal) ? (
              <DispersalSections dispersal={dispersal} />
            ) : (
              <Notice tone="warning" message={t('payrollPayments.errors.PAYMENT_CANCELLED')} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
