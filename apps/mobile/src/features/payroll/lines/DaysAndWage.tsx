import { Decimal, roundHalfUp } from '@workforce/domain/money';
import type { PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';

/** `15 days × $400.00`. An average of several wages is left out: rounded, it misses the gross. */
export function DaysAndWage({ line }: { line: PayrollLine }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const count = roundHalfUp(new Decimal(line.daysWorked), 4).toNumber();
  const days = t('payroll.lines.days', { count });
  const hasOneWage = line.items[0]?.parts === undefined;
  return (
    <AppText variant="secondary">
      {hasOneWage ? `${days} × ${formatMoney(line.dailyWage)}` : days}
    </AppText>
  );
}
