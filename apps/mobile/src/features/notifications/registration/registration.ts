import type { Language } from '@workforce/domain/language';
import { getData, type ApiClient } from '../../../api/client';
import type { Device } from '../../../device/device';

/** Not a session item: it outlives a sign-out until the server has ended the registration. */
const REGISTRATION_ID_KEY = 'pushRegistrationId';

export async function registerPhone(
  device: Device,
  api: ApiClient,
  language: Language,
): Promise<void> {
  const token = await device.notifications.getToken();
  const { id } = await getData(api.PUT('/push-registration', { body: { token, language } }));
  await device.encryptedStore.setItem(REGISTRATION_ID_KEY, id);
}

/** Offline it rejects, and the next call tries again. */
export async function unregisterPhone(device: Device, publicApi: ApiClient): Promise<void> {
  const id = await device.encryptedStore.getItem(REGISTRATION_ID_KEY);
  if (!id) return;

  // Either step alone stops the notifications. Only iOS completes the first without a connection.
  await Promise.all([
    device.notifications.unregister(),
    getData(publicApi.DELETE('/push-registrations/{id}', { params: { path: { id } } })),
  ]);
  // A user may have signed in meanwhile.
  if ((await device.encryptedStore.getItem(REGISTRATION_ID_KEY)) === id) {
    await device.encryptedStore.removeItem(REGISTRATION_ID_KEY);
  }
}
