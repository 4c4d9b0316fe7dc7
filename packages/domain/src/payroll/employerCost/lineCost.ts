import { Decimal, serializeMoney } from '../../money';
import { listRevisedParts } from '../engine/contributionAdjustment';
import type { Contribution } from '../engine/contributions';
import { listEmployedDays } from '../engine/employedDays';
import { calculateEmployerCost } from '../engine/employerCost';
import { employerCostNames } from '../engine/employerCostNames';
import { applyEnteredDays } from '../engine/enteredDays';
import { createUntaxedItem } from '../engine/item';
import type { LineInput } from '../engine/lineInput';
import type { PeriodRules } from '../engine/periodRules';
import type { PayItem } from '../items/schemas';
import { sumCosts, type CostAmounts } from './allocation';
import type { CostPart, LineCost } from './schemas';

export interface StoredLineCost extends CostAmounts {
  input: LineInput;
  items: PayItem[];
  registrationId: string;
  daysWorked: string;
  calculatedDays: string;
}

function describePart({ branch, from, dayCount, ...contribution }: Contribution): CostPart {
  return {
    name: branch,
    from,
    base: serializeMoney(contribution.dailyBase),
    percent: contribution.percent.toFixed(),
    days: dayCount,
    amount: serializeMoney(contribution.amount),
  };
}

/** A stored line keeps only the amounts. Its input and its period's rules give the figures again. */
export function explainLineCost(rules: PeriodRules, line: StoredLineCost): LineCost {
  const { input, registrationId } = line;
  const registration = rules.registrations.find(({ id }) => id === registrationId);
  if (!registration) throw new RangeError(`registrations has no id ${registrationId}`);

  const days = applyEnteredDays(listEmployedDays(rules.days, input), input, {
    paidDays: new Decimal(line.calculatedDays),
    daysWorked: new Decimal(line.daysWorked),
  });
  const items = line.items.map((item) =>
    createUntaxedItem(item.concept, new Decimal(item.amount), {}),
  );
  const cost = calculateEmployerCost(rules, input, { days, items, registration });

  const stateTaxPart: CostPart = {
    name: 'stateTax',
    from: null,
    base: serializeMoney(cost.stateTax.base),
    percent: cost.stateTax.percent.toFixed(),
    days: null,
    amount: serializeMoney(cost.stateTax.amount),
  };
  const ownParts = [...cost.contributions.map(describePart), stateTaxPart];
  const costItems = employerCostNames.map((name) => {
    const parts =
      name === 'employeeShare'
        ? cost.employeeShare.map(describePart)
        : ownParts.filter((part) => part.name === name);
    const revisedParts = listRevisedParts(input.revisions, name);
    return { name, amount: line.costs[name], parts: parts.filter(isCharged), revisedParts };
  });
  return { ...sumCosts([line]), items: costItems.filter(isCharged) };
}

function isCharged({ amount }: { amount: string }): boolean {
  return amount !== '0.00';
}
