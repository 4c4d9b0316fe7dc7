import { addDays, countDays, getLocalDate } from '@workforce/domain/calendar';
import { Decimal, serializeMoney } from '@workforce/domain/money';
import {
  deriveAnnualRules,
  getLatestTaxYear,
} from '@workforce/domain/payroll/annualIsr/yearFigures';
import { DAYS_PER_YEAR } from '@workforce/domain/payroll/dayCounts';
import { calculateTax } from '@workforce/domain/payroll/engine/isr';
import { legalEntries } from '@workforce/domain/payroll/parameters/legalEntries';
import type { CompanyContext } from '../../src/database/context';
import { upsertOpenings } from '../../src/features/payroll/openings/writeRepository';
import { selectPeriods } from '../../src/features/payroll/periods/repository';
import { listAllParticipants } from '../../src/features/payroll/ptu/participantRepository';

/** The share of the tax that the earlier system withheld, which leaves balances of both signs. */
const WITHHELD_SHARES = ['0.97', '1.02', '1.01'];

/** The latest tax year up to the first period, so that it has an annual adjustment. */
export async function seedYearOpenings(context: CompanyContext, timeZone: string): Promise<void> {
  const year = getLatestTaxYear(getLocalDate(context.now, timeZone));
  const { start, end, annualTable } = deriveAnnualRules(year, legalEntries);
  const firstPeriod = await selectPeriods(context)
    .where('kind', '=', 'ordinary')
    .orderBy('startDate')
    .executeTakeFirstOrThrow();
  const asOf = firstPeriod.start <= end ? addDays(firstPeriod.start, -1) : end;
  const yearShare = Decimal.div(countDays(start, asOf), DAYS_PER_YEAR);

  const participants = await listAllParticipants(context, year);
  const openings = participants
    .filter(({ workedDays }) => workedDays >= DAYS_PER_YEAR)
    .map(({ id, yearWages }, index) => {
      const tax = calculateTax(annualTable, new Decimal(yearWages)).times(yearShare);
      const income = serializeMoney(yearShare.times(yearWages));
      const yearIsr = serializeMoney(
        tax.times(WITHHELD_SHARES[index % WITHHELD_SHARES.length] ?? 1),
      );
      const figures = { yearGross: income, yearTaxable: income, yearIsr };
      return { id, asOf, figures, givenFigures: figures };
    });
  await upsertOpenings(context, openings);
}
