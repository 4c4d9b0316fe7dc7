import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/layout/Screen';
import { Toolbar } from '../../ui/layout/Toolbar';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useHasAccess } from '../companies/companyContext';
import { PlantList } from './plants/PlantList';
import { ProjectList } from './ProjectList';

const segments = ['projects', 'plants'] as const;

export function ProjectsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ projects: 'write' });
  const [segment, setSegment] = useState<(typeof segments)[number]>('projects');
  const showsPlants = segment === 'plants';

  return (
    <Screen
      title={t('projects.title')}
      actions={
        <IconButton
          icon="plus"
          label={t(showsPlants ? 'projects.plants.new' : 'projects.new')}
          isDisabled={!canWrite}
          onPress={() => navigation.navigate(showsPlants ? 'PlantForm' : 'ProjectForm', {})}
        />
      }
    >
      <Toolbar>
        <SegmentedControl
          options={segments.map((value) => ({ value, label: t(`projects.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </Toolbar>
      {showsPlants ? <PlantList /> : <ProjectList />}
    </Screen>
  );
}
