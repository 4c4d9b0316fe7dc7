import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';

export function AccountRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="account-cog-outline"
      title={t('auth.account.title')}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
