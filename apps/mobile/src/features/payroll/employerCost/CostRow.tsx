import type { CostTotals } from '@workforce/domain/payroll/employerCost/schemas';
import { useState, type ReactNode } from 'react';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Sheet } from '../../../ui/layout/Sheet';
import { AmountRow } from '../lines/AmountRow';
import { BranchSection, TotalCostSection } from './CostSections';

/** A project's or a registration's total cost, which opens its parts. */
export function CostRow({ name, totals }: { name: string; totals: CostTotals }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AmountRow label={name} amount={totals.totalCost} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={name} onClose={() => setIsOpen(false)}>
          <ScrollContent>
            <TotalCostSection totals={totals} />
            <BranchSection totals={totals} />
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}
