import type { EmployeeProfile } from '@workforce/domain/employees/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenSection } from '../../../navigation/sections';
import { EmptyState } from '../../../ui/query/EmptyState';
import { AttendanceHistory } from '../../attendance/history/AttendanceHistory';

export function AttendanceTab({ employee }: { employee: EmployeeProfile }): ReactNode {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  return (
    <AttendanceHistory
      employeeId={employee.id}
      emptyState={
        <EmptyState
          icon="history"
          title={t('attendance.history.empty')}
          action={{
            label: t('employees.openAttendance'),
            onPress: () => openSection('Attendance'),
          }}
        />
      }
    />
  );
}
