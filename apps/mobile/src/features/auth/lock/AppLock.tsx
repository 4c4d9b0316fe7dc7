import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../device/device';
import { CoveredContext } from '../../../ui/coveredContext';
import { useSession } from '../session/sessionContext';
import { createLock } from './lock';
import { LockScreen } from './LockScreen';

/** Covers `children` without unmounting them, so a half-filled form survives the lock. */
export function AppLock({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const session = useSession();
  const [lock] = useState(() => createLock(device, session, t('auth.lock.prompt')));
  const state = useSyncExternalStore(lock.state.subscribe, lock.state.getValue);
  useEffect(() => lock.watchAppStatus(), [lock]);

  return (
    <CoveredContext value={state.isLocked}>
      <View
        collapsable={false}
        aria-hidden={state.isLocked}
        style={[styles.content, state.isLocked && styles.hidden]}
      >
        {children}
      </View>
      {state.isLocked && <LockScreen lock={lock} state={state} />}
    </CoveredContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
