import type { LocalDate } from '../../calendar';
import { Decimal, roundMoney } from '../../money';
import { applyPercent, sumValues, ZERO } from './arithmetic';
import { isPaidDay, type EmployedDay } from './employedDays';
import type { InfonavitCredit } from './lineInput';
import { splitIntoSegments, type Segment } from './segments';

const MONTHS_PER_BIMESTER = 2;
const MINIMUM_WAGE_CAP_PERCENT = 20;

export interface InfonavitDiscount {
  creditPayment: Decimal;
  damageInsurance: Decimal;
  /** The first days of the bimesters that `damageInsurance` pays for. */
  insuredBimesters: LocalDate[];
}

export function isCreditDay({ startDate }: InfonavitCredit, date: LocalDate): boolean {
  return startDate === null || startDate <= date;
}

/**
 * RIPAED arts. 44 to 46. Unpaid days reduce only the percentage type (Ley del INFONAVIT art. 29, as
 * amended in DOF 2025-02-21).
 */
function calculateBimesterPayment(credit: InfonavitCredit, days: Segment<EmployedDay>): Decimal {
  const value = new Decimal(credit.value);
  if (credit.type === 'percentage') {
    const base = sumValues(days.filter(isPaidDay).map((day) => day.terms.sbc));
    return roundMoney(applyPercent(base, value));
  }

  const unitDays =
    credit.type === 'umiFactor'
      ? sumValues(days.map((day) => day.parameters.values.umi))
      : days.length;
  const { dayCount } = days[0].bimester;
  return roundMoney(value.times(MONTHS_PER_BIMESTER).times(unitDays).dividedBy(dayCount));
}

/** The credit by bimester, and its damage insurance once in each (Ley del INFONAVIT art. 51). */
export function calculateInfonavit(
  credit: InfonavitCredit | null,
  days: EmployedDay[],
): InfonavitDiscount {
  if (!credit) return { creditPayment: ZERO, damageInsurance: ZERO, insuredBimesters: [] };

  const segments = splitIntoSegments(
    days.filter(({ date }) => isCreditDay(credit, date)),
    (first, day) => first.bimester.start === day.bimester.start,
  );
  const insuranceDays = segments
    .map(([firstDay]) => firstDay)
    .filter(({ bimester }) => !credit.insuredBimesters.includes(bimester.start));
  return {
    creditPayment: sumValues(segments.map((segment) => calculateBimesterPayment(credit, segment))),
    damageInsurance: sumValues(insuranceDays.map((day) => day.parameters.values.damageInsurance)),
    insuredBimesters: insuranceDays.map(({ bimester }) => bimester.start),
  };
}

/** LFT art. 97-III and RIPAED art. 47: at most 20% of the pay of a minimum-wage employee. */
export function capCreditPayment(creditPayment: Decimal, gross: Decimal): Decimal {
  return Decimal.min(creditPayment, roundMoney(applyPercent(gross, MINIMUM_WAGE_CAP_PERCENT)));
}
