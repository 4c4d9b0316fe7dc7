import { formatAccountName } from '@workforce/domain/treasury/accountName';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Section } from '../../../ui/layout/Section';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { getVisibleData } from '../../../ui/query/QueryView';
import { useOpenInCompany } from '../../companies/useOpenInCompany';
import { useCfoDashboard } from '../queries';
import { FigureScreen } from './FigureScreen';
import { useFigureAccounts } from './queries';
import { RecordRow } from './RecordRow';
import { TotalRow } from './TotalRow';

export function FigureAccountsScreen({ route }: ScreenProps<'FigureAccounts'>): ReactNode {
  const { scope, usdViewRate } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const openInCompany = useOpenInCompany();
  const dashboard = getVisibleData(useCfoDashboard(scope));

  return (
    <FigureScreen title={t('cfo.bankAccounts')} scope={scope} usdViewRate={usdViewRate}>
      <PagedList
        query={useFigureAccounts(scope)}
        header={
          dashboard && (
            <Section>
              <TotalRow
                isMainFigure
                title={t('dashboard.bankBalance')}
                mxnAmount={dashboard.bankBalance}
                details={[scope.asOf && t('cfo.asOf.date', { date: formatDate(scope.asOf) })]}
              />
            </Section>
          )
        }
        emptyState={<EmptyState icon="bank-outline" message={t('cfo.noBankAccounts')} />}
        renderRow={({ record }) => (
          <RecordRow
            scope={scope}
            record={record}
            title={formatAccountName(record)}
            onPress={() =>
              openInCompany(record.companyId, 'BankAccount', { bankAccountId: record.id })
            }
          />
        )}
      />
    </FigureScreen>
  );
}
