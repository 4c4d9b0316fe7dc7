import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createPhoneDevice } from './src/device/phone/phoneDevice';
import { createTableRateSource } from './src/features/cfo/rates/tableRateSource';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when the app was bundled');

const device = createPhoneDevice();

registerRootComponent(() =>
  createElement(App, { device, serverUrl, createRateSource: createTableRateSource }),
);
