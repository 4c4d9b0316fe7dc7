import { generateTimeClockFile } from '../../dev/generateTimeClockFile';
import { getBody } from '../client';
import { createAttendanceFixture } from './attendance';

export function sendClockFile(client, plant, content, query = {}) {
  const form = new FormData();
  form.append('file', new Blob([content]));
  const parameters = new URLSearchParams({ plantId: plant.id, ...query });
  return client.post(`/time-clock-imports?${parameters}`, form);
}

/** A ZKTeco file with the punches of one user. Each time is `YYYY-MM-DD HH:mm`, or has seconds. */
export function createClockFile(userId, times) {
  const rows = times.map((time) => ({ userId, time: time.padEnd(19, ':00') }));
  return generateTimeClockFile('zktecoUsb', rows);
}

export async function createClockFixture(plantFields = {}) {
  const fixture = await createAttendanceFixture(plantFields);
  const { company, plant, employee, listItems } = fixture;
  const sendFile = (content, query = {}) => sendClockFile(company.owner, plant, content, query);
  const importFile = (content, query = {}) => getBody(sendFile(content, query));
  return {
    ...fixture,
    sendFile,
    importFile,
    importTimes: (times, query = {}) =>
      importFile(createClockFile(employee.employeeNumber, times), query),
    linkUser: (clockUserId, employeeId, client = company.owner) =>
      client.put('/time-clock-users', { plantId: plant.id, clockUserId, employeeId }),
    listDays: (startDate, endDate = startDate) =>
      listItems(
        `/attendance-days?employeeId=${employee.id}&startDate=${startDate}&endDate=${endDate}`,
      ),
  };
}
