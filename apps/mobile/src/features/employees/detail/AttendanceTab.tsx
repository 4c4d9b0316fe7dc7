import { useNavigation } from '@react-navigation/native';
import type { EmployeeProfile } from '@workforce/domain/employees/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenSection } from '../../../navigation/sections';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { AttendanceHistory } from '../../attendance/history/AttendanceHistory';
import { VacationSummaryRow } from '../../attendance/leaves/balance/VacationSummaryRow';

export function AttendanceTab({
  employee: { id, name },
}: {
  employee: EmployeeProfile;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const employee = { id, name };
  return (
    <AttendanceHistory
      employee={employee}
      header={
        <Section>
          <VacationSummaryRow employee={employee} />
          <Row
            icon="tray-arrow-down"
            tone="info"
            title={t('timeRecords.export')}
            onPress={() => navigation.navigate('TimeRecordExport', { employee })}
          />
        </Section>
      }
      emptyAction={{
        label: t('employees.openAttendance'),
        onPress: () => openSection('Attendance'),
      }}
    />
  );
}
