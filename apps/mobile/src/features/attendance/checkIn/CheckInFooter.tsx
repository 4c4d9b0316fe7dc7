import { findPositionError, MAX_ACCURACY_M } from '@workforce/domain/attendance/checkInRules';
import { calculateDistanceMeters } from '@workforce/domain/projects/geofence';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { LocationNotice } from '../../../ui/LocationNotice';
import { Notice } from '../../../ui/Notice';
import { spacing } from '../../../ui/theme';
import { useAttendanceFormatter } from '../useAttendanceFormatter';
import { CheckInButton, type CheckInTarget } from './CheckInButton';
import type { PhoneLocation } from './usePhoneLocation';

interface CheckInFooterProps extends CheckInTarget {
  location: PhoneLocation;
}

/** The button, under the distance or whatever else decides whether it is enabled. */
export function CheckInFooter({ location, ...target }: CheckInFooterProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useAttendanceFormatter();
  const { position, failure, needsPermission } = location;
  const measurement = position && {
    distanceM: calculateDistanceMeters(position, target.plant),
    radiusM: target.plant.radiusM,
    accuracyM: position.accuracyM,
  };
  const isAccepted = measurement !== undefined && !findPositionError(measurement);

  function renderStatus(): ReactNode {
    if (needsPermission) return <Notice tone="info" message={t('common.location.denied')} />;
    if (failure) return <LocationNotice failure={failure} onRetry={location.restartTracking} />;
    if (!measurement) return <Notice tone="neutral" message={t('checkIn.locating')} />;

    const values = {
      distance: formatDistance(measurement.distanceM),
      radius: formatDistance(measurement.radiusM),
      accuracy: formatDistance(measurement.accuracyM),
    };
    if (isAccepted) return <Notice tone="info" message={t('checkIn.inside', values)} />;
    const reason = measurement.accuracyM > MAX_ACCURACY_M ? 'inaccurate' : 'outside';
    return <Notice tone="warning" message={t(`checkIn.${reason}`, values)} />;
  }

  return (
    <View style={styles.footer}>
      {renderStatus()}
      {needsPermission ? (
        <Button
          icon="crosshairs-gps"
          label={t('checkIn.useLocation')}
          onPress={location.requestPermission}
        />
      ) : (
        <CheckInButton {...target} position={isAccepted ? position : undefined} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
