import { expect, it } from 'vitest';
import { validateInput } from '../validation';
import { formatLoginName, loginNameSchema, usernameSchema } from './usernames';

it.each([
  '8112345678',
  ' 81 1234 5678 ',
  '(81) 1234-5678',
  '81.1234.5678',
  '+52 81 1234 5678',
  '528112345678',
  '+52 1 81 1234 5678',
  '044 81 1234 5678',
  '\u202a+52\u00a081\u00a01234\u00a05678\u202c',
])('normalizes the phone number %j to E.164', (text) => {
  expect(usernameSchema.parse(text)).toBe('+528112345678');
});

it.each([
  ['Sofia.T', 'sofia.t'],
  ['JOSÉ_MUÑOZ', 'jose_munoz'],
  ['ana8112345678', 'ana8112345678'],
])('normalizes the username %j to %j', (text, expectedUsername) => {
  expect(usernameSchema.parse(text)).toBe(expectedUsername);
});

it.each(['ab', 'a'.repeat(31), 'ana maria', 'ana@example.com', '0042', '811234567', '...', 'аna'])(
  'rejects the username %j',
  (text) => {
    expect(validateInput(usernameSchema, text).errors.body.code).toBe('INVALID_USERNAME');
  },
);

it('takes an address that contains a phone number as an address', () => {
  expect(loginNameSchema.parse('8112345678@Example.com')).toBe('8112345678@example.com');
});

it.each([
  [{ email: 'ana@example.com', username: null }, 'ana@example.com'],
  [{ email: null, username: '+528112345678' }, '81 1234 5678'],
  [{ email: null, username: 'sofia.t' }, 'sofia.t'],
])('formats the login name of %j', (user, expectedText) => {
  expect(formatLoginName(user)).toBe(expectedText);
});
