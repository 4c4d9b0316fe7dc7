import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { PagedList } from '../../../ui/query/PagedList';
import { NoPlants } from './NoPlants';
import { usePlants } from './queries';

export function PlantList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={usePlants()}
      emptyState={<NoPlants onAdd={() => navigation.navigate('PlantForm', {})} />}
      renderRow={(plant) => (
        <Row
          icon="factory"
          title={plant.name}
          subtitle={t('projects.plants.summary', {
            radiusM: plant.radiusM,
            wageZone: t(`projects.plants.wageZones.${plant.wageZone}`),
          })}
          onPress={() => navigation.navigate('PlantForm', { plant })}
        />
      )}
    />
  );
}
