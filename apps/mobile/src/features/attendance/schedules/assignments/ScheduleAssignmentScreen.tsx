import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { IconButton } from '../../../../ui/IconButton';
import { Row } from '../../../../ui/layout/Row';
import { Screen } from '../../../../ui/layout/Screen';
import { ScrollContent } from '../../../../ui/layout/ScrollContent';
import { Section } from '../../../../ui/layout/Section';
import { QueryView } from '../../../../ui/query/QueryView';
import { useHasAccess } from '../../../companies/companyContext';
import { RunProgress } from '../runs/RunProgress';
import { useScheduleFormatter } from '../useScheduleFormatter';
import { CrewSection } from './CrewSection';
import { useScheduleAssignment } from './queries';
import { ScheduleActions } from './ScheduleActions';

export function ScheduleAssignmentScreen({
  route,
  navigation,
}: ScreenProps<'ScheduleAssignment'>): ReactNode {
  const { t } = useTranslation();
  const canWrite = useHasAccess({ attendance: 'write' });
  const { formatValidity } = useScheduleFormatter();
  const query = useScheduleAssignment(route.params.assignmentId);
  const { data } = query;

  return (
    <Screen
      title={data?.projectName ?? t('schedules.assignments.assignment')}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('schedules.assignments.edit')}
          isDisabled={!canWrite || !data}
          onPress={() =>
            data && navigation.navigate('ScheduleAssignmentEdit', { assignment: data })
          }
        />
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <RunProgress />
        <QueryView query={query}>
          {(assignment) => (
            <>
              <Section>
                <Row
                  icon="calendar-sync-outline"
                  title={assignment.pattern.name}
                  subtitle={assignment.plantName}
                  onPress={() =>
                    navigation.navigate('ShiftPatternForm', { pattern: assignment.pattern })
                  }
                />
                <Row
                  icon="calendar-range"
                  title={formatValidity(assignment)}
                  subtitle={t(
                    assignment.includesHolidays
                      ? 'schedules.assignments.includesHolidays'
                      : 'schedules.assignments.skipsHolidays',
                  )}
                />
              </Section>
              <CrewSection assignment={assignment} />
              <ScheduleActions assignment={assignment} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
