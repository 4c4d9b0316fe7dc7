import type { TransactionSummary } from '@workforce/domain/treasury/transactionSchemas';
import { useTranslation } from 'react-i18next';

export function useTransactionTitle({
  kind,
  amount,
  counterpartyName,
}: TransactionSummary): string {
  const { t } = useTranslation();
  if (kind === 'transfer') {
    const direction = amount.startsWith('-') ? 'transferTo' : 'transferFrom';
    return t(`treasury.transactions.${direction}`, { accountName: counterpartyName });
  }
  return counterpartyName ?? t(`treasury.transactions.kinds.${kind}`);
}
