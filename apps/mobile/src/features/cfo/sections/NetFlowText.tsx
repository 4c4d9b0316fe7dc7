import type { CfoDashboard } from '@workforce/domain/cfo/schemas';
import { Decimal, serializeMoney } from '@workforce/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../ui/AppText';
import { useDisplayCurrency } from '../displayCurrency';

export function NetFlowText({ cashFlow }: Pick<CfoDashboard, 'cashFlow'>): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useDisplayCurrency();
  const netFlow = Decimal.sub(cashFlow.inflow, cashFlow.outflow);
  if (netFlow.isZero()) return null;

  const amount = `${netFlow.isPositive() ? '+' : ''}${formatAmount(serializeMoney(netFlow))}`;
  return (
    <AppText variant="caption" tone={netFlow.isPositive() ? 'success' : 'critical'}>
      {t('cfo.netFlow', { amount, count: cashFlow.days.length })}
    </AppText>
  );
}
