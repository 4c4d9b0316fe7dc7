import { screen } from '@testing-library/react-native';
import { createAttendanceFixture } from '@workforce/server/test/factories/attendance';
import { pressButton } from '../test/interactions';
import { createTestDevice, renderApp, storeSession } from '../test/renderApp';

afterEach(() => jest.restoreAllMocks());

it('recovers from a rendering error with Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { company, client } = await createAttendanceFixture();
  const device = createTestDevice({
    GeofenceMap() {
      throw new Error('the map failed to render');
    },
  });
  await storeSession(device, client, company);
  await renderApp({ device });
  await screen.findByText('Something went wrong. Try again.');
  device.GeofenceMap = undefined;

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Check-in' })).toBeVisible();
});
