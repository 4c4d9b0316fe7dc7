import type { Suggestion } from '../matchSchemas';
import { namesOtherCounterparty, type CounterpartyIndex } from './counterpartyIndex';
import { getDayNumber, NEAR_DAY_COUNT } from './dates';
import { createTargetIndex } from './targetIndex';
import type { ApprovedDisbursement, MatchingRule } from './types';

export function describeDisbursement(
  { id, payee }: ApprovedDisbursement,
  isSure = false,
): Suggestion {
  return { match: { kind: 'disbursement', disbursementId: id }, isSure, name: payee };
}

/** Approved disbursements of the same account and amount. */
export function createDisbursementRules(
  disbursements: ApprovedDisbursement[],
  counterparties: CounterpartyIndex,
): Record<'byPayee' | 'byAmount', MatchingRule> {
  const takenDisbursements = new Set<ApprovedDisbursement>();
  const findByAmount = createTargetIndex(
    disbursements,
    takenDisbursements,
    ({ bankAccountId, amount }) => `${bankAccountId} -${amount}`,
  );
  const findByPayee = createTargetIndex(
    disbursements,
    takenDisbursements,
    ({ bankAccountId, amount, payee }) =>
      `${bankAccountId} -${amount} ${counterparties.getKey(payee)}`,
  );

  return {
    byPayee({ bankAccountId, amount, counterpartyKeys, dayNumber }) {
      const [disbursement, otherDisbursement] = counterpartyKeys.flatMap((key) =>
        findByPayee(`${bankAccountId} ${amount} ${key}`, 2),
      );
      if (!disbursement) return undefined;

      takenDisbursements.add(disbursement);
      // An earlier charge may be the previous month's payment of the same rent.
      const followsRequest = dayNumber + NEAR_DAY_COUNT >= getDayNumber(disbursement.requestDate);
      return describeDisbursement(disbursement, followsRequest && !otherDisbursement);
    },

    byAmount(line) {
      const [disbursement] = findByAmount(`${line.bankAccountId} ${line.amount}`, 1);
      if (!disbursement || namesOtherCounterparty(line, counterparties.getKey(disbursement.payee)))
        return undefined;

      takenDisbursements.add(disbursement);
      return describeDisbursement(disbursement);
    },
  };
}
