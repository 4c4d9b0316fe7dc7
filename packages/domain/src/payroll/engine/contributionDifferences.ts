import { Decimal, serializeMoney, sumValues } from '../../money';
import { calculateEmployerCost, sumEmployerCost } from './employerCost';
import { applyEnteredDays } from './enteredDays';
import { calculateImss } from './imss';
import { calculateInfonavit } from './infonavit';
import type { ContributionName, LineInput, Revision, WithholdingName } from './lineInput';
import type { PeriodRules } from './periodRules';
import { getRegistration } from './registrations';
import type { TimeEarnings } from './timeEarnings';

type Amounts = Record<ContributionName, string>;

/** Without the state tax and the damage insurance, which do not depend on the days. */
export function calculateContributions(
  rules: PeriodRules,
  input: LineInput,
  earnings: TimeEarnings,
): Amounts {
  const days = applyEnteredDays(earnings.days, input, earnings.wagePay);
  const insuredBimesters = days.map(({ bimester }) => bimester.start);
  const credit = input.credit && { ...input.credit, insuredBimesters };
  const registration = getRegistration(rules.registrations, input, rules.paymentDate);
  return {
    imss: serializeMoney(calculateImss(days).amount),
    infonavit: serializeMoney(
      calculateInfonavit(credit, days, earnings.wagePay.amount).item.amount,
    ),
    ...sumEmployerCost(calculateEmployerCost(rules, input, { days, items: [], registration })),
  };
}

interface SettledContributions {
  /** Null without an approved line. */
  approved: Amounts | null;
  earlierRevisions: Revision[];
  fixedWithholdings: WithholdingName[];
}

export function subtractSettled(
  owed: Amounts,
  { approved, earlierRevisions, fixedWithholdings }: SettledContributions,
): Revision['contributions'] {
  const differences: Revision['contributions'] = {};
  for (const name of Object.keys(owed) as ContributionName[]) {
    if (fixedWithholdings.some((fixedName) => fixedName === name)) continue;

    const revised = earlierRevisions.map(({ contributions }) => contributions[name]?.amount ?? 0);
    const amount = Decimal.sub(owed[name], sumValues([approved?.[name] ?? 0, ...revised]));
    if (!amount.isZero())
      differences[name] = { owedAmount: owed[name], amount: serializeMoney(amount) };
  }
  return differences;
}
