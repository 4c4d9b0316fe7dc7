import { getBody } from '../client';

/** `content` is the bytes of a file, or the lines of a CSV file. */
export function sendFile(client, path: string, content: Uint8Array | string[], query = {}) {
  const form = new FormData();
  form.append('file', new Blob([Array.isArray(content) ? content.join('\n') : content]));
  return client.post(`${path}?${new URLSearchParams(query)}`, form);
}

export function sendRoster(client, content, query = {}) {
  return sendFile(client, '/employee-imports', content, query);
}

export function importRoster(company, content, query = {}) {
  return getBody(sendRoster(company.owner, content, query));
}

export function previewRoster(company, content, query = {}) {
  return importRoster(company, content, { ...query, dryRun: true });
}

/** The full record of each employee, by employee number. */
export async function listEmployeeRecords(company) {
  const { items } = await getBody(company.owner.get('/employees?limit=200'));
  const records = await Promise.all(
    items.map(({ id }) => getBody(company.owner.get(`/employees/${id}`))),
  );
  return records.sort((first, second) => first.employeeNumber.localeCompare(second.employeeNumber));
}
