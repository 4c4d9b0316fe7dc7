import { useNavigation } from '@react-navigation/native';
import { hasPayments } from '@workforce/domain/invoices/editing';
import type { Invoice } from '@workforce/domain/invoices/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { DestructiveButton } from '../../../ui/DestructiveButton';
import { FieldMessage } from '../../../ui/form/FieldMessage';
import { useHasAccess } from '../../companies/companyContext';
import { useChangeInvoiceStatus, useDeleteDraft } from './queries';

/** Deletes a draft, and cancels any other invoice that is not final. */
export function RemovalButton({ invoice }: { invoice: Invoice }): ReactNode {
  const { id, type, counterpartyName: name } = invoice;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ invoices: 'write' });
  const deleteDraft = useDeleteDraft();
  const cancelInvoice = useChangeInvoiceStatus('cancel');
  const total = useFormatter().formatMoney(invoice.total, invoice.currency);

  async function deleteAndClose(): Promise<void> {
    await deleteDraft.mutateAsync(id);
    if (navigation.isFocused()) navigation.goBack();
  }

  if (invoice.status === 'draft') {
    return (
      <DestructiveButton
        label={t('invoices.detail.delete')}
        title={t('invoices.detail.deleteTitle')}
        message={t('invoices.detail.deleteMessage', { name })}
        isDisabled={!canWrite}
        onConfirm={deleteAndClose}
      />
    );
  }

  const isBlocked = type === 'invoice' && hasPayments(invoice);
  return (
    <View>
      <DestructiveButton
        label={t(`invoices.detail.cancel.${type}`)}
        title={t('invoices.detail.cancelTitle')}
        message={`${t(`invoices.detail.cancelEffects.${type}`, { name, total })} ${t('invoices.detail.cancelAtSat')}`}
        isDisabled={!canWrite || isBlocked}
        onConfirm={() => cancelInvoice.mutateAsync(id)}
      />
      {canWrite && isBlocked && <FieldMessage hint={t('invoices.errors.INVOICE_HAS_PAYMENTS')} />}
    </View>
  );
}
