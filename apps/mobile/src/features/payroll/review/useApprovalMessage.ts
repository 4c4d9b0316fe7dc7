import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { useReview } from './queries';

/** Loads the text of Approve's confirmation, with what needs a look at that moment. */
export function useApprovalMessage(period: PayrollPeriod): () => Promise<string> {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  const { refetch } = useReview(period);

  return async () => {
    const message = t('payroll.periods.approveMessage', { amount: formatMoney(period.netTotal) });
    const { data, isError } = await refetch();
    if (isError || !data) return `${message}\n\n${t('payrollReview.unavailable')}`;
    if (data.entries.length === 0) return message;

    const lines = data.entries.map(
      ({ issue, count }) => `• ${t(`payrollReview.issues.${issue}`)}: ${formatNumber(count)}`,
    );
    return [message, '', t('payrollReview.stillOpen'), ...lines].join('\n');
  };
}
