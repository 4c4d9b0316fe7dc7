import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenSection } from '../../navigation/sections';
import { Screen } from '../../ui/layout/Screen';
import { EmptyState } from '../../ui/query/EmptyState';
import { AttendanceHistory } from '../attendance/history/AttendanceHistory';
import { useCompany } from '../companies/companyContext';

export function OwnAttendanceScreen(): ReactNode {
  const { t } = useTranslation();
  const { employeeId } = useCompany();
  const openSection = useOpenSection();
  return (
    <Screen title={t('attendance.history.title')}>
      {employeeId && (
        <AttendanceHistory
          employeeId={employeeId}
          emptyState={
            <EmptyState
              icon="history"
              title={t('attendance.history.empty')}
              action={{
                label: t('attendance.history.openCheckIn'),
                onPress: () => openSection('CheckIn'),
              }}
            />
          }
        />
      )}
    </Screen>
  );
}
