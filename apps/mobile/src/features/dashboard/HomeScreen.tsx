import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/layout/Screen';
import { EmptyState } from '../../ui/query/EmptyState';
import { PagedList } from '../../ui/query/PagedList';
import { useCompanySelection } from '../companies/companyContext';
import { BankBalanceRow } from './BankBalanceRow';
import { CompanyCard } from './CompanyCard';
import { NextStepRow } from './NextStepRow';
import { useDashboardCards } from './queries';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { selectedCompany, selectCompany } = useCompanySelection();
  return (
    <Screen title={t('common.sections.Home')}>
      <PagedList
        query={useDashboardCards()}
        getGroup={(card) => ({ key: card.companyId })}
        emptyState={<EmptyState icon="view-dashboard-outline" title={t('dashboard.noData')} />}
        renderRow={(card) => {
          const isSelected = card.companyId === selectedCompany?.id;
          return (
            <>
              <CompanyCard
                card={card}
                isSelected={isSelected}
                onPress={() => selectCompany(card.companyId)}
              />
              <BankBalanceRow card={card} />
              {isSelected && <NextStepRow card={card} />}
            </>
          );
        }}
      />
    </Screen>
  );
}
