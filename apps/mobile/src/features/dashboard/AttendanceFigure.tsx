import type { DashboardCard } from '@workforce/domain/dashboard/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { AppText } from '../../ui/AppText';
import { spacing, useAppTheme } from '../../ui/theme';

/** The main figure of a company's card. */
export function AttendanceFigure({ card }: { card: DashboardCard }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatNumber } = useFormatter();
  const { attendancePercentage, checkedInCount, startedShiftCount, activeHeadcount } = card;

  function getDetailText(): string {
    if (startedShiftCount > 0) {
      return t('dashboard.checkedIn', {
        checkedIn: formatNumber(checkedInCount),
        started: formatNumber(startedShiftCount),
      });
    }
    return t(activeHeadcount > 0 ? 'dashboard.noStartedShifts' : 'dashboard.noData');
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText variant="figure">{formatNumber(attendancePercentage)}%</AppText>
        <View style={styles.texts}>
          <AppText variant="label">{t('dashboard.attendance')}</AppText>
          <AppText variant="caption">{getDetailText()}</AppText>
        </View>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
        <View
          style={[
            styles.bar,
            { backgroundColor: colors.primary, width: `${attendancePercentage}%` },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  bar: { height: 6, borderRadius: 3 },
});
