import type { LocalDate } from '../../calendar';
import { serializeMoney, sumValues, ZERO, type Decimal } from '../../money';
import { severanceConcepts, type Concept } from '../items/concepts';
import type { LineAmounts } from '../lineSchemas';
import type { ExpiredParameter } from '../parameters/schemas';
import { listAppliedRevisions } from './adjustment';
import { calculateExcess } from './arithmetic';
import { adjustEmployerCosts, adjustWithholding } from './contributionAdjustment';
import { calculateDeductions } from './deductions';
import { isPaidDay, mapDaysToDates, type EmployedDay } from './employedDays';
import { calculateEmployerCost, sumEmployerCost } from './employerCost';
import type { EmployerCostName } from './employerCostNames';
import { applyEnteredDays } from './enteredDays';
import { listExpiredParameters } from './expiredParameters';
import { calculateImss } from './imss';
import { calculateInfonavit } from './infonavit';
import {
  isDeduction,
  serializeItem,
  sumAmounts,
  sumExempt,
  sumTaxableIncome,
  type Item,
} from './item';
import { findAssignedId, type LineInput, type Revision, type TimePay } from './lineInput';
import { sumRevisedVacationExempt, type Pay } from './pay';
import type { IsrWithholding } from './periodIsr';
import type { PeriodRules } from './periodRules';
import { getRegistration } from './registrations';
import { sumTimePay } from './timeEarnings';
import type { LineTotals } from './totals';
import { serializeDailyWage } from './wagePay';

/** The key of `projectDays` for the days without a project. */
const NO_PROJECT = 'none';

export interface LineResult extends LineAmounts, LineTotals {
  input: LineInput;
  timePay: TimePay;
  /** Also those that the clerk has waived, so that they do not return. */
  revisions: Revision[];
  carriedDebt: string;
  /** By entry id, what the line pays or deducts. */
  entryAmounts: Record<string, string>;
  /** The first days of the bimesters whose damage insurance is on this line. */
  insuredBimesters: LocalDate[];
  exceedsMaximum: boolean;
  /** On the line's last day. */
  registrationId: string;
  employerReg: string;
  employerCosts: Record<EmployerCostName, string>;
  /** Their sum. The gross is not part of it. */
  employerCost: string;
  /** By project id, the days that share the line's cost. */
  projectDays: Record<string, number>;
  expiredParameters: ExpiredParameter[];
}

function sumConcept(items: Item[], concept: Concept): Decimal {
  return sumAmounts(items.filter((item) => item.concept === concept));
}

function sumTotals(
  revisedVacationExempt: Decimal,
  items: Item[],
  days: EmployedDay[],
  isr: IsrWithholding,
): LineTotals {
  const severanceItems = items.filter(({ concept }) => severanceConcepts.includes(concept));
  return {
    taxable: serializeMoney(sumTaxableIncome(items)),
    taxableSeverance: serializeMoney(sumValues(severanceItems.map(({ taxable }) => taxable))),
    ordinaryIsr: serializeMoney(
      calculateExcess(sumConcept(items, 'isr'), isr.severanceTax ?? ZERO),
    ),
    taxDays: isr.taxDays.toFixed(),
    subsidy: serializeMoney(isr.subsidy),
    netSubsidyApplied: serializeMoney(isr.netSubsidyApplied),
    exemptVacationPremium: serializeMoney(
      sumValues([sumExempt(items, 'vacationPremium'), revisedVacationExempt]),
    ),
    exemptAguinaldo: serializeMoney(sumExempt(items, 'aguinaldo')),
    exemptPtu: serializeMoney(sumExempt(items, 'ptu')),
    exemptWelfare: serializeMoney(sumExempt(items, 'groceryVouchers', 'welfare')),
    exemptSavingsFund: serializeMoney(sumExempt(items, 'savingsFund')),
    variablePay: serializeMoney(sumValues(items.map(({ variablePay }) => variablePay))),
    wageDays: String(days.filter(isPaidDay).length),
  };
}

function mapEntryAmounts(items: Item[]): Record<string, string> {
  // With a prototype, V8 would create a hidden class for each entry id.
  const amounts: Record<string, string> = Object.create(null);
  for (const { entry, amount } of items) {
    if (entry && !amount.isZero()) amounts[entry.id] = serializeMoney(amount);
  }
  return amounts;
}

function countProjectDays({ projects }: LineInput, dates: LocalDate[]): Record<string, number> {
  const dayCounts: Record<string, number> = {};
  for (const date of dates) {
    const projectId = findAssignedId(projects, date) ?? NO_PROJECT;
    dayCounts[projectId] = (dayCounts[projectId] ?? 0) + 1;
  }
  return dayCounts;
}

/** Adds contributions, deductions and the employer's cost to `pay`, for every kind of period. */
export function assembleLine(
  rules: PeriodRules,
  input: LineInput,
  pay: Pay,
  isr: IsrWithholding,
): LineResult {
  const { days, wagePay } = pay.timeEarnings;
  const contributionDays = applyEnteredDays(days, input, wagePay);
  const credit = calculateInfonavit(input.credit, contributionDays, wagePay.amount);
  const revisions = listAppliedRevisions(pay.revisions, input);
  const imss = adjustWithholding('imss', calculateImss(contributionDays), revisions);
  const infonavit = adjustWithholding('infonavit', credit.item, revisions);
  const statutory = { isr: isr.item, imss: imss.item, infonavit: infonavit.item };
  const payItems = [...pay.items, ...imss.refunds, ...infonavit.refunds];
  const deductions = calculateDeductions(rules, input, { ...pay, items: payItems }, statutory);

  const allItems = [...payItems, ...deductions.items];
  const paymentItems = allItems.filter((item) => !isDeduction(item));
  const items = [...paymentItems, ...allItems.filter(isDeduction)];
  const gross = sumAmounts(paymentItems);
  const net = deductions.remainingPay;
  const withheld = {
    isr: sumConcept(items, 'isr'),
    imss: sumConcept(items, 'imss'),
    infonavit: sumConcept(items, 'infonavit'),
  };

  const lastDate = days.at(-1)?.date ?? pay.terms.date;
  const registration = getRegistration(rules.registrations, input, lastDate);
  const cost = calculateEmployerCost(rules, input, { days: contributionDays, items, registration });
  const employerCosts = adjustEmployerCosts(sumEmployerCost(cost), pay.revisions);
  const underpaidDay = days.find(
    ({ terms }) => terms.isMinimumWage && terms.dailyWage.lt(terms.minimumWage),
  );

  return {
    daysWorked: wagePay.daysWorked.toFixed(),
    dailyWage: serializeDailyWage(days.length > 0 ? wagePay.dailyWage : pay.terms.dailyWage),
    otherEarnings: serializeMoney(gross.minus(wagePay.amount)),
    gross: serializeMoney(gross),
    isr: serializeMoney(withheld.isr),
    imss: serializeMoney(withheld.imss),
    infonavit: serializeMoney(withheld.infonavit),
    otherDeductions: serializeMoney(gross.minus(net).minus(sumValues(Object.values(withheld)))),
    net: serializeMoney(net),
    shortfall: serializeMoney(sumValues([pay.shortfall, deductions.shortfall])),
    sbc: serializeMoney(pay.terms.sbc),
    unmetMinimumWage:
      underpaidDay && wagePay.daysWorked.gt(ZERO)
        ? serializeMoney(underpaidDay.terms.minimumWage)
        : null,
    absenceDates: mapDaysToDates(days.filter((day) => day.isAbsent)),
    items: items.map(serializeItem),
    entered: input.entered,
    calculated: {
      daysWorked: wagePay.paidDays.toFixed(),
      isr: serializeMoney(statutory.isr.amount),
      imss: serializeMoney(statutory.imss.amount),
      infonavit: serializeMoney(statutory.infonavit.amount),
    },
    input,
    timePay: sumTimePay(pay.timeEarnings),
    revisions: pay.revisions,
    carriedDebt: serializeMoney(pay.carriedDebt),
    entryAmounts: mapEntryAmounts(items),
    insuredBimesters: credit.insuredBimesters,
    exceedsMaximum: input.attendance.exceedsMaximum,
    registrationId: registration.id,
    employerReg: registration.number,
    employerCosts,
    employerCost: serializeMoney(sumValues(Object.values(employerCosts))),
    projectDays: countProjectDays(input, days.length > 0 ? mapDaysToDates(days) : [lastDate]),
    expiredParameters: listExpiredParameters(rules, input, days, items),
    ...sumTotals(sumRevisedVacationExempt(pay, input), items, contributionDays, isr),
  };
}
