import { getServiceYear } from '../../attendance/leaves/vacationDays';
import { addDays, type LocalDate } from '../../calendar';
import { Decimal, serializeMoney } from '../../money';
import { calculateExcess } from '../engine/arithmetic';
import { getDailyWage } from '../engine/lineInput';
import { getBimester } from '../engine/periodRules';
import { calculateFixedWage, calculateIntegrationFactor, SBC_CAP_IN_UMA } from '../engine/sbc';
import type { ParameterValues } from '../parameters/validity';
import type { GivenOpening, OpeningRecords } from './types';

export interface VariableWage {
  bimesterStart: LocalDate;
  dailyAmount: string;
  /** What the lines then use. It differs from a registered SBC below the fixed part or over the cap. */
  sbc: string;
}

/**
 * The bimester whose variable part the registered SBC sets. There is none if the file has the variable
 * pay of the whole bimester before, from which the new part follows (LSS art. 30-II).
 */
export function findSbcBimester({ asOf, givenFigures }: GivenOpening): LocalDate | undefined {
  if (!givenFigures.registeredSbc) return undefined;

  const { start } = getBimester(addDays(asOf, 1));
  const isSuperseded = start > asOf && givenFigures.bimesterVariablePay !== undefined;
  return isSuperseded ? undefined : start;
}

/** LSS art. 30-III: the variable part is what the registered SBC exceeds the fixed part by. */
export function deriveVariableWage(
  opening: GivenOpening,
  records: OpeningRecords,
  parameters: ParameterValues,
): VariableWage | undefined {
  const bimesterStart = findSbcBimester(opening);
  if (!bimesterStart) return undefined;

  const date = opening.asOf > records.hireDate ? opening.asOf : records.hireDate;
  const fixedWage = calculateFixedWage(
    new Decimal(getDailyWage(records, date)),
    calculateIntegrationFactor(getServiceYear(records.hireDate, date), parameters),
    new Decimal(records.dailyAllowance),
  );
  const dailyAmount = calculateExcess(
    new Decimal(opening.givenFigures.registeredSbc ?? 0),
    fixedWage,
  );
  const sbc = Decimal.min(fixedWage.plus(dailyAmount), parameters.uma.times(SBC_CAP_IN_UMA));
  return { bimesterStart, dailyAmount: serializeMoney(dailyAmount), sbc: serializeMoney(sbc) };
}
