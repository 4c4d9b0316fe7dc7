import { getBody } from '../client';

/** By issue, the counts of the period's review. */
export async function fetchReviewCounts(client, period) {
  const { entries } = await getBody(client.get(`/payroll-periods/${period.id}/review`));
  return Object.fromEntries(entries.map(({ issue, count }) => [issue, count]));
}

export function fetchReviewPage(client, period, issue, query = {}) {
  return getBody(
    client.get(`/payroll-periods/${period.id}/review/${issue}?${new URLSearchParams(query)}`),
  );
}

export async function fetchReviewedEmployees(client, period, issue) {
  return (await fetchReviewPage(client, period, issue)).items;
}
