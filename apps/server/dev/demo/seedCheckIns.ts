import { addDuration } from '@workforce/domain/calendar';
import { offsetNorth } from '@workforce/domain/projects/geofence';
import { Random } from 'random';
import type { Caller } from '../../src/database/context';
import { recordCheckIn } from '../../src/features/attendance/checkIns/service';
import type { Services } from '../../src/services';
import type { FakeClock } from '../fakeClock';
import { createDemoAccount, linkDemoAccount } from './demoAccounts';
import { demoEmails } from './demoGroup';
import type { DemoShift } from './seedShifts';

const ABSENCE_RATE = 0.03;
const LATE_RATE = 0.03;
const MISSING_CHECK_OUT_RATE = 0.02;

interface CheckInSeed {
  companyId: string;
  shifts: DemoShift[];
  /** Its employee gets the demo account, and has not checked in to it yet. */
  demoEmployeeShift?: DemoShift;
}

function generateCheckIns(shift: DemoShift, random: Random): { kind: 'in' | 'out'; at: Date }[] {
  if (random.float() < ABSENCE_RATE) return [];

  const arrivalMinutes = random.float() < LATE_RATE ? random.int(18, 45) : random.int(-20, 3);
  const checkIn = {
    kind: 'in',
    at: addDuration(new Date(shift.startsAt), { minutes: arrivalMinutes }),
  } as const;
  const checkOut = {
    kind: 'out',
    at: addDuration(new Date(shift.endsAt), { minutes: random.int(0, 12) }),
  } as const;
  return random.float() < MISSING_CHECK_OUT_RATE ? [checkIn] : [checkIn, checkOut];
}

/** Gives each employee an account, and replays their check-ins up to the system time. */
export async function seedCheckIns(
  services: Services,
  clock: FakeClock,
  { companyId, shifts, demoEmployeeShift }: CheckInSeed,
): Promise<Map<string, Caller>> {
  const random = new Random(shifts.length);
  const callersByEmployeeId = new Map<string, Caller>();

  async function createEmployeeAccount({ employeeId, employeeName }: DemoShift): Promise<Caller> {
    const isDemoEmployee = employeeId === demoEmployeeShift?.employeeId;
    const email = isDemoEmployee ? demoEmails.employee : `${employeeId.slice(0, 8)}@demo.example`;
    const caller = await createDemoAccount(services, email, employeeName);
    await linkDemoAccount(services, caller, companyId, employeeId);
    callersByEmployeeId.set(employeeId, caller);
    return caller;
  }

  for (const shift of shifts.filter((shift) => shift !== demoEmployeeShift)) {
    const caller =
      callersByEmployeeId.get(shift.employeeId) ?? (await createEmployeeAccount(shift));
    for (const { kind, at } of generateCheckIns(shift, random).filter(
      ({ at }) => at < new Date(),
    )) {
      const position = { ...offsetNorth(shift, random.int(10, 120)), accuracyM: random.int(5, 30) };
      clock.setTime(at);
      await services.transactions.runAsMember({ ...caller, companyId }, (context) =>
        recordCheckIn(context, { ...position, plantId: shift.plantId, kind, at: at.toISOString() }),
      );
    }
  }
  return callersByEmployeeId;
}
