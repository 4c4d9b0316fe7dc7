import { useIsFocused } from '@react-navigation/native';
import type { Shift } from '@workforce/domain/attendance/shiftSchemas';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice, type Position } from '../../../device/device';
import { Row } from '../../../ui/layout/Row';
import { CORNER_RADIUS, useAppTheme } from '../../../ui/theme';
import { useAttendanceFormatter } from '../useAttendanceFormatter';

interface PlantCardProps {
  plant: Plant;
  shift: Shift | undefined;
  /** Shown while there is no current `shift`. */
  nextShift: Shift | undefined;
  position: Position | undefined;
}

/** The shift and its plant, over a map that takes the rest of the screen. */
export function PlantCard({ plant, shift, nextShift, position }: PlantCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatShift } = useAttendanceFormatter();
  const { GeofenceMap } = useDevice();
  // Android's map keeps a marker that is removed while its tab is hidden.
  const isFocused = useIsFocused();
  const subtitleWithoutShift = nextShift
    ? t('checkIn.nextShift', { shift: formatShift(nextShift) })
    : t('checkIn.noShift');

  return (
    <View style={[styles.card, GeofenceMap && styles.fill, { backgroundColor: colors.surface }]}>
      <Row
        icon="factory"
        title={plant.name}
        subtitle={shift ? t('checkIn.shift', { shift: formatShift(shift) }) : subtitleWithoutShift}
      />
      {GeofenceMap && (
        <View style={[styles.fill, styles.map]}>
          {isFocused && (
            <GeofenceMap
              geofence={plant}
              position={position}
              accessibilityLabel={t('checkIn.map')}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER_RADIUS, overflow: 'hidden' },
  fill: { flexGrow: 1 },
  map: { minHeight: 120 },
});
