import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '@workforce/domain/calendar';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/query/EmptyState';
import { useHasAccess } from '../../companies/companyContext';

export function NoShifts({ date, plant }: { date: LocalDate; plant: Plant | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ attendance: 'write' });
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t('attendance.day.empty')}
      action={{
        label: t('attendanceDay.assignSchedule'),
        variant: 'tonal',
        isDisabled: !canWrite,
        onPress: () => navigation.navigate('ScheduleAssignmentForm', { plant }),
      }}
      secondaryAction={{
        label: t('attendanceDay.menu.oneOffShifts'),
        isDisabled: !canWrite,
        onPress: () => navigation.navigate('ScheduleForm', { date, plant }),
      }}
    />
  );
}
