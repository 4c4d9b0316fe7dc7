import { Decimal, roundHalfUp } from '@workforce/domain/money';
import type { PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';

/** The two factors of the gross: `15 days × $400.00`. */
export function DaysAndWage({ line }: { line: PayrollLine }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const count = roundHalfUp(new Decimal(line.daysWorked), 4).toNumber();
  const factors = { count, wage: formatMoney(line.dailyWage) };
  return <AppText variant="secondary">{t('payroll.lines.daysAndWage', factors)}</AppText>;
}
