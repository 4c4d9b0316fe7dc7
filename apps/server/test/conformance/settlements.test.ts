import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Decimal, serializeMoney, sumValues } from '@workforce/domain/money';
import { createEarning } from '@workforce/domain/payroll/engine/item';
import { severanceConcepts } from '@workforce/domain/payroll/items/concepts';
import { legalEntries } from '@workforce/domain/payroll/parameters/legalEntries';
import {
  applySeveranceExemption,
  calculateSeveranceTax,
} from '@workforce/domain/payroll/settlements/severanceIsr';
import { describe, expect, it } from 'vitest';
import {
  createPayEntry,
  deriveTestRules,
  findItem,
  sumParts,
} from '../../../../packages/domain/test/payroll';
import { calculateTestSettlement, mapAmounts } from '../../../../packages/domain/test/settlements';

const { cases } = JSON.parse(
  readFileSync(path.join(process.env.CONFORMANCE_DIRECTORY, 'payroll', 'published-cases.json')),
);

function sumField(items, field) {
  return sumValues(items.map((item) => item[field]));
}

function calculateCaseLine(input, reason) {
  const { hireDate, terminationDate, dailyWage, otherFixedDaily } = input;
  const benefitEntries = ['aguinaldoDays', 'vacationPremiumPercent']
    .filter((name) => name in input)
    .map((name) => ({ id: name, name, validFrom: '2026-01-01', value: String(input[name]) }));
  return calculateTestSettlement({
    hireDate,
    terminationDate,
    dailyWage,
    reason,
    includesServiceIndemnity: input.includeTwentyDays,
    wageDayCount: input.pendingWageDays,
    balanceDays: (input.pendingVacationDays ?? 0) - (input.vacationDaysTaken ?? 0),
    entries: [...legalEntries, ...benefitEntries],
    payEntries: otherFixedDaily
      ? [createPayEntry('dailyAllowance', { amount: otherFixedDaily })]
      : [],
  });
}

const calculators = {
  settlement(input) {
    const line = calculateCaseLine(input, input.reason);
    const amounts = mapAmounts(line);
    const severanceItems = line.items.filter(({ concept }) => severanceConcepts.includes(concept));
    const severanceTax = sumParts(line).severanceTax ?? 0;
    // Only an indemnity shows the SDI, which does not depend on the reason.
    const dismissalLine = calculateCaseLine(input, 'unjustifiedDismissal');
    return {
      ...amounts,
      integratedDailyWage: findItem(dismissalLine, 'threeMonthsIndemnity').facts.integratedWage,
      wages: amounts.wage,
      vacation: amounts.vacationPayout,
      threeMonths: amounts.threeMonthsIndemnity,
      twentyDays: amounts.serviceIndemnity,
      total: line.gross,
      exempt: sumField(line.items, 'exempt'),
      ordinaryTax: Decimal.sub(line.isr, severanceTax),
      net: line.net,
      'severanceIsr.tax': severanceTax,
      'severanceIsr.exempt': sumField(severanceItems, 'exempt'),
      'severanceIsr.taxable': line.taxableSeverance,
    };
  },

  severanceIsr({ date, amount, exemptionYears, ordinaryMonthlyWage }) {
    const { monthlyTaxTable, paymentParameters } = deriveTestRules({ start: date, end: date });
    const payment = createEarning('separationPayment', new Decimal(amount), {});
    const [{ taxable }] = applySeveranceExemption(
      [payment],
      paymentParameters.values.uma,
      exemptionYears,
    );
    const tax = calculateSeveranceTax(monthlyTaxTable, taxable, new Decimal(ordinaryMonthlyWage));
    return { exempt: payment.amount.minus(taxable), taxable, tax: tax.amount };
  },
};

describe.each(Object.keys(calculators))('published %s cases', (calculation) => {
  const assertedCases = cases.filter(
    (testCase) => testCase.usage === 'assert' && testCase.calculation === calculation,
  );

  it.each(assertedCases)('$id', ({ input, expected }) => {
    const result = calculators[calculation](input);

    for (const [key, amount] of Object.entries(expected)) {
      expect(serializeMoney(result[key]), key).toBe(amount);
    }
  });
});
