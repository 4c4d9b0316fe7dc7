import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../../ui/layout/Row';

export function PayingAccountsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="bank-outline"
      title={t('payrollPayments.accounts.title')}
      onPress={() => navigation.navigate('PayingAccounts')}
    />
  );
}
