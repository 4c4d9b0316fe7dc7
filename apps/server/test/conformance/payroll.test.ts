import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getVacationDays } from '@workforce/domain/attendance/leaves/vacationDays';
import { addDays } from '@workforce/domain/calendar';
import { states } from '@workforce/domain/compliance/calendar/states';
import { Decimal, serializeMoney, sumValues } from '@workforce/domain/money';
import { listEmployedDays } from '@workforce/domain/payroll/engine/employedDays';
import {
  calculateEmployerCost,
  calculateStateTax,
  sumEmployerCost,
} from '@workforce/domain/payroll/engine/employerCost';
import { calculateImss } from '@workforce/domain/payroll/engine/imss';
import { calculateTax, scaleTaxTable } from '@workforce/domain/payroll/engine/isr';
import { createEarning } from '@workforce/domain/payroll/engine/item';
import { calculateIsr } from '@workforce/domain/payroll/engine/periodIsr';
import { limitSbc } from '@workforce/domain/payroll/engine/sbc';
import {
  FIRST_SUPPORTED_DATE,
  legalEntries,
} from '@workforce/domain/payroll/parameters/legalEntries';
import { getLatestEntry, isExpired } from '@workforce/domain/payroll/parameters/validity';
import { describe, expect, it } from 'vitest';
import {
  calculateTestLine,
  createLineInput,
  createPremiumDay,
  createRegistration,
  deriveTestRules,
  findItem,
  sumParts,
} from '../../../../packages/domain/test/payroll';

function readPayrollFile(name) {
  return JSON.parse(readFileSync(path.join(process.env.CONFORMANCE_DIRECTORY, 'payroll', name)));
}

const { cases } = readPayrollFile('published-cases.json');
const { parameters } = readPayrollFile('parameters.json');

const dayCountsByFrequency = { daily: 1, weekly: 7, tenDay: 10, semimonthly: 15, monthly: 30 };

function getPathValue(object, dottedPath) {
  return dottedPath.split('.').reduce((value, key) => value[key], object);
}

/** The rules of a period of `frequency` that is paid on `date`. */
function derivePaymentRules({ date, frequency }) {
  const start = '2024-06-01';
  const end = addDays(start, dayCountsByFrequency[frequency] - 1);
  return deriveTestRules({ start, end, paymentDate: date });
}

/** A case dated before the built-in entries takes the earliest of them, or its own overrides. */
function listCaseEntries({ uma, umi, minimumWage } = {}) {
  const overrides = { uma: uma?.daily, umi: umi?.daily, minimumWageGeneral: minimumWage?.general };
  const backdatedEntries = legalEntries
    .filter((entry) => entry.validFrom <= FIRST_SUPPORTED_DATE)
    .map((entry) => ({
      ...entry,
      validFrom: '2000-01-01',
      // Every band had one old-age rate until 2023.
      value:
        overrides[entry.name] ?? (entry.name.startsWith('employerOldAge') ? '3.150' : entry.value),
    }));
  return [...legalEntries, ...backdatedEntries];
}

function calculateWithholding(input) {
  const lineInput = createLineInput({ hireDate: '2020-01-01' });
  const { item, subsidy } = calculateIsr(
    derivePaymentRules(input),
    lineInput,
    new Decimal(input.taxableIncome),
  );
  const { tax, subsidyApplied = 0 } = sumParts({ items: [item] });
  return { tax, subsidy, subsidyApplied: Decimal.abs(subsidyApplied), withheld: item.amount };
}

function calculateAnnualTax({ date, taxableIncome }) {
  const { value } = getLatestEntry(legalEntries, 'isrTableAnnual', date);
  return calculateTax(scaleTaxTable(value, 1), new Decimal(taxableIncome));
}

/** These cases give the SBC and not the wage that it comes from. */
function calculateContributions(input, entries) {
  const { startDate: start, endDate: end, absences, sickLeave, isMinimumWage = false } = input;
  const registration = createRegistration({ workRiskPercent: input.workRiskPercent });
  const rules = deriveTestRules({ start, end, entries, companyRegistrations: [registration] });
  const lineInput = createLineInput({
    hireDate: start,
    absenceDates: absences,
    sickDates: sickLeave,
  });
  const days = listEmployedDays(rules.days, lineInput).map((day) => {
    const limits = { minimumWage: day.terms.minimumWage, uma: day.parameters.values.uma };
    const sbc = limitSbc(new Decimal(input.sbc), limits);
    return { ...day, terms: { ...day.terms, sbc, isMinimumWage } };
  });

  const imss = calculateImss(days);
  const costs = sumEmployerCost(
    calculateEmployerCost(rules, lineInput, { days, items: [], registration }),
  );
  const total = sumValues(Object.values(costs));
  return {
    worker: { excessOver3Uma: 0, ...sumParts({ items: [imss] }), total: imss.amount },
    employer: { ...costs, total: total.minus(costs.housing) },
    infonavit: costs.housing,
    employerTotalWithInfonavit: total,
  };
}

/** The case's overtime is spread over days of 3 hours, which keeps to the legal distribution. */
function calculateWeeklyPremiums({
  date,
  dailyWage,
  shiftHours = 8,
  overtimeHours = 0,
  holidaysWorked = 0,
}) {
  const shiftMinutes = 60 * shiftHours;
  const week = [0, 1, 2, 3].map((index) =>
    createPremiumDay(addDays(date, index), {
      shiftMinutes,
      overtimeMinutes: 60 * Math.min(3, Math.max(0, overtimeHours - 3 * index)),
      holidayMinutes: index < holidaysWorked ? shiftMinutes : 0,
    }),
  );
  const line = calculateTestLine({
    start: date,
    end: addDays(date, 6),
    hireDate: date,
    dailyWage,
    premiumWeeks: [week],
  });
  const premiums = line.items.filter(
    ({ kind, concept }) => kind === 'earning' && concept !== 'wage',
  );
  return {
    doublePay: findItem(line, 'doubleOvertime')?.amount ?? 0,
    triplePay: findItem(line, 'tripleOvertime')?.amount ?? 0,
    holidayPay: findItem(line, 'holidayWork')?.amount ?? 0,
    total: line.otherEarnings,
    exempt: sumValues(premiums.map(({ exempt }) => exempt)),
    taxable: sumValues(premiums.map(({ taxable }) => taxable)),
  };
}

const calculators = {
  isr: (input) => ({
    value:
      input.frequency === 'annual' ? calculateAnnualTax(input) : calculateWithholding(input).tax,
  }),
  subsidy: (input) => ({ value: calculateWithholding(input).subsidy }),
  withholding: calculateWithholding,
  sbc({ date, dailyWage, serviceYear }) {
    const hireDate = addDays(date, -366 * (serviceYear - 1));
    return calculateTestLine({ start: date, end: date, dailyWage, hireDate });
  },
  imss: calculateContributions,
  infonavitDiscount({ startDate: start, endDate: end, creditType: type, value }, entries) {
    const line = calculateTestLine({
      start,
      end,
      entries,
      hireDate: start,
      credit: { type, value },
    });
    return { value: sumParts(line).creditPayment };
  },
  payslip({ periodStart: start, periodEnd: end, dailyWage }) {
    const { isr, imss, net } = calculateTestLine({ start, end, dailyWage, hireDate: start });
    return { isr: { withheld: isr }, imss: { worker: { total: imss } }, net };
  },
  weeklyPremiums: calculateWeeklyPremiums,
  sundayPremium({ date, dailyWage, sundaysWorked }) {
    const premiumWeeks = Array.from({ length: sundaysWorked }, (_, index) => [
      createPremiumDay(addDays(date, 7 * index), { isSunday: true }),
    ]);
    const line = calculateTestLine({
      start: date,
      end: addDays(date, 14),
      dailyWage,
      premiumWeeks,
    });
    return findItem(line, 'sundayPremium');
  },
  vacationDays: ({ serviceYear }) => ({ value: getVacationDays(serviceYear) }),
  statePayrollTax({ date, state, base }) {
    const registration = createRegistration({ stateTaxPercent: states[state].isnPercent });
    const wage = createEarning('wage', new Decimal(base), {});
    return { value: calculateStateTax([wage], registration, date).amount };
  },
};

/** `settlements.test.ts` and `yearEnd.test.ts` run these. */
const otherCalculations = ['settlement', 'severanceIsr', 'aguinaldo', 'bonusIsr', 'ptu'];

it.each(
  cases.filter(
    ({ usage, calculation }) => usage === 'assert' && !otherCalculations.includes(calculation),
  ),
)('published $calculation case $id', ({ calculation, input, parameterOverrides, expected }) => {
  const result = calculators[calculation](input, listCaseEntries(parameterOverrides));

  for (const key of Object.keys(expected)) {
    expect(serializeMoney(getPathValue(result, key)), key).toBe(serializeMoney(expected[key]));
  }
});

describe('built-in parameters', () => {
  it.each([
    ['uma', 'uma', 'daily'],
    ['umi', 'umi', 'daily'],
    ['minimumWageGeneral', 'minimumWage', 'general'],
    ['minimumWageNorthernBorder', 'minimumWage', 'northernBorder'],
    ['subsidyUmaPercent', 'employmentSubsidy', 'umaPercent'],
    ['subsidyIncomeCap', 'employmentSubsidy', 'monthlyIncomeCap'],
    ['damageInsurance', 'infonavitDamageInsurance', 'amountPerBimester'],
    ['excessOver3UmaPercent', 'imssRates', 'excessOver3Uma.workerPercent'],
    ['cashBenefitsPercent', 'imssRates', 'cashBenefits.workerPercent'],
    ['pensionersMedicalPercent', 'imssRates', 'pensionersMedical.workerPercent'],
    ['disabilityAndLifePercent', 'imssRates', 'disabilityAndLife.workerPercent'],
    ['oldAgePercent', 'imssRates', 'oldAge.workerPercent'],
    ['employerFixedQuotaPercent', 'imssRates', 'fixedQuota.employerPercent'],
    ['employerExcessOver3UmaPercent', 'imssRates', 'excessOver3Uma.employerPercent'],
    ['employerCashBenefitsPercent', 'imssRates', 'cashBenefits.employerPercent'],
    ['employerPensionersMedicalPercent', 'imssRates', 'pensionersMedical.employerPercent'],
    ['employerDisabilityAndLifePercent', 'imssRates', 'disabilityAndLife.employerPercent'],
    ['employerNurseryPercent', 'imssRates', 'nursery.employerPercent'],
    ['employerRetirementPercent', 'imssRates', 'retirement.employerPercent'],
  ])('has the published values of %s, and none where none was found', (name, key, valuePath) => {
    for (const { validFrom, validTo, value } of parameters[key]) {
      const dates = [validFrom, validTo ?? '2099-12-31'];
      for (const date of dates.filter((date) => date >= FIRST_SUPPORTED_DATE)) {
        const entry = getLatestEntry(legalEntries, name, date);
        const valueInForce = isExpired(entry, date) ? null : entry.value;

        expect(valueInForce, date).toBe(value && getPathValue(value, valuePath));
      }
    }
  });

  it.each([
    ['isrTableDaily', 'daily'],
    ['isrTable7Day', 'weekly'],
    ['isrTable10Day', 'tenDay'],
    ['isrTable15Day', 'semimonthly'],
    ['isrTableMonthly', 'monthly'],
  ])('derives the published %s', (key, frequency) => {
    for (const { validTo, value } of parameters[key].filter((entry) => entry.value)) {
      const { taxTable } = derivePaymentRules({ date: validTo, frequency });

      expect(taxTable).toEqual(scaleTaxTable(value, 1));
    }
  });
});
