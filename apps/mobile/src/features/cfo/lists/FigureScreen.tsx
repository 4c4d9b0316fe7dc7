import type { DashboardScope } from '@workforce/domain/cfo/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../ui/layout/Screen';
import { UsdViewRateContext } from '../displayCurrency';

interface FigureScreenProps {
  title: string;
  scope: DashboardScope;
  usdViewRate: number | undefined;
  children: ReactNode;
}

/** The frame of a list that a figure opens, with the dashboard's companies and currency. */
export function FigureScreen({
  title,
  scope,
  usdViewRate,
  children,
}: FigureScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={title} subtitle={scope.companyId ? undefined : t('cfo.allCompanies')}>
      <UsdViewRateContext value={usdViewRate}>{children}</UsdViewRateContext>
    </Screen>
  );
}
