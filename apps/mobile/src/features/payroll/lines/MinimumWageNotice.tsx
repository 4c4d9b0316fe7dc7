import { useNavigation } from '@react-navigation/native';
import type { PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Notice } from '../../../ui/Notice';
import { useHasAccess } from '../../companies/companyContext';

export function MinimumWageNotice({ line }: { line: PayrollLine }): ReactNode {
  const { employeeId, unmetMinimumWage } = line;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const canEditWage = useHasAccess({ employees: 'write' });
  if (unmetMinimumWage === null) return null;

  const action = {
    label: t('payroll.lines.correctWage'),
    onPress: () => navigation.navigate('WageHistory', { employeeId }),
  };
  return (
    <Notice
      tone="critical"
      message={
        Number(line.dailyWage) === 0
          ? t('payroll.lines.noWage')
          : t('payroll.lines.belowMinimumWage', { amount: formatMoney(unmetMinimumWage) })
      }
      action={canEditWage ? action : undefined}
    />
  );
}
