import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { createTableRateSource } from '../src/features/cfo/rates/tableRateSource';
import { createBrowserDevice } from './browserDevice';
import { DevPanel } from './DevPanel';
import { addPreviewStyles } from './previewStyles';

const serverPort = process.env.EXPO_PUBLIC_SERVER_PORT || '3000';
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? `http://127.0.0.1:${serverPort}`;
const device = createBrowserDevice();

addPreviewStyles();
registerRootComponent(() => (
  <>
    <App device={device} serverUrl={serverUrl} createRateSource={createTableRateSource} />
    <DevPanel device={device} serverUrl={serverUrl} />
  </>
));
