import { calculateLine } from '@workforce/domain/payroll/engine/calculateLine';
import { derivePeriodRules } from '@workforce/domain/payroll/engine/periodRules';
import { sql } from 'kysely';
import { readInputBatches } from './inputs/readInputBatches';
import { readRevisions } from './inputs/readRevisions';
import { hasPayableDay } from './inputs/scope';
import type { LineCalculator } from './lineCalculator';

export const ordinaryCalculator: LineCalculator = {
  matchEmployees: hasPayableDay,

  async *calculateLines(context, scope, source) {
    const rules = derivePeriodRules(scope.period, source);
    const revisionsByEmployeeId = await readRevisions(context, scope);
    for await (const rows of readInputBatches(context, scope, sql`null`)) {
      yield rows.map(({ header, input }) => {
        const revisions = revisionsByEmployeeId.get(header.employeeId) ?? [];
        return Object.assign(calculateLine(rules, { ...input, revisions }), header);
      });
    }
  },
};
