import type { Wage } from '@workforce/domain/employees/wages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Button } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { useHasAccess } from '../../companies/companyContext';
import { useRemoveWage, useWages } from './queries';

interface RemoveWageButtonProps {
  wage: Wage;
  onRemoved: () => void;
}

export function RemoveWageButton({ wage, onRemoved }: RemoveWageButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const { requestConfirmation } = useFeedback();
  const canWrite = useHasAccess({ employees: 'write' });
  const removeWage = useRemoveWage(wage.employeeId);
  const isOnlyWage = useWages(wage.employeeId).data?.length === 1;
  if (isOnlyWage) return null;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('employees.wages.removeTitle'),
      message: t('employees.wages.removeMessage', {
        amount: formatMoney(wage.dailyWage),
        date: formatDate(wage.validFrom),
      }),
      confirmLabel: t('employees.wages.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeWage.mutateAsync(wage.validFrom);
    onRemoved();
  }

  return (
    <Button
      variant="text"
      label={t('employees.wages.remove')}
      isDestructive
      isDisabled={!canWrite}
      requiresConnection
      onPress={confirmRemoval}
    />
  );
}
