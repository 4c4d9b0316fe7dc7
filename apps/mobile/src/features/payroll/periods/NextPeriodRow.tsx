import { useNavigation } from '@react-navigation/native';
import type { PlannedPeriod } from '@workforce/domain/payroll/payGroups/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../device/hooks';
import { useFormatter } from '../../../i18n/useFormatter';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout/Row';
import { useHasAccess } from '../../companies/companyContext';
import { usePayGroupName } from '../payGroups/usePayGroupOptions';
import { useCreatePeriod } from './queries';

interface NextPeriodRowProps {
  payGroupId: string;
  period: PlannedPeriod;
}

/** It holds the new period's id, so that a retry creates no second one. Key it by the period. */
export function NextPeriodRow({ payGroupId, period }: NextPeriodRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatter();
  const canWrite = useHasAccess({ payroll: 'write' });
  const periodId = useNewRecordId();
  const createPeriod = useCreatePeriod();
  const groupName = usePayGroupName(payGroupId);
  const payday = t('payroll.periods.payday', { date: formatDay(period.paymentDate) });

  async function handleCreate(): Promise<void> {
    await createPeriod.mutateAsync({ ...period, id: periodId, payGroupId });
    navigation.navigate('PayrollPeriod', { periodId });
  }

  return (
    <Row
      title={`${formatDay(period.start)} – ${formatDay(period.end)}`}
      subtitle={groupName ? `${groupName} · ${payday}` : payday}
      trailing={
        <Button
          variant="tonal"
          label={t('payroll.periods.createNext')}
          isDisabled={!canWrite}
          requiresConnection
          onPress={handleCreate}
        />
      }
    />
  );
}
