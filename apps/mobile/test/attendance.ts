import { offsetNorth } from '@workforce/domain/projects/geofence';
import { createTestDevice, renderSignedInApp } from './renderApp';

export const PENDING_TEXT = 'Saved on your phone. It is sent when there is a connection.';
export const RECEIVED_TEXT = 'Received by your company';

export function createPosition(plant, distanceM, fields = {}) {
  return { ...offsetNorth(plant, distanceM), accuracyM: 10, isMocked: false, ...fields };
}

/** Launches the app as the fixture's employee, who lands on Check-in. */
export function openCheckIn(
  { client, company, plant },
  { position = createPosition(plant, 20), permission = 'granted' } = {},
) {
  const device = createTestDevice();
  device.position.setValue(position);
  device.locationPermission.setValue(permission);
  return renderSignedInApp(client, company, { device });
}
