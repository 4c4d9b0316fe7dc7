import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

export async function pressElement(element) {
  await act(async () => void fireEvent.press(element));
}

/** Waits until the button is there and enabled. */
export async function pressButton(name: string | RegExp) {
  await pressElement(await screen.findByRole('button', { name, disabled: false }));
}

/** Presses the row, option or card that shows `text`. */
export async function pressText(text: string | RegExp) {
  await pressElement(await screen.findByText(text));
}

/** Presses a segment of a `SegmentedControl`, or an option of a sheet. */
export async function pressOption(name: string | RegExp) {
  await pressElement(await screen.findByRole('radio', { name }));
}

export async function pressCheckbox(name: string | RegExp) {
  await pressElement(await screen.findByRole('checkbox', { name }));
}

export async function pressDialogButton(name: string) {
  const dialog = await screen.findByTestId('confirmation');
  await pressElement(within(dialog).getByRole('button', { name }));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

export function getTabLabels() {
  return screen.getAllByTestId('tab').map((tab) => tab.props.accessibilityLabel);
}

/** Opens a section by its tab or, if it has none, from More. */
export async function openSection(label: string) {
  const tabs = await screen.findAllByTestId('tab');
  const tab = tabs[getTabLabels().indexOf(label)];
  await pressElement(tab ?? tabs.at(-1));
  if (!tab) await pressText(label);
}

/** Sets one of the fake device's inputs, such as `device.isConnected`, and lets the app react. */
export async function setDeviceValue(observable, value) {
  await act(async () => observable.setValue(value));
}

/** Cache writes are throttled, so a test waits for this before it restarts the app. */
export async function waitUntilCached(device, text: string) {
  await waitFor(() => expect([...device.encryptedStore.items.values()].join()).toContain(text));
}

export async function signIn({ email, username, password }) {
  await fillField('E-mail, phone or username', email ?? username);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Sends the app to the background and brings it back. */
export async function reopenApp(device) {
  await setDeviceValue(device.appStatus, 'background');
  await setDeviceValue(device.appStatus, 'active');
}
