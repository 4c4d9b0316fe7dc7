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
  // Without a counterparty, the title is the kind already.
  const kindLabel = counterpartyName && t(`treasury.transactions.kinds.${kind}`);
  const caption = account ? formatAccountName(account) : kindLabel;
  const amount = <TransactionAmount variant="strong" transaction={transaction} />;

  return (
    <Row
      title={useTransactionTitle(transaction)}
      trailing={!caption && amount}
      onPress={() =>
        navigation.dispatch(StackActions.push('BankTransaction', { transactionId: id }))
      }
    >
      {description && (
        <AppText variant="secondary" numberOfLines={1}>
          {description}
        </AppText>
      )}
      {caption && (
        <RowAmountLine amount={amount}>
          <AppText variant="secondary">{caption}</AppText>
        </RowAmountLine>
      )}
      <ReversalChip transaction={transaction} />
    </Row>
  );
}
