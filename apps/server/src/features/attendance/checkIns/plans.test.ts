import { addDays, listDates } from '@workforce/domain/calendar';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createAttendanceFixture } from '../../../../test/factories/attendance';
import { queryAsSystem } from '../../../../test/sql';
import { testServer } from '../../../../test/testServer';
import { verifyAccessToken } from '../../auth/accessTokens';
import { insertScheduledShifts } from '../shifts/repository';
import { insertRecordedCheckIns } from './repository';

const DAY_COUNT = 200;
const FIRST_DATE = '2026-06-01';
/** A lookup reads a few rows. A scan of the company would read at least `DAY_COUNT`. */
const MAX_ROWS_PER_SCAN = 20;

it('uses index lookups under plans that were cached while the tables were empty', async () => {
  const { company, plant, employee } = await createAttendanceFixture();
  const { services } = testServer;
  const caller = verifyAccessToken(services, company.owner.account.accessToken);
  const [firstDate, ...dates] = listDates(FIRST_DATE, addDays(FIRST_DATE, DAY_COUNT));
  const schedule = { plantId: plant.id, employeeIds: [employee.id], start: '06:00', end: '14:00' };
  const listCheckIns = (date) =>
    Object.entries({ in: '06:00', out: '14:05' }).map(([kind, time]) => ({
      employeeId: employee.id,
      plantId: plant.id,
      kind,
      at: `${date}T${time}-06:00`,
    }));
  await queryAsSystem('analyze shifts, check_ins, alerts');

  const { rows } = await services.transactions.runAsMember(
    { ...caller, companyId: company.id },
    async (context) => {
      await insertScheduledShifts(context, schedule, [firstDate]);
      await insertRecordedCheckIns(context, 'timeClock', listCheckIns(firstDate));
      await insertScheduledShifts(context, schedule, dates.slice(0, DAY_COUNT / 2));
      await insertRecordedCheckIns(context, 'timeClock', dates.flatMap(listCheckIns));
      await insertScheduledShifts(context, schedule, dates.slice(DAY_COUNT / 2));
      return sql`
        select indexrelid::regclass::text as index_name
        from pg_index
        where indrelid = any ('{shifts,check_ins,alerts}'::regclass[])
          and pg_stat_get_xact_tuples_returned(indexrelid)
            > ${MAX_ROWS_PER_SCAN} * greatest(${DAY_COUNT}, pg_stat_get_xact_numscans(indexrelid))
      `.execute(context.db);
    },
  );

  expect(rows).toEqual([]);
});
