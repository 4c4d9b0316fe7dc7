import type { VatResult } from '@workforce/domain/compliance/vat/schemas';

/** A month ends with a payment in whole pesos, or with a credit. */
export function getMainFigure(result: VatResult): { kind: 'payable' | 'credit'; amount: string } {
  return result.remainingCredit === '0.00'
    ? { kind: 'payable', amount: result.roundedPayableAmount }
    : { kind: 'credit', amount: result.remainingCredit };
}
