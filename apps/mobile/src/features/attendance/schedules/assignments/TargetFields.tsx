import type { NewScheduleAssignment } from '@workforce/domain/attendance/schedules/assignmentSchemas';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import type { Project } from '@workforce/domain/projects/schemas';
import { useState, type ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../../../ui/form/PickerField';
import { RecordField } from '../../../../ui/form/RecordField';
import { Section } from '../../../../ui/layout/Section';
import { SegmentedControl } from '../../../../ui/SegmentedControl';
import { EmployeesField } from '../../../employees/EmployeesField';
import { PlantSheet } from '../../../projects/plants/PlantSheet';
import { ActiveProjectSheet } from '../../../projects/ProjectSheet';

const targets = ['project', 'selection'] as const;
type Target = (typeof targets)[number];

interface TargetFieldsProps {
  form: UseFormReturn<NewScheduleAssignment>;
  initialPlant: Plant | null;
}

/** Who a new assignment is for, and where. Choosing a project also chooses its plant. */
export function TargetFields({ form, initialPlant }: TargetFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'projectId' });
  const [project, setProject] = useState<Project | null>(null);
  const target: Target = field.value === null ? 'selection' : 'project';

  function selectProject(selectedProject: Project | null): void {
    setProject(selectedProject);
    field.onChange(selectedProject?.id ?? '');
    if (selectedProject)
      form.setValue('plantId', selectedProject.plantId, { shouldValidate: true });
  }

  function selectTarget(selectedTarget: Target): void {
    if (selectedTarget === target) return;
    form.setValue('employeeIds', []);
    field.onChange(selectedTarget === 'project' ? (project?.id ?? '') : null);
  }

  return (
    <>
      <SegmentedControl
        options={targets.map((value) => ({ value, label: t(`schedules.assignments.${value}`) }))}
        value={target}
        onChange={selectTarget}
      />
      <Section footnote={t(`schedules.assignments.${target}Hint`)}>
        {target === 'project' ? (
          <PickerField
            label={t('projects.project')}
            valueLabel={project?.name}
            error={fieldState.error?.message}
            renderPicker={(closePicker) => (
              <ActiveProjectSheet
                selectedId={project?.id}
                onSelect={selectProject}
                onClose={closePicker}
              />
            )}
          />
        ) : (
          <EmployeesField form={form} name="employeeIds" label={t('common.sections.Employees')} />
        )}
        {/* The key drops the name of a plant that was chosen before the project. */}
        <RecordField
          key={project?.id}
          form={form}
          name="plantId"
          label={t('projects.plants.plant')}
          Sheet={PlantSheet}
          initialName={project?.plantName ?? initialPlant?.name}
        />
      </Section>
    </>
  );
}
