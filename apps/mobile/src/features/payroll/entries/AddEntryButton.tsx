import { useNavigation } from '@react-navigation/native';
import type { PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import { isFinalStatus, type PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/IconButton';
import { useHasAccess } from '../../companies/companyContext';

/** On a line that can still take an entry, opens the form for its employee and period. */
export function AddEntryButton({
  line,
  period,
}: {
  line: PayrollLine;
  period: PayrollPeriod;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ payroll: 'write' });
  if (isFinalStatus(period.status) || period.kind === 'aguinaldo' || period.kind === 'ptu')
    return null;

  const employee = { id: line.employeeId, name: line.employeeName };
  return (
    <IconButton
      icon="plus"
      label={t('payrollEntries.add')}
      isDisabled={!canWrite}
      onPress={() =>
        navigation.navigate('PayrollEntryForm', {
          employee,
          startDate: period.start,
          needsRecalculation: period.status === 'calculated',
        })
      }
    />
  );
}
