import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, parseLocalDate } from '../calendar';
import { parseDateCell } from './dateCells';

// Excel's 2024-01-01 is 45292, and March 5 is 31 + 29 + 4 days later.
it.each([
  '2024-03-05',
  '2024/3/5',
  '2024-03-05T00:00:00Z',
  '20240305',
  '05/03/2024',
  '5/3/24',
  '05.03.2024',
  '05032024',
  '05/03/2024 12:00:00 a. m.',
  '5-mar-24',
  '05/MZO/2024',
  'martes, 5 de marzo de 2024',
  'mar., 5 mar. 2024',
  'Mar 5, 2024',
  '45356',
  45356.75,
])('reads %j as March 5, 2024', (cell) => {
  expect(parseDateCell(cell)).toEqual({ value: '2024-03-05' });
});

it('reads the two-digit year 98 as 1998', () => {
  expect(parseDateCell('16-dic-98')).toEqual({ value: '1998-12-16' });
});

it('reads any date as either language spells it', () => {
  fc.assert(
    fc.property(
      fc.nat(25_000),
      fc.constantFrom('es-MX', 'en-US'),
      fc.constantFrom('dd/MM/yyyy', 'd-MMM-yy', 'DD', 'DDD', 'DDDD'),
      (dayCount, locale, format) => {
        const date = addDays('1970-01-01', dayCount);
        expect(parseDateCell(parseLocalDate(date).toFormat(format, { locale }))).toEqual({
          value: date,
        });
      },
    ),
  );
});

it('names a month-first date as the cause', () => {
  expect(parseDateCell('1/31/2024').error.code).toBe('MONTH_FIRST_DATE');
});

it.each([
  '30/02/2024',
  '5/3',
  'mar-24',
  '2024',
  '5/3/224',
  '5-ma-24',
  '1899-12-30',
  'pendiente',
  0,
])('rejects %j', (cell) => {
  expect(parseDateCell(cell).error.code).toBe('UNREADABLE_DATE');
});
