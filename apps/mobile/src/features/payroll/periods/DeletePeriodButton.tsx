import { StackActions, useNavigation } from '@react-navigation/native';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DestructiveButton } from '../../../ui/DestructiveButton';
import { useHasAccess } from '../../companies/companyContext';
import { useDeletePeriod } from './queries';
import { usePeriodTitle } from './usePeriodTitle';

export function DeletePeriodButton({ period }: { period: PayrollPeriod }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatTitle = usePeriodTitle();
  const canWrite = useHasAccess({ payroll: 'write' });
  const deletePeriod = useDeletePeriod();

  return (
    <DestructiveButton
      label={t('payroll.periods.delete')}
      title={t('payroll.periods.deleteTitle')}
      message={t('payroll.periods.deleteMessage', { title: formatTitle(period) })}
      isDisabled={!canWrite}
      onConfirm={async () => {
        await deletePeriod.mutateAsync(period.id);
        // Leaves the menu and the period's screen under it.
        if (navigation.isFocused()) navigation.dispatch(StackActions.pop(2));
      }}
    />
  );
}
