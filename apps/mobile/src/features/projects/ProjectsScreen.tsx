import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/layout/Screen';
import { useHasAccess } from '../companies/companyContext';
import { PlantList } from './plants/PlantList';

export function ProjectsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ projects: 'write' });
  return (
    <Screen
      title={t('projects.title')}
      actions={
        <IconButton
          icon="plus"
          label={t('projects.plants.new')}
          isDisabled={!canWrite}
          onPress={() => navigation.navigate('PlantForm', {})}
        />
      }
    >
      <PlantList />
    </Screen>
  );
}
