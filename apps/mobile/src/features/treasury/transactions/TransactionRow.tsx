import { StackActions, useNavigation } from '@react-navigation/native';
import { formatAccountName } from '@workforce/domain/treasury/accountName';
import type { BankAccount } from '@workforce/domain/treasury/accountSchemas';
import type { TransactionSummary } from '@workforce/domain/treasury/transactionSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import { RowAmountLine } from '../RowAmountLine';
import { ReversalChip } from './ReversalChip';
import { TransactionAmount } from './TransactionAmount';
import { useTransactionTitle } from './useTransactionTitle';

interface TransactionRowProps {
  transaction: TransactionSummary;
  /** Given where the rows may belong to different accounts. */
  accounts: BankAccount[] | undefined;
}

export function TransactionRow({ transaction, accounts }: TransactionRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, kind, counterpartyName, description } = transaction;
  const account = accounts?.find((account) => account.id === transaction.bankAccountId);
  return (
    <Row
      title={useTransactionTitle(transaction)}
      onPress={() =>
        navigation.dispatch(StackActions.push('BankTransaction', { transactionId: id }))
      }
    >
      {description && (
        <AppText variant="secondary" numberOfLines={1}>
          {description}
        </AppText>
      )}
      <RowAmountLine amount={<TransactionAmount variant="strong" transaction={transaction} />}>
        <AppText variant="secondary">
          {account
            ? formatAccountName(account)
            : counterpartyName && t(`treasury.transactions.kinds.${kind}`)}
        </AppText>
      </RowAmountLine>
      <ReversalChip transaction={transaction} />
    </Row>
  );
}
