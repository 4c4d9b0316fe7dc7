import { expect, it } from 'vitest';
import { validateInput } from '../../validation';
import { createOvertimeChoiceSchema, mapChoiceToDecisions } from './decisionForm';

const proposals = [
  { employeeId: 'first', date: '2027-01-11', minutes: 45 },
  { employeeId: 'second', date: '2027-01-11', minutes: 120 },
];

it.each([
  ['approve', [45, 120]],
  ['limit', [45, 60]],
  ['reject', [0, 0]],
])('maps choice %s, with maxMinutes 60, to approvedMinutes %j', (choice, expectedMinutes) => {
  const decisions = mapChoiceToDecisions(proposals, { choice, maxMinutes: 60, reason: null });

  expect(decisions.proposals.map(({ approvedMinutes }) => approvedMinutes)).toEqual(
    expectedMinutes,
  );
});

it.each([
  [null, 'REQUIRED'],
  [121, 'TOO_BIG'],
])('rejects choice limit with maxMinutes %j', (maxMinutes, code) => {
  const input = { choice: 'limit', maxMinutes, reason: 'Inventario' };

  const { errors } = validateInput(createOvertimeChoiceSchema(proposals), input);

  expect(errors).toMatchObject({ maxMinutes: { code } });
});
