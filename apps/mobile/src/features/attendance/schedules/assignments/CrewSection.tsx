import { useNavigation } from '@react-navigation/native';
import type { ScheduleAssignment } from '@workforce/domain/attendance/schedules/assignmentSchemas';
import { getCycle } from '@workforce/domain/attendance/schedules/cycle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import { useScheduleFormatter } from '../useScheduleFormatter';
import { CrewWeek } from './CrewWeek';

/** Each crew's size and next days. A row opens its members. */
export function CrewSection({ assignment }: { assignment: ScheduleAssignment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCrew } = useScheduleFormatter();
  const rotation = { ...assignment, cycle: getCycle(assignment.pattern) };
  const target = assignment.projectId ? 'project' : 'selection';

  return (
    <Section footnote={t(`schedules.assignments.${target}Hint`)}>
      {assignment.crewSizes.map((count, crewIndex) => (
        <View key={crewIndex}>
          <Row
            title={formatCrew(crewIndex)}
            value={t('employees.count', { count })}
            onPress={() => navigation.navigate('ScheduleMembers', { assignment, crewIndex })}
          />
          {!assignment.isEnded && <CrewWeek rotation={rotation} crewIndex={crewIndex} />}
        </View>
      ))}
    </Section>
  );
}
