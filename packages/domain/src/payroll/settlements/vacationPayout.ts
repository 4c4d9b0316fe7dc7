import { countAvailableDays } from '../../attendance/leaves/vacationBalance';
import { getVacationDays } from '../../attendance/leaves/vacationDays';
import { Decimal, roundMoney, serializeMoney, ZERO } from '../../money';
import { applyPercent, calculateExcess } from '../engine/arithmetic';
import { calculateBenefitExempt, getYearlyLimit } from '../engine/exemptions';
import { createEarning, sumExempt, type Item } from '../engine/item';
import { sumRevisedVacationExempt, type Pay } from '../engine/pay';
import type { PeriodRules } from '../engine/periodRules';
import { statutoryBenefits } from '../parameters/legalEntries';
import type { ServiceTime } from './serviceTime';
import { serializeQuantity, type SettlementInput } from './settlementInput';

/** LFT art. 79: the share of the days of the service year in progress. */
function calculateProportionalDays({ serviceYear, elapsedDays, yearDays }: ServiceTime): Decimal {
  return Decimal.div(getVacationDays(serviceYear) * elapsedDays, yearDays);
}

/** LFT arts. 76 and 79. Days that were taken in advance make the balance negative. */
export function createVacationPayout(
  { settlement }: SettlementInput,
  service: ServiceTime,
  dailyWage: Decimal,
): Item {
  const { hireDate, terminationDate, vacation } = settlement;
  const records = { ...vacation, hireDate, terminationDate, requestedDates: [] };
  const balanceDays = countAvailableDays(records, terminationDate);
  const proportionalDays = calculateProportionalDays(service);
  const paidDays = Decimal.max(proportionalDays.plus(balanceDays), ZERO);
  return createEarning('vacationPayout', roundMoney(dailyWage.times(paidDays)), {
    facts: {
      from: service.yearStart,
      to: terminationDate,
      workedDays: String(service.elapsedDays),
      yearDays: String(service.yearDays),
      yearVacationDays: String(getVacationDays(service.serviceYear)),
      proportionalDays: serializeQuantity(proportionalDays),
      balanceDays: String(balanceDays),
      paidDays: serializeQuantity(paidDays),
      dailyWage: serializeMoney(dailyWage),
    },
  });
}

/** LFT art. 80. It shares the 15 UMA of LISR art. 93-XIV with the year's other premiums. */
export function createPayoutPremium(
  { paymentParameters }: PeriodRules,
  input: SettlementInput,
  pay: Pay,
  vacationPay: Decimal,
): Item {
  const { vacationPremiumPercent, uma } = paymentParameters.values;
  const amount = roundMoney(applyPercent(vacationPay, vacationPremiumPercent));
  const limit = calculateExcess(
    getYearlyLimit('vacationPremium', uma, input.yearToDate.exemptVacationPremium),
    sumExempt(pay.items, 'vacationPremium').plus(sumRevisedVacationExempt(pay, input)),
  );
  const statutoryAmount = pay.terms.isMinimumWage
    ? roundMoney(applyPercent(vacationPay, statutoryBenefits.vacationPremiumPercent))
    : ZERO;
  return createEarning('vacationPremium', amount, {
    exempt: calculateBenefitExempt(amount, limit, statutoryAmount),
    facts: {
      base: serializeMoney(vacationPay),
      percent: vacationPremiumPercent.toFixed(),
      exemptionLimit: serializeMoney(Decimal.max(limit, statutoryAmount)),
    },
  });
}
