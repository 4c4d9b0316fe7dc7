import { getBody } from '../client';
import { createAttendanceFixture } from './attendance';
import { createEmployee } from './employees';

/**
 * One plant shift with a shift for each of `names`, in that order, and the calls on it. These
 * employees have no account. `times` needs `date`.
 */
export async function createPlantShiftFixture(names, times, plantFields = {}) {
  const fixture = await createAttendanceFixture(plantFields);
  const { company, plant, addShift, listItems } = fixture;
  const key = { plantId: plant.id, start: '06:00', end: '14:00', ...times };
  const employees = [];
  const shifts = [];
  for (const name of names) {
    employees.push(await createEmployee(company, { name }));
    shifts.push(await addShift({ ...times, employee: employees.at(-1) }));
  }

  /** The entry of every shift, unless `fields` says otherwise. */
  function sendRollCall(fields = {}, client = company.owner) {
    const shiftIds = shifts.map(({ id }) => id);
    return client.post('/roll-calls', { ...key, kind: 'in', shiftIds, ...fields });
  }

  return {
    ...fixture,
    key,
    employees,
    shifts,
    sendRollCall,
    takeRollCall: (fields = {}) => getBody(sendRollCall(fields)),
    listForKey: (path, query = {}) =>
      listItems(`${path}?${new URLSearchParams({ ...key, ...query })}`),
  };
}
