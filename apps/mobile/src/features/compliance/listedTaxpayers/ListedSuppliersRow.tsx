import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';

/** A row for a `Section`. It makes one request. */
export function ListedSuppliersRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="shield-alert-outline"
      title={t('listedTaxpayers.title')}
      onPress={() => navigation.navigate('ListedSuppliers')}
    />
  );
}
