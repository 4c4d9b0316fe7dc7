import type { CfoDashboard, DashboardScope } from '@workforce/domain/cfo/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { useDisplayCurrency } from '../displayCurrency';
import { ForecastCard } from '../forecast/ForecastCard';
import { AgingSection } from './AgingSection';
import { AllCompaniesSection } from './AllCompaniesSection';
import { BankBalanceSection } from './BankBalanceSection';
import { CashFlowSection } from './CashFlowSection';
import { Rankings } from './Rankings';

function hasData({ bankAccountCount, receivables, payables }: CfoDashboard): boolean {
  const documentCounts = [receivables, payables].flatMap((figures) => [
    figures.invoiceCount,
    figures.missingRateCount,
    figures.unappliedCredit.invoiceCount,
    figures.intercompany.invoiceCount,
  ]);
  return [bankAccountCount, ...documentCounts].some((count) => count > 0);
}

interface DashboardSectionsProps {
  scope: DashboardScope;
  dashboard: CfoDashboard;
}

export function DashboardSections({ scope, dashboard }: DashboardSectionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useDisplayCurrency();
  return (
    <>
      {scope.companyId && <AllCompaniesSection />}
      {!hasData(dashboard) && (
        <Section>
          <Row icon="chart-line" title={t('dashboard.noData')} subtitle={t('cfo.noDataHint')} />
        </Section>
      )}
      <BankBalanceSection scope={scope} dashboard={dashboard} />
      {dashboard.bankAccountCount > 0 && (
        <CashFlowSection scope={scope} cashFlow={dashboard.cashFlow} />
      )}
      {/* The forecast always starts today. */}
      {!scope.asOf && <ForecastCard companyId={scope.companyId} formatAmount={formatAmount} />}
      <AgingSection scope={scope} direction="issued" figures={dashboard.receivables} />
      <AgingSection scope={scope} direction="received" figures={dashboard.payables} />
      <Rankings scope={scope} dashboard={dashboard} />
    </>
  );
}
