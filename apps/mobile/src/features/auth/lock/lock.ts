import type { AuthenticationResult, Device } from '../../../device/device';
import {
  createObservable,
  waitForValue,
  type Observable,
  type Unsubscribe,
} from '../../../device/observable';
import type { Session } from '../session/session';

export const MAX_FAILURE_COUNT = 3;

/** Android's passcode screen sends the app to the background, and so does a user who leaves. */
const MAX_PASSCODE_SCREEN_MS = 30_000;

export interface LockState {
  isLocked: boolean;
  /** True when the device has neither biometrics nor a passcode. */
  needsPassword: boolean;
  failureCount: number;
}

export interface Lock {
  state: Observable<LockState>;
  /** Locks whenever the app goes to the background, and prompts when it returns. */
  watchAppStatus(): Unsubscribe;
  unlockWithDevice(): Promise<void>;
  unlockWithPassword(password: string): Promise<void>;
}

export function createLock(device: Device, session: Session, promptMessage: string): Lock {
  const state = createObservable<LockState>({
    isLocked: session.isRestored,
    needsPassword: false,
    failureCount: 0,
  });
  let isPrompting = false;
  let shouldPromptWhenActive = session.isRestored;
  let backgroundedDuringPromptAtMs: number | undefined;

  function updateState(changes: Partial<LockState>): void {
    state.setValue({ ...state.getValue(), ...changes });
  }

  /** The count is stored, so restarting the app does not reset it. */
  async function recordAttempt(isSuccess: boolean): Promise<void> {
    const earlierFailureCount = Number(await session.storage.getItem('unlockFailureCount'));
    const failureCount = isSuccess ? 0 : earlierFailureCount + 1;
    if (failureCount >= MAX_FAILURE_COUNT) return session.signOut();

    await session.storage.setItem('unlockFailureCount', String(failureCount));
    updateState({ isLocked: !isSuccess || shouldPromptWhenActive, failureCount });
  }

  /** Discards the result, and prompts again, if the user left the app during the prompt. */
  async function promptUser(): Promise<AuthenticationResult> {
    backgroundedDuringPromptAtMs = undefined;
    const result = await device.authenticateUser(promptMessage).catch(() => 'unavailable' as const);
    await waitForValue(device.appStatus, (appStatus) => appStatus !== 'background');

    const backgroundMs = Date.now() - (backgroundedDuringPromptAtMs ?? Date.now());
    return backgroundMs > MAX_PASSCODE_SCREEN_MS ? promptUser() : result;
  }

  async function unlockWithDevice(): Promise<void> {
    if (isPrompting) return;
    isPrompting = true;
    shouldPromptWhenActive = false;
    const result = await promptUser();
    isPrompting = false;

    updateState({ needsPassword: result === 'unavailable' });
    if (result === 'success' || result === 'failure') await recordAttempt(result === 'success');
  }

  function handleAppStatus(): void {
    const appStatus = device.appStatus.getValue();
    if (appStatus === 'background' && isPrompting) backgroundedDuringPromptAtMs ??= Date.now();
    if (appStatus === 'background' && !isPrompting) {
      shouldPromptWhenActive = true;
      updateState({ isLocked: true });
    }
    // Android is briefly active between the camera's permission request and the camera.
    const isActive = appStatus === 'active' && !device.localFiles.isPickerOpen.getValue();
    if (isActive && shouldPromptWhenActive) void unlockWithDevice();
  }

  return {
    state,
    unlockWithDevice,
    unlockWithPassword: async (password) => recordAttempt(await session.verifyPassword(password)),
    watchAppStatus() {
      handleAppStatus();
      const unsubscribers = [device.appStatus, device.localFiles.isPickerOpen].map((observable) =>
        observable.subscribe(handleAppStatus),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
