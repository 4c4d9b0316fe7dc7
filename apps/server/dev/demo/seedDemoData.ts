import { addDuration } from '@workforce/domain/calendar';
import type { FileStore } from '../../src/adapters/fileStore';
import { generateAlertsJob } from '../../src/features/attendance/alerts/jobs';
import { insertCompany } from '../../src/features/companies/repository';
import { createServices, type Services } from '../../src/services';
import { createFakeClock, type FakeClock } from '../fakeClock';
import { createDevServerOptions } from '../serverOptions';
import { createDemoAccount, seedStaff } from './demoAccounts';
import { demoCompanies, demoEmails } from './demoGroup';
import { seedCandidates } from './seedCandidates';
import { seedCheckIns } from './seedCheckIns';
import { seedCorrections } from './seedCorrections';
import { seedDocuments, seedNewHire } from './seedDocuments';
import { seedEntries } from './seedEntries';
import { seedFinances } from './seedFinances';
import { seedFormerEmployees } from './seedFormerEmployees';
import { seedImssMovements, seedRegistrations } from './seedImss';
import { seedLeaves } from './seedLeaves';
import { seedPayroll } from './seedPayroll';
import { seedReviews } from './seedReviews';
import { seedSettlement } from './seedSettlement';
import { seedShifts } from './seedShifts';
import { seedWorkforce } from './seedWorkforce';
import { seedYearOpenings } from './seedYearOpenings';

const HISTORY_DAY_COUNT = 4;
const WEEKLY_HEADCOUNT = 6;

async function seedGroup(services: Services, clock: FakeClock): Promise<void> {
  const { runAsUser, runAsMember } = services.transactions;
  const owner = await createDemoAccount(services, demoEmails.owner, 'Gabriela Elizondo Ruiz');
  const companyIds: string[] = [];

  for (const [index, company] of demoCompanies.entries()) {
    clock.setTime(addDuration(new Date(), { days: -HISTORY_DAY_COUNT }));
    // The alert job covers the time since its last run.
    await generateAlertsJob.run(services, undefined);

    const { id: companyId } = await runAsUser(owner, (context) => insertCompany(context, company));
    const scope = { ...owner, companyId };
    const plants = await runAsMember(scope, (context) => seedWorkforce(context, company));
    const shifts = await runAsMember(scope, (context) => seedShifts(context, plants));
    const demoEmployeeShift =
      index === 0 ? shifts.find(({ endsAt }) => new Date(endsAt) > new Date()) : undefined;
    const callersByEmployeeId = await seedCheckIns(services, clock, {
      companyId,
      shifts,
      demoEmployeeShift,
    });

    clock.setTime(undefined);
    await generateAlertsJob.run(services, undefined);
    const demoEmployeeId = demoEmployeeShift?.employeeId;
    const seed = { services, companyId, owner, plants, callersByEmployeeId, demoEmployeeId };
    await seedLeaves(seed);
    await seedCorrections(seed);
    await seedReviews(seed);
    const employeeIds = plants.flatMap((plant) => plant.employeeIds);
    await runAsMember(scope, (context) =>
      seedDocuments({ ...context, services }, employeeIds, demoEmployeeId),
    );
    await runAsMember(scope, (context) => seedFormerEmployees(context, company.name));
    await runAsMember(scope, (context) => seedRegistrations(context, company, plants));
    if (index === 0)
      await runAsMember(scope, (context) => seedImssMovements(context, company.name));
    if (index === 0) await runAsMember(scope, (context) => seedNewHire({ ...context, services }));
    await runAsMember(scope, (context) => seedEntries(context, employeeIds, demoEmployeeId));
    const weeklyEmployeeIds =
      index === 0 ? employeeIds.filter((id) => id !== demoEmployeeId).slice(-WEEKLY_HEADCOUNT) : [];
    await runAsMember(scope, (context) =>
      seedPayroll(context, company.timeZone, weeklyEmployeeIds),
    );
    if (index === 0) await runAsMember(scope, (context) => seedSettlement(context, company.name));
    await runAsMember(scope, (context) => seedYearOpenings(context, company.timeZone));
    await runAsMember(scope, (context) => seedCandidates(context, plants));
    await runAsMember(scope, (context) =>
      seedFinances({ ...context, services }, employeeIds.length),
    );
    companyIds.push(companyId);
  }
  await seedStaff(services, companyIds);
}

/** Writes the demo group, dated relative to today, unless the database has an account. */
export async function seedDemoData(databaseUrl: string, fileStore: FileStore): Promise<void> {
  const clock = createFakeClock();
  const services = createServices({ ...createDevServerOptions(databaseUrl), clock, fileStore });
  try {
    const existingUser = await services.db
      .selectFrom('users')
      .select('id')
      .limit(1)
      .executeTakeFirst();
    if (!existingUser) await seedGroup(services, clock);
  } finally {
    await services.close();
  }
}
