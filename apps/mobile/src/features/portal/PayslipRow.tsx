import { useNavigation } from '@react-navigation/native';
import type { Payslip } from '@workforce/domain/portal/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { Row } from '../../ui/layout/Row';
import { MoneyText } from '../../ui/MoneyText';
import { usePeriodTitle } from '../payroll/periods/usePeriodTitle';

export function PayslipRow({ payslip }: { payslip: Payslip }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const formatTitle = usePeriodTitle();
  return (
    <Row
      title={formatTitle(payslip)}
      subtitle={t('portal.paymentDate', { date: formatDate(payslip.paymentDate) })}
      trailing={<MoneyText variant="strong" amount={payslip.net} />}
      onPress={() => navigation.navigate('Payslip', { payslip })}
    />
  );
}
