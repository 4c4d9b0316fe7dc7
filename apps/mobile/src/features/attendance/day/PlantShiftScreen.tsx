import { getPlantShiftKey, type PlantAttendance } from '@workforce/domain/attendance/day/schemas';
import { getShiftPhase } from '@workforce/domain/attendance/day/shiftPhase';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../../device/useCurrentTime';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Screen } from '../../../ui/layout/Screen';
import { getVisibleData } from '../../../ui/query/QueryView';
import { TabBar } from '../../../ui/TabBar';
import { spacing } from '../../../ui/theme';
import { useOpenAlertGroups } from '../alerts/queries';
import { AttendeeList, type AttendeeTab } from './AttendeeList';
import { PlantShiftActions } from './PlantShiftActions';
import { PresenceSummary } from './PresenceSummary';
import { usePlantAttendance } from './queries';

const tabs: AttendeeTab[] = ['missing', 'late', 'inside', 'leave', 'all'];

function countAttendees(plantShift: PlantAttendance): Record<AttendeeTab, number> {
  return {
    missing: plantShift.missingCount,
    late: plantShift.lateCount,
    inside: plantShift.insideCount,
    leave: plantShift.leaveCount + plantShift.excusedCount,
    all: plantShift.scheduledCount + plantShift.leaveCount,
  };
}

/** One plant's shift: who is missing, and the roll call. Its three requests run in parallel. */
export function PlantShiftScreen({ route }: ScreenProps<'PlantShift'>): ReactNode {
  const key = getPlantShiftKey(route.params);
  const { t } = useTranslation();
  const { formatNumber, formatWeekdayDate } = useFormatter();
  const now = useCurrentTime();
  const [tab, setTab] = useState<AttendeeTab>('missing');
  const summaryQuery = usePlantAttendance(key);
  const alertGroupsQuery = useOpenAlertGroups(key);
  const plantShift = getVisibleData(summaryQuery)?.[0];
  const alertCount = alertGroupsQuery.data?.flatMap(({ alertIds }) => alertIds).length ?? 0;

  function getTabLabel(value: AttendeeTab): string {
    const name = t(`attendanceDay.tabs.${value}`);
    return plantShift ? `${name} ${formatNumber(countAttendees(plantShift)[value])}` : name;
  }

  return (
    <Screen
      title={`${key.start}–${key.end}`}
      subtitle={[formatWeekdayDate(key.date), plantShift?.plantName].filter(Boolean).join(' · ')}
      footer={
        plantShift && (
          <PlantShiftActions plantShift={plantShift} alertCount={alertCount} now={now} />
        )
      }
    >
      {plantShift && (
        <View style={styles.summary}>
          <PresenceSummary plantShift={plantShift} phase={getShiftPhase(plantShift, now)} />
        </View>
      )}
      <TabBar
        options={tabs.map((value) => ({ value, label: getTabLabel(value) }))}
        value={tab}
        onChange={setTab}
      />
      <AttendeeList
        key={tab}
        plantShiftKey={key}
        tab={tab}
        onRefresh={() => Promise.all([summaryQuery.refetch(), alertGroupsQuery.refetch()])}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
