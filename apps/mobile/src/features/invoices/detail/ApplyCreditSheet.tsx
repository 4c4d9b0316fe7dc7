import type { Invoice, InvoiceSummary } from '@workforce/domain/invoices/schemas';
import { Decimal, serializeMoney } from '@workforce/domain/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../../i18n/useErrorTranslator';
import { useFormatter } from '../../../i18n/useFormatter';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { Sheet } from '../../../ui/layout/Sheet';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { EmptyState, NoResults } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { SearchField } from '../../../ui/SearchField';
import { formatFolio } from '../formatFolio';
import { InvoiceRow } from '../InvoiceRow';
import { useInvoices } from '../queries';
import { useApplyCreditNote } from './queries';

interface ApplyCreditSheetProps {
  /** The credit note. */
  invoice: Invoice;
  onClose: () => void;
}

/** Offers the open invoices that a credit note can reduce. */
export function ApplyCreditSheet({
  invoice: creditNote,
  onClose,
}: ApplyCreditSheetProps): ReactNode {
  const { direction, counterpartyKey, counterpartyName: name, currency } = creditNote;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { translateError } = useErrorTranslator();
  const { requestConfirmation, showMessage } = useFeedback();
  const applyCreditNote = useApplyCreditNote(creditNote.id);
  const [search, setSearch] = useState('');

  async function selectInvoice(invoice: InvoiceSummary): Promise<void> {
    const amount = serializeMoney(Decimal.min(creditNote.openAmount, invoice.openAmount));
    const isConfirmed = await requestConfirmation({
      title: t('invoices.detail.applyTitle', { amount: formatMoney(amount, currency) }),
      message: t('invoices.detail.applyMessage', { folio: formatFolio(invoice) }),
      confirmLabel: t('invoices.detail.apply'),
    });
    if (!isConfirmed) return;

    onClose();
    await applyCreditNote
      .mutateAsync(invoice.id)
      .catch((error: unknown) => showMessage(translateError(error)));
  }

  return (
    <Sheet title={t('invoices.detail.actions.applyCredit')} isFullHeight onClose={onClose}>
      <Toolbar>
        <SearchField onSearch={setSearch} />
      </Toolbar>
      <PagedList
        query={useInvoices({
          type: 'invoice',
          isOpen: true,
          direction,
          counterpartyKey,
          currency,
          search,
        })}
        emptyState={
          search ? (
            <NoResults />
          ) : (
            <EmptyState
              icon="check-circle-outline"
              message={t('invoices.detail.nothingToApply', { name, currency })}
            />
          )
        }
        renderRow={(invoice) => (
          <InvoiceRow invoice={invoice} onPress={() => selectInvoice(invoice)} />
        )}
      />
    </Sheet>
  );
}
