import type { ListedProposal } from '@workforce/domain/attendance/overtime/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusChip } from '../../../ui/StatusChip';
import { spacing } from '../../../ui/theme';
import { decisionStyles } from '../approvals/decisionStyles';
import { useAttendanceFormatter } from '../useAttendanceFormatter';

/** The decision, and whatever makes the time cost more or break the law. */
export function ProposalChips({ proposal }: { proposal: ListedProposal }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useAttendanceFormatter();
  const { status, approvedMinutes, isRestDay, isHoliday, exceededMaximums } = proposal;
  return (
    <View style={styles.chips}>
      {status !== 'pending' && (
        <StatusChip
          {...decisionStyles[status]}
          label={t(`overtime.statuses.${status}`, { duration: formatDuration(approvedMinutes) })}
        />
      )}
      {isRestDay && <StatusChip tone="info" icon="sofa-outline" label={t('overtime.restDay')} />}
      {isHoliday && <StatusChip tone="info" icon="calendar-star" label={t('overtime.holiday')} />}
      {exceededMaximums.map((maximum) => (
        <StatusChip
          key={maximum}
          tone="critical"
          icon="alert-outline"
          label={t(`attendanceHistory.incidents.${maximum}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
