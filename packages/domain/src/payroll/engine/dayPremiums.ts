import type { LocalDate } from '../../calendar';
import { roundMoney, serializeMoney, ZERO, type Decimal } from '../../money';
import { statutoryBenefits } from '../parameters/legalEntries';
import type { ParameterValues } from '../parameters/validity';
import { applyPercent } from './arithmetic';
import { mapDaysToDates, sumWages, type EmployedDay } from './employedDays';
import { calculateBenefitExempt, getYearlyLimit } from './exemptions';
import { createEarning, type Item } from './item';
import type { LineInput } from './lineInput';

type PremiumConcept = 'sundayPremium' | 'vacationPremium';

function selectDays(days: EmployedDay[], dates: LocalDate[]): EmployedDay[] {
  return days.filter(({ date }) => dates.includes(date));
}

function createPremium(
  concept: PremiumConcept,
  days: EmployedDay[],
  percent: Decimal,
  exemptionLimit: Decimal,
): Item {
  const base = sumWages(days);
  const amount = roundMoney(applyPercent(base, percent));
  const statutoryAmount = roundMoney(
    applyPercent(
      sumWages(days.filter(({ terms }) => terms.isMinimumWage)),
      statutoryBenefits[`${concept}Percent`],
    ),
  );
  return createEarning(concept, amount, {
    exempt: calculateBenefitExempt(amount, exemptionLimit, statutoryAmount),
    // The vacation premium is already in the SBC's factor.
    variablePay: concept === 'sundayPremium' ? amount : ZERO,
    facts: {
      dates: mapDaysToDates(days),
      base: serializeMoney(base),
      percent: percent.toFixed(),
      exemptionLimit: serializeMoney(exemptionLimit),
    },
  });
}

/** LFT art. 71. One UMA for each Sunday is exempt (LISR art. 93-XIV). */
export function calculateSundayPremium(
  { attendance }: LineInput,
  days: EmployedDay[],
  { sundayPremiumPercent, uma }: ParameterValues,
): Item[] {
  const dates = mapDaysToDates(attendance.premiumWeeks.flat().filter((day) => day.isSunday));
  const sundays = selectDays(days, dates);
  if (sundays.length === 0) return [];
  return [createPremium('sundayPremium', sundays, sundayPremiumPercent, uma.times(sundays.length))];
}

/** LFT art. 80. It is paid with the vacation days. */
export function calculateVacationPremium(
  { attendance, yearToDate }: LineInput,
  days: EmployedDay[],
  { vacationPremiumPercent, uma }: ParameterValues,
): Item[] {
  const vacationDays = selectDays(days, attendance.vacationDates);
  if (vacationDays.length === 0) return [];

  const limit = getYearlyLimit('vacationPremium', uma, yearToDate.exemptVacationPremium);
  return [createPremium('vacationPremium', vacationDays, vacationPremiumPercent, limit)];
}
