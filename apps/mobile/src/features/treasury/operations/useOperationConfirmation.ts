import { formatAccountName } from '@workforce/domain/treasury/accountName';
import type { BankAccount } from '@workforce/domain/treasury/accountSchemas';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { Confirmation } from '../../../ui/feedback/feedbackContext';

/** A form's `getConfirmation`, which says what enters or leaves `account`. */
export function useOperationConfirmation(
  operation: 'disbursement' | 'receipt' | 'transfer' | 'fee',
  account: BankAccount | undefined,
): (values: { amount: string; fee?: string }) => Confirmation {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();

  return ({ amount, fee = '0.00' }) => {
    const sentences = [
      t(`treasury.operations.${operation === 'receipt' ? 'deposit' : 'charge'}`, {
        amount: formatMoney(amount, account?.currency),
        accountName: account && formatAccountName(account),
      }),
      fee !== '0.00' &&
        t('treasury.operations.feeCharge', { amount: formatMoney(fee, account?.currency) }),
      t('treasury.operations.finality'),
    ];
    return {
      title: t(`treasury.operations.${operation}.confirmTitle`),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t(`treasury.operations.${operation}.submit`),
    };
  };
}
