import type { ListedStatus } from '@workforce/domain/compliance/listedStatus';
import type { Disbursement } from '@workforce/domain/treasury/disbursementSchemas';

export interface ListedSupplier {
  supplierName: string;
  status: ListedStatus;
}

/** The suppliers of its invoices that are on SAT's 69-B list, each once. */
export function getListedSuppliers({ allocations }: Disbursement): ListedSupplier[] {
  const statusesByName = new Map<string, ListedStatus>();
  for (const { counterpartyName, listedStatus } of allocations) {
    if (listedStatus) statusesByName.set(counterpartyName, listedStatus);
  }
  return [...statusesByName].map(([supplierName, status]) => ({ supplierName, status }));
}
