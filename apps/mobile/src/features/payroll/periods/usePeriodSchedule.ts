import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';

/** `Payday: Jan 15, 2027 · Cutoff: Jan 12` */
export function usePeriodSchedule({ paymentDate, attendanceCutoffDate }: PayrollPeriod): string {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useFormatter();
  const payday = t('payroll.periods.payday', { date: formatDate(paymentDate) });
  if (!attendanceCutoffDate) return payday;
  return `${payday} · ${t('payroll.periods.cutoffOn', { date: formatDay(attendanceCutoffDate) })}`;
}
