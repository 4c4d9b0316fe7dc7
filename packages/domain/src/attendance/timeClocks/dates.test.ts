import { describe, expect, it } from 'vitest';
import { detectDateOrder } from './dateOrder';
import { createInstantResolver, parseTimestamp } from './timestamps';

describe('parseTimestamp', () => {
  it.each([
    ['2027-01-04 18:02:11', '2027-01-04', 18 * 3600 + 2 * 60 + 11],
    ['2027-01-04T18:02:11', '2027-01-04', 18 * 3600 + 2 * 60 + 11],
    ['1/4/2027 6:02 PM', '1/4/2027', 18 * 3600 + 2 * 60],
    ['04/01/27 12:02:00 a. m.', '04/01/27', 2 * 60],
    ['46391.75', '46391', 18 * 3600],
  ])('reads %s', (text, dateText, secondOfDay) => {
    expect(parseTimestamp(text)).toEqual({ dateText, secondOfDay });
  });

  it.each(['2027-01-04', '18:02', '2027-01-04 24:00', '1/4/2027 13:00 PM', '2027-01-04T18:02:11Z'])(
    'rejects %s',
    (text) => {
      expect(parseTimestamp(text)).toBeUndefined();
    },
  );
});

describe('detectDateOrder', () => {
  it.each([
    ['a second number over 12', ['9/10/2026', '9/27/2026'], 'monthFirst'],
    ['a first number over 12', ['10/09/2026', '27/09/2026'], 'dayFirst'],
    ['three consecutive days', ['9/1/2026', '9/2/2026', '9/3/2026'], 'monthFirst'],
    ['a date that is in the future otherwise', ['1/4/2027'], 'monthFirst'],
    ['one past day', ['9/10/2026'], undefined],
  ])('decides by %s', (_name, dateTexts, expectedOrder) => {
    expect(detectDateOrder(dateTexts, '2027-01-12')).toBe(expectedOrder);
  });
});

describe('createInstantResolver', () => {
  it.each([
    ['America/Ciudad_Juarez', '2027-03-13', 22, '2027-03-14T05:00Z'],
    ['America/Ciudad_Juarez', '2027-03-14', 5, '2027-03-14T11:00Z'],
    ['America/Tijuana', '2027-03-14', 2.5, '2027-03-14T10:30Z'],
    ['America/Tijuana', '2027-11-07', 1.5, '2027-11-07T08:30Z'],
    ['America/Tijuana', '2027-11-07', 2, '2027-11-07T10:00Z'],
  ])('converts %s %s at hour %s to %s', (timeZone, date, hour, instant) => {
    expect(createInstantResolver(timeZone)(date, hour * 3600)).toBe(Date.parse(instant));
  });
});
