import { formatAccountName } from '@workforce/domain/treasury/accountName';
import type { Disbursement } from '@workforce/domain/treasury/disbursementSchemas';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { Confirmation } from '../../../ui/feedback/feedbackContext';
import { useCompany } from '../../companies/companyContext';
import { useListedAccount } from '../accounts/queries';
import { getListedSuppliers } from './listedSuppliers';

export function useApprovalConfirmation(disbursement: Disbursement): Confirmation {
  const { payee, amount, currency } = disbursement;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const account = useListedAccount(disbursement.bankAccountId);
  const listedSuppliers = getListedSuppliers(disbursement);

  const paragraphs = [
    ...listedSuppliers.map(({ status, supplierName }) =>
      t(`treasury.disbursements.approval.listed.${status}`, { supplierName }),
    ),
    t('treasury.disbursements.approval.payment', {
      companyName: useCompany().name,
      amount: formatMoney(amount, currency),
      payee,
    }),
    account &&
      t('treasury.disbursements.approval.reservation', {
        accountName: formatAccountName(account),
        availableBalance: formatMoney(account.availableBalance, currency),
      }),
  ];
  return {
    title: t('treasury.disbursements.approval.title'),
    message: paragraphs.filter(Boolean).join('\n\n'),
    confirmLabel: t('treasury.disbursements.approve'),
    isDestructive: listedSuppliers.length > 0,
  };
}
