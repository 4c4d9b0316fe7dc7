import type { MissingComplement } from '@workforce/domain/compliance/complements/schemas';
import { useTranslation } from 'react-i18next';
import { fetchAllPages } from '../../../api/pagedQuery';
import { useDevice } from '../../../device/device';
import { useFormatter } from '../../../i18n/useFormatter';
import { useCompany } from '../../companies/companyContext';
import { formatFolio } from '../../invoices/formatFolio';
import { useFetchMissingComplements } from './queries';

/** Shares a request for every complement that the supplier of a payment owes. */
export function useShareReminder(): (payment: MissingComplement) => Promise<void> {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const { name: companyName, rfc } = useCompany();
  const device = useDevice();
  const fetchPayments = useFetchMissingComplements();

  function formatPayment(payment: MissingComplement): string {
    return t('compliance.complements.reminderPayment', {
      folio: formatFolio(payment),
      uuid: payment.uuid,
      amount: formatMoney(payment.amount, payment.currency),
      date: formatDate(payment.date),
      deadline: formatDate(payment.deadline),
    });
  }

  return async ({ direction, counterpartyKey, counterpartyName }) => {
    const payments = await fetchAllPages((cursor) =>
      fetchPayments({ direction, counterpartyKey, cursor }),
    );
    const paragraphs = [
      t('compliance.complements.reminderOpening', { counterpartyName, companyName, rfc }),
      ...payments.map(formatPayment),
      t('compliance.complements.reminderClosing'),
    ];
    await device.shareText(paragraphs.join('\n\n'));
  };
}
