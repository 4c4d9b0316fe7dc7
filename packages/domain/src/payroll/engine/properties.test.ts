import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  calculateTestLine,
  createPayEntry,
  createPremiumDay,
  deriveTestRules,
} from '../../../test/payroll';
import { addDays, getWeekStart, listDates } from '../../calendar';
import { groupItems } from '../../groupItems';
import { Decimal, serializeMoney, sumValues } from '../../money';
import { entryConcepts } from '../items/concepts';
import { calculateLine } from './calculateLine';
import { calculateRevision } from './revisions';

function createAmount(min, max) {
  return fc.integer({ min: 100 * min, max: 100 * max }).map((cents) => (cents / 100).toFixed(2));
}

const wage = fc.oneof(fc.constant('348.12'), createAmount(250, 4000));

const entries = fc
  .uniqueArray(fc.tuple(fc.constantFrom(...entryConcepts), createAmount(1, 3000), fc.boolean()), {
    selector: ([concept]) => concept,
    maxLength: 6,
  })
  .map((tuples) =>
    tuples.map(([concept, amount, hasTotal]) =>
      createPayEntry(concept, {
        amount,
        startDate: '2024-01-01',
        totalAmount: hasTotal && concept !== 'dailyAllowance' ? '1000.01' : null,
      }),
    ),
  );

const difference = fc.record({
  owedAmount: fc.constant('900.00'),
  amount: createAmount(-800, 800),
});

const revision = fc.record({
  periodId: fc.constant('earlier'),
  end: fc.constantFrom('2025-12-31', '2026-12-31'),
  contributions: fc.record({ imss: difference, infonavit: difference }, { requiredKeys: [] }),
  owedAmount: fc.constant('9000.00'),
  amount: createAmount(-8000, 3000),
  exempt: createAmount(-500, 500),
  exemptVacationPremium: fc.constant('0.00'),
  variablePay: fc.constant('0.00'),
  isWageLower: fc.boolean(),
});

function createPremiumWeeks(dates) {
  const day = fc.record({
    shiftMinutes: fc.constantFrom(420, 450, 480),
    overtimeMinutes: fc.nat(360),
    holidayMinutes: fc.constantFrom(0, 0, 200),
    isRestDay: fc.boolean(),
    isSunday: fc.boolean(),
  });
  return fc
    .subarray(dates)
    .chain((workDates) =>
      fc.tuple(...workDates.map((date) => day.map((fields) => createPremiumDay(date, fields)))),
    )
    .map((days) => [...groupItems(days, ({ date }) => getWeekStart(date)).values()]);
}

const lineFields = fc.tuple(fc.nat(900), fc.nat(30)).chain(([startOffset, endOffset]) => {
  const start = addDays('2025-01-01', startOffset);
  const dates = listDates(start, addDays(start, endOffset));
  const date = fc.constantFrom(...dates);
  const someDates = fc.subarray(dates, { maxLength: Math.min(3, dates.length) });
  return fc.record({
    start: fc.constant(start),
    end: fc.constant(dates.at(-1)),
    hireDate: fc.oneof(fc.constant('2020-02-29'), date),
    dailyWage: wage,
    raise: fc.option(fc.record({ validFrom: date, dailyWage: wage })),
    workDaysPerWeek: fc.integer({ min: 1, max: 6 }),
    absenceDates: someDates,
    vacationDates: someDates,
    premiumWeeks: createPremiumWeeks(dates),
    credit: fc.option(fc.record({ type: fc.constant('fixedFee'), value: createAmount(1, 5000) })),
    payEntries: entries,
    revisions: fc.array(revision, { maxLength: 2 }),
  });
});

function assertProperty(assertLine) {
  fc.assert(fc.property(lineFields, (fields) => assertLine(calculateTestLine(fields), fields)));
}

function sumItems(items, field = 'amount') {
  return serializeMoney(sumValues(items.map((item) => item[field])));
}

function isDeduction({ kind }) {
  return kind === 'deduction';
}

it('has gross = daysWorked × dailyWage + otherEarnings', () => {
  assertProperty(({ gross, daysWorked, dailyWage, otherEarnings }) => {
    expect(gross).toBe(serializeMoney(Decimal.mul(daysWorked, dailyWage).plus(otherEarnings)));
  });
});

it('has net = gross − imss − isr − infonavit − otherDeductions', () => {
  assertProperty(({ gross, imss, isr, infonavit, otherDeductions, net }) => {
    expect(net).toBe(
      serializeMoney(Decimal.sub(gross, Decimal.sum(imss, isr, infonavit, otherDeductions))),
    );
  });
});

it('has items that sum to the gross and to the deductions', () => {
  assertProperty(({ items, gross, net }) => {
    expect(sumItems(items.filter((item) => !isDeduction(item)))).toBe(gross);
    expect(sumItems(items.filter(isDeduction))).toBe(serializeMoney(Decimal.sub(gross, net)));
  });
});

it('splits each earning into a taxable and an exempt part', () => {
  assertProperty(({ items }) => {
    for (const { amount, taxable, exempt } of items.filter(({ kind }) => kind === 'earning')) {
      expect(serializeMoney(Decimal.sum(taxable, exempt))).toBe(amount);
    }
  });
});

it('has no negative net, total or item', () => {
  assertProperty(({ net, taxable, shortfall, otherDeductions, carriedDebt, items }) => {
    const itemAmounts = items.flatMap((item) => [item.amount, item.taxable, item.exempt]);
    const amounts = [net, taxable, shortfall, otherDeductions, carriedDebt, ...itemAmounts];
    expect(amounts.filter((amount) => amount.startsWith('-'))).toEqual([]);
  });
});

it('has parts that sum to what each item requests', () => {
  assertProperty(({ items }) => {
    for (const { concept, amount, facts, parts } of items) {
      if (parts && concept !== 'wage')
        expect(sumItems(parts)).toBe(facts.requestedAmount ?? amount);
    }
  });
});

it("never takes more than an entry's total", () => {
  assertProperty(({ entryAmounts }, { payEntries }) => {
    for (const { id, totalAmount } of payEntries.filter((entry) => entry.totalAmount)) {
      expect(Number(entryAmounts[id] ?? 0)).toBeLessThanOrEqual(Number(totalAmount));
    }
  });
});

it('has a dailyWage between its lowest and highest wage', () => {
  assertProperty(({ dailyWage, input }) => {
    const wages = input.wages.map((entry) => entry.dailyWage);
    expect(Number(dailyWage)).toBeGreaterThanOrEqual(Math.min(...wages));
    expect(Number(dailyWage)).toBeLessThanOrEqual(Math.max(...wages));
  });
});

it('is the same when calculated again from its stored input', () => {
  assertProperty((line, fields) => {
    expect(calculateLine(deriveTestRules(fields), JSON.parse(JSON.stringify(line.input)))).toEqual(
      line,
    );
  });
});

it('has no revision while nothing changes', () => {
  assertProperty(({ input, timePay }, fields) => {
    const history = { approvedInput: input, payments: [timePay] };
    expect(calculateRevision(fields, deriveTestRules(fields), input, history)).toBeNull();
  });
});
