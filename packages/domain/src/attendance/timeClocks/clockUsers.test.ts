import { expect, it } from 'vitest';
import { createUserMatcher } from './clockUsers';

function matchFirstUser(clockUserIds, employeeNumbers, { links = [], name = null } = {}) {
  const employees = employeeNumbers.map((id) => ({
    id,
    employeeNumber: id,
    name: 'Sofía Treviño',
  }));
  const { status, employee } = createUserMatcher(
    clockUserIds,
    employees,
    links,
  )(clockUserIds[0], name);
  return [status, employee?.id];
}

it.each([
  ['000000007', '7'],
  ['7', '007'],
  ['a12', 'A12'],
])('matches user %s to employee %s', (clockUserId, employeeNumber) => {
  expect(matchFirstUser([clockUserId], [employeeNumber, '70'])).toEqual([
    'matched',
    employeeNumber,
  ]);
});

it('does not choose between employees 007 and 7', () => {
  expect(matchFirstUser(['7'], ['007', '7'])).toEqual(['ambiguous', undefined]);
});

it('does not merge users 007 and 7 of one file', () => {
  expect(matchFirstUser(['007', '7'], ['7'])).toEqual(['ambiguous', undefined]);
});

it('prefers a link to the employee number', () => {
  const links = [{ clockUserId: '7', employeeId: '1001' }];

  expect(matchFirstUser(['0007'], ['7', '1001'], { links })).toEqual(['linked', '1001']);
});

it.each([
  ['SOFIA TREV', 'matched'],
  ['Juan Pérez', 'otherName'],
])('compares the name %s with that of the employee', (name, expectedStatus) => {
  expect(matchFirstUser(['7'], ['7'], { name })).toEqual([expectedStatus, '7']);
});
