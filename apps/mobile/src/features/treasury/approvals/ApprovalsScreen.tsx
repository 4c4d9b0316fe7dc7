import type { PendingApproval } from '@workforce/domain/treasury/disbursementSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../ui/AppText';
import { Screen } from '../../../ui/layout/Screen';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { useCompanies } from '../../companies/queries';
import { useOpenInCompany } from '../../companies/useOpenInCompany';
import { DisbursementRow } from '../disbursements/DisbursementRow';
import { usePendingApprovals } from './queries';

export function ApprovalsScreen(): ReactNode {
  const { t } = useTranslation();
  const openInCompany = useOpenInCompany();
  const companies = useCompanies().data;

  function renderRow(approval: PendingApproval): ReactNode {
    const { id: disbursementId, companyId, companyName } = approval;
    return (
      <DisbursementRow
        disbursement={approval}
        timeZone={companies?.find(({ id }) => id === companyId)?.timeZone}
        onPress={() =>
          openInCompany(companyId, 'Disbursement', { disbursementId, isFromApprovals: true })
        }
      >
        <AppText variant="label" tone="info">
          {companyName}
        </AppText>
      </DisbursementRow>
    );
  }

  return (
    <Screen title={t('treasury.approvals.title')} subtitle={t('treasury.approvals.subtitle')}>
      <PagedList
        query={usePendingApprovals()}
        renderRow={renderRow}
        emptyState={<EmptyState icon="check-all" title={t('treasury.approvals.empty')} />}
      />
    </Screen>
  );
}
