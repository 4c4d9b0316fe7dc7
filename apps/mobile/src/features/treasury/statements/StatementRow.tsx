import { useNavigation } from '@react-navigation/native';
import type { BankAccount } from '@workforce/domain/treasury/accountSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';

/** A row for a `Section`. It makes one request. */
export function StatementRow({ bankAccount }: { bankAccount: Pick<BankAccount, 'id'> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="bank-check"
      title={t('statements.title')}
      onPress={() => navigation.navigate('Reconciliation', { bankAccountId: bankAccount.id })}
    />
  );
}
