import { useNavigation } from '@react-navigation/native';
import type { ScheduleAssignment } from '@workforce/domain/attendance/schedules/assignmentSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../ui/AppText';
import type { ButtonProps } from '../../../../ui/Button';
import { Row } from '../../../../ui/layout/Row';
import { EmptyState } from '../../../../ui/query/EmptyState';
import { PagedList } from '../../../../ui/query/PagedList';
import { StatusChip } from '../../../../ui/StatusChip';
import { OverlapNotice } from '../runs/OverlapNotice';
import { useScheduleOverlaps } from '../runs/queries';
import { useScheduleFormatter } from '../useScheduleFormatter';
import { useScheduleAssignments } from './queries';

export function ScheduleList({ addAction }: { addAction: ButtonProps }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatValidity } = useScheduleFormatter();
  const hasOverlaps = Boolean(useScheduleOverlaps().data?.length);

  function renderAssignment(assignment: ScheduleAssignment): ReactNode {
    const count = assignment.crewSizes.reduce((sum, size) => sum + size, 0);
    return (
      <Row
        title={`${assignment.projectName ?? t('schedules.assignments.selection')} · ${assignment.plantName}`}
        subtitle={assignment.pattern.name}
        onPress={() => navigation.navigate('ScheduleAssignment', { assignmentId: assignment.id })}
      >
        <AppText variant="caption">
          {t('employees.count', { count })} · {formatValidity(assignment)}
        </AppText>
        {assignment.isReplaced && !assignment.isEnded && (
          <StatusChip
            tone="neutral"
            icon="swap-horizontal"
            label={t('schedules.assignments.replaced')}
          />
        )}
      </Row>
    );
  }

  return (
    <PagedList
      query={useScheduleAssignments()}
      header={hasOverlaps && <OverlapNotice />}
      getGroup={({ isEnded }) =>
        isEnded ? { key: 'ended', title: t('schedules.assignments.ended') } : { key: 'current' }
      }
      emptyState={
        <EmptyState
          icon="calendar-sync-outline"
          title={t('schedules.assignments.emptyTitle')}
          message={t('schedules.assignments.emptyMessage')}
          action={addAction}
        />
      }
      renderRow={renderAssignment}
    />
  );
}
