import { abbreviateNumber, calculateAxis } from './axis';

it.each([
  [
    [2_050_000, 4_200_000],
    [2_000_000, 3_000_000, 4_000_000, 5_000_000],
  ],
  [
    [-120_000, 310_000],
    [-200_000, 0, 200_000, 400_000],
  ],
  [
    [-950, -420],
    [-1000, -800, -600, -400],
  ],
  [
    [1_000_000, 1_000_000],
    [950_000, 1_000_000, 1_050_000],
  ],
  [
    [0, 0],
    [0, 1, 2, 3, 4],
  ],
])('gives the values %j the ticks %j', (values, ticks) => {
  expect(calculateAxis(values)).toEqual({ min: ticks[0], max: ticks.at(-1), ticks });
});

it.each([
  [500, 500, 'one'],
  [-20_000, -20, 'thousand'],
  [1_050_000, 1.05, 'million'],
])('abbreviates %d as %d %s', (number, value, unit) => {
  expect(abbreviateNumber(number)).toEqual({ value, unit });
});
