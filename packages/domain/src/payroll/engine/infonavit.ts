import type { LocalDate } from '../../calendar';
import type { WithholdingNotice } from '../../employees/infonavitCredit';
import { Decimal, roundMoney, sumValues, ZERO } from '../../money';
import { applyPercent, calculateExcess } from './arithmetic';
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

interface CreditDay extends EmployedDay {
  notice: WithholdingNotice;
}

export function findNotice(
  credit: InfonavitCredit | null,
  date: LocalDate,
): WithholdingNotice | undefined {
  return credit?.notices.find(({ startDate }) => startDate === null || startDate <= date);
}

/**
 * RIPAED arts. 44 to 46. Unpaid days reduce only the percentage type (Ley del INFONAVIT art. 29, as
 * amended in DOF 2025-02-21).
 */
function calculateSegmentPayment(days: Segment<CreditDay>): Decimal {
  const [{ notice, bimester }] = days;
  const value = new Decimal(notice.value);
  if (notice.type === 'percentage') {
    const base = sumValues(days.filter(isPaidDay).map((day) => day.terms.sbc));
    return roundMoney(applyPercent(base, value));
  }

  const unitDays =
    notice.type === 'umiFactor'
      ? sumValues(days.map((day) => day.parameters.values.umi))
      : days.length;
  return roundMoney(value.times(MONTHS_PER_BIMESTER).times(unitDays).dividedBy(bimester.dayCount));
}

function calculatePayment(days: CreditDay[]): Decimal {
  const segments = splitIntoSegments(
    days,
    (first, day) => first.bimester.start === day.bimester.start && first.notice === day.notice,
  );
  return sumValues(segments.map(calculateSegmentPayment));
}

function isMinimumWageDay({ terms }: EmployedDay): boolean {
  return terms.isMinimumWage;
}

function sumWages(days: EmployedDay[]): Decimal {
  return sumValues(days.map(({ terms }) => terms.dailyWage));
}

/** LFT art. 97-III and RIPAED art. 47: at most 20% of the pay for the days at the minimum wage. */
function calculateExcessOverCap(
  creditDays: CreditDay[],
  days: EmployedDay[],
  gross: Decimal,
): Decimal {
  const cappedDays = creditDays.filter(isMinimumWageDay);
  if (cappedDays.length === 0) return ZERO;

  const pay = gross.isZero()
    ? ZERO
    : gross.times(sumWages(days.filter(isMinimumWageDay))).dividedBy(sumWages(days));
  const cap = roundMoney(applyPercent(pay, MINIMUM_WAGE_CAP_PERCENT));
  return calculateExcess(calculatePayment(cappedDays), cap);
}

/** The credit by bimester, and its damage insurance once in each (Ley del INFONAVIT art. 51). */
export function calculateInfonavit(
  credit: InfonavitCredit | null,
  days: EmployedDay[],
  gross: Decimal,
): InfonavitDiscount {
  if (!credit) return { creditPayment: ZERO, damageInsurance: ZERO, insuredBimesters: [] };

  const creditDays = days.flatMap((day) => {
    const notice = findNotice(credit, day.date);
    return notice ? [{ ...day, notice }] : [];
  });
  const insuranceDays = splitIntoSegments(
    creditDays,
    (first, day) => first.bimester.start === day.bimester.start,
  )
    .map(([firstDay]) => firstDay)
    .filter(({ bimester }) => !credit.insuredBimesters.includes(bimester.start));
  const excessOverCap = calculateExcessOverCap(creditDays, days, gross);
  return {
    creditPayment: calculatePayment(creditDays).minus(excessOverCap),
    damageInsurance: sumValues(insuranceDays.map((day) => day.parameters.values.damageInsurance)),
    insuredBimesters: insuranceDays.map(({ bimester }) => bimester.start),
  };
}
