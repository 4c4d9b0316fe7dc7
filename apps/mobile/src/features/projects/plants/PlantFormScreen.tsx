import {
  plantFieldsSchema,
  wageZones,
  type PlantFields,
} from '@workforce/domain/projects/plantSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewRecordId } from '../../../device/hooks';
import type { ScreenProps } from '../../../navigation/screenParams';
import { FormScreen } from '../../../ui/form/FormScreen';
import { getChangedFields } from '../../../ui/form/getChangedFields';
import { SelectField } from '../../../ui/form/SelectField';
import { TextField } from '../../../ui/form/TextField';
import { TimeZoneField } from '../../../ui/form/TimeZoneField';
import { useZodForm } from '../../../ui/form/useZodForm';
import { Section } from '../../../ui/layout/Section';
import { useCompany, useHasAccess } from '../../companies/companyContext';
import { GeofenceFields } from './GeofenceFields';
import { useCreatePlant, useUpdatePlant } from './queries';

const DEFAULT_RADIUS_M = 200;

export function PlantFormScreen({ route }: ScreenProps<'PlantForm'>): ReactNode {
  const { plant } = route.params;
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const canWrite = useHasAccess({ projects: 'write' });
  const newPlantId = useNewRecordId();
  const createPlant = useCreatePlant();
  const updatePlant = useUpdatePlant();
  const form = useZodForm(
    plantFieldsSchema,
    plant ?? { name: '', radiusM: DEFAULT_RADIUS_M, timeZone, wageZone: 'general' },
  );

  function savePlant(fields: PlantFields): Promise<unknown> {
    return plant
      ? updatePlant.mutateAsync({ id: plant.id, ...getChangedFields(plant, fields) })
      : createPlant.mutateAsync({ id: newPlantId, ...fields });
  }

  return (
    <FormScreen
      title={plant?.name ?? t('projects.plants.new')}
      form={form}
      isReadOnly={!canWrite}
      onSubmit={savePlant}
    >
      <Section>
        <TextField form={form} name="name" kind="name" label={t('projects.plants.name')} />
      </Section>
      <GeofenceFields form={form} />
      <Section footnote={t('projects.plants.zonesHint')}>
        <TimeZoneField form={form} name="timeZone" />
        <SelectField
          form={form}
          name="wageZone"
          label={t('projects.plants.wageZone')}
          options={wageZones.map((value) => ({
            value,
            label: t(`projects.plants.wageZones.${value}`),
          }))}
        />
      </Section>
    </FormScreen>
  );
}
