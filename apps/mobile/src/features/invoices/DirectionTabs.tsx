import { directionSchema, type InvoiceDirection } from '@workforce/domain/invoices/schemas';
import type { ReactNode } from 'react';
import { Toolbar } from '../../ui/layout/Toolbar';
import { SegmentedControl } from '../../ui/SegmentedControl';

interface DirectionTabsProps {
  value: InvoiceDirection;
  getLabel: (direction: InvoiceDirection) => string;
  onChange: (direction: InvoiceDirection) => void;
}

export function DirectionTabs({ getLabel, ...controlProps }: DirectionTabsProps): ReactNode {
  const options = directionSchema.options.map((value) => ({ value, label: getLabel(value) }));
  return (
    <Toolbar>
      <SegmentedControl {...controlProps} options={options} />
    </Toolbar>
  );
}
