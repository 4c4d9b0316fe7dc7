import { vi } from 'vitest';
import { fetchLeave } from './factories/leaves';
import { queryAsSystem } from './sql';

/** The days of the month that `leave` counts, once no recount is queued. */
export async function fetchCountedDays(company, leave) {
  const query = "select id from graphile_worker.jobs where task_identifier = 'recountLeaves'";
  await vi.waitUntil(async () => (await queryAsSystem(query)).length === 0, 10_000);
  return (await fetchLeave(company, leave)).countedDates.map((date) => Number(date.slice(-2)));
}
