import { mapAuthenticationResult } from './authentication';

it('maps a successful prompt to success', () => {
  expect(mapAuthenticationResult({ success: true })).toBe('success');
});

it.each([
  ['authentication_failed', 'failure'],
  ['lockout', 'failure'],
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['passcode_not_set', 'unavailable'],
  ['not_enrolled', 'unavailable'],
  ['unknown: -1004', 'unavailable'],
])('maps the error %s to %s', (error, expected) => {
  expect(mapAuthenticationResult({ success: false, error })).toBe(expected);
});
