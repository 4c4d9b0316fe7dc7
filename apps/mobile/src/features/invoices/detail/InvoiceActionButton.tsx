import { useNavigation } from '@react-navigation/native';
import type { Invoice } from '@workforce/domain/invoices/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Button, type ButtonProps } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { useHasAccess } from '../../companies/companyContext';
import { MarkPaidSheet } from '../markPaid/MarkPaidSheet';
import { useUpdateInvoice } from '../queries';
import { ApplyCreditSheet } from './ApplyCreditSheet';
import type { InvoiceAction } from './listInvoiceActions';
import { useChangeInvoiceStatus } from './queries';

interface InvoiceActionButtonProps extends Pick<ButtonProps, 'variant'> {
  invoice: Invoice;
  action: InvoiceAction;
}

export function InvoiceActionButton({
  invoice,
  action,
  variant,
}: InvoiceActionButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const { requestConfirmation, showMessage } = useFeedback();
  const isTreasuryAction = action === 'recordReceipt' || action === 'requestPayment';
  const canWrite = useHasAccess(isTreasuryAction ? { treasury: 'write' } : { invoices: 'write' });
  const updateInvoice = useUpdateInvoice();
  const markSent = useChangeInvoiceStatus('mark-sent');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const ActionSheet = action === 'applyCredit' ? ApplyCreditSheet : MarkPaidSheet;

  async function markStamped(): Promise<void> {
    if (!invoice.uuid) {
      showMessage(t('invoices.detail.enterUuid'));
      navigation.navigate('InvoiceForm', { invoice });
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('invoices.detail.stampTitle'),
      message: t('invoices.detail.stampMessage', {
        name: invoice.counterpartyName,
        total: formatMoney(invoice.total, invoice.currency),
      }),
      confirmLabel: t('invoices.detail.actions.markStamped'),
    });
    if (isConfirmed) await updateInvoice.mutateAsync({ id: invoice.id, status: 'stamped' });
  }

  function openSheet(): void {
    setIsSheetOpen(true);
  }

  const handlers: Record<InvoiceAction, () => unknown> = {
    recordReceipt: () => navigation.navigate('ReceiptForm', { invoices: [invoice] }),
    requestPayment: () => navigation.navigate('DisbursementForm', { invoices: [invoice] }),
    markStamped,
    applyCredit: openSheet,
    markPaid: openSheet,
    markRefunded: openSheet,
    markSent: () => markSent.mutateAsync(invoice.id),
    addCreditNote: () => navigation.navigate('InvoiceForm', { creditedInvoice: invoice }),
  };

  return (
    <>
      <Button
        variant={variant}
        label={t(`invoices.detail.actions.${action}`)}
        isDisabled={!canWrite}
        requiresConnection
        onPress={handlers[action]}
      />
      {isSheetOpen && <ActionSheet invoice={invoice} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
