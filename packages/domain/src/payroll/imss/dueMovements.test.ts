import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createImssRules, createImssSource } from '../../../test/imss';
import { addDays } from '../../calendar';
import { listDueMovements } from './dueMovements';

const range = { start: '2027-01-01', end: '2027-03-31' };
const rules = createImssRules(range);

const date = fc.integer({ min: 0, max: 40 }).map((dayCount) => addDays(range.start, dayCount));
const source = fc
  .record({
    dates: fc.tuple(date, fc.option(date)),
    raise: fc.record({ validFrom: date, dailyWage: fc.constantFrom('400.00', '500.00') }),
    move: fc.record({ validFrom: date, id: fc.constantFrom(null, 'other') }),
  })
  .map(({ dates, raise, move }) => {
    const [hireDate, terminationDate] = dates.sort();
    return createImssSource({
      employments: [{ hireDate, terminationDate, terminationCause: 'resignation' }],
      wages: [raise, { validFrom: '2026-01-01', dailyWage: '400.00' }],
      registrations: [move],
    });
  });

describe('listDueMovements', () => {
  it('is empty once the due movements are filed, whatever was filed before', () => {
    fc.assert(
      fc.property(fc.array(source, { minLength: 1, maxLength: 4 }), (versions) => {
        const filed = [];
        for (const version of versions) {
          filed.push(...listDueMovements(version, rules, range, filed));
          expect(listDueMovements(version, rules, range, filed)).toEqual([]);
        }
      }),
    );
  });

  it("counts the bimester's first day for the variable part, and not for a raise", () => {
    const variableWages = [{ bimesterStart: '2027-03-01', enteredAmount: '30.00' }];
    const wages = [
      { validFrom: '2027-03-01', dailyWage: '500.00' },
      { validFrom: '2027-01-11', dailyWage: '400.00' },
    ];
    const getDeadline = (fields) =>
      listDueMovements(createImssSource(fields), rules, range, []).at(-1).deadline;

    // 1 March is a Monday.
    expect(getDeadline({ variableWages })).toBe('2027-03-05');
    expect(getDeadline({ wages })).toBe('2027-03-08');
  });

  it('skips a holiday in the five business days', () => {
    const employments = [{ hireDate: '2027-01-29', terminationDate: null }];

    // Monday 1 February is Constitution Day.
    expect(listDueMovements(createImssSource({ employments }), rules, range, [])).toMatchObject([
      { deadline: '2027-02-08' },
    ]);
  });
});
