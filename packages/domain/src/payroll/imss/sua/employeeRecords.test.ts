import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createImssRules, createImssSource, MAIN_ID, readPositions } from '../../../../test/imss';
import { listDates } from '../../../calendar';
import { calculateCheckDigit } from '../../../identifiers';
import { DEFAULT_IMSS_PROFILE } from '../profileSchemas';
import { listSuaRecords } from './employeeRecords';

const month = { start: '2027-01-01', end: '2027-01-31' };
const scope = {
  rules: createImssRules(month),
  month,
  registrationId: MAIN_ID,
  registrationNumber: 'Y5412345108',
  suaRecordLength: 164,
  includesAllEmployees: false,
};
const sickLeave = { start: '2027-01-20', end: '2027-02-02', certificateFolio: 'VZ-482913' };

function listTexts(fileName, fields) {
  const { records } = listSuaRecords(scope, createImssSource(fields));
  return records.filter((record) => record.fileName === fileName).map(({ text }) => text);
}

function createCredit(...notices) {
  return { infonavitCredit: '1912345678', notices };
}

describe('listSuaRecords', () => {
  it('writes aseg.txt', () => {
    const credit = createCredit({ type: 'umiFactor', value: '15.1234', startDate: '2025-03-01' });
    const layout = {
      '1-22': 'Y541234510812345678903',
      '23-35': 'GODE561231GR8',
      '36-53': 'HEGG560427MVZRRL04',
      '54-103': 'MU/OZ$DE LA PE/A$JOSE ANGEL'.padEnd(50),
      '104-105': '10',
      '106-113': '11012027',
      '114-120': '0041972',
      '121-137': 'A 17'.padEnd(17),
      '138-147': '1912345678',
      '148-155': '11012027',
      '156': '3',
      '157-166': '00151234\r\n',
    };

    expect(readPositions(listTexts('aseg', credit)[0], layout)).toEqual(layout);
  });

  it('writes afil.txt', () => {
    const layout = {
      '1-22': 'Y541234510812345678903',
      '23-27': '06600',
      '28-35': '27041956',
      '36-60': 'VERACRUZ'.padEnd(25),
      '61-62': '30',
      '63-65': '035',
      '66-77': 'ALBA/IL DE O',
      '78-82': 'F00\r\n',
    };

    expect(readPositions(listTexts('afil', {})[0], layout)).toEqual(layout);
  });

  it('writes afil.txt without an IMSS profile or a position', () => {
    const fields = { ...DEFAULT_IMSS_PROFILE, position: null };
    const layout = { '23-27': '00000', '63-77': '000'.padEnd(15) };

    expect(readPositions(listTexts('afil', fields)[0], layout)).toEqual(layout);
  });

  it.each([
    ['HEGG560427HCL', 'COAHUILA', '05', 'M'],
    ['HEGG560427MDF', 'CIUDAD DE MEXICO', '09', 'F'],
    ['HEGG560427HZS', 'ZACATECAS', '32', 'M'],
    ['HEGG560427XNE', 'EXTRANJERO', '33', ' '],
  ])('takes the birthplace and the sex from the CURP %s', (prefix, name, number, sex) => {
    const curp = `${prefix}RRL0${calculateCheckDigit('curp', `${prefix}RRL0`)}`;
    const layout = { '36-62': name.padEnd(25) + number, '78': sex };

    expect(readPositions(listTexts('afil', { curp })[0], layout)).toEqual(layout);
  });

  it.each([
    ['replaces another', null, '20'],
    ['follows a suspended one', '2026-06-01', '15'],
  ])('writes a credit that %s', (_, suspensionDate, expectedCode) => {
    const terms = { type: 'percentage', value: '20' };
    const credit = createCredit(
      { ...terms, startDate: '2027-01-20' },
      { ...terms, startDate: null, suspensionDate, creditNumber: '1900000001' },
    );

    expect(listTexts('cred', credit)[0].slice(22, 42)).toBe(`1912345678${expectedCode}20012027`);
  });

  it('writes one surname, and no credit', () => {
    const layout = {
      '54-103': 'MU/OZ$$JOSE ANGEL'.padEnd(50),
      '138-164': ' '.repeat(10) + '0'.repeat(17),
    };

    expect(readPositions(listTexts('aseg', { maternalSurname: null })[0], layout)).toEqual(layout);
  });

  it('writes a sick leave in movt.txt and incap.txt', () => {
    const fields = { sickLeaves: [{ ...sickLeave, kind: 'workRisk' }] };
    const movement = {
      '23-24': '12',
      '25-32': '20012027',
      '33-40': 'VZ482913',
      '41-51': '140000000\r\n',
    };
    const leave = {
      '23-31': '120012027',
      '32-39': 'VZ482913',
      '40-45': '014000',
      '46-49': '1111',
      '50-59': '02022027\r\n',
    };

    expect(readPositions(listTexts('movt', fields)[0], movement)).toEqual(movement);
    expect(readPositions(listTexts('incap', fields)[0], leave)).toEqual(leave);
  });

  it("writes a month's first seven absences, by runs of days", () => {
    const absenceDates = ['2027-01-12', ...listDates('2027-01-14', '2027-01-22')];

    expect(listTexts('movt', { absenceDates }).map((text) => text.slice(22, 42))).toEqual([
      '1112012027        01',
      '1114012027        06',
    ]);
  });

  it.each([
    ['percentage', '25', '19', '100250000'],
    ['fixedFee', '1234.56', '18', '201234560'],
  ])('writes a change from a percentage to a %s', (type, value, code, terms) => {
    const credit = createCredit(
      { type, value, startDate: '2027-01-20' },
      { type: 'percentage', value: '20', startDate: null },
    );
    const layout = {
      '23-32': '1912345678',
      '33-34': code,
      '35-42': '20012027',
      '43-54': `${terms}N\r\n`,
    };

    expect(readPositions(listTexts('cred', credit)[0], layout)).toEqual(layout);
  });

  it.each([
    [{ rfc: null }, 'missingRfc'],
    [{ sickLeaves: [{ ...sickLeave, certificateFolio: 'VZ4829130' }] }, 'invalidCertificate'],
    [{ sickLeaves: [{ ...sickLeave, end: '2027-05-20' }] }, 'leaveTooLong'],
    [createCredit({ type: 'fixedFee', value: '100000', startDate: null }), 'invalidCreditValue'],
    [{ notices: [{ type: 'fixedFee', value: '900', startDate: null }] }, 'invalidCreditNumber'],
  ])('reports %j as %s', (fields, expectedReason) => {
    expect(listSuaRecords(scope, createImssSource(fields)).leftOutReasons).toEqual([
      expectedReason,
    ]);
  });

  it('has 164 ASCII characters and both separators for any name', () => {
    const name = fc
      .string({ unit: 'grapheme', maxLength: 100, size: 'max' })
      .map((text) => `a${text}a`);
    const names = fc.record({ paternalSurname: name, maternalSurname: name, givenNames: name });
    fc.assert(
      fc.property(names, (fields) => {
        const [record] = listTexts('aseg', fields);
        expect(record).toMatch(/^[ -~]{164}\r\n$/);
        expect(record.slice(53, 103).split('$')).toHaveLength(3);
      }),
    );
  });
});
