import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { getPresetGrant } from '@workforce/domain/members/presets';
import type { Caller } from '../../src/database/context';
import { setAuditUser } from '../../src/database/transactions';
import { insertSession } from '../../src/features/auth/sessions/repository';
import { insertAccount } from '../../src/features/auth/userRepository';
import { insertMember, linkEmployee, upsertLevels } from '../../src/features/members/repository';
import type { Services } from '../../src/services';
import { DEMO_PASSWORD, demoEmails, demoStaff } from './demoGroup';

const pendingPasswordHash = hash(DEMO_PASSWORD);

export async function createDemoAccount(
  { transactions }: Services,
  email: string,
  displayName: string,
): Promise<Caller> {
  const account = { id: randomUUID(), email, displayName, passwordHash: await pendingPasswordHash };
  return transactions.runAsSystem(async (context) => {
    await insertAccount(context.db, account);
    return insertSession(context, account.id, context.now);
  });
}

export function linkDemoAccount(
  { transactions }: Services,
  { userId }: Caller,
  companyId: string,
  employeeId: string,
): Promise<void> {
  return transactions.runAsSystem(async (context) => {
    await setAuditUser(context, userId);
    await insertMember(context, { companyId, userId });
    await linkEmployee(context, { companyId, userId }, employeeId);
  });
}

export async function seedStaff(services: Services, companyIds: string[]): Promise<void> {
  for (const { presetName, displayName } of demoStaff) {
    const { userId } = await createDemoAccount(services, demoEmails[presetName], displayName);
    for (const companyId of companyIds) {
      await services.transactions.runAsSystem(async (context) => {
        await setAuditUser(context, userId);
        await insertMember(context, { companyId, userId });
        await upsertLevels(context, { companyId, userId }, getPresetGrant(presetName).accessLevels);
      });
    }
  }
}
