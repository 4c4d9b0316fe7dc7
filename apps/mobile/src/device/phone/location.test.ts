import { isCachedPosition, mapPermission, mapPosition } from './location';

it.each([
  [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: true, android: { accuracy: 'fine' } }, 'granted'],
])('maps the permission %j to %s', (response, expected) => {
  expect(mapPermission(response)).toBe(expected);
});

it("keeps Android's mock-location flag", () => {
  const position = mapPosition({
    coords: { latitude: 25, longitude: -100, accuracy: 8 },
    mocked: true,
  });

  expect(position).toEqual({ lat: 25, lng: -100, accuracyM: 8, isMocked: true });
});

it.each([null, -1])('treats the accuracy %s as worse than 100 m', (accuracy) => {
  expect(
    mapPosition({ coords: { latitude: 25, longitude: -100, accuracy } }).accuracyM,
  ).toBeGreaterThan(100);
});

it.each([
  ['ios', 60_000, true],
  ['ios', 1000, false],
  ['android', 60_000, false],
])('on %s, takes a position stamped %i ms ago as cached: %s', (platform, ageMs, expected) => {
  expect(isCachedPosition({ timestamp: 0 }, platform, ageMs)).toBe(expected);
});
