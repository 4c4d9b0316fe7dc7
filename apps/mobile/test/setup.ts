import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no layout, and FlashList draws only the rows that fit its measured size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 60 }),
}));

// Node's fetch parses JSON outside Jest's sandbox. Libraries do not recognize such objects as plain.
Response.prototype.json = async function parseJson() {
  return JSON.parse(await this.text());
};

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// Responses and events from the real server arrive at any time, and so outside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => globalThis.fetch.mockRestore?.());
