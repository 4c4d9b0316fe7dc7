import type { PayrollEntry } from '@workforce/domain/payroll/entries/schemas';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';

type Amounts = Pick<PayrollEntry, 'amount' | 'percent'>;
type Schedule = Pick<
  PayrollEntry,
  'concept' | 'recurrence' | 'startDate' | 'endDate' | 'totalAmount'
>;

interface EntryFormatter {
  /** `$250.00` or `20%` */
  formatRate(amounts: Amounts): string;
  /** `Every period, from Jan 1, 2027` */
  formatSchedule(schedule: Schedule): string;
}

export function useEntryFormatter(): EntryFormatter {
  const { t } = useTranslation();
  const { formatMoney, formatDate, formatDateRange } = useFormatter();
  return {
    formatRate: ({ amount, percent }) => (amount ? formatMoney(amount) : `${percent}%`),
    formatSchedule({ concept, recurrence, startDate, endDate, totalAmount }) {
      const date = formatDate(startDate);
      if (recurrence === 'once') return t('payrollEntries.schedules.once', { date });
      if (totalAmount) {
        return t('payrollEntries.schedules.installments', {
          date,
          total: formatMoney(totalAmount),
        });
      }
      const dates = endDate
        ? formatDateRange(startDate, endDate)
        : t('payrollEntries.since', { date });
      return t(`payrollEntries.schedules.${concept === 'dailyAllowance' ? 'daily' : 'recurring'}`, {
        dates,
      });
    },
  };
}
