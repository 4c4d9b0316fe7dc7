import type { Wage } from '@workforce/domain/employees/wages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { DestructiveButton } from '../../../ui/DestructiveButton';
import { useHasAccess } from '../../companies/companyContext';
import { useRemoveWage, useWages } from './queries';

interface RemoveWageButtonProps {
  wage: Wage;
  onRemoved: () => void;
}

export function RemoveWageButton({ wage, onRemoved }: RemoveWageButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const canWrite = useHasAccess({ employees: 'write' });
  const removeWage = useRemoveWage(wage.employeeId);
  const isOnlyWage = useWages(wage.employeeId).data?.length === 1;
  if (isOnlyWage) return null;

  return (
    <DestructiveButton
      label={t('employees.history.remove')}
      title={t('employees.wages.removeTitle')}
      message={t('employees.wages.removeMessage', {
        amount: formatMoney(wage.dailyWage),
        date: formatDate(wage.validFrom),
      })}
      isDisabled={!canWrite}
      onConfirm={() => removeWage.mutateAsync(wage.validFrom).then(onRemoved)}
    />
  );
}
