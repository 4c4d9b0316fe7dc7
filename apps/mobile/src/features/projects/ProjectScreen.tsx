import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/screenParams';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/layout/Screen';
import { getVisibleData, QueryView } from '../../ui/query/QueryView';
import { useHasAccess } from '../companies/companyContext';
import { AssignmentSheet } from './assignments/AssignmentSheet';
import type { AssignmentAction } from './assignments/queries';
import { ProjectEmployeeList } from './ProjectEmployeeList';
import { useProject } from './queries';

export function ProjectScreen({ route, navigation }: ScreenProps<'Project'>): ReactNode {
  const { t } = useTranslation();
  const canWrite = useHasAccess({ projects: 'write' });
  const [action, setAction] = useState<AssignmentAction>();
  const query = useProject(route.params.projectId);
  const project = getVisibleData(query);

  return (
    <Screen
      title={t('projects.project')}
      actions={
        <>
          <IconButton
            icon="account-multiple-minus-outline"
            label={t('projects.unassign.title')}
            isDisabled={!canWrite || !project?.headcount}
            onPress={() => setAction('unassign')}
          />
          <IconButton
            icon="pencil-outline"
            label={t('common.edit')}
            isDisabled={!canWrite || !project}
            onPress={() => navigation.navigate('ProjectForm', { project })}
          />
        </>
      }
      footer={
        <Button
          label={t('projects.assign.title')}
          isDisabled={!canWrite || !project?.active}
          requiresConnection
          onPress={() => setAction('assign')}
        />
      }
    >
      <QueryView query={query}>{(data) => <ProjectEmployeeList project={data} />}</QueryView>
      {project && action && (
        <AssignmentSheet project={project} action={action} onClose={() => setAction(undefined)} />
      )}
    </Screen>
  );
}
