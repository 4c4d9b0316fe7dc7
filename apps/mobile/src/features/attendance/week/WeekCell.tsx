import { useNavigation } from '@react-navigation/native';
import type { WeekDay } from '@workforce/domain/attendance/week/schemas';
import type { LocalDate } from '@workforce/domain/calendar';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../../ui/theme';
import { useHasAccess } from '../../companies/companyContext';
import { CellFace } from './CellFace';
import { getCellKind } from './cellStyles';
import { useCellDescriber } from './useCellDescriber';

interface WeekCellProps {
  employee: { id: string; name: string };
  day: WeekDay;
  plant: Plant | null;
  today: LocalDate;
}

export function WeekCell({ employee, day, plant, today }: WeekCellProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ attendance: 'write' });
  const { getContent, describeDay } = useCellDescriber();
  const { date, status, shifts } = day;
  const kind = getCellKind(day, plant?.id);
  const isFree = shifts.length === 0 && status !== 'leave' && status !== 'worked';
  const canAddShift = canWrite && isFree && date >= today;

  function openCell(): void {
    const [shift] = shifts;
    if (canAddShift) {
      navigation.navigate('ScheduleForm', { date, plant, employee });
    } else if (shift && shifts.length === 1 && status === 'scheduled') {
      navigation.navigate('Shift', { shiftId: shift.id });
    } else {
      const { id: employeeId, name: employeeName } = employee;
      navigation.navigate('AttendanceDay', { employeeId, employeeName, date });
    }
  }

  const label = `${employee.name}, ${describeDay(kind, day)}`;
  return (
    <Pressable
      role="button"
      aria-label={canAddShift ? `${label}. ${t('week.addShift')}` : label}
      onPress={openCell}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      <CellFace
        {...getContent(kind, day)}
        {...(canAddShift && kind === 'unscheduled' && { icon: 'plus' })}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: TOUCH_TARGET_SIZE },
  pressed: { opacity: 0.5 },
});
