import { act, render, screen } from '@testing-library/react-native';
import NodeWebSocket from 'ws';
import { createFakeDevice } from '../dev/fakeDevice';
import { createFakeRateSource } from '../dev/fakeRateSource';
import { App } from '../src/App';
import { createPasswordVerifier } from '../src/features/auth/session/passwordVerifier';
import { getSessionItemKey, saveSession } from '../src/features/auth/session/storedSession';

export function createTestDevice(overrides = {}) {
  return { ...createFakeDevice(), createWebSocket: (url) => new NodeWebSocket(url), ...overrides };
}

/** Launches the whole app against the real server. */
export async function renderApp({
  device = createTestDevice(),
  serverUrl = process.env.TEST_SERVER_URL,
  createRateSource = createFakeRateSource,
} = {}) {
  // A new process has no pending pick.
  device.localFiles.isPickerOpen.setValue(false);
  render(<App device={device} serverUrl={serverUrl} createRateSource={createRateSource} />);
  await act(async () => undefined);
  return {
    device,
    /** Ends the process and launches again. Only the device's stores survive. */
    async restartApp() {
      screen.unmount();
      await renderApp({ device, serverUrl, createRateSource });
    },
  };
}

/** Leaves `device` as it is after the user of `client` has signed in and picked `company`. */
export async function storeSession(device, client, company) {
  const { user, accessToken, refreshToken, password } = client.account;
  const passwordVerifier = await createPasswordVerifier(password, user.id);
  await saveSession(device, { user, tokens: { accessToken, refreshToken }, passwordVerifier });
  await device.encryptedStore.setItem(getSessionItemKey(user.id, 'selectedCompanyId'), company.id);
}

/** Launches the app signed in as the user of `client`, and waits for the tabs of `company`. */
export async function renderSignedInApp(
  client,
  company,
  { device = createTestDevice(), ...options } = {},
) {
  await storeSession(device, client, company);
  const app = await renderApp({ device, ...options });
  await screen.findAllByTestId('tab');
  return app;
}
