import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { useHasAccess } from '../../companies/companyContext';
import { ReasonFormScreen } from '../forms/ReasonFormScreen';
import { DisbursementOverview } from './DisbursementOverview';
import { useRejectDisbursement } from './queries';

export function RejectDisbursementScreen(props: ScreenProps<'RejectDisbursement'>): ReactNode {
  const { disbursement, isFromApprovals } = props.route.params;
  const { payee, amount, currency } = disbursement;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const rejectDisbursement = useRejectDisbursement(disbursement.id);

  async function sendRejection(reason: string): Promise<void> {
    await rejectDisbursement.mutateAsync({ reason });
    if (isFromApprovals && props.navigation.isFocused()) props.navigation.popTo('Approvals');
  }

  return (
    <ReasonFormScreen
      title={t('treasury.disbursements.rejection.title')}
      isReadOnly={!useHasAccess({ treasury: 'approve' })}
      confirmation={{
        title: t('treasury.disbursements.rejection.confirmTitle'),
        message: t('treasury.disbursements.rejection.message', {
          amount: formatMoney(amount, currency),
          payee,
        }),
        confirmLabel: t('treasury.disbursements.reject'),
      }}
      onSubmit={sendRejection}
    >
      <DisbursementOverview disbursement={disbursement} />
    </ReasonFormScreen>
  );
}
