import * as library from 'expo-notifications';
import { Platform } from 'react-native';
import { createObservable } from '../observable';
import { createPushNotifications, mapPermission } from './notifications';

let mockExtra;

jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { extra: mockExtra };
  },
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async () => ({ data: 'ExponentPushToken[a]' })),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  setAutoServerRegistrationEnabledAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

async function createNotifications(
  extra = { eas: { projectId: 'id' }, hasGoogleServicesFile: true },
) {
  mockExtra = extra;
  const notifications = createPushNotifications(createObservable('active'));
  await new Promise(setImmediate);
  return notifications;
}

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('maps the permission %j to %s', (response, expected) => {
  expect(mapPermission(response)).toBe(expected);
});

it('is unavailable in a build without a project id', async () => {
  const { permission } = await createNotifications({ eas: {}, hasGoogleServicesFile: true });

  expect(permission.getValue()).toBe('unavailable');
});

it('needs the Firebase file only on Android', async () => {
  const { permission } = await createNotifications({ eas: { projectId: 'id' } });

  expect(permission.getValue()).toBe(Platform.OS === 'ios' ? 'granted' : 'unavailable');
});

it("requests the token for the build's project", async () => {
  const notifications = await createNotifications();

  expect(await notifications.getToken()).toBe('ExponentPushToken[a]');
  expect(library.getExpoPushTokenAsync).toHaveBeenCalledWith({ projectId: 'id' });
});

it('reports a token only when it differs from the last', async () => {
  const listener = jest.fn();
  (await createNotifications()).subscribeToTokenChanges(listener);
  const [[emitToken]] = jest.mocked(library.addPushTokenListener).mock.calls;

  for (const data of ['a', 'a', 'b', 'b']) emitToken({ data });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports the tap that launched the app, and clears it', async () => {
  const request = { identifier: 'tag', content: { data: { kind: 'payslip' } } };
  jest
    .mocked(library.getLastNotificationResponse)
    .mockReturnValue({ notification: { date: 5, request } });
  const listener = jest.fn();

  (await createNotifications()).subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ id: 'tag 5', data: { kind: 'payslip' } }]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

it('unregisters although disabling the automatic registration rejects, as on iOS', async () => {
  jest
    .mocked(library.setAutoServerRegistrationEnabledAsync)
    .mockRejectedValue(new Error('cannot cast null to String'));

  await (await createNotifications()).unregister();

  expect(library.unregisterForNotificationsAsync).toHaveBeenCalled();
});
