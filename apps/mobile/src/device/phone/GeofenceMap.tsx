import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { useAppTheme } from '../../ui/theme';
import type { GeofenceMapProps } from '../device';
import { getMapRegion } from '../mapRegion';

export function GeofenceMap({
  geofence,
  position,
  accessibilityLabel,
  onPressPoint,
}: GeofenceMapProps): ReactNode {
  const { colors } = useAppTheme();
  const mapRef = useRef<MapView>(null);
  const region = getMapRegion(geofence, position);
  const isInteractive = onPressPoint !== undefined;

  const showRegion = useEffectEvent(() => mapRef.current?.animateToRegion(region));
  useEffect(() => showRegion(), [region.latitude, region.longitude, region.latitudeDelta]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      initialRegion={region}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPressPoint?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {geofence && (
        <Circle
          center={{ latitude: geofence.lat, longitude: geofence.lng }}
          radius={geofence.radiusM}
          strokeWidth={2}
          strokeColor={colors.primary}
          fillColor={`${colors.primary}33`}
        />
      )}
      {position && <Marker coordinate={{ latitude: position.lat, longitude: position.lng }} />}
    </MapView>
  );
}
