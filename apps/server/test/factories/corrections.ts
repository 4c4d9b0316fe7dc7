import { getBody } from '../client';
import { createAttendanceFixture } from './attendance';

/** The attendance fixture, with the calls of an employee who asks and an owner who decides. */
export async function createCorrectionFixture(plantFields = {}) {
  const fixture = await createAttendanceFixture(plantFields);
  const { company, client, employee } = fixture;
  const sendRequest = (fields) =>
    client.post('/correction-requests', { type: 'worked', reason: 'Olvidé checar', ...fields });
  return {
    ...fixture,
    sendRequest,
    addRequest: (fields) => getBody(sendRequest(fields)),
    sendApproval: (...requests) =>
      company.owner.post('/correction-requests/approve', { ids: requests.map(({ id }) => id) }),
    getDayRecord: (date) =>
      getBody(client.get(`/attendance-history/${date}?employeeId=${employee.id}`)),
  };
}

/** The fields of a request that name `shift`. */
export function getShiftTarget(shift) {
  return { date: shift.date, shiftId: shift.id };
}
