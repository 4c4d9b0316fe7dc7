import { randomInt } from 'node:crypto';
import { anonymousClient, createClient, getBody } from '../client';
import { TEST_PASSWORD } from './accounts';
import { createEmployee } from './employees';

/** A Monterrey number in E.164. Usernames are unique on the whole server. */
export function generatePhone() {
  return `+5281${randomInt(20_000_000, 100_000_000)}`;
}

export function issueActivationCode(company, employee, issuer = company.owner) {
  return getBody(issuer.post('/activation-codes', { employeeId: employee.id }));
}

export function sendActivation(
  code,
  { username = generatePhone(), password = TEST_PASSWORD } = {},
) {
  return anonymousClient.post('/auth/activate', { code, username, password });
}

/**
 * An employee, and the client of their account, whose username is their phone number. Its paths
 * start at the server's root.
 */
export async function createActivatedEmployee(company, fields = {}) {
  const phone = generatePhone();
  const employee = await createEmployee(company, { phone, ...fields });
  const { code } = await issueActivationCode(company, employee);
  const signInResult = await getBody(sendActivation(code, { username: phone }));
  const client = createClient({ ...signInResult, username: phone, password: TEST_PASSWORD });
  return { employee, phone, client };
}

/** Links the account of `client` to a new employee of `company`, and returns that employee. */
export async function linkNewEmployee(company, client, fields = {}) {
  const employee = await createEmployee(company, fields);
  const { code } = await issueActivationCode(company, employee);
  await getBody(createClient(client.account).post('/auth/link-employee', { code }));
  return employee;
}
