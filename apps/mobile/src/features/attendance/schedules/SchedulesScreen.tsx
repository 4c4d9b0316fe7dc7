import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/layout/Screen';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useHasAccess } from '../../companies/companyContext';
import { ScheduleList } from './assignments/ScheduleList';
import { PatternList } from './patterns/PatternList';
import { RunProgress } from './runs/RunProgress';
import { TemplateList } from './templates/TemplateList';

const segments = ['assignments', 'patterns', 'templates'] as const;
type Segment = (typeof segments)[number];

export function SchedulesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ attendance: 'write' });
  const [segment, setSegment] = useState<Segment>('assignments');

  const formOpeners: Record<Segment, () => void> = {
    assignments: () => navigation.navigate('ScheduleAssignmentForm', { plant: null }),
    patterns: () => navigation.navigate('ShiftPatternForm', {}),
    templates: () => navigation.navigate('ShiftTemplateForm', {}),
  };
  const addAction: ButtonProps = {
    label: t(`schedules.${segment}.new`),
    isDisabled: !canWrite,
    onPress: formOpeners[segment],
  };

  return (
    <Screen
      title={t('schedules.assignments.title')}
      actions={<IconButton {...addAction} icon="plus" />}
    >
      <Toolbar>
        <SegmentedControl
          options={segments.map((value) => ({ value, label: t(`schedules.${value}.title`) }))}
          value={segment}
          onChange={setSegment}
        />
        <RunProgress />
      </Toolbar>
      {segment === 'assignments' && <ScheduleList addAction={addAction} />}
      {segment === 'patterns' && <PatternList />}
      {segment === 'templates' && <TemplateList addAction={addAction} />}
    </Screen>
  );
}
