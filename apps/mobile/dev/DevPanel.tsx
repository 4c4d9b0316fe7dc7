import { offsetNorth } from '@workforce/domain/projects/geofence';
import { useSyncExternalStore, type CSSProperties, type ReactNode } from 'react';
import type { WritableObservable } from '../src/device/observable';
import type { FakeDevice } from './fakeDevice';
import { NotificationTray } from './NotificationTray';

const positionPresets = {
  'At the plant': { distanceM: 20, accuracyM: 12, isMocked: false },
  '500 m away': { distanceM: 500, accuracyM: 12, isMocked: false },
  Inaccurate: { distanceM: 20, accuracyM: 250, isMocked: false },
  Mocked: { distanceM: 20, accuracyM: 12, isMocked: true },
};

interface SettingProps<Value> {
  label: string;
  observable: WritableObservable<Value>;
  values: NoInfer<Value>[];
}

function Setting<Value>({ label, observable, values }: SettingProps<Value>): ReactNode {
  const currentValue = useSyncExternalStore(observable.subscribe, observable.getValue);
  return (
    <label style={styles.row}>
      {label}
      <select
        value={String(currentValue)}
        onChange={({ target }) => observable.setValue(values[target.selectedIndex] as Value)}
      >
        {values.map((value) => (
          <option key={String(value)}>{String(value)}</option>
        ))}
      </select>
    </label>
  );
}

interface DevPanelProps {
  device: FakeDevice;
  serverUrl: string;
}

/** Sets what the fake device reports. Positions are relative to the plant that a map drew last. */
export function DevPanel({ device, serverUrl }: DevPanelProps): ReactNode {
  return (
    <details style={styles.panel}>
      <summary style={styles.summary}>dev</summary>
      <Setting label="Connected" observable={device.isConnected} values={[true, false]} />
      <Setting label="App" observable={device.appStatus} values={['active', 'background']} />
      <Setting
        label="Biometrics"
        observable={device.authenticationResult}
        values={['success', 'failure', 'cancelled', 'unavailable']}
      />
      <Setting
        label="Location"
        observable={device.locationPermission}
        values={['undetermined', 'granted', 'approximate', 'denied']}
      />
      <div style={styles.row}>
        {Object.entries(positionPresets).map(([label, { distanceM, ...reading }]) => (
          <button
            key={label}
            onClick={() => {
              const geofence = device.displayedGeofence.getValue();
              if (geofence)
                device.position.setValue({ ...offsetNorth(geofence, distanceM), ...reading });
            }}
          >
            {label}
          </button>
        ))}
        <button onClick={() => device.position.setValue(undefined)}>No signal</button>
      </div>
      <Setting
        label="Notifications"
        observable={device.notifications.permission}
        values={['granted', 'undetermined', 'denied', 'unavailable']}
      />
      <div style={styles.row}>
        <NotificationTray notifications={device.notifications} serverUrl={serverUrl} />
      </div>
    </details>
  );
}

const styles = {
  panel: {
    position: 'fixed',
    top: 0,
    left: '50%',
    transform: 'translateX(-50%)',
    zIndex: 10_000,
    borderRadius: '0 0 6px 6px',
    background: '#16191DCC',
    color: 'white',
    font: '13px system-ui, sans-serif',
  },
  summary: {
    display: 'block',
    padding: '0 10px',
    fontSize: 9,
    textAlign: 'center',
    cursor: 'pointer',
  },
  row: {
    display: 'flex',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 6,
    width: 250,
    margin: 10,
  },
} satisfies Record<string, CSSProperties>;
