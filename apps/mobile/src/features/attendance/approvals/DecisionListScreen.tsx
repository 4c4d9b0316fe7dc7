import {
  decisionStatuses,
  MAX_DECISION_COUNT,
  type DecisionStatus,
} from '@workforce/domain/attendance/approvals/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../../../api/pagedQuery';
import { Button } from '../../../ui/Button';
import { FilterChipRow } from '../../../ui/FilterChipRow';
import type { RowProps } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { Toolbar } from '../../../ui/layout/Toolbar';
import { PagedList } from '../../../ui/query/PagedList';
import { getVisibleData } from '../../../ui/query/QueryView';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SelectAllRow } from '../../../ui/selection/SelectAllRow';
import { useDecisionAccess } from './useDecisionAccess';
import { useExplicitSelection } from '../../../ui/selection/useExplicitSelection';

export type RowAction = Pick<RowProps, 'selection' | 'onPress'>;

interface DecisionListScreenProps<Item> {
  title: string;
  /** The `attendance` level that decides. */
  level: 'write' | 'approve';
  status: DecisionStatus;
  onStatusChange: (status: DecisionStatus) => void;
  filters: ReactNode;
  query: PagedQuery<Item>;
  emptyState: ReactNode;
  getGroup?: (item: Item) => { key: string; title: string };
  renderRow: (item: Item, action: RowAction) => ReactNode;
  onOpenForm: (items: Item[]) => void;
}

/** Pending records are selected for one decision. Any other row opens its form by itself. */
export function DecisionListScreen<Item extends { id: string; employeeId: string }>(
  props: DecisionListScreenProps<Item>,
): ReactNode {
  const { title, status, query, onOpenForm } = props;
  const { t } = useTranslation();
  const { canDecide } = useDecisionAccess(props.level);
  const isSelectable = (item: Item): boolean => status === 'pending' && canDecide(item);
  const selectableItems = (getVisibleData(query) ?? []).filter(isSelectable);
  const selection = useExplicitSelection(selectableItems.map(({ id }) => id));
  const selectedItems = selectableItems.filter(({ id }) => selection.isSelected(id));
  const count = selectedItems.length;

  function getRowAction(item: Item): RowAction {
    if (!isSelectable(item)) return { onPress: () => onOpenForm([item]) };
    return {
      selection: { role: 'checkbox', isSelected: selection.isSelected(item.id) },
      onPress: () => selection.toggleItem(item.id),
    };
  }

  const decideButton = (
    <Button
      label={
        count > MAX_DECISION_COUNT
          ? t('common.errors.TOO_MANY', { maximum: MAX_DECISION_COUNT })
          : t('approvals.decide', { count })
      }
      isDisabled={count === 0 || count > MAX_DECISION_COUNT}
      onPress={() => onOpenForm(selectedItems)}
    />
  );
  const selectAllRow = (
    <SelectAllRow
      selection={selection}
      title={t('approvals.selectAll', { count: selectableItems.length })}
      subtitle={query.hasNextPage ? t('approvals.moreBelow') : undefined}
    />
  );

  return (
    <Screen title={title} footer={selectableItems.length > 0 && decideButton}>
      <Toolbar>
        <SegmentedControl
          options={decisionStatuses.map((value) => ({
            value,
            label: t(`approvals.statuses.${value}`),
          }))}
          value={status}
          onChange={props.onStatusChange}
        />
        <FilterChipRow>{props.filters}</FilterChipRow>
      </Toolbar>
      <PagedList
        query={query}
        header={selectableItems.length > 1 && selectAllRow}
        emptyState={props.emptyState}
        getGroup={props.getGroup}
        renderRow={(item) => props.renderRow(item, getRowAction(item))}
      />
    </Screen>
  );
}
