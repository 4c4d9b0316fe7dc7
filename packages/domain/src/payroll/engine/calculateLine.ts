import type { LocalDate } from '../../calendar';
import { Decimal, serializeMoney } from '../../money';
import type { LineAmounts } from '../lineSchemas';
import type { ExpiredParameter } from '../parameters/schemas';
import { ZERO } from './arithmetic';
import { withholdDeductions } from './deductions';
import { calculateEarnings } from './earnings';
import { listEmployedDays } from './employedDays';
import { listExpiredParameters } from './expiredParameters';
import { calculateImss } from './imss';
import { calculateInfonavit, capCreditPayment } from './infonavit';
import { applySubsidy, calculateTax, type Withholding } from './isr';
import type { LineInput } from './lineInput';
import type { PeriodRules } from './periodRules';
import { calculateSubsidy } from './subsidy';

export interface LineResult extends LineAmounts {
  /** Counts towards `earlierSubsidy` on the month's other lines. */
  subsidy: string;
  /** The first days of the bimesters whose damage insurance is on this line. */
  insuredBimesters: LocalDate[];
  expiredParameters: ExpiredParameter[];
}

function calculateWithholding(rules: PeriodRules, input: LineInput, gross: Decimal): Withholding {
  const subsidy = input.appliesSubsidy
    ? calculateSubsidy(rules.subsidyRule, gross, new Decimal(input.earlierSubsidy))
    : ZERO;
  return applySubsidy(calculateTax(rules.taxTable, gross), subsidy);
}

/** The payroll engine: one employee's pay for one period, as a pure function. */
export function calculateLine(rules: PeriodRules, input: LineInput): LineResult {
  const { entered } = input;
  const days = listEmployedDays(rules.days, input);
  const lastDay = days.at(-1);
  if (!lastDay) throw new RangeError(`hireDate ${input.hireDate} is after the period`);
  const minimumWageDays = days.filter(({ terms }) => terms.isMinimumWage);
  const isMinimumWage = minimumWageDays.length === days.length;
  const underpaidDay = minimumWageDays.find(({ terms }) => terms.dailyWage.lt(terms.minimumWage));

  const earnings = calculateEarnings(rules, input, days);
  const { gross, dailyWage } = earnings;
  // LISR art. 96: nothing is withheld from an employee who earns only the minimum wage.
  const isr = isMinimumWage ? applySubsidy(ZERO, ZERO) : calculateWithholding(rules, input, gross);
  const imss = calculateImss(days);
  const infonavit = calculateInfonavit(input.credit, days);
  const creditPayment = isMinimumWage
    ? capCreditPayment(infonavit.creditPayment, gross)
    : infonavit.creditPayment;
  const infonavitTotal = creditPayment.plus(infonavit.damageInsurance);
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
    unmetMinimumWage: underpaidDay ? serializeMoney(underpaidDay.terms.minimumWage) : null,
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
      sbc: serializeMoney(lastDay.terms.sbc),
      imssBranches: imss.branches.map(({ branch, amount }) => ({
        branch,
        amount: serializeMoney(amount),
      })),
      creditPayment: serializeMoney(creditPayment),
      damageInsurance: serializeMoney(infonavit.damageInsurance),
    },
    subsidy: serializeMoney(isr.subsidy),
    insuredBimesters: infonavit.insuredBimesters,
    expiredParameters: listExpiredParameters(rules, input, days),
  };
}
