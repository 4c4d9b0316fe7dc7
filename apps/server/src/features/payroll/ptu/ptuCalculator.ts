import { getYear } from '@workforce/domain/payroll/aguinaldo/workedDays';
import { distributeFund } from '@workforce/domain/payroll/ptu/distribution';
import { calculatePtuLine } from '@workforce/domain/payroll/ptu/ptuLine';
import { deriveYearlyRules } from '@workforce/domain/payroll/yearlyRuns/yearlyLine';
import { sql } from 'kysely';
import { readInputBatches } from '../lines/inputs/readInputBatches';
import type { LineCalculator } from '../lines/lineCalculator';
import { getYearlyRun } from '../yearlyRuns/repository';
import { listAllParticipants } from './participantRepository';
import { replaceShares, selectShare } from './shareRepository';

export const ptuCalculator: LineCalculator = {
  async prepareLines(context, period) {
    const { fund } = await getYearlyRun(context, period.id);
    if (fund === null) throw new RangeError(`period ${period.id} has no fund`);
    const participants = await listAllParticipants(context, getYear(period.start));
    await replaceShares(context, period.id, distributeFund(fund, participants));
  },

  matchEmployees: ({ id }) => sql`${selectShare(id)} is not null`,

  async *calculateLines(context, scope, source) {
    const { period } = scope;
    const rules = deriveYearlyRules(period, source);
    const { isrMethod } = await getYearlyRun(context, period.id);
    for await (const rows of readInputBatches(context, scope, selectShare(period.id))) {
      yield rows.map(({ header, input, details: ptu }) =>
        Object.assign(
          calculatePtuLine(rules, source.entries, { ...input, isrMethod, ptu }),
          header,
        ),
      );
    }
  },
};
