import { advanceRun } from '../src/features/attendance/schedules/generation/service';
import { getBody } from './client';
import { testServer } from './testServer';

/** Competes with the server's own job for each step, as a second process would. */
export async function finishRuns({ id: companyId }) {
  const { runAsSystem } = testServer.services.transactions;
  while (await runAsSystem((context) => advanceRun({ ...context, companyId })));
}

/** The employee's shifts by date, once every requested run has finished. */
export async function listGeneratedShifts(company, employee) {
  await finishRuns(company);
  const page = await getBody(company.owner.get(`/shifts?employeeId=${employee.id}&limit=200`));
  return page.items.sort((first, second) => first.startsAt.localeCompare(second.startsAt));
}

export async function listShiftDates(company, employee) {
  return (await listGeneratedShifts(company, employee)).map(({ date }) => date);
}

export async function findShiftOnDate(company, employee, date) {
  return (await listGeneratedShifts(company, employee)).find((shift) => shift.date === date);
}
