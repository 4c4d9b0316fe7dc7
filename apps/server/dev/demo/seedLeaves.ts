import type { NewLeave } from '@workforce/domain/attendance/leaves/schemas';
import { countAvailableDays } from '@workforce/domain/attendance/leaves/vacationBalance';
import { addDays, getWeekStart, type LocalDate } from '@workforce/domain/calendar';
import { getVacationRecords } from '../../src/features/attendance/leaves/balanceRepository';
import { adjustVacationBalance } from '../../src/features/attendance/leaves/balanceService';
import { approveLeaves, rejectLeave } from '../../src/features/attendance/leaves/decisionService';
import { requestLeave } from '../../src/features/attendance/leaves/requestService';
import { readDayResults } from '../../src/features/attendance/results/service';
import { getToday } from '../../src/features/companies/repository';
import type { AttendanceSeed } from './attendanceSeed';
import { attachPdf, renderDemoPdf } from './demoPdf';

interface DemoLeave extends Omit<NewLeave, 'employeeId' | 'isApproved'> {
  decision?: 'approved' | 'rejected';
}

/** Covers every vacation below. */
const MIN_BALANCE_DAYS = 12;

/** Each but the sick leaves spans five days or more, so it has a working day on any rotation. */
function listDemoLeaves(today: LocalDate): { own: DemoLeave[]; others: DemoLeave[] } {
  function getWeekRange(weekOffset: number, dayCount = 5): Pick<NewLeave, 'startDate' | 'endDate'> {
    const startDate = addDays(getWeekStart(today), 7 * weekOffset);
    return { startDate, endDate: addDays(startDate, dayCount - 1) };
  }
  const fromToday = { startDate: today, endDate: addDays(today, 5) };
  const illness = { type: 'sick', sickLeaveKind: 'illness' } as const;

  return {
    own: [
      { type: 'vacation', ...getWeekRange(-5), decision: 'approved' },
      { type: 'unpaid', ...getWeekRange(2), note: 'Mudanza', decision: 'rejected' },
      { type: 'vacation', ...getWeekRange(4), note: 'Boda de mi hermana' },
    ],
    others: [
      { type: 'vacation', ...fromToday, decision: 'approved' },
      { ...illness, certificateFolio: 'VZ482913', ...fromToday, decision: 'approved' },
      { type: 'paid', ...getWeekRange(2), note: 'Permiso de paternidad', decision: 'approved' },
      { type: 'vacation', ...getWeekRange(2, 12) },
      { type: 'unpaid', ...getWeekRange(3), note: 'Cuidado de un familiar' },
      { ...illness, certificateFolio: 'WA105377', startDate: today, endDate: addDays(today, 2) },
    ],
  };
}

async function addLeave(
  { services, companyId, owner, callersByEmployeeId }: AttendanceSeed,
  employeeId: string,
  { decision, ...leave }: DemoLeave,
): Promise<void> {
  const { runAsMember } = services.transactions;
  await runAsMember({ ...owner, companyId }, async (context) => {
    const records = await getVacationRecords(context, employeeId);
    const dayCount = MIN_BALANCE_DAYS - countAvailableDays(records, leave.startDate);
    if (leave.type !== 'vacation' || dayCount <= 0 || records.approvedDates.length > 0) return;
    await adjustVacationBalance(context, employeeId, { dayCount, reason: 'Saldo inicial' });
  });

  const requester = callersByEmployeeId.get(employeeId) ?? owner;
  const { id, employeeName } = await runAsMember({ ...requester, companyId }, (context) =>
    requestLeave(context, { ...leave, employeeId }),
  );

  await runAsMember({ ...owner, companyId }, async (context) => {
    if (leave.type === 'sick') {
      const content = await renderDemoPdf('Certificado de incapacidad temporal', employeeName);
      await attachPdf({ ...context, services }, { entity: 'leaves', id }, content);
    }
    if (decision === 'approved') await approveLeaves(context, [id]);
    if (decision === 'rejected') await rejectLeave(context, id, 'Es la semana del inventario');
  });
}

/** Those who have not worked today come first. The demo employee is left out. */
async function listEmployeesByAttendance(
  { services, companyId, owner, plants, demoEmployeeId }: AttendanceSeed,
  today: LocalDate,
): Promise<string[]> {
  const employeeIds = plants
    .flatMap((plant) => plant.employeeIds)
    .filter((employeeId) => employeeId !== demoEmployeeId);
  const results = await services.transactions.runAsMember({ ...owner, companyId }, (context) =>
    readDayResults(context, employeeIds, { startDate: today, endDate: today }),
  );
  const hasWorked = (employeeId: string): boolean =>
    results.get(employeeId)?.[0]?.status === 'worked';
  return employeeIds.sort((first, second) => Number(hasWorked(first)) - Number(hasWorked(second)));
}

/** Employees on leave today, requests that wait, and a history for the demo employee. */
export async function seedLeaves(seed: AttendanceSeed): Promise<void> {
  const { services, companyId, owner, demoEmployeeId } = seed;
  const today = await services.transactions.runAsMember({ ...owner, companyId }, getToday);
  const { own, others } = listDemoLeaves(today);
  const employeeIds = await listEmployeesByAttendance(seed, today);

  for (const leave of others) {
    const employeeId = employeeIds.shift();
    if (employeeId) await addLeave(seed, employeeId, leave);
  }
  if (!demoEmployeeId) return;
  for (const leave of own) await addLeave(seed, demoEmployeeId, leave);
}
