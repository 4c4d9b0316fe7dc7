import { hasShiftStarted, type OwnShift } from '@workforce/domain/attendance/week/upcomingShifts';
import { getLocalDate } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/layout/Section';
import { spacing } from '../../../ui/theme';
import { useOwnShiftTexts } from './useOwnShiftTexts';

export function NextShiftCard({ shift, now }: { shift: OwnShift; now: Date }): ReactNode {
  const { t } = useTranslation();
  const { findRelativeName, listShiftDetails } = useOwnShiftTexts();
  const { formatWeekdayDate } = useFormatter();
  const { date, start, end, plantName, timeZone } = shift;
  return (
    <Section
      title={t(hasShiftStarted(shift, now) ? 'week.own.currentShift' : 'week.own.nextShift')}
      footnote={t('attendance.shifts.timesHint')}
    >
      <View accessible testID="next-shift" style={styles.card}>
        <AppText variant="strong" tone="info">
          {findRelativeName(date, getLocalDate(now, timeZone)) ?? formatWeekdayDate(date)}
        </AppText>
        <AppText variant="figure">{`${start}–${end}`}</AppText>
        <AppText>{plantName}</AppText>
        {listShiftDetails(shift).map((detail) => (
          <AppText key={detail} variant="secondary">
            {detail}
          </AppText>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: 2, padding: spacing.lg } });
