import { expect, it } from 'vitest';
import { createUnderageCheck, hasNetMoved } from './rules';

it.each([
  ['1200.00', '1000.00', false],
  ['1200.01', '1000.00', true],
  ['800.00', '1000.00', false],
  ['799.99', '1000.00', true],
  ['0.01', '0.00', true],
  ['0.00', '0.00', false],
  ['1000.00', null, false],
])('a net of %s after %s has moved over 20%%: %s', (net, previousNet, expected) => {
  expect(hasNetMoved({ net, previousNet })).toBe(expected);
});

it.each([
  ['HEGG090116MVZRRLA4', true],
  ['HEGG090115MVZRRLA4', false],
  ['HEGG100116MVZRRL04', false], // 1910
  ['HEGG101316MVZRRLA4', false],
  [null, false],
])('the holder of the CURP %s is under 18 on 15 January 2027: %s', (curp, expected) => {
  expect(createUnderageCheck('2027-01-15')(curp)).toBe(expected);
});
