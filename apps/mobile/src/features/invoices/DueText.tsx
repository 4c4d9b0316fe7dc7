import { countDays } from '@workforce/domain/calendar';
import type { InvoiceSummary } from '@workforce/domain/invoices/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { useToday } from '../companies/useToday';

/** The days until or past the due date. Empty unless the invoice is owed. */
export function DueText({ invoice }: { invoice: InvoiceSummary }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { type, openAmount, dueDate } = invoice;
  if (type !== 'invoice' || openAmount === '0.00') return null;

  if (dueDate < today) {
    return (
      <AppText variant="label" tone="critical">
        {t('invoices.overdue', { count: countDays(dueDate, today) - 1 })}
      </AppText>
    );
  }
  if (dueDate === today) {
    return (
      <AppText variant="label" tone="warning">
        {t('invoices.dueToday')}
      </AppText>
    );
  }
  return (
    <AppText variant="caption">
      {t('invoices.dueIn', { count: countDays(today, dueDate) - 1 })}
    </AppText>
  );
}
