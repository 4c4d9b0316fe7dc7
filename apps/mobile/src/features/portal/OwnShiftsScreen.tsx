import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/layout/Screen';
import { UpcomingDayList } from '../attendance/week/UpcomingDayList';
import { useCompany } from '../companies/companyContext';

export function OwnShiftsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { employeeId } = useCompany();
  return (
    <Screen
      title={t('common.sections.OwnShifts')}
      footer={
        <Button
          variant="tonal"
          label={t('week.own.requestLeave')}
          onPress={() => navigation.navigate('LeaveForm', {})}
        />
      }
    >
      {employeeId && <UpcomingDayList employeeId={employeeId} />}
    </Screen>
  );
}
