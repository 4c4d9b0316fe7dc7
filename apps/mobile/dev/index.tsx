import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { createBrowserDevice } from './browserDevice';
import { DevPanel } from './DevPanel';

const serverPort = process.env.EXPO_PUBLIC_SERVER_PORT || '3000';
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? `http://127.0.0.1:${serverPort}`;
const device = createBrowserDevice();

// The web navigator hides a covered screen with `display: none`. Its lists would then measure a
// height of zero, and load every page.
const hiddenScreenStyle = document.createElement('style');
hiddenScreenStyle.textContent =
  'div[style*="display: none"] { display: flex !important; visibility: hidden }';
document.head.append(hiddenScreenStyle);

registerRootComponent(() => (
  <>
    <App device={device} serverUrl={serverUrl} />
    <DevPanel device={device} />
  </>
));
