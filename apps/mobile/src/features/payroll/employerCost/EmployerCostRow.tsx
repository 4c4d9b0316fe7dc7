import { useNavigation } from '@react-navigation/native';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';

export function EmployerCostRow({ period }: { period: PayrollPeriod }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="domain"
      title={t('employerCost.totals.employerCost')}
      subtitle={t('employerCost.menuHint')}
      onPress={() => navigation.navigate('EmployerCost', { period })}
    />
  );
}
