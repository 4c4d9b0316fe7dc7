import { useNavigation } from '@react-navigation/native';
import {
  getCycle,
  isWeeklyCycle,
  listRestMinutes,
} from '@workforce/domain/attendance/schedules/cycle';
import { MAX_CYCLE_DAY_COUNT } from '@workforce/domain/attendance/schedules/patternSchemas';
import type { ShiftTemplate } from '@workforce/domain/attendance/schedules/templateSchemas';
import { DAYS_PER_WEEK } from '@workforce/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldMessage } from '../../../../ui/form/FieldMessage';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import { RotationPreview } from '../RotationPreview';
import { StepperRow } from '../StepperRow';
import { useScheduleFormatter } from '../useScheduleFormatter';
import { CycleGrid } from './CycleGrid';

interface CycleEditorProps {
  templates: ShiftTemplate[];
  templateIds: (string | null)[];
  error: string | undefined;
  onChange: (templateIds: (string | null)[]) => void;
}

/** The user chooses a template, and then taps the days that have it. */
export function CycleEditor({
  templates,
  templateIds,
  error,
  onChange,
}: CycleEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatHours } = useScheduleFormatter();
  const [chosenId, setChosenId] = useState(templateIds.find(Boolean));
  const activeId = chosenId ?? templates[0]?.id ?? null;
  const cycle = getCycle({ templateIds, templates });
  const backToBackIndex = listRestMinutes(cycle).indexOf(0);

  function toggleDay(dayIndex: number): void {
    const dayId = templateIds[dayIndex] === activeId ? null : activeId;
    onChange(templateIds.map((id, index) => (index === dayIndex ? dayId : id)));
  }

  function resizeCycle(length: number): void {
    onChange(Array.from({ length }, (_, index) => templateIds[index] ?? null));
  }

  return (
    <>
      <Section title={t('schedules.patterns.chooseTemplate')}>
        {templates.map((template) => (
          <Row
            key={template.id}
            title={`${template.name} · ${formatHours(template)}`}
            selection={{ role: 'radio', isSelected: template.id === activeId }}
            onPress={() => setChosenId(template.id)}
          />
        ))}
        <Row
          tone="info"
          icon="plus"
          title={t('schedules.templates.new')}
          onPress={() => navigation.navigate('ShiftTemplateForm', {})}
        />
      </Section>
      <Section
        title={t('schedules.patterns.tapDays')}
        footnote={t(
          isWeeklyCycle(cycle) ? 'schedules.patterns.weeklyHint' : 'schedules.patterns.cycleHint',
        )}
      >
        <View>
          <CycleGrid cycle={cycle} onPressDay={toggleDay} />
          <FieldMessage
            error={error}
            warning={
              backToBackIndex >= 0
                ? t('schedules.patterns.noRest', { number: backToBackIndex + 1 })
                : undefined
            }
          />
        </View>
        <StepperRow
          label={t('schedules.patterns.dayCount')}
          value={cycle.length}
          maximum={MAX_CYCLE_DAY_COUNT}
          onChange={resizeCycle}
        />
        {cycle.length + DAYS_PER_WEEK <= MAX_CYCLE_DAY_COUNT && (
          <Row
            tone="info"
            icon="plus"
            title={t('schedules.patterns.addWeek')}
            onPress={() => resizeCycle(cycle.length + DAYS_PER_WEEK)}
          />
        )}
      </Section>
      <RotationPreview cycle={cycle} />
    </>
  );
}
