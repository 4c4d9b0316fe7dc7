import { useNavigation } from '@react-navigation/native';
import type { Project } from '@workforce/domain/projects/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/layout/Row';
import { Section } from '../../ui/layout/Section';
import { EmptyState } from '../../ui/query/EmptyState';
import { PagedList } from '../../ui/query/PagedList';
import { EmployeeRow } from '../employees/EmployeeRow';
import { useEmployees } from '../employees/queries';
import { Headcount } from './Headcount';
import { ProjectStatusChip } from './ProjectStatusChip';

/** A project's employees, under its summary. */
export function ProjectEmployeeList({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={useEmployees({ projectId: project.id, status: 'notTerminated' })}
      header={
        <Section>
          <Row
            title={project.name}
            subtitle={project.plantName}
            trailing={<Headcount count={project.headcount} variant="figure" />}
          >
            <ProjectStatusChip isActive={project.active} />
          </Row>
        </Section>
      }
      emptyState={
        <EmptyState
          icon="account-group-outline"
          title={t('projects.noEmployeesTitle')}
          message={t(
            project.active ? 'projects.noEmployeesMessage' : 'projects.errors.PROJECT_INACTIVE',
          )}
        />
      }
      renderRow={(employee) => (
        <EmployeeRow
          employee={employee}
          isProjectHidden
          onPress={() => navigation.navigate('Employee', { employeeId: employee.id })}
        />
      )}
    />
  );
}
