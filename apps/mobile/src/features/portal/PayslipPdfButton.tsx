import { useNavigation } from '@react-navigation/native';
import type { PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import type { PeriodDates } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';

export function PayslipPdfButton({
  line,
  period,
}: {
  line: PayrollLine;
  period: PeriodDates;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const fileTitle = `recibo-${line.employeeNumber}-${period.end}`;
  return (
    <Button
      label={t('portal.openPdf')}
      requiresConnection
      onPress={() => navigation.navigate('PayslipPdf', { payslipId: line.id, fileTitle })}
    />
  );
}
