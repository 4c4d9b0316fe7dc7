import { useNavigation } from '@react-navigation/native';
import { flows } from '@workforce/domain/cfo/listSchemas';
import type { CashFlowDay, CfoDashboard, DashboardScope } from '@workforce/domain/cfo/schemas';
import { use, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/layout/Section';
import { AmountRow } from '../AmountRow';
import { BalanceChart } from '../BalanceChart';
import { UsdViewRateContext, useDisplayCurrency } from '../displayCurrency';

interface CashFlowSectionProps {
  scope: DashboardScope;
  cashFlow: CfoDashboard['cashFlow'];
}

export function CashFlowSection({ scope, cashFlow }: CashFlowSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useDisplayCurrency();
  const usdViewRate = use(UsdViewRateContext);
  const { days } = cashFlow;
  const points = useMemo(() => days.map((day) => ({ ...day, amount: day.balance })), [days]);

  // One line, so that the chart does not move under the finger.
  function renderDayFlows({ inflow, outflow }: CashFlowDay): ReactNode {
    return (
      <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit>
        {t('cfo.dayFlows', { inflow: formatAmount(inflow), outflow: formatAmount(outflow) })}
      </AppText>
    );
  }

  return (
    <Section title={t('cfo.cashFlow', { count: days.length })}>
      <BalanceChart
        points={points}
        formatAmount={formatAmount}
        renderDetail={renderDayFlows}
        onSelect={({ date }) =>
          navigation.navigate('FigureTransactions', { scope, date, usdViewRate })
        }
      />
      {flows.map((flow) => (
        <AmountRow
          key={flow}
          title={t(`cfo.flows.${flow}`)}
          formattedAmount={formatAmount(cashFlow[flow])}
          onPress={() => navigation.navigate('FigureTransactions', { scope, flow, usdViewRate })}
        />
      ))}
    </Section>
  );
}
