import { describe, expect, it } from 'vitest';
import { calculateTestLine, createPremiumDay, findItem } from '../../../test/payroll';
import { addDays } from '../../calendar';

// The wage of 400.00 is 50.00 an hour, and a week's exemption is at most 5 × 117.31 = 586.55.

function createOvertimeWeek(monday, dailyHours) {
  return dailyHours.map((hours, index) =>
    createPremiumDay(addDays(monday, index), { overtimeMinutes: 60 * hours }),
  );
}

function calculateWeek(week, fields = {}) {
  return calculateTestLine({ premiumWeeks: [week], ...fields });
}

describe('overtime', () => {
  it('is paid double, and half of it is exempt', () => {
    const line = calculateWeek(createOvertimeWeek('2027-01-04', [2]));

    expect(findItem(line, 'doubleOvertime')).toMatchObject({
      satKey: '019',
      amount: '200.00',
      taxable: '100.00',
      exempt: '100.00',
    });
  });

  it("is paid triple after the week's ninth hour, with no exemption", () => {
    const line = calculateWeek(createOvertimeWeek('2027-01-04', [3, 3, 3, 3]));

    expect(findItem(line, 'tripleOvertime')).toMatchObject({ amount: '450.00', exempt: '0.00' });
  });

  it('divides the wage by 7 hours on a night shift', () => {
    const line = calculateWeek([
      createPremiumDay('2027-01-04', { shiftMinutes: 420, overtimeMinutes: 60 }),
    ]);

    expect(line.otherEarnings).toBe('114.29'); // 400 / 7 × 2
  });

  it.each([
    ['a fifth hour in one day', [5]],
    ['a fifth day', [1, 1, 1, 1, 1]],
  ])('pays %s double, taxes it and adds it to the SBC', (_, dailyHours) => {
    const line = calculateWeek(createOvertimeWeek('2027-01-04', dailyHours));

    expect(findItem(line, 'doubleOvertime')).toMatchObject({ amount: '500.00', exempt: '200.00' });
    expect(line.variablePay).toBe('100.00');
  });

  it('has its limits in each week of a half-month', () => {
    const premiumWeeks = ['2027-01-04', '2027-01-11'].map((monday) =>
      createOvertimeWeek(monday, [3, 3, 3]),
    );

    expect(findItem(calculateTestLine({ premiumWeeks }), 'doubleOvertime')).toMatchObject({
      amount: '1800.00',
      exempt: '900.00',
    });
  });

  it("counts the week's hours that the previous period has paid", () => {
    // 8 hours in December, and 3 on 1 January.
    const line = calculateWeek(createOvertimeWeek('2026-12-28', [4, 4, 0, 0, 3]));

    expect(findItem(line, 'doubleOvertime').amount).toBe('100.00');
    expect(findItem(line, 'tripleOvertime').amount).toBe('300.00');
  });

  it('counts the exemption that the previous period has used', () => {
    const line = calculateWeek(createOvertimeWeek('2026-12-28', [4, 0, 0, 0, 4]), {
      dailyWage: '800.00',
    });

    expect(findItem(line, 'doubleOvertime').exempt).toBe('186.55'); // 586.55 − 400
  });

  it("is paid at each day's wage", () => {
    const raise = { validFrom: '2027-01-05', dailyWage: '480.00' };

    const line = calculateWeek(createOvertimeWeek('2027-01-04', [1, 1]), { raise });

    expect(line.otherEarnings).toBe('220.00'); // 2 × 50 + 2 × 60
  });

  it('causes no ISR at the minimum wage', () => {
    const line = calculateWeek(createOvertimeWeek('2027-01-04', [2]), { dailyWage: '348.12' });

    expect(line).toMatchObject({ otherEarnings: '174.06', isr: '0.00' });
  });
});

describe('work on a rest day', () => {
  const restDay = createPremiumDay('2027-01-10', { isRestDay: true });

  it('earns two more wages', () => {
    expect(findItem(calculateWeek([restDay]), 'restDayWork')).toMatchObject({
      satKey: '054',
      amount: '800.00',
      exempt: '400.00',
    });
  });

  it('gets the exemption that overtime has left', () => {
    const line = calculateWeek([...createOvertimeWeek('2027-01-04', [3, 3, 3]), restDay]);

    expect(findItem(line, 'restDayWork').exempt).toBe('136.55'); // 586.55 − 450
  });

  it('also earns the premium on a Sunday', () => {
    expect(calculateWeek([{ ...restDay, isSunday: true }]).otherEarnings).toBe('900.00');
  });
});

it('prorates the pay for part of a holiday', () => {
  const line = calculateWeek([createPremiumDay('2027-01-01', { holidayMinutes: 180 })]);

  expect(findItem(line, 'holidayWork')).toMatchObject({ satKey: '055', amount: '300.00' }); // 800 × 3/8
});
