import { coordinatesSchema, type Coordinates } from '@workforce/domain/projects/geofence';
import type { PlantFields } from '@workforce/domain/projects/plantSchemas';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../device/device';
import { locatePhone, type LocationFailure } from '../../../device/locatePhone';
import { Button } from '../../../ui/Button';
import { FieldMessage } from '../../../ui/form/FieldMessage';
import { TextField } from '../../../ui/form/TextField';
import { Section } from '../../../ui/layout/Section';
import { LocationNotice } from '../../../ui/LocationNotice';

/** Sets `lat`, `lng` and `radiusM`, by a tap on the map or from the phone's position. */
export function GeofenceFields({
  form,
}: {
  form: UseFormReturn<PlantFields, unknown, PlantFields>;
}): ReactNode {
  const { t } = useTranslation();
  const { location, GeofenceMap } = useDevice();
  const [locationFailure, setLocationFailure] = useState<LocationFailure>();
  const [lat, lng, radiusM] = useWatch({ control: form.control, name: ['lat', 'lng', 'radiusM'] });
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const center = coordinatesSchema.safeParse({ lat, lng }).data;

  function setCenter(point: Coordinates): void {
    const options = { shouldDirty: true, shouldValidate: isSubmitted };
    form.setValue('lat', point.lat, options);
    form.setValue('lng', point.lng, options);
  }

  async function centerOnPhone(): Promise<void> {
    await location.requestPermission();
    const { position, failure } = await locatePhone(location);
    setLocationFailure(failure);
    if (position) setCenter(position);
  }

  return (
    <>
      <Section title={t('projects.plants.geofence')} footnote={t('projects.plants.geofenceHint')}>
        <View>
          {GeofenceMap && (
            <View style={styles.map}>
              <GeofenceMap
                geofence={center && { ...center, radiusM: Number(radiusM) || 1 }}
                accessibilityLabel={t('projects.plants.map')}
                onPressPoint={setCenter}
              />
            </View>
          )}
          <Button
            variant="text"
            icon="crosshairs-gps"
            label={t('projects.plants.usePosition')}
            onPress={centerOnPhone}
          />
          <FieldMessage
            error={errors.lat && t('projects.plants.centerRequired')}
            hint={
              center &&
              t('projects.plants.center', {
                latitude: center.lat.toFixed(5),
                longitude: center.lng.toFixed(5),
              })
            }
          />
        </View>
        <TextField
          form={form}
          name="radiusM"
          kind="integer"
          unit="m"
          label={t('projects.plants.radius')}
        />
      </Section>
      {locationFailure && <LocationNotice failure={locationFailure} onRetry={centerOnPhone} />}
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 220 } });
