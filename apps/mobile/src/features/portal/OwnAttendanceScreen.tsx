import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenSection } from '../../navigation/sections';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/layout/Screen';
import { AttendanceHistory } from '../attendance/history/AttendanceHistory';
import { useSession } from '../auth/session/sessionContext';
import { useCompany } from '../companies/companyContext';

export function OwnAttendanceScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const { employeeId } = useCompany();
  const { user } = useSession();
  if (!employeeId) return null;

  const employee = { id: employeeId, name: user.displayName };
  return (
    <Screen
      title={t('attendance.history.title')}
      actions={
        <IconButton
          icon="tray-arrow-down"
          label={t('timeRecords.export')}
          onPress={() => navigation.navigate('TimeRecordExport', { employee })}
        />
      }
    >
      <AttendanceHistory
        employee={employee}
        emptyAction={{
          label: t('attendance.history.openCheckIn'),
          onPress: () => openSection('CheckIn'),
        }}
      />
    </Screen>
  );
}
