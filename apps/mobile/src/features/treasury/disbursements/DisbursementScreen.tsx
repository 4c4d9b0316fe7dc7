import { disbursementTransitions } from '@workforce/domain/treasury/disbursementSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { getVisibleData, QueryView } from '../../../ui/query/QueryView';
import { useBankAccounts } from '../accounts/queries';
import { DisbursementActions } from './DisbursementActions';
import { DisbursementSections } from './DisbursementSections';
import { useDisbursement } from './queries';

export function DisbursementScreen({ route }: ScreenProps<'Disbursement'>): ReactNode {
  const { disbursementId, isFromApprovals = false } = route.params;
  const { t } = useTranslation();
  const query = useDisbursement(disbursementId);
  const accountsQuery = useBankAccounts();
  const disbursement = getVisibleData(query);
  const account = accountsQuery.data?.find(({ id }) => id === disbursement?.bankAccountId);
  const hasActions = disbursement && disbursementTransitions[disbursement.status].length > 0;

  return (
    <Screen
      title={t('treasury.transactions.kinds.disbursement')}
      footer={
        hasActions && (
          <DisbursementActions disbursement={disbursement} isFromApprovals={isFromApprovals} />
        )
      }
    >
      <ScrollContent onRefresh={() => Promise.all([query.refetch(), accountsQuery.refetch()])}>
        <QueryView query={query}>
          {(data) => <DisbursementSections disbursement={data} account={account} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
