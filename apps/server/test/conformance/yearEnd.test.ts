import { readFileSync } from 'node:fs';
import path from 'node:path';
import { addDays } from '@workforce/domain/calendar';
import { Decimal, serializeMoney, ZERO } from '@workforce/domain/money';
import { createAguinaldoItem } from '@workforce/domain/payroll/aguinaldo/aguinaldo';
import { NO_UNWORKED_DAYS } from '@workforce/domain/payroll/aguinaldo/workedDays';
import {
  calculateBenefitExempt,
  getYearlyLimit,
} from '@workforce/domain/payroll/engine/exemptions';
import { findExclusion } from '@workforce/domain/payroll/ptu/distribution';
import { calculatePtu } from '@workforce/domain/payroll/ptu/ptuLine';
import { calculatePaymentIsr } from '@workforce/domain/payroll/yearlyRuns/paymentIsr';
import { describe, expect, it } from 'vitest';
import { createLineInput, deriveTestRules } from '../../../../packages/domain/test/payroll';

const casesPath = path.join(process.env.CONFORMANCE_DIRECTORY, 'payroll', 'published-cases.json');
const { cases } = JSON.parse(readFileSync(casesPath));

function deriveRules(date) {
  return deriveTestRules({ start: date, end: date });
}

function calculateAguinaldoCase({ date, dailyWage, daysWorked }) {
  const end = `${date.slice(0, 4)}-12-31`;
  const input = createLineInput({ hireDate: addDays(end, 1 - daysWorked) });
  const { amount } = createAguinaldoItem(deriveRules(date), input, {
    end,
    terms: { dailyWage: new Decimal(dailyWage), isMinimumWage: false },
    history: { ...NO_UNWORKED_DAYS, paidAmount: '0' },
  });
  return { value: serializeMoney(amount) };
}

function calculateBonusIsrCase({ date, concept, amount, ordinaryMonthlyWage, method }) {
  const rules = deriveRules(date);
  const { uma } = rules.paymentParameters.values;
  const limit = concept === 'taxable' ? ZERO : getYearlyLimit(concept, uma, '0');
  const exempt = calculateBenefitExempt(new Decimal(amount), limit);
  const taxable = Decimal.sub(amount, exempt);
  const payment = { taxable, monthlyWage: new Decimal(ordinaryMonthlyWage) };
  const { item } = calculatePaymentIsr(rules, createLineInput(), payment, method);
  return {
    exempt: serializeMoney(exempt),
    taxable: serializeMoney(taxable),
    tax: serializeMoney(item.amount),
  };
}

function calculatePtuCase({ distributableAmount, daysWorked, annualWages, isTemporary, ...input }) {
  const isExcluded = findExclusion(isTemporary ? 'temporary' : 'permanent', daysWorked) !== null;
  const { amount } = calculatePtu({
    ...input,
    fund: distributableAmount,
    workedDays: daysWorked,
    yearWages: annualWages,
    wageCap: null,
    averagePtu: null,
  });
  return { value: serializeMoney(isExcluded ? 0 : amount) };
}

describe.each([
  ['aguinaldo', calculateAguinaldoCase],
  ['bonusIsr', calculateBonusIsrCase],
  ['ptu', calculatePtuCase],
])('published cases of %s', (name, calculateCase) => {
  const assertedCases = cases.filter(
    ({ calculation, usage }) => calculation === name && usage === 'assert',
  );

  it.each(assertedCases)('$id', ({ input, expected }) => {
    expect(calculateCase(input)).toMatchObject(expected);
  });
});
