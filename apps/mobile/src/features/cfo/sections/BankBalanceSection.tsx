import { useNavigation } from '@react-navigation/native';
import type { CfoDashboard, DashboardScope } from '@workforce/domain/cfo/schemas';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../ui/layout/Section';
import { AmountRow } from '../AmountRow';
import { UsdViewRateContext, useDisplayCurrency } from '../displayCurrency';
import { UnconvertedUsdText } from '../UnconvertedUsdText';
import { NetFlowText } from './NetFlowText';

interface BankBalanceSectionProps {
  scope: DashboardScope;
  dashboard: CfoDashboard;
}

export function BankBalanceSection({ scope, dashboard }: BankBalanceSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useDisplayCurrency();
  const usdViewRate = use(UsdViewRateContext);
  const { bankBalance, unconvertedUsdBalance } = dashboard;
  return (
    <Section>
      <AmountRow
        isMainFigure
        title={t('dashboard.bankBalance')}
        formattedAmount={formatAmount(bankBalance)}
        amountTone={bankBalance.startsWith('-') ? 'critical' : undefined}
        onPress={() => navigation.navigate('FigureAccounts', { scope, usdViewRate })}
      >
        <NetFlowText cashFlow={dashboard.cashFlow} />
        <UnconvertedUsdText amount={unconvertedUsdBalance} />
      </AmountRow>
    </Section>
  );
}
