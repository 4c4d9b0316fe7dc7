import { Decimal, roundMoney, serializeMoney } from '../../money';
import { createEarning, type Item } from '../engine/item';
import type { WageTerms } from '../engine/wageTerms';
import type { Concept } from '../items/concepts';
import type { Facts } from '../items/facts';
import type { IntegratedWage } from './integratedWage';
import { isSeniorityPremiumDue, isServiceIndemnityDue, isThreeMonthsIndemnityDue } from './reasons';
import type { ServiceTime } from './serviceTime';
import { serializeQuantity, type SettlementInput } from './settlementInput';

const SENIORITY_DAYS_PER_YEAR = 12;
const SENIORITY_CAP_IN_MINIMUM_WAGES = 2;
const THREE_MONTHS_IN_DAYS = 90;
const INDEMNITY_DAYS_PER_YEAR = 20;
const SIX_MONTHS_IN_DAYS = 180;

/** LFT arts. 162, 485 and 486: 12 days a year, at one to two minimum wages. */
function createSeniorityPremium({ dailyWage, minimumWage }: WageTerms, years: Decimal): Item {
  const wageLimit = minimumWage.times(SENIORITY_CAP_IN_MINIMUM_WAGES);
  const limitedWage = dailyWage.clamp(minimumWage, wageLimit);
  const paidDays = years.times(SENIORITY_DAYS_PER_YEAR);
  return createEarning('seniorityPremium', roundMoney(limitedWage.times(paidDays)), {
    facts: {
      serviceYears: serializeQuantity(years),
      daysPerYear: String(SENIORITY_DAYS_PER_YEAR),
      paidDays: serializeQuantity(paidDays),
      dailyWage: serializeMoney(dailyWage),
      ...(!limitedWage.equals(dailyWage) && {
        minimumWage: serializeMoney(minimumWage),
        limitedWage: serializeMoney(limitedWage),
      }),
    },
  });
}

interface IndemnityDays {
  paidDays: Decimal;
  facts: Facts;
}

/** LFT art. 50-II: 20 days for each year. */
function countIndefiniteTermDays({ years }: ServiceTime): IndemnityDays {
  return {
    paidDays: years.times(INDEMNITY_DAYS_PER_YEAR),
    facts: { serviceYears: serializeQuantity(years), daysPerYear: String(INDEMNITY_DAYS_PER_YEAR) },
  };
}

/** LFT art. 50-I: half the time served, or six months for the first year and 20 days for each other. */
function countFixedTermDays({ years, totalDays }: ServiceTime): IndemnityDays {
  if (years.lt(1)) {
    const facts = { workedDays: String(totalDays), percent: '50' };
    return { paidDays: Decimal.div(totalDays, 2), facts };
  }
  return {
    paidDays: years.minus(1).times(INDEMNITY_DAYS_PER_YEAR).plus(SIX_MONTHS_IN_DAYS),
    facts: {
      serviceYears: serializeQuantity(years),
      firstYearDays: String(SIX_MONTHS_IN_DAYS),
      daysPerYear: String(INDEMNITY_DAYS_PER_YEAR),
    },
  };
}

/** LFT art. 89: an indemnity is paid at the integrated wage. */
function createIndemnity(
  concept: Concept,
  { paidDays, facts }: IndemnityDays,
  integratedWage: IntegratedWage,
): Item {
  return createEarning(concept, roundMoney(integratedWage.amount.times(paidDays)), {
    facts: { ...facts, paidDays: serializeQuantity(paidDays), ...integratedWage.facts },
  });
}

/** What the reason for the termination adds to a finiquito, before its exemption. */
export function listSeverancePay(
  { settlement }: SettlementInput,
  service: ServiceTime,
  terms: WageTerms,
  integratedWage: IntegratedWage,
): Item[] {
  const { reason, includesServiceIndemnity, separationPayment, isFixedTerm } = settlement;
  const items: Item[] = [];
  if (isSeniorityPremiumDue(reason, service.completedYears)) {
    items.push(createSeniorityPremium(terms, service.years));
  }
  if (isThreeMonthsIndemnityDue(reason)) {
    const days = { paidDays: new Decimal(THREE_MONTHS_IN_DAYS), facts: {} };
    items.push(createIndemnity('threeMonthsIndemnity', days, integratedWage));
  }
  if (isServiceIndemnityDue(reason, includesServiceIndemnity)) {
    const days = isFixedTerm ? countFixedTermDays(service) : countIndefiniteTermDays(service);
    items.push(createIndemnity('serviceIndemnity', days, integratedWage));
  }
  if (separationPayment !== null) {
    const facts = { enteredAmount: separationPayment };
    items.push(createEarning('separationPayment', new Decimal(separationPayment), { facts }));
  }
  return items;
}
