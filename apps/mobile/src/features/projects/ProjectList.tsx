import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Row } from '../../ui/layout/Row';
import { Toolbar } from '../../ui/layout/Toolbar';
import { NoResults } from '../../ui/query/EmptyState';
import { PagedList } from '../../ui/query/PagedList';
import { SearchField } from '../../ui/SearchField';
import { Headcount } from './Headcount';
import { NoProjects } from './NoProjects';
import { ProjectStatusChip } from './ProjectStatusChip';
import { useProjects } from './queries';

export function ProjectList(): ReactNode {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  return (
    <>
      <Toolbar>
        <SearchField onSearch={setSearch} />
      </Toolbar>
      <PagedList
        query={useProjects({ search })}
        emptyState={
          search ? (
            <NoResults />
          ) : (
            <NoProjects onAdd={() => navigation.navigate('ProjectForm', {})} />
          )
        }
        renderRow={(project) => (
          <Row
            title={project.name}
            subtitle={project.plantName}
            trailing={<Headcount count={project.headcount} variant="title" />}
            onPress={() => navigation.navigate('Project', { projectId: project.id })}
          >
            {!project.active && <ProjectStatusChip isActive={false} />}
          </Row>
        )}
      />
    </>
  );
}
