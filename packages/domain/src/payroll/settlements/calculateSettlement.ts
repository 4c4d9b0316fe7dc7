import { sumValues } from '../../money';
import { createAguinaldoItem } from '../aguinaldo/aguinaldo';
import { assembleLine, type LineResult } from '../engine/assembleLine';
import { isPaidDay } from '../engine/employedDays';
import { sumAmounts, type Item } from '../engine/item';
import { calculatePay, type Pay, type PayExtras } from '../engine/pay';
import type { PeriodRules } from '../engine/periodRules';
import { calculateExactFactor } from '../engine/sbc';
import { minimumWageNames, type ExpiredParameter } from '../parameters/schemas';
import { mergeExpiredParameters } from '../parameters/validity';
import { calculateSettlementCaps, listSettlementEntries } from './dueEntries';
import { calculateAverageVariablePay, calculateIntegratedWage } from './integratedWage';
import { calculateServiceTime, type ServiceTime } from './serviceTime';
import type { SettlementInput } from './settlementInput';
import { calculateSettlementIsr } from './settlementIsr';
import { applySeveranceExemption } from './severanceIsr';
import { listSeverancePay } from './severancePay';
import { createPayoutPremium, createVacationPayout } from './vacationPayout';

function calculateSeverance(
  { paymentParameters: { values } }: PeriodRules,
  input: SettlementInput,
  { items, terms, timeEarnings }: Pay,
  service: ServiceTime,
): Item[] {
  const ownRecord = {
    variablePay: sumValues(items.map(({ variablePay }) => variablePay)).toFixed(),
    wageDays: String(timeEarnings.days.filter(isPaidDay).length),
  };
  const integratedWage = calculateIntegratedWage(
    terms,
    calculateExactFactor(service.serviceYear, values),
    calculateAverageVariablePay([ownRecord, ...input.settlement.variablePayRecords]),
  );
  const severancePay = listSeverancePay(input, service, terms, integratedWage);
  return applySeveranceExemption(severancePay, values.uma, service.exemptionYears);
}

/** `basePay` is what an ordinary line would pay for the unpaid days. */
function calculateExtras(rules: PeriodRules, input: SettlementInput, basePay: Pay): PayExtras {
  const { hireDate, terminationDate, aguinaldo: history } = input.settlement;
  const { terms } = basePay;
  const service = calculateServiceTime(hireDate, terminationDate);
  const aguinaldo = createAguinaldoItem(rules, input, { end: terminationDate, terms, history });
  const vacation = createVacationPayout(input, service, terms.dailyWage);
  const benefits = [
    aguinaldo,
    vacation,
    createPayoutPremium(rules, input, basePay, vacation.amount),
  ];
  const earnings = [...benefits, ...calculateSeverance(rules, input, basePay, service)];
  return {
    earnings: earnings.filter(({ amount }) => !amount.isZero()),
    caps: calculateSettlementCaps(basePay, sumAmounts(benefits)),
    isFinalPay: true,
  };
}

/** The seniority premium and the caps need the minimum wage, also on a line without wage days. */
function listExpiredMinimumWage({ days }: PeriodRules, input: SettlementInput): ExpiredParameter[] {
  const expired = days.at(-1)?.parameters.expired ?? [];
  return expired.filter(({ name }) => name === minimumWageNames[input.wageZone]);
}

/** A finiquito, with any liquidación. The period of `periodRules` ends on the termination date. */
export function calculateSettlement(
  periodRules: PeriodRules,
  storedInput: SettlementInput,
): LineResult {
  const { terminationDate, wageDayCount } = storedInput.settlement;
  const rules = { ...periodRules, baseDays: wageDayCount };
  const entries = listSettlementEntries(storedInput.entries, terminationDate, wageDayCount > 0);
  const input = { ...storedInput, entries };

  const pay = calculatePay(rules, input, calculateExtras(rules, input, calculatePay(rules, input)));
  const line = assembleLine(rules, input, pay, calculateSettlementIsr(rules, input, pay));
  const expiredParameters = [...line.expiredParameters, ...listExpiredMinimumWage(rules, input)];
  return { ...line, expiredParameters: mergeExpiredParameters(expiredParameters) };
}
