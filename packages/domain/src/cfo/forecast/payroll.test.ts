import { describe, expect, it } from 'vitest';
import { createCompanyInput, createPeriodTotals } from '../../../test/forecast';
import { createForecast } from './createForecast';

const LATE_DECEMBER = { start: '2026-12-16', end: '2026-12-31' };
const WITHOUT_RATES = { hasRates: false, employerCostTotal: '1620.00', stateTaxTotal: '0.00' };

/** As `[date, amount]`. `kind` is `payroll` or that of an obligation. */
function listOutflows(kind, periods, calendarFields = {}) {
  const input = createCompanyInput({ periods: periods.map(createPeriodTotals), calendarFields });
  return createForecast([input], input.calendar.today)
    .weeks.flatMap(({ items }) => items)
    .filter((item) => (item.obligation ?? item).kind === kind)
    .map(({ date, amount }) => [date, amount]);
}

function listPaydays(periods) {
  return listOutflows('payroll', periods).map(([date]) => date);
}

describe('net pay', () => {
  it('repeats a half-month on the 15th and the last day', () => {
    expect(listPaydays([{}])).toEqual(['2027-01-15', '2027-01-31', '2027-02-15', '2027-02-28']);
  });

  it('repeats a week on the same weekday, also months after it was run', () => {
    const paydays = listPaydays([
      { start: '2026-10-05', end: '2026-10-11', paymentDate: '2026-10-16' },
    ]);

    expect([paydays[0], paydays.at(-1), paydays.length]).toEqual(['2027-01-15', '2027-03-05', 8]);
  });

  it('counts what no disbursement covers, and repeats the whole net', () => {
    expect(listOutflows('payroll', [{ payableAmount: '684.26' }]).slice(0, 2)).toEqual([
      ['2027-01-15', '-684.26'],
      ['2027-01-31', '-5684.26'],
    ]);
  });

  it('counts a payday that is today', () => {
    expect(listPaydays([{ paymentDate: '2027-01-12' }])[0]).toBe('2027-01-12');
  });

  it('takes a past payday without a disbursement as paid', () => {
    expect(listPaydays([LATE_DECEMBER])[0]).toBe('2027-01-15');
  });

  it('counts today what a disbursement still requests for a past payday', () => {
    const period = { ...LATE_DECEMBER, requestedAmount: '5000.00' };

    expect(listOutflows('payroll', [period])[0]).toEqual(['2027-01-12', '-5000.00']);
  });

  it("gives a draft the last payroll's daily pay, on the draft's payday", () => {
    const draft = {
      start: '2027-01-16',
      end: '2027-01-22',
      paymentDate: '2027-01-25',
      lineCount: 0,
    };

    // 5,684.26 × 7 / 15
    expect(listOutflows('payroll', [{}, draft])[1]).toEqual(['2027-01-25', '-2652.65']);
  });

  it('fills the gap before a later period', () => {
    expect(listPaydays([{}, { start: '2027-02-01', end: '2027-02-15' }])).toEqual(
      listPaydays([{}]),
    );
  });
});

describe('pay groups and other kinds of period', () => {
  const WEEK = {
    start: '2027-01-04',
    end: '2027-01-10',
    paymentDate: '2027-01-13',
    payGroupId: 'weekly',
  };
  const NOVEMBER = { start: '2027-11-01', end: '2027-11-15' };
  const AGUINALDO = {
    kind: 'aguinaldo',
    payGroupId: null,
    end: '2027-12-31',
    paymentDate: '2027-12-10',
  };

  it('repeats each group on its own paydays', () => {
    expect(listPaydays([{}, WEEK]).slice(0, 5)).toEqual([
      '2027-01-13',
      '2027-01-15',
      '2027-01-20',
      '2027-01-27',
      '2027-01-31',
    ]);
  });

  it('does not repeat a group that has no employees left', () => {
    expect(listPaydays([{ ...WEEK, hasMembers: false }])).toEqual(['2027-01-13']);
  });

  it('counts a settlement once', () => {
    expect(listPaydays([{ kind: 'settlement', payGroupId: null }])).toEqual(['2027-01-15']);
  });

  it("estimates the aguinaldo from every group's daily pay", () => {
    const week = { ...NOVEMBER, end: '2027-11-07', payGroupId: 'weekly', grossTotal: '3500.00' };

    // 15 × (400 + 500)
    expect(listOutflows('aguinaldo', [NOVEMBER, week], { today: '2027-11-08' })).toEqual([
      ['2027-12-19', '-13500.00'],
    ]);
  });

  it('counts a calculated aguinaldo in place of the estimate', () => {
    const periods = [{ ...AGUINALDO, payableAmount: '5800.00' }, NOVEMBER];
    const calendarFields = { today: '2027-11-08' };

    expect(listOutflows('payroll', periods, calendarFields)).toContainEqual([
      '2027-12-10',
      '-5800.00',
    ]);
    expect(listOutflows('aguinaldo', periods, calendarFields)).toEqual([]);
  });

  it('keeps the estimate while the aguinaldo is a draft', () => {
    const periods = [{ ...AGUINALDO, lineCount: 0 }, NOVEMBER];

    expect(listOutflows('aguinaldo', periods, { today: '2027-11-08' })).toEqual([
      ['2027-12-19', '-6000.00'],
    ]);
  });
});

describe('obligations', () => {
  it.each([
    // 2 × 162.14
    ['federalTaxes', '2027-02-17', '-324.28'],
    // 31 / 15 × (1,800 + 153.60 − 180 − 900 − 67.50), where 67.50 is 120 × 1.125% / 2%
    ['imss', '2027-02-17', '-1665.94'],
    // 2 × 180
    ['isn', '2027-02-10', '-360.00'],
  ])("counts January's %s on %s", (kind, date, amount) => {
    expect(listOutflows(kind, [{}])).toEqual([[date, amount]]);
  });

  it("assumes the state's rate for a period that was calculated without rates", () => {
    // 2 × 6,000 × 4.25%
    expect(listOutflows('isn', [WITHOUT_RATES], { state: 'BCN' })).toEqual([
      ['2027-02-25', '-510.00'],
    ]);
  });

  it("assumes class III's premium for a period that was calculated without rates", () => {
    // 31 / 15 × (1,620 + 153.60 − 900 − 67.50 + 6,000 × 2.5984%)
    expect(listOutflows('imss', [WITHOUT_RATES])).toEqual([['2027-02-17', '-1988.14']]);
  });

  it('counts what a period already run accrued, with its credit deductions', () => {
    const period = { ...LATE_DECEMBER, infonavitTotal: '800.00' };

    // 900 + 67.50 + 800
    expect(listOutflows('rcvAndInfonavit', [period])).toEqual([['2027-01-18', '-1767.50']]);
  });

  it('divides a week among months by day for IMSS, and by payday for ISR', () => {
    const week = { start: '2026-12-28', end: '2027-01-03', grossTotal: '2800.00' };

    // 4 / 7 × 806.10
    expect(listOutflows('imss', [week])[0]).toEqual(['2027-01-18', '-460.63']);
    expect(listOutflows('federalTaxes', [week])[0][0]).toBe('2027-02-17');
  });

  it.each([
    ['filed', { filings: [{ kind: 'imss', periodStart: '2026-12-01' }] }],
    ['switched off', { disabledKinds: ['imss'] }],
  ])('leaves out one that is %s', (_, calendarFields) => {
    expect(listOutflows('imss', [LATE_DECEMBER], calendarFields).flat()).not.toContain(
      '2027-01-18',
    );
  });

  it("leaves out one that was due before the calendar's start", () => {
    expect(listOutflows('isn', [LATE_DECEMBER])[0][0]).toBe('2027-02-10');
  });

  it('counts an overdue one today, for the calculated periods only', () => {
    const period = { start: '2026-12-01', end: '2026-12-15' };

    expect(listOutflows('federalTaxes', [period], { today: '2027-01-20' })[0]).toEqual([
      '2027-01-20',
      '-162.14',
    ]);
  });

  it("counts 15 days' wages as aguinaldo", () => {
    const week = { start: '2027-11-01', end: '2027-11-07', grossTotal: '2800.00' };

    expect(listOutflows('aguinaldo', [week], { today: '2027-11-08' })).toEqual([
      ['2027-12-19', '-6000.00'],
    ]);
  });
});
