import type { DayRecord } from '@workforce/domain/attendance/history/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { useAttendanceFormatter } from '../useAttendanceFormatter';

function DurationRow(props: { title: string; subtitle?: string; minutes: number }): ReactNode {
  const { title, subtitle, minutes } = props;
  const { formatDuration } = useAttendanceFormatter();
  return (
    <Row
      title={title}
      subtitle={subtitle}
      trailing={
        <AppText variant="strong" style={styles.duration}>
          {formatDuration(minutes)}
        </AppText>
      }
    />
  );
}

/** How the day's hours follow from its times and the legal limits. */
export function HoursSection({ record: { day, explanation } }: { record: DayRecord }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'attendanceHistory.hours' });
  const { formatDuration } = useAttendanceFormatter();
  const { ordinaryMinutes, overtimeMinutes, proposal, periods, isRestDay } = day;
  const { unpaidMinutes, dailyLimitMinutes, weeklyLimitMinutes, earlierWeeklyMinutes } =
    explanation;
  if (day.status !== 'worked' && !proposal) return null;

  const hasShift = periods.some(({ shift }) => shift !== null);
  const hasOpenShift = periods.some(
    ({ shift, checkInAt, checkOutAt }) => shift && checkInAt && !checkOutAt,
  );
  const limits = {
    daily: formatDuration(dailyLimitMinutes),
    weekly: formatDuration(weeklyLimitMinutes),
    earlier: formatDuration(earlierWeeklyMinutes),
  };
  const shiftNote = hasOpenShift ? t('openShiftHint') : t('shiftHint');

  return (
    <Section title={t('title')} footnote={hasShift ? shiftNote : undefined}>
      <DurationRow
        title={t('counted')}
        minutes={ordinaryMinutes + overtimeMinutes + unpaidMinutes}
      />
      {unpaidMinutes > 0 && (
        <DurationRow title={t('unpaid')} subtitle={t('unpaidHint')} minutes={unpaidMinutes} />
      )}
      <DurationRow
        title={t('ordinary')}
        subtitle={t(isRestDay ? 'restDayLimit' : 'limits', limits)}
        minutes={ordinaryMinutes}
      />
      {overtimeMinutes > 0 && (
        <DurationRow title={t('overtime')} subtitle={t('overtimeHint')} minutes={overtimeMinutes} />
      )}
      {proposal && (
        <DurationRow
          title={t('unscheduled')}
          subtitle={t(`proposals.${proposal.status}`, {
            approved: formatDuration(proposal.approvedMinutes),
          })}
          minutes={proposal.minutes}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ duration: { flexShrink: 0 } });
