import { useNavigation } from '@react-navigation/native';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoResults } from '../../../ui/query/EmptyState';
import { RecordSheet, type RecordChoiceProps } from '../../../ui/query/RecordSheet';
import { NoPlants } from './NoPlants';
import { usePlants } from './queries';

export function PlantSheet(props: RecordChoiceProps<Plant>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');

  function openPlantForm(): void {
    props.onClose();
    navigation.navigate('PlantForm', {});
  }

  return (
    <RecordSheet
      {...props}
      title={t('projects.plants.plant')}
      query={usePlants(search)}
      emptyState={search ? <NoResults /> : <NoPlants onAdd={openPlantForm} />}
      onSearch={setSearch}
    />
  );
}
