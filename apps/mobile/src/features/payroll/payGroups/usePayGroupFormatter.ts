import type { PayGroup } from '@workforce/domain/payroll/payGroups/schemas';
import { useTranslation } from 'react-i18next';

interface PayGroupFormatter {
  formatName(group: PayGroup): string;
  formatFrequency(group: PayGroup): string;
  formatPaymentDelay(dayCount: number): string;
  formatCutoff(dayCount: number): string;
}

export function usePayGroupFormatter(): PayGroupFormatter {
  const { t } = useTranslation();
  return {
    formatName: ({ name }) => name ?? t('payGroups.mainName'),
    formatFrequency: ({ frequency }) =>
      frequency ? t(`payroll.periods.frequencies.${frequency}`) : t('payGroups.noFrequency'),
    formatPaymentDelay(dayCount) {
      if (dayCount === 0) return t('payGroups.onLastDay');
      return t(dayCount < 0 ? 'payGroups.daysBefore' : 'payGroups.daysAfter', {
        count: Math.abs(dayCount),
      });
    },
    formatCutoff: (count) =>
      count === 0 ? t('payGroups.noCutoff') : t('payGroups.daysBefore', { count }),
  };
}
