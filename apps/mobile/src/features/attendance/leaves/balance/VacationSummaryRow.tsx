import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../../ui/layout/Row';
import type { NamedRecord } from '../../../../ui/query/RecordSheet';
import { useVacationBalance } from './queries';

/** For the employee's record. It opens their balance and leaves. */
export function VacationSummaryRow({ employee }: { employee: NamedRecord }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balance = useVacationBalance(employee.id).data;
  return (
    <Row
      icon="beach"
      title={t('leaves.title')}
      subtitle={balance && t('leaves.balance.summary', { count: balance.availableDays })}
      onPress={() => navigation.navigate('EmployeeLeaves', { employee })}
    />
  );
}
