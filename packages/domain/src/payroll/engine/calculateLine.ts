import type { LocalDate } from '../../calendar';
import { Decimal, serializeMoney, ZERO } from '../../money';
import type { LineAmounts } from '../lineSchemas';
import type { ExpiredParameter } from '../parameters/schemas';
import { withholdDeductions } from './deductions';
import { calculateEarnings } from './earnings';
import { listEmployedDays } from './employedDays';
import { applyEnteredDays } from './enteredDays';
import { listExpiredParameters } from './expiredParameters';
import { calculateImss } from './imss';
import { calculateInfonavit } from './infonavit';
import { applySubsidy, calculateTax, type Withholding } from './isr';
import type { LineInput, MonthToDate } from './lineInput';
import type { PeriodRules } from './periodRules';
import { calculateSubsidy, NO_SUBSIDY } from './subsidy';

/** Also has this line's share of the `monthToDate` of the month's other lines. */
export interface LineResult extends LineAmounts, MonthToDate {
  /** The first days of the bimesters whose damage insurance is on this line. */
  insuredBimesters: LocalDate[];
  expiredParameters: ExpiredParameter[];
}

function calculateWithholding(rules: PeriodRules, input: LineInput, gross: Decimal): Withholding {
  const subsidy = calculateSubsidy(rules.subsidyRule, input, gross);
  return applySubsidy(calculateTax(rules.taxTable, gross), subsidy);
}

/** The payroll engine: one employee's pay for one period, as a pure function. */
export function calculateLine(rules: PeriodRules, input: LineInput): LineResult {
  const { entered } = input;
  const days = listEmployedDays(rules.days, input);
  const lastDay = days.at(-1);
  if (!lastDay) throw new RangeError('employments has no day in the period');
  const minimumWageDays = days.filter(({ terms }) => terms.isMinimumWage);
  const isMinimumWage = minimumWageDays.length === days.length;
  const underpaidDay = minimumWageDays.find(({ terms }) => terms.dailyWage.lt(terms.minimumWage));

  const earnings = calculateEarnings(rules, input, days);
  const { gross, dailyWage } = earnings;
  // LISR art. 96: nothing is withheld from an employee who earns only the minimum wage.
  const isr = isMinimumWage
    ? applySubsidy(ZERO, NO_SUBSIDY)
    : calculateWithholding(rules, input, gross);
  const contributionDays = applyEnteredDays(days, input, earnings);
  const imss = calculateImss(contributionDays);
  const infonavit = calculateInfonavit(input.credit, contributionDays, gross);
  const infonavitTotal = infonavit.creditPayment.plus(infonavit.damageInsurance);
  const netPay = withholdDeductions(gross, {
    isr: new Decimal(entered.isr ?? isr.withheld),
    imss: new Decimal(entered.imss ?? imss.total),
    infonavit: new Decimal(entered.infonavit ?? infonavitTotal),
  });

  return {
    daysWorked: earnings.daysWorked.toFixed(),
    dailyWage: dailyWage.toFixed(Math.max(2, dailyWage.decimalPlaces())),
    gross: serializeMoney(gross),
    isr: serializeMoney(netPay.isr),
    imss: serializeMoney(netPay.imss),
    infonavit: serializeMoney(netPay.infonavit),
    net: serializeMoney(netPay.net),
    shortfall: serializeMoney(netPay.shortfall),
    unmetMinimumWage:
      underpaidDay && earnings.daysWorked.gt(0)
        ? serializeMoney(underpaidDay.terms.minimumWage)
        : null,
    entered,
    breakdown: {
      calculated: {
        daysWorked: earnings.paidDays.toFixed(),
        isr: serializeMoney(isr.withheld),
        imss: serializeMoney(imss.total),
        infonavit: serializeMoney(infonavitTotal),
      },
      absenceDates: days.filter((day) => day.isAbsent).map((day) => day.date),
      wages: earnings.wages,
      isMinimumWage,
      tax: serializeMoney(isr.tax),
      subsidyApplied: serializeMoney(isr.subsidyApplied),
      subsidyReversed: serializeMoney(isr.subsidyReversed),
      sbc: serializeMoney(lastDay.terms.sbc),
      imssBranches: imss.branches.map(({ branch, amount }) => ({
        branch,
        amount: serializeMoney(amount),
      })),
      creditPayment: serializeMoney(infonavit.creditPayment),
      damageInsurance: serializeMoney(infonavit.damageInsurance),
    },
    taxDays: rules.subsidyRule.taxDays.toFixed(),
    subsidy: serializeMoney(isr.subsidy),
    netSubsidyApplied: serializeMoney(isr.subsidyApplied.minus(isr.subsidyReversed)),
    insuredBimesters: infonavit.insuredBimesters,
    expiredParameters: listExpiredParameters(rules, input, days),
  };
}
