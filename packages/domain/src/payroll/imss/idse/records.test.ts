import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createImssSource, readPositions } from '../../../../test/imss';
import { findIdseProblem, formatControlRecord, formatIdseRecord } from './records';

function formatMovement(type, movementFields = {}, employeeFields = {}) {
  const file = { type, registrationNumber: 'Y5412345108', guideNumber: '03400' };
  const movement = { date: '2027-01-11', sbc: '452.30', terminationCause: null, ...movementFields };
  return formatIdseRecord(file, createImssSource(employeeFields), movement);
}

describe('formatIdseRecord', () => {
  it('writes a hire', () => {
    const layout = {
      '1-11': 'Y5412345108',
      '12-22': '12345678903',
      '23-49': 'MU#OZ'.padEnd(27),
      '50-76': 'DE LA PE#A'.padEnd(27),
      '77-103': 'JOSE ANGEL'.padEnd(27),
      '104-109': '045230',
      '110-115': '      ',
      '116-118': '100',
      '119-126': '11012027',
      '127-129': '035',
      '130-131': '  ',
      '132-133': '08',
      '134-138': '03400',
      '139-148': 'A-17      ',
      '149': ' ',
      '150-167': 'HEGG560427MVZRRL04',
      '168-170': '9\r\n',
    };

    expect(readPositions(formatMovement('hire'), layout)).toEqual(layout);
  });

  it('writes a salary change with a mixed salary and without the clinic', () => {
    const record = formatMovement('salaryChange', { hasVariableWage: true });
    const layout = { '104-109': '045230', '117': '2', '127-133': '     07' };

    expect(readPositions(record, layout)).toEqual(layout);
  });

  it('writes a termination with its cause, zeros for the salary and no CURP', () => {
    const record = formatMovement('termination', { sbc: null, terminationCause: 'pension' });
    const layout = {
      '104-118': '0'.repeat(15),
      '127-133': '     02',
      '149-168': `A${' '.repeat(18)}9`,
    };

    expect(readPositions(record, layout)).toEqual(layout);
  });

  it.each([
    [{ workDaysPerWeek: 5 }, '100'],
    [{ workDaysPerWeek: 3, workSchedule: 'reducedWeek' }, '103'],
    [{ workSchedule: 'reducedDay' }, '106'],
    [{ fixedTermRanges: [{ start: '2027-01-11', end: '2027-02-10' }] }, '200'],
    [{ workerType: 'temporaryRural' }, '400'],
  ])('writes %j as %s in positions 116 to 118', (fields, expectedCodes) => {
    expect(formatMovement('hire', {}, fields).slice(115, 118)).toBe(expectedCodes);
  });

  it('has 168 ASCII characters for any name', () => {
    const name = fc.string({ unit: 'grapheme', maxLength: 100, size: 'max' });
    const names = fc.record({ paternalSurname: name, maternalSurname: name, givenNames: name });
    fc.assert(
      fc.property(names, (fields) => {
        expect(formatMovement('hire', {}, fields)).toMatch(/^[ -~]{168}\r\n$/);
      }),
    );
  });
});

describe('formatControlRecord', () => {
  it('has the count and the guide number', () => {
    const layout = {
      '1-56': '*'.repeat(13).padEnd(56),
      '57-133': '000012'.padEnd(77),
      '134-167': '03400'.padEnd(34),
      '168-170': '9\r\n',
    };

    expect(readPositions(formatControlRecord('03400', 12), layout)).toEqual(layout);
  });
});

describe('findIdseProblem', () => {
  it.each([
    [{ nss: null }, 'missingNss'],
    [{ nss: '12345678900' }, 'invalidNss'],
    [{ curp: null }, 'missingCurp'],
    [{ curp: 'HEGG560427MVZRRL05' }, 'invalidCurp'],
    [{ paternalSurname: null, maternalSurname: null }, 'incompleteName'],
    [{ employeeNumber: '12345678901' }, 'invalidEmployeeNumber'],
    [{ wages: [] }, 'missingWage'],
  ])('leaves a hire with %j out as %s', (fields, expectedReason) => {
    expect(findIdseProblem(createImssSource(fields), 'hire')).toBe(expectedReason);
  });

  it('accepts a termination without a CURP', () => {
    expect(findIdseProblem(createImssSource({ curp: null }), 'termination')).toBeNull();
  });
});
