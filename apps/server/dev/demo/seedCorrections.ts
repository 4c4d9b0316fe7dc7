import type { NewCorrectionRequest } from '@workforce/domain/attendance/corrections/schemas';
import type { Shift } from '@workforce/domain/attendance/shiftSchemas';
import { addDuration, addMinutes } from '@workforce/domain/calendar';
import { MAX_PAGE_SIZE } from '@workforce/domain/pagination';
import { approveRequests } from '../../src/features/attendance/corrections/decisionService';
import { requestCorrection } from '../../src/features/attendance/corrections/requestService';
import { listShifts } from '../../src/features/attendance/shifts/attendanceRepository';
import type { AttendanceSeed } from './attendanceSeed';

const OVERRUN_MINUTES = 25;

type RequestFields = Omit<NewCorrectionRequest, 'date' | 'shiftId'>;

/** Up to three open requests, and an approved one in the demo employee's record. */
export async function seedCorrections(seed: AttendanceSeed): Promise<void> {
  const { services, companyId, owner, callersByEmployeeId, demoEmployeeId } = seed;
  const { runAsMember } = services.transactions;

  /** The latest finished shift that matches `filter`, and `predicate` if it is given. */
  async function findFinishedShift(
    filter: Partial<Pick<Shift, 'status' | 'employeeId'>>,
    predicate: (shift: Shift) => boolean = ({ employeeId }) => employeeId !== demoEmployeeId,
  ): Promise<Shift | undefined> {
    return runAsMember({ ...owner, companyId }, async (context) => {
      const { items } = await listShifts(context, { ...filter, limit: MAX_PAGE_SIZE });
      return items.find((shift) => new Date(shift.endsAt) < context.now && predicate(shift));
    });
  }

  async function sendRequest(shift: Shift, fields: RequestFields): Promise<string> {
    const caller = callersByEmployeeId.get(shift.employeeId);
    if (!caller) throw new Error(`employee ${shift.employeeId} has no account`);
    const { id } = await runAsMember({ ...caller, companyId }, (context) =>
      requestCorrection(context, { ...fields, date: shift.date, shiftId: shift.id }),
    );
    return id;
  }

  const absentShift = await findFinishedShift({ status: 'absent' });
  if (absentShift) {
    await sendRequest(absentShift, { type: 'excused', reason: 'Llevé a mi hija a urgencias.' });
  }

  const lateShift = await findFinishedShift({ status: 'late' });
  if (lateShift) {
    const reason = 'Llegué a tiempo, pero el teléfono no encontraba la ubicación.';
    await sendRequest(lateShift, { type: 'worked', checkInTime: lateShift.start, reason });
  }

  const openShift = await findFinishedShift({ status: 'present' }, (shift) => !shift.checkOutAt);
  if (openShift) {
    const reason = 'Me quedé sin batería y no pude checar la salida.';
    await sendRequest(openShift, { type: 'worked', checkOutTime: openShift.end, reason });
  }

  const ownShift =
    demoEmployeeId &&
    (await findFinishedShift(
      { employeeId: demoEmployeeId },
      ({ checkInAt, checkOutAt, endsAt }) =>
        Boolean(checkInAt && checkOutAt) &&
        addDuration(new Date(endsAt), { minutes: OVERRUN_MINUTES }) < new Date(),
    ));
  if (ownShift) {
    const reason = 'Ya había checado y me pidieron entregar la línea.';
    const checkOutTime = addMinutes(ownShift.end, OVERRUN_MINUTES);
    const id = await sendRequest(ownShift, { type: 'worked', checkOutTime, reason });
    await runAsMember({ ...owner, companyId }, (context) =>
      approveRequests(context, { ids: [id] }),
    );
  }
}
