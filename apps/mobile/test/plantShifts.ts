import { getRelativeShiftTimes } from '@workforce/server/test/factories/attendance';
import { createMember } from '@workforce/server/test/factories/companies';
import { createPlantShiftFixture } from '@workforce/server/test/factories/plantShifts';
import { DEFAULT_TIME_ZONE } from '@workforce/domain/calendar';
import { openSection } from './interactions';
import { renderSignedInApp } from './renderApp';

/** A plant shift of eight hours that starts at `startOffset` from now. */
export function createRelativePlantShift(names, startOffset = { hours: -1 }) {
  const plantFields = { timeZone: DEFAULT_TIME_ZONE };
  const times = getRelativeShiftTimes(plantFields, startOffset);
  return createPlantShiftFixture(names, times, plantFields);
}

/** Launches the app as the supervisor Raúl Garza, and opens Attendance. */
export async function openAttendance(company, level = 'write') {
  const supervisor = await createMember(
    company,
    { attendance: level },
    { displayName: 'Raúl Garza' },
  );
  const app = await renderSignedInApp(supervisor, company);
  await openSection('Attendance');
  return app;
}
