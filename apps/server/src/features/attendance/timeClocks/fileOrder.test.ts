import { addDays } from '@workforce/domain/calendar';
import { groupItems } from '@workforce/domain/groupItems';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { generateTimeClockFile } from '../../../../dev/generateTimeClockFile';
import { createShift } from '../../../../test/factories/attendance';
import { createEmployee } from '../../../../test/factories/employees';
import { createClockFixture } from '../../../../test/factories/timeClocks';

const MONDAY = '2027-01-04';

/** A day's entries and exits, in minutes from the start of its eight-hour shift. */
const staysByPattern = {
  onTime: { in: [-5], out: [483] },
  doublePunches: { in: [-5, -4.9], out: [483, 483.1] },
  longMeal: { in: [-5, 290], out: [240, 483] },
  mealWithoutReturn: { in: [-5], out: [240, 483] },
  lateArrival: { in: [330], out: [483] },
  earlyDeparture: { in: [-5], out: [90] },
  overtime: { in: [-5], out: [720] },
  loneEntry: { in: [-5], out: [] },
  loneExit: { in: [], out: [483] },
};

const weekArbitrary = fc.record({
  startHour: fc.constantFrom(6, 14, 22),
  patterns: fc.array(fc.constantFrom(...Object.keys(staysByPattern)), {
    minLength: 4,
    maxLength: 4,
  }),
});
const weeks = fc.sample(weekArbitrary, { seed: 1, numRuns: 8 });

/** Four days with a shift, and a Saturday that is worked without one. */
const punches = weeks.flatMap(({ startHour, patterns }, weekIndex) =>
  [...patterns.entries(), [5, 'doublePunches']].flatMap(([dayIndex, pattern]) =>
    ['in', 'out'].flatMap((kind) =>
      staysByPattern[pattern][kind].map((minute) => {
        const at = Date.parse(MONDAY) + ((24 * dayIndex + startHour) * 60 + minute) * 60_000;
        const time = new Date(Math.round(at)).toISOString().slice(0, 19).replace('T', ' ');
        return { userId: `T${weekIndex}`, time, kind };
      }),
    ),
  ),
);

async function importAndListDays(files) {
  const { company, plant, importFile, listItems } = await createClockFixture();
  const employees = await Promise.all(
    weeks.map(async ({ startHour, patterns }, weekIndex) => {
      const employee = await createEmployee(company, { employeeNumber: `T${weekIndex}` });
      const [start, end] = [startHour, startHour + 8].map((hour) =>
        `${hour % 24}:00`.padStart(5, '0'),
      );
      for (const dayIndex of patterns.keys()) {
        await createShift(company, {
          employee,
          plant,
          date: addDays(MONDAY, dayIndex),
          start,
          end,
        });
      }
      return employee;
    }),
  );
  for (const [rows, direction] of files) {
    await importFile(generateTimeClockFile('zktecoUsb', rows), { direction });
  }

  const range = `startDate=${MONDAY}&endDate=${addDays(MONDAY, 6)}`;
  const days = await Promise.all(
    employees.map(({ id }) => listItems(`/attendance-days?employeeId=${id}&${range}`)),
  );
  return days.flat().map(({ periods, ...day }) => ({
    ...day,
    times: periods.map(({ checkInAt, checkOutAt }) => [checkInAt, checkOutAt]),
  }));
}

function createOneWayFile(direction) {
  return [punches.filter(({ kind }) => kind === direction), direction];
}

const dailyFiles = [...groupItems(punches, ({ time }) => time.slice(0, 10))]
  .sort(([firstDate], [secondDate]) => firstDate.localeCompare(secondDate))
  .map(([, rows]) => [rows, 'both']);

it.each([
  ['daily files', dailyFiles],
  ["an entry clock's file and then an exit clock's", ['in', 'out'].map(createOneWayFile)],
  ["an exit clock's file and then an entry clock's", ['out', 'in'].map(createOneWayFile)],
])('gives the days of one file for %s', async (_name, files) => {
  expect(await importAndListDays(files)).toEqual(await importAndListDays([[punches, 'both']]));
});

it('moves an exit to the shift of an entry that is imported later', async () => {
  const { addShift, importTimes, getShift } = await createClockFixture();
  await addShift({ date: MONDAY });
  const shift = await addShift({ date: MONDAY, start: '14:00', end: '22:00' });
  await importTimes([`${MONDAY} 15:30`], { direction: 'out' });

  await importTimes([`${MONDAY} 13:55`], { direction: 'in' });

  expect(await getShift(shift)).toMatchObject({ checkOutAt: `${MONDAY}T21:30:00.000Z` });
});

it("ends a shift that began with the phone's check-in", async () => {
  const { addShift, addCheckIn, importTimes, listDays } = await createClockFixture();
  await addShift({ date: '2027-01-12' });
  await addCheckIn({ at: '2027-01-12T06:00:00-06:00' });

  await importTimes(['2027-01-12 06:01', '2027-01-12 09:00']);

  expect(await listDays('2027-01-12')).toMatchObject([{ ordinaryMinutes: 3 * 60 }]);
});
