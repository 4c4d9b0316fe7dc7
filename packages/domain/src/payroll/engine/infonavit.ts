import type { LocalDate } from '../../calendar';
import type { WithholdingNotice } from '../../employees/infonavitCredit';
import { Decimal, roundMoney, serializeMoney, sumValues, ZERO } from '../../money';
import type { Facts, PartName } from '../items/facts';
import { applyPercent, calculateExcess } from './arithmetic';
import { isPaidDay, sumWages, type EmployedDay } from './employedDays';
import { createUntaxedItem, type Item } from './item';
import type { InfonavitCredit } from './lineInput';
import { splitIntoSegments, type Segment } from './segments';

const MONTHS_PER_BIMESTER = 2;
const MINIMUM_WAGE_CAP_PERCENT = 20;

export interface InfonavitDiscount {
  item: Item;
  /** The first days of the bimesters whose damage insurance it includes. */
  insuredBimesters: LocalDate[];
}

interface Charge {
  name: PartName;
  amount: Decimal;
  facts: Facts;
}

interface CreditDay extends EmployedDay {
  notice: WithholdingNotice;
}

export function findNotice(
  credit: Pick<InfonavitCredit, 'notices'> | null,
  date: LocalDate,
): WithholdingNotice | undefined {
  const notice = credit?.notices.find(({ startDate }) => startDate === null || startDate <= date);
  return notice?.suspensionDate && notice.suspensionDate <= date ? undefined : notice;
}

/**
 * RIPAED arts. 44 to 46. Unpaid days reduce only the percentage type (Ley del INFONAVIT art. 29, as
 * amended in DOF 2025-02-21).
 */
function calculateSegmentPayment(days: Segment<CreditDay>): Charge {
  const [{ notice, bimester, parameters }] = days;
  const name = 'creditPayment';
  const value = new Decimal(notice.value);
  if (notice.type === 'percentage') {
    const paidDays = days.filter(isPaidDay);
    const base = sumValues(paidDays.map((day) => day.terms.sbc));
    const facts = {
      days: String(paidDays.length),
      base: serializeMoney(base),
      percent: value.toFixed(),
    };
    return { name, amount: roundMoney(applyPercent(base, value)), facts };
  }

  const isInUmi = notice.type === 'umiFactor';
  const unitDays = isInUmi ? sumValues(days.map((day) => day.parameters.values.umi)) : days.length;
  const amount = value.times(MONTHS_PER_BIMESTER).times(unitDays).dividedBy(bimester.dayCount);
  const facts = {
    ...(isInUmi
      ? { umiFactor: value.toFixed(), umi: serializeMoney(parameters.values.umi) }
      : { monthlyFee: serializeMoney(value) }),
    days: String(days.length),
    bimesterDays: String(bimester.dayCount),
  };
  return { name, amount: roundMoney(amount), facts };
}

function listPayments(days: CreditDay[]): Charge[] {
  const segments = splitIntoSegments(
    days,
    (first, day) => first.bimester.start === day.bimester.start && first.notice === day.notice,
  );
  return segments.map(calculateSegmentPayment);
}

function sumCharges(charges: Charge[]): Decimal {
  return sumValues(charges.map(({ amount }) => amount));
}

function isMinimumWageDay({ terms }: EmployedDay): boolean {
  return terms.isMinimumWage;
}

/** LFT art. 97-III and RIPAED art. 47: at most 20% of the pay for the days at the minimum wage. */
function listCapReductions(
  creditDays: CreditDay[],
  days: EmployedDay[],
  wagePay: Decimal,
): Charge[] {
  const cappedDays = creditDays.filter(isMinimumWageDay);
  if (cappedDays.length === 0) return [];

  const pay = wagePay.isZero()
    ? ZERO
    : wagePay.times(sumWages(days.filter(isMinimumWageDay))).dividedBy(sumWages(days));
  const cap = roundMoney(applyPercent(pay, MINIMUM_WAGE_CAP_PERCENT));
  const excess = calculateExcess(sumCharges(listPayments(cappedDays)), cap);
  if (excess.isZero()) return [];

  const percent = String(MINIMUM_WAGE_CAP_PERCENT);
  const facts = { base: serializeMoney(pay), percent, cap: serializeMoney(cap) };
  return [{ name: 'excessOverCap', amount: excess.negated(), facts }];
}

/** The credit by bimester, and its damage insurance once in each (Ley del INFONAVIT art. 51). */
export function calculateInfonavit(
  credit: InfonavitCredit | null,
  days: EmployedDay[],
  wagePay: Decimal,
): InfonavitDiscount {
  if (!credit) return { item: createUntaxedItem('infonavit', ZERO, {}), insuredBimesters: [] };

  const creditDays = days
    .map((day) => ({ notice: findNotice(credit, day.date), ...day }))
    .filter((day): day is CreditDay => day.notice !== undefined);
  const insuranceDays = splitIntoSegments(
    creditDays,
    (first, day) => first.bimester.start === day.bimester.start,
  )
    .map(([firstDay]) => firstDay)
    .filter(({ bimester }) => !credit.insuredBimesters.includes(bimester.start));
  const charges = [
    ...listPayments(creditDays),
    ...listCapReductions(creditDays, days, wagePay),
    ...insuranceDays.map(({ bimester, parameters }): Charge => {
      const amount = parameters.values.damageInsurance;
      return { name: 'damageInsurance', amount, facts: { from: bimester.start } };
    }),
  ];
  const parts = charges.map((charge) => ({ ...charge, amount: serializeMoney(charge.amount) }));
  return {
    item: createUntaxedItem('infonavit', sumCharges(charges), { parts }),
    insuredBimesters: insuranceDays.map(({ bimester }) => bimester.start),
  };
}
