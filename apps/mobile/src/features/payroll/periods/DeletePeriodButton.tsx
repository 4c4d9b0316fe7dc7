import { useNavigation } from '@react-navigation/native';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { DeleteButton } from '../../../ui/DeleteButton';
import { useHasAccess } from '../../companies/companyContext';
import { useDeletePeriod } from './queries';

export function DeletePeriodButton({ period }: { period: PayrollPeriod }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange } = useFormatter();
  const canWrite = useHasAccess({ payroll: 'write' });
  const deletePeriod = useDeletePeriod();

  return (
    <DeleteButton
      label={t('payroll.periods.delete')}
      title={t('payroll.periods.deleteTitle')}
      message={t('payroll.periods.deleteMessage', {
        dates: formatDateRange(period.start, period.end),
      })}
      isDisabled={!canWrite}
      onDelete={async () => {
        await deletePeriod.mutateAsync(period.id);
        if (navigation.isFocused()) navigation.goBack();
      }}
    />
  );
}
