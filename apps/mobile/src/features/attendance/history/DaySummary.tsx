import { useNavigation } from '@react-navigation/native';
import type { AttendanceDay, WorkPeriod } from '@workforce/domain/attendance/results/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { spacing } from '../../../ui/theme';
import { useHasAccess } from '../../companies/companyContext';
import { useAttendanceFormatter } from '../useAttendanceFormatter';
import { DayNotes } from './DayNotes';
import { DayStatusChip } from './DayStatusChip';
import { useDayFormatter } from './useDayFormatter';

/** The day's result, and its shifts and stays. For staff, a shift opens its own screen. */
export function DaySummary({ day }: { day: AttendanceDay }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canRead = useHasAccess({ attendance: 'read' });
  const { formatDuration } = useAttendanceFormatter();
  const { formatWorkedTimes } = useDayFormatter();

  function renderPeriod(period: WorkPeriod): ReactNode {
    const { shift, plantName, checkInAt } = period;
    return (
      <Row
        key={shift?.id ?? checkInAt}
        title={formatWorkedTimes(period) || t('attendanceHistory.noTimes')}
        subtitle={`${t(shift ? 'attendanceHistory.shift' : 'attendanceHistory.noShift', { ...shift })} · ${plantName}`}
        onPress={
          shift && canRead ? () => navigation.navigate('Shift', { shiftId: shift.id }) : undefined
        }
      />
    );
  }

  return (
    <Section>
      <View style={styles.result}>
        <DayStatusChip day={day} />
        {day.status === 'worked' ? (
          <AppText variant="figure">
            {formatDuration(day.ordinaryMinutes + day.overtimeMinutes)}
          </AppText>
        ) : (
          <AppText>
            {day.leaveType
              ? t(`attendanceHistory.leaveEffects.${day.leaveType}`)
              : t(`attendanceHistory.effects.${day.status}`)}
          </AppText>
        )}
        <DayNotes day={day} />
      </View>
      {day.periods.map(renderPeriod)}
    </Section>
  );
}

const styles = StyleSheet.create({ result: { gap: spacing.xs, padding: spacing.lg } });
