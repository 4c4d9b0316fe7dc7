import { StackActions, useNavigation } from '@react-navigation/native';
import { formatAccountName } from '@workforce/domain/treasury/accountName';
import type { TransactionSummary } from '@workforce/domain/treasury/transactionSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { useCompany } from '../../companies/companyContext';
import { useListedAccount } from '../accounts/queries';

export function TransactionDetails({
  transaction,
}: {
  transaction: TransactionSummary;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatter();
  const navigation = useNavigation();
  const { timeZone } = useCompany();
  const { bankAccountId, exchangeRate, authorName, disbursementId, reversedTransactionId } =
    transaction;
  const account = useListedAccount(bankAccountId);

  return (
    <Section>
      <Row
        title={t('treasury.transactions.kind')}
        value={t(`treasury.transactions.kinds.${transaction.kind}`)}
      />
      <Row title={t('treasury.date')} value={formatDate(transaction.date)} />
      <Row
        title={t('treasury.accounts.account')}
        subtitle={account && formatAccountName(account)}
        onPress={() => navigation.navigate('BankAccount', { bankAccountId })}
      />
      {exchangeRate && <Row title={t('treasury.exchangeRate')} value={exchangeRate} />}
      <Row
        title={t('treasury.transactions.recorded')}
        subtitle={[authorName, formatDateTime(transaction.createdAt, timeZone)]
          .filter(Boolean)
          .join(' · ')}
      />
      {disbursementId && (
        <Row
          title={t('treasury.transactions.openDisbursement')}
          onPress={() => navigation.navigate('Disbursement', { disbursementId })}
        />
      )}
      {reversedTransactionId && (
        <Row
          title={t('treasury.transactions.openOriginal')}
          onPress={() =>
            navigation.dispatch(
              StackActions.push('BankTransaction', { transactionId: reversedTransactionId }),
            )
          }
        />
      )}
    </Section>
  );
}
