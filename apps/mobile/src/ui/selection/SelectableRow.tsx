import type { ReactNode } from 'react';
import { Row, type RowProps } from '../layout/Row';
import type { Selection } from './useSelection';

interface SelectableRowProps extends Omit<RowProps, 'selection' | 'onPress'> {
  id: string;
  selection: Selection;
}

export function SelectableRow({ id, selection, ...rowProps }: SelectableRowProps): ReactNode {
  return (
    <Row
      {...rowProps}
      selection={{ role: 'checkbox', isSelected: selection.isSelected(id) }}
      onPress={() => selection.toggleItem(id)}
    />
  );
}
