import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/layout/Row';

export function EnterCodeRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="qrcode"
      title={t('auth.haveCode')}
      onPress={() => navigation.navigate('EnterCode', {})}
    />
  );
}
