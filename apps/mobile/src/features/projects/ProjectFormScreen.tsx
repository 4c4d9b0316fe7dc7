import { projectFieldsSchema, type ProjectFields } from '@workforce/domain/projects/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../device/hooks';
import type { ScreenProps } from '../../navigation/screenParams';
import { FormScreen } from '../../ui/form/FormScreen';
import { getChangedFields } from '../../ui/form/getChangedFields';
import { RecordField } from '../../ui/form/RecordField';
import { SwitchField } from '../../ui/form/SwitchField';
import { TextField } from '../../ui/form/TextField';
import { useZodForm } from '../../ui/form/useZodForm';
import { Section } from '../../ui/layout/Section';
import { useHasAccess } from '../companies/companyContext';
import { PlantSheet } from './plants/PlantSheet';
import { useCreateProject, useUpdateProject } from './queries';

export function ProjectFormScreen({ route }: ScreenProps<'ProjectForm'>): ReactNode {
  const { project } = route.params;
  const { t } = useTranslation();
  const canWrite = useHasAccess({ projects: 'write' });
  const newProjectId = useNewRecordId();
  const createProject = useCreateProject();
  const updateProject = useUpdateProject();
  const form = useZodForm(projectFieldsSchema, project ?? { name: '', plantId: '', active: true });

  function saveProject(fields: ProjectFields): Promise<unknown> {
    return project
      ? updateProject.mutateAsync({ id: project.id, ...getChangedFields(project, fields) })
      : createProject.mutateAsync({ id: newProjectId, ...fields });
  }

  return (
    <FormScreen
      title={t(project ? 'projects.edit' : 'projects.new')}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={saveProject}
    >
      <Section footnote={t('projects.plantHint')}>
        <TextField form={form} name="name" label={t('projects.name')} />
        <RecordField
          form={form}
          name="plantId"
          label={t('projects.plants.plant')}
          Sheet={PlantSheet}
          initialName={project?.plantName}
        />
      </Section>
      {project && (
        <Section footnote={t('projects.activeHint')}>
          <SwitchField form={form} name="active" label={t('projects.active')} />
        </Section>
      )}
    </FormScreen>
  );
}
