import {
  convertMetersToLatitudeDegrees,
  type Coordinates,
  type Geofence,
} from '@workforce/domain/projects/geofence';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { GeofenceMapProps } from '../src/device/device';
import { getMapRegion } from '../src/device/mapRegion';
import { useAppTheme } from '../src/ui/theme';

const GRID_PATH = Array.from(
  { length: 30 },
  (_, index) => `M${index * 48} 0v1440M0 ${index * 48}h1440`,
).join('');

/** A map without tiles: the geofence and the position, to scale, on a grid. */
export function createFakeMap(
  onDrawGeofence: (geofence: Geofence) => void,
): ComponentType<GeofenceMapProps> {
  return function FakeMap({ geofence, position, accessibilityLabel, onPressPoint }): ReactNode {
    const { colors } = useAppTheme();
    const [{ width, height }, setSize] = useState({ width: 320, height: 220 });
    useEffect(() => geofence && onDrawGeofence(geofence), [geofence]);

    const { latitude, longitude, latitudeDelta } = getMapRegion(geofence, position);
    const verticalScale = Math.min(width, height) / latitudeDelta;
    const horizontalScale = verticalScale * Math.cos((latitude * Math.PI) / 180);

    function projectPoint({ lat, lng }: Coordinates): { cx: number; cy: number } {
      return {
        cx: width / 2 + (lng - longitude) * horizontalScale,
        cy: height / 2 - (lat - latitude) * verticalScale,
      };
    }

    return (
      <View
        aria-label={accessibilityLabel}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.surfaceVariant }]}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        onStartShouldSetResponder={() => onPressPoint !== undefined}
        onResponderRelease={({ nativeEvent: { locationX, locationY } }) =>
          onPressPoint?.({
            lat: latitude + (height / 2 - locationY) / verticalScale,
            lng: longitude + (locationX - width / 2) / horizontalScale,
          })
        }
      >
        <Svg width={width} height={height}>
          <Path d={GRID_PATH} stroke={colors.surface} strokeWidth={4} />
          {geofence && (
            <Circle
              {...projectPoint(geofence)}
              r={convertMetersToLatitudeDegrees(geofence.radiusM) * verticalScale}
              fill={colors.primary}
              fillOpacity={0.2}
              stroke={colors.primary}
              strokeWidth={2}
            />
          )}
          {position && (
            <Circle
              {...projectPoint(position)}
              r={8}
              fill={colors.primary}
              stroke="white"
              strokeWidth={3}
            />
          )}
        </Svg>
      </View>
    );
  };
}
