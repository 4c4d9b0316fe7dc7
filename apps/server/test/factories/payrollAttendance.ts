import { createAttendanceFixture, markShiftWorked } from './attendance';
import { createPeriod, fetchLines } from './payroll';

/** The attendance fixture, whose employee earns 400.00 a day, with the calls of a payroll clerk. */
export async function createPayrollFixture() {
  const fixture = await createAttendanceFixture();
  const { company, addShift } = fixture;

  /** The dates must have passed. */
  async function addWorkedShifts(dates, fields = {}) {
    const shifts = [];
    for (const date of dates) shifts.push(await addShift({ date, ...fields }));
    for (const shift of shifts) await markShiftWorked(company, shift);
    return shifts;
  }

  /** Creates a period, which is calculated unless `fields` has a `status`, and returns its line. */
  async function addLine(fields) {
    const period = await createPeriod(company, { status: 'calculated', ...fields });
    return (await fetchLines(company, period))[0];
  }

  return { ...fixture, addWorkedShifts, addLine };
}

/** By concept, the amounts of the items that are neither the wage nor a statutory deduction. */
export function getExtraAmounts({ items }) {
  const extras = items.filter(
    ({ concept }) => !['wage', 'isr', 'imss', 'infonavit'].includes(concept),
  );
  return Object.fromEntries(extras.map(({ concept, amount }) => [concept, amount]));
}
