import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';

export function OverdueCountRow({ overdueCount }: { overdueCount: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      tone="critical"
      icon="alert-circle-outline"
      title={t('taxCalendar.seeOverdue', { count: overdueCount })}
      onPress={() => navigation.navigate('OverdueObligations')}
    />
  );
}
