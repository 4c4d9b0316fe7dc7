import { calculateAguinaldoLine } from '@workforce/domain/payroll/aguinaldo/aguinaldoLine';
import { deriveYearlyRules } from '@workforce/domain/payroll/yearlyRuns/yearlyLine';
import { sql } from 'kysely';
import { readInputBatches } from '../lines/inputs/readInputBatches';
import type { LineCalculator } from '../lines/lineCalculator';
import { getYearlyRun } from '../yearlyRuns/repository';
import { isEmployedIn } from '../yearlyRuns/yearScope';
import { selectAguinaldoHistory, selectPaidAguinaldo } from './selectAguinaldoHistory';

export const aguinaldoCalculator: LineCalculator = {
  // Whoever has left by then gets the aguinaldo in their settlement.
  matchEmployees(period) {
    const date = period.paymentDate < period.end ? period.paymentDate : period.end;
    const isEmployed = isEmployedIn({ start: date, end: date });
    return sql`(${isEmployed} and ${selectPaidAguinaldo(period)}::numeric = 0)`;
  },

  async *calculateLines(context, scope, source) {
    const { period } = scope;
    const rules = deriveYearlyRules(period, source);
    const { isrMethod, subtractsUnworkedDays } = await getYearlyRun(context, period.id);
    for await (const rows of readInputBatches(context, scope, selectAguinaldoHistory(period))) {
      yield rows.map(({ header, input, details: history }) => {
        const aguinaldo = { end: period.end, history, subtractsUnworkedDays };
        const line = calculateAguinaldoLine(rules, { ...input, isrMethod, aguinaldo });
        return Object.assign(line, header);
      });
    }
  },
};
