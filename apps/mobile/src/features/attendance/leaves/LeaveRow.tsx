import type { Leave } from '@workforce/domain/attendance/leaves/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { Row, type RowProps } from '../../../ui/layout/Row';
import { StatusChip } from '../../../ui/StatusChip';
import { spacing } from '../../../ui/theme';
import { leaveStatusStyles, leaveTypeIcons } from './leaveStyles';

interface LeaveRowProps extends Pick<RowProps, 'selection' | 'onPress'> {
  leave: Leave;
  /** For the list of one employee. */
  isNameHidden?: boolean;
  /** For a list of one status. */
  isStatusHidden?: boolean;
}

export function LeaveRow(props: LeaveRowProps): ReactNode {
  const { leave, isNameHidden, isStatusHidden, ...rowProps } = props;
  const { type, status, startDate, endDate, countedDates } = leave;
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const dayCount = t('leaves.dayCount', { count: countedDates.length });
  const summary = `${t(`attendance.leaveTypes.${type}`)} · ${dayCount}`;
  const isOpen = status === 'requested' || status === 'approved';

  return (
    <Row
      {...rowProps}
      icon={leaveTypeIcons[type]}
      title={isNameHidden ? summary : leave.employeeName}
      subtitle={isNameHidden ? undefined : summary}
    >
      <AppText variant="secondary">{formatDateRange(startDate, endDate)}</AppText>
      <View style={styles.chips}>
        {!isStatusHidden && (
          <StatusChip {...leaveStatusStyles[status]} label={t(`leaves.statuses.${status}`)} />
        )}
        {type === 'sick' && isOpen && !leave.fileKey && (
          <StatusChip tone="critical" icon="alert-circle-outline" label={t('files.missing')} />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
