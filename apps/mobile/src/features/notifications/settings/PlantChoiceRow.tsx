import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';
import { Sheet } from '../../../ui/layout/Sheet';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { usePlants } from '../../projects/plants/queries';

interface PlantChoiceProps {
  /** Empty means every plant. */
  plantIds: string[];
  onChange: (plantIds: string[]) => void;
}

function PlantChoiceList({ plantIds, onChange }: PlantChoiceProps): ReactNode {
  const { t } = useTranslation();

  function togglePlant(id: string): void {
    onChange(plantIds.includes(id) ? plantIds.filter((other) => other !== id) : [...plantIds, id]);
  }

  return (
    <PagedList
      query={usePlants()}
      emptyState={<EmptyState icon="factory" title={t('common.noResults')} />}
      header={
        <Section>
          <Row
            title={t('notifications.plants.all')}
            selection={{ role: 'checkbox', isSelected: plantIds.length === 0 }}
            onPress={() => onChange([])}
          />
        </Section>
      }
      renderRow={({ id, name }) => (
        <Row
          title={name}
          selection={{ role: 'checkbox', isSelected: plantIds.includes(id) }}
          onPress={() => togglePlant(id)}
        />
      )}
    />
  );
}

export function PlantChoiceRow(props: PlantChoiceProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const count = props.plantIds.length;
  return (
    <>
      <Row
        title={t('notifications.plants.title')}
        value={
          count === 0 ? t('notifications.plants.all') : t('notifications.plants.count', { count })
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('notifications.plants.title')}
          isFullHeight
          onClose={() => setIsOpen(false)}
        >
          <PlantChoiceList {...props} />
        </Sheet>
      )}
    </>
  );
}
