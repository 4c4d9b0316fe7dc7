import type { ScheduleAssignmentFields } from '@workforce/domain/attendance/schedules/assignmentSchemas';
import { getMaxCrewCount, suggestCrewCount } from '@workforce/domain/attendance/schedules/crews';
import { getCycle } from '@workforce/domain/attendance/schedules/cycle';
import type { ShiftPattern } from '@workforce/domain/attendance/schedules/patternSchemas';
import { useState, type ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PickerField } from '../../../../ui/form/PickerField';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import { PatternSheet } from '../patterns/PatternSheet';
import { RotationPreview } from '../RotationPreview';
import { StepperRow } from '../StepperRow';
import { useScheduleFormatter } from '../useScheduleFormatter';
import { CrewWeek } from './CrewWeek';

interface PatternFieldsProps {
  form: UseFormReturn<ScheduleAssignmentFields>;
  initialPattern?: ShiftPattern;
}

/** The pattern and the number of crews, with the overtime and each crew's first days. */
export function PatternFields({ form, initialPattern }: PatternFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatCrew } = useScheduleFormatter();
  const { control } = form;
  const patternId = useController({ control, name: 'patternId' });
  const { field: crewCount } = useController({ control, name: 'crewCount' });
  const startDate = useWatch({ control, name: 'startDate' });
  const [pattern, setPattern] = useState(initialPattern);
  const rotation = pattern && { cycle: getCycle(pattern), startDate, crewCount: crewCount.value };

  function selectPattern(selectedPattern: ShiftPattern): void {
    if (selectedPattern.id !== pattern?.id) {
      crewCount.onChange(suggestCrewCount(getCycle(selectedPattern)));
    }
    setPattern(selectedPattern);
    patternId.field.onChange(selectedPattern.id);
  }

  return (
    <>
      <Section>
        <PickerField
          label={t('schedules.patterns.pattern')}
          valueLabel={pattern?.name}
          error={patternId.fieldState.error?.message}
          renderPicker={(closePicker) => (
            <PatternSheet selectedId={pattern?.id} onSelect={selectPattern} onClose={closePicker} />
          )}
        />
        {rotation && (
          <StepperRow
            label={t('schedules.crews.title')}
            value={rotation.crewCount}
            maximum={getMaxCrewCount(rotation.cycle.length)}
            onChange={crewCount.onChange}
          />
        )}
      </Section>
      {rotation && (
        <>
          <RotationPreview {...rotation} />
          <Section footnote={rotation.crewCount > 1 ? t('schedules.crews.hint') : undefined}>
            {Array.from({ length: rotation.crewCount }, (_, crewIndex) => (
              <View key={crewIndex}>
                <Row title={formatCrew(crewIndex)} />
                <CrewWeek rotation={rotation} crewIndex={crewIndex} />
              </View>
            ))}
          </Section>
        </>
      )}
    </>
  );
}
