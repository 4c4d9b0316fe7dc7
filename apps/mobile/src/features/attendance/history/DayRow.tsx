import type { HistoryDay } from '@workforce/domain/attendance/history/schemas';
import type { WorkPeriod } from '@workforce/domain/attendance/results/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { ChipLine } from '../../../ui/ChipLine';
import { Row } from '../../../ui/layout/Row';
import { correctionStatusStyles } from '../corrections/statusStyles';
import { useAttendanceFormatter } from '../useAttendanceFormatter';
import { DayNotes } from './DayNotes';
import { DayStatusChip } from './DayStatusChip';

export function DayRow({ day, onPress }: { day: HistoryDay; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatWeekdayDate } = useFormatter();
  const { formatDuration } = useAttendanceFormatter();
  const { date, periods, correctionStatus } = day;
  const totalMinutes = day.ordinaryMinutes + day.overtimeMinutes;

  function formatPeriod({ shift, checkInAt, checkOutAt, timeZone }: WorkPeriod): string[] {
    if (!checkInAt && !checkOutAt) {
      return shift && day.status === 'scheduled' ? [`${shift.start}–${shift.end}`] : [];
    }
    return [[checkInAt, checkOutAt].map((at) => (at ? formatTime(at, timeZone) : '…')).join('–')];
  }

  return (
    <Row
      title={formatWeekdayDate(date)}
      trailing={
        totalMinutes > 0 && (
          <View style={styles.total}>
            <AppText variant="secondary">{formatDuration(totalMinutes)}</AppText>
          </View>
        )
      }
      onPress={onPress}
    >
      <ChipLine
        chip={<DayStatusChip day={day} />}
        text={periods.flatMap(formatPeriod).join(', ')}
      />
      <DayNotes day={day} />
      {correctionStatus && correctionStatus !== 'cancelled' && (
        <AppText variant="caption" tone={correctionStatusStyles[correctionStatus].tone}>
          {t(`corrections.dayStatuses.${correctionStatus}`)}
        </AppText>
      )}
    </Row>
  );
}

// On the title's line, so that the lines below keep the row's whole width.
const styles = StyleSheet.create({ total: { position: 'absolute', top: 11, right: 48 } });
