import Papa from 'papaparse';
import { anonymousClient, getBody } from '../client';

/** `fields` needs `plantId` or `employeeId`. By default, a CSV file of January 11. */
export function requestTimeRecord(client, fields) {
  const dates = { startDate: '2027-01-11', endDate: '2027-01-11' };
  return client.post('/exports/time-record', { ...dates, format: 'csv', ...fields });
}

export async function downloadTimeRecord(client, fields) {
  const { url } = await getBody(requestTimeRecord(client, fields));
  return getBody(anonymousClient.get(url));
}

/** Each row is keyed by the header's labels. */
export async function readTimeRecordRows(client, fields) {
  const text = (await downloadTimeRecord(client, fields)).toString();
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}
