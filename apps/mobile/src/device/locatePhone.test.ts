import { trackPhone } from './locatePhone';

const position = { lat: 25.78, lng: -100.18, accuracyM: 10, isMocked: false };

function startTracking() {
  const watchPosition = jest.fn(() => jest.fn());
  const results = [];
  const stopTracking = trackPhone({ watchPosition }, (result) => results.push(result));
  return { results, stopTracking, reportPosition: watchPosition.mock.calls[0][0] };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports a failure after 15 seconds without a position', () => {
  const { results } = startTracking();

  jest.advanceTimersByTime(14_999);
  expect(results).toEqual([]);
  jest.advanceTimersByTime(1);

  expect(results).toEqual([{ failure: 'unavailable' }]);
});

it('expires a position 15 seconds after it arrived', () => {
  const { results, reportPosition } = startTracking();
  jest.advanceTimersByTime(10_000);
  reportPosition(position);

  jest.advanceTimersByTime(14_999);
  expect(results).toEqual([{ position }]);
  jest.advanceTimersByTime(1);

  expect(results).toEqual([{ position }, { failure: 'unavailable' }]);
});

it('reports nothing once it is stopped', () => {
  const { results, reportPosition, stopTracking } = startTracking();

  stopTracking();
  reportPosition(position);
  jest.advanceTimersByTime(15_000);

  expect(results).toEqual([]);
});
