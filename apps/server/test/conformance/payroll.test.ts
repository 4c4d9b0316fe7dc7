import { readFileSync } from 'node:fs';
import path from 'node:path';
import { addDays } from '@workforce/domain/calendar';
import { Decimal, serializeMoney } from '@workforce/domain/money';
import { listEmployedDays } from '@workforce/domain/payroll/engine/employedDays';
import { calculateImss } from '@workforce/domain/payroll/engine/imss';
import { applySubsidy, calculateTax, scaleTaxTable } from '@workforce/domain/payroll/engine/isr';
import { derivePeriodRules } from '@workforce/domain/payroll/engine/periodRules';
import { limitSbc } from '@workforce/domain/payroll/engine/sbc';
import { calculateSubsidy } from '@workforce/domain/payroll/engine/subsidy';
import {
  FIRST_SUPPORTED_DATE,
  legalEntries,
} from '@workforce/domain/payroll/parameters/legalEntries';
import { defaultPayrollSettings } from '@workforce/domain/payroll/parameters/schemas';
import { getLatestEntry, isExpired } from '@workforce/domain/payroll/parameters/validity';
import { describe, expect, it } from 'vitest';
import { calculateTestLine, createLineInput } from '../../../../packages/domain/test/payroll';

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
  return derivePeriodRules({ start, end, paymentDate: date }, legalEntries, defaultPayrollSettings);
}

/** A case dated before the built-in entries takes the earliest of them, or its own overrides. */
function listCaseEntries({ uma, umi, minimumWage } = {}) {
  const overrides = { uma: uma?.daily, umi: umi?.daily, minimumWageGeneral: minimumWage?.general };
  const backdatedEntries = legalEntries
    .filter((entry) => entry.validFrom <= FIRST_SUPPORTED_DATE)
    .map((entry) => ({
      ...entry,
      validFrom: '2000-01-01',
      value: overrides[entry.name] ?? entry.value,
    }));
  return [...legalEntries, ...backdatedEntries];
}

function calculateWithholding(input) {
  const { taxTable, subsidyRule } = derivePaymentRules(input);
  const income = new Decimal(input.taxableIncome);
  const subsidy = calculateSubsidy(
    subsidyRule,
    createLineInput({ hireDate: '2020-01-01' }),
    income,
  );
  return applySubsidy(calculateTax(taxTable, income), subsidy);
}

// No period uses the annual table, so the product has the function but not that table.
function calculateAnnualTax({ date, taxableIncome }) {
  const { value } = parameters.isrTableAnnual.findLast(({ validFrom }) => validFrom <= date);
  return calculateTax(scaleTaxTable(value, 1), new Decimal(taxableIncome));
}

/** These cases give the SBC and not the wage that it comes from. */
function calculateEmployeeImss(input, entries) {
  const { startDate: start, endDate: end, absences = [], sickLeave, isMinimumWage = false } = input;
  const rules = derivePeriodRules(
    { start, end, paymentDate: end },
    entries,
    defaultPayrollSettings,
  );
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
  const { total, branches } = calculateImss(days);
  return { total, ...Object.fromEntries(branches.map(({ branch, amount }) => [branch, amount])) };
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
    return calculateTestLine({ start: date, end: date, dailyWage, hireDate }).breakdown;
  },
  imss: (input, entries) => ({ worker: calculateEmployeeImss(input, entries) }),
  infonavitDiscount({ startDate: start, endDate: end, creditType: type, value }, entries) {
    const line = calculateTestLine({
      start,
      end,
      entries,
      hireDate: start,
      credit: { type, value },
    });
    return { value: line.breakdown.creditPayment };
  },
  payslip({ periodStart: start, periodEnd: end, dailyWage }) {
    const { isr, imss, net } = calculateTestLine({ start, end, dailyWage, hireDate: start });
    return { isr: { withheld: isr }, imss: { worker: { total: imss } }, net };
  },
};

describe.each(Object.keys(calculators))('published %s cases', (calculation) => {
  const assertedCases = cases
    .filter((testCase) => testCase.usage === 'assert' && testCase.calculation === calculation)
    .map((testCase) => ({
      ...testCase,
      // The other IMSS figures are the employer's.
      keys: Object.keys(testCase.expected).filter(
        (key) => calculation !== 'imss' || key.startsWith('worker.'),
      ),
    }))
    .filter(({ keys }) => keys.length > 0);

  it.each(assertedCases)('$id', ({ input, parameterOverrides, expected, keys }) => {
    const result = calculators[calculation](input, listCaseEntries(parameterOverrides));

    for (const key of keys) {
      expect(serializeMoney(getPathValue(result, key)), key).toBe(serializeMoney(expected[key]));
    }
  });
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
