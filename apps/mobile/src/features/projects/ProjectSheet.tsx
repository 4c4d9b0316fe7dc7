import { useNavigation } from '@react-navigation/native';
import type { Project, ProjectQuery } from '@workforce/domain/projects/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoResults } from '../../ui/query/EmptyState';
import { RecordSheet, type RecordChoiceProps } from '../../ui/query/RecordSheet';
import { NoProjects } from './NoProjects';
import { useProjects } from './queries';

type ProjectSheetProps = RecordChoiceProps<Project> & Pick<ProjectQuery, 'plantId' | 'active'>;

export function ProjectSheet({ plantId, active, ...choiceProps }: ProjectSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');

  function openProjectForm(): void {
    choiceProps.onClose();
    navigation.navigate('ProjectForm', {});
  }

  return (
    <RecordSheet
      {...choiceProps}
      title={t('projects.project')}
      query={useProjects({ search, plantId, active })}
      emptyState={search || plantId ? <NoResults /> : <NoProjects onAdd={openProjectForm} />}
      getSubtitle={(project) => project.plantName}
      onSearch={setSearch}
    />
  );
}

/** Offers only the projects that accept employees. */
export function ActiveProjectSheet(props: RecordChoiceProps<Project>): ReactNode {
  return <ProjectSheet {...props} active />;
}
