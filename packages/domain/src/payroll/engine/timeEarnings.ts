import { serializeMoney, sumValues } from '../../money';
import { calculateSundayPremium, calculateVacationPremium } from './dayPremiums';
import { listEmployedDays, type EmployedDay } from './employedDays';
import { getExempt, sumAmounts, sumExempt, type Item } from './item';
import type { LineInput, TimePay } from './lineInput';
import type { PeriodRules } from './periodRules';
import { calculateWagePay, type WagePay } from './wagePay';
import { calculateWeeklyPremiums } from './weeklyPremiums';

export interface TimeEarnings {
  days: EmployedDay[];
  wagePay: WagePay;
  items: Item[];
}

/** What follows from wages and attendance alone. A change to a final period adjusts only this. */
export function calculateTimeEarnings(rules: PeriodRules, input: LineInput): TimeEarnings {
  const { values } = rules.paymentParameters;
  const days = listEmployedDays(rules.days, input);
  const wagePay = calculateWagePay(rules, input, days);
  const premiums = [
    ...calculateWeeklyPremiums(input, days, values.uma),
    ...calculateSundayPremium(input, days, values),
    ...calculateVacationPremium(input, days, values),
  ];
  const items = [...wagePay.items, ...premiums.filter(({ amount }) => !amount.isZero())];
  return { days, wagePay, items };
}

export function sumTimePay({ items, wagePay }: TimeEarnings): TimePay {
  return {
    amount: serializeMoney(sumAmounts(items)),
    wagePay: serializeMoney(wagePay.amount),
    exempt: serializeMoney(sumValues(items.map(getExempt))),
    exemptVacationPremium: serializeMoney(sumExempt(items, 'vacationPremium')),
    variablePay: serializeMoney(sumValues(items.map(({ variablePay }) => variablePay))),
  };
}
