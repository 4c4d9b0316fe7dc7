import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '@workforce/domain/calendar';
import type { BulkMarkPaid, MarkPaidResult } from '@workforce/domain/invoices/markPaidSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { Row } from '../../../ui/layout/Row';
import { useToday } from '../../companies/useToday';
import { ConfirmationSheet } from './ConfirmationSheet';
import { PaymentDateField } from './PaymentDateField';
import { useMarkInvoicesPaid } from './queries';

interface BulkMarkPaidSheetProps {
  request: BulkMarkPaid;
  /** The result of the request's dry run. */
  preview: MarkPaidResult;
  onClose: () => void;
}

export function BulkMarkPaidSheet({
  request,
  preview,
  onClose,
}: BulkMarkPaidSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { showMessage } = useFeedback();
  const markInvoicesPaid = useMarkInvoicesPaid({ dryRun: false });
  const [date, setDate] = useState<LocalDate>();

  async function confirmRequest(): Promise<void> {
    const { paidCount } = await markInvoicesPaid.mutateAsync({ ...request, date });
    showMessage(t('invoices.markPaid.done', { count: paidCount }));
    onClose();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ConfirmationSheet
      title={t('invoices.markPaid.title')}
      subject={t('invoices.markPaid.count', { count: preview.paidCount })}
      totals={preview.totals}
      reservedCount={preview.reservedCount}
      onConfirm={confirmRequest}
      onClose={onClose}
    >
      <Row
        title={t('invoices.markPaid.ownDates')}
        subtitle={t('invoices.markPaid.ownDatesHint')}
        selection={{ role: 'radio', isSelected: date === undefined }}
        onPress={() => setDate(undefined)}
      />
      <Row
        title={t('invoices.markPaid.oneDate')}
        selection={{ role: 'radio', isSelected: date !== undefined }}
        onPress={() => setDate(date ?? today)}
      />
      {date && <PaymentDateField date={date} onChange={setDate} />}
    </ConfirmationSheet>
  );
}
