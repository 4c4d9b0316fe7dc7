import { useNavigation } from '@react-navigation/native';
import { formatAccountName } from '@workforce/domain/treasury/accountName';
import type { BankAccount } from '@workforce/domain/treasury/accountSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import { MoneyText } from '../../../ui/MoneyText';
import { RowAmountLine } from '../RowAmountLine';

export function AccountRow({ account }: { account: BankAccount }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { balance, availableBalance, currency } = account;
  return (
    <Row
      title={formatAccountName(account)}
      onPress={() => navigation.navigate('BankAccount', { bankAccountId: account.id })}
    >
      <RowAmountLine amount={<MoneyText variant="strong" amount={balance} currency={currency} />}>
        <AppText variant="secondary">{t('treasury.accounts.balance')}</AppText>
      </RowAmountLine>
      <RowAmountLine
        amount={<MoneyText variant="secondary" amount={availableBalance} currency={currency} />}
      >
        <AppText variant="secondary">{t('treasury.accounts.available')}</AppText>
      </RowAmountLine>
    </Row>
  );
}
