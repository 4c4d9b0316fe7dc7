import type { Plant } from '@workforce/domain/projects/plantSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../../ui/FilterChip';
import { PlantSheet } from './PlantSheet';

interface PlantFilterProps {
  plant: Plant | null;
  onChange: (plant: Plant | null) => void;
}

export function PlantFilter({ plant, onChange }: PlantFilterProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        label={t('projects.plants.plant')}
        valueLabel={plant?.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PlantSheet
          selectedId={plant?.id}
          nullLabel={t('projects.plants.all')}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
