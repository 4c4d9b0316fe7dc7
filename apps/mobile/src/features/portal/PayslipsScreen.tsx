import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/layout/Screen';
import { EmptyState } from '../../ui/query/EmptyState';
import { PagedList } from '../../ui/query/PagedList';
import { PayslipRow } from './PayslipRow';
import { useOwnPayslips } from './queries';

export function PayslipsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.sections.Payslips')}>
      <PagedList
        query={useOwnPayslips()}
        renderRow={(payslip) => <PayslipRow payslip={payslip} />}
        emptyState={
          <EmptyState
            icon="receipt-text-outline"
            title={t('portal.emptyTitle')}
            message={t('portal.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
