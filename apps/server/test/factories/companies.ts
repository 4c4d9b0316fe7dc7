import { createClient, getBody } from '../client';
import { acceptMailedCode, createTestUser, generateEmail } from './accounts';

/** A new company. Its `owner` is a client whose paths start at `/companies/{id}`. */
export async function createTestCompany({ owner = undefined, ...fields } = {}) {
  const { account } = owner ?? (await createTestUser('Olivia Dueñas'));
  const company = await getBody(
    createClient(account).post('/companies', {
      name: 'Aceros del Norte',
      rfc: 'EKU9003173C9',
      employerReg: 'Y5412345108',
      ...fields,
    }),
  );
  return { ...company, owner: createClient(account, `/companies/${company.id}`) };
}

export function sendInvitation(company, fields, inviter = company.owner) {
  return createClient(inviter.account).post('/auth/invite', {
    companyId: company.id,
    email: generateEmail(),
    ...fields,
  });
}

/** Invites a new user and returns their client. `fields` takes `employeeId`, `isOwner` and `email`. */
export async function createMember(
  company,
  accessLevels,
  { displayName = undefined, ...fields } = {},
) {
  const invitation = await getBody(sendInvitation(company, { accessLevels, ...fields }));
  return createClient(
    await acceptMailedCode(invitation.email, displayName),
    `/companies/${company.id}`,
  );
}
