import { describe, expect, it } from 'vitest';
import { createTaxCalendar } from '../../../test/taxCalendar';
import { findObligation } from './obligations';

const INDIVIDUAL_RFC = 'GODE561231GR8';

function getObligation(kind, periodStart, settings = {}) {
  const calendar = createTaxCalendar({
    startDate: '2026-01-01',
    repseStartDate: '2026-01-01',
    ...settings,
  });
  return findObligation(calendar, { kind, periodStart });
}

it.each([
  ['imss', '2026-12-01', '2027-01-17', '2027-01-18', 'nonBusinessDay'],
  ['imss', '2027-01-01', '2027-02-17', '2027-02-17', null],
  ['imss', '2027-03-01', '2027-04-17', '2027-04-19', 'nonBusinessDay'],
  ['imss', '2027-08-01', '2027-09-17', '2027-09-20', 'friday'],
  ['federalTaxes', '2026-12-01', '2027-01-17', '2027-01-18', 'nonBusinessDay'],
  ['federalTaxes', '2027-08-01', '2027-09-17', '2027-09-20', 'friday'],
  ['rcvAndInfonavit', '2027-01-01', '2027-03-17', '2027-03-17', null],
  ['rcvAndInfonavit', '2027-07-01', '2027-09-17', '2027-09-20', 'friday'],
  // 31 January is a Sunday, and 1 February a holiday.
  ['diot', '2026-12-01', '2027-01-31', '2027-02-02', 'nonBusinessDay'],
  ['workRiskPremium', '2026-01-01', '2027-02-28', '2027-03-01', 'nonBusinessDay'],
  ['workRiskPremium', '2027-01-01', '2028-02-29', '2028-02-29', null],
  ['icsoe', '2026-09-01', '2027-01-17', '2027-01-18', 'nonBusinessDay'],
  ['sisub', '2027-01-01', '2027-05-17', '2027-05-17', null],
])('dates %s of %s at %s, due %s', (kind, periodStart, nominalDate, dueDate, extensionReason) => {
  expect(getObligation(kind, periodStart)).toMatchObject({ nominalDate, dueDate, extensionReason });
});

it.each([
  ['diot', '2027-03-01', '2027-04-30'],
  ['icsoe', '2027-05-01', '2027-09-17'],
])('keeps %s of %s on a Friday, because it is no payment', (kind, periodStart, dueDate) => {
  expect(getObligation(kind, periodStart).dueDate).toBe(dueDate);
});

it.each([
  ['annualReturn', 'EKU9003173C9', '2027-03-31'],
  ['annualReturn', INDIVIDUAL_RFC, '2027-04-30'],
  ['ptu', 'EKU9003173C9', '2027-05-30'],
  ['ptu', INDIVIDUAL_RFC, '2027-06-29'],
])('dates %s of RFC %s at %s', (kind, rfc, dueDate) => {
  expect(getObligation(kind, '2026-01-01', { rfc }).dueDate).toBe(dueDate);
});

it('keeps the aguinaldo on 19 December, also on a Sunday', () => {
  expect(getObligation('aguinaldo', '2027-01-01').dueDate).toBe('2027-12-19');
});

it('moves a deadline past an added holiday', () => {
  const settings = { addedHolidays: ['2027-01-18'] };

  expect(getObligation('imss', '2026-12-01', settings).dueDate).toBe('2027-01-19');
});

it.each([
  [{}, '2027-02-10'],
  [{ state: 'CHH' }, '2027-02-10'],
  [{ state: 'BCN' }, '2027-02-25'],
  [{ state: 'BCN', isnDueDay: 15 }, '2027-02-15'],
  [{ isnDueDay: 31 }, '2027-02-28'],
])("dates January's ISN with settings %j at %s", (settings, dueDate) => {
  expect(getObligation('isn', '2027-01-01', settings).dueDate).toBe(dueDate);
});

describe('with usesSixthDigit', () => {
  // 17 February 2027 is a Wednesday.
  it.each([
    ['EKU9003113C9', '2027-02-18'],
    ['EKU9003143C9', '2027-02-19'],
    ['EKU9003153C9', '2027-02-22'],
    ['EKU9003183C9', '2027-02-23'],
    ['EKU9003103C9', '2027-02-24'],
    [INDIVIDUAL_RFC, '2027-02-18'],
    ['EKU90031X3C9', '2027-02-17'],
  ])("dates January's federal taxes of RFC %s at %s", (rfc, dueDate) => {
    const settings = { usesSixthDigit: true, rfc };

    expect(getObligation('federalTaxes', '2027-01-01', settings).dueDate).toBe(dueDate);
  });

  it('counts from a 17th that is a Sunday, and not from the Monday after it', () => {
    const settings = { usesSixthDigit: true, rfc: 'EKU9003113C9' };

    expect(getObligation('federalTaxes', '2026-12-01', settings).dueDate).toBe('2027-01-18');
  });

  it('does not move IMSS', () => {
    expect(getObligation('imss', '2027-01-01', { usesSixthDigit: true }).dueDate).toBe(
      '2027-02-17',
    );
  });
});
