import type { Candidate, CandidateFilter, Column } from '@workforce/domain/recruitment/schemas';
import { canMove } from '@workforce/domain/recruitment/stages';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { RefreshControl } from 'react-native-gesture-handler';
import { NextPageStatus } from '../../../ui/query/NextPageStatus';
import { QueryView } from '../../../ui/query/QueryView';
import { useRefreshControl } from '../../../ui/query/useRefreshControl';
import { CORNER_RADIUS, spacing, TOUCH_TARGET_SIZE, useAppTheme } from '../../../ui/theme';
import { CandidateCard } from './CandidateCard';
import { ColumnHeader } from './ColumnHeader';
import { EmptyColumn } from './EmptyColumn';
import type { DragHandlers } from './useCardDrag';
import { useColumnCandidates } from './useColumnCandidates';
import { useColumnOrder } from './useColumnOrder';
import { useFrozenValue } from './useFrozenValue';

// The list's own pan gesture would otherwise take every touch from both scroll views.
const REORDER_HIT_AREA = { right: 0, width: TOUCH_TARGET_SIZE + spacing.xs };
const IDLE_ACTIVATION_DISTANCE = 20;

interface BoardColumnProps {
  column: Column;
  filter: CandidateFilter;
  width: number;
  draggedCandidate: Candidate | undefined;
  isDropTarget: boolean;
  dragHandlers: DragHandlers;
  isReordering: boolean;
  onReorderingChange: (isReordering: boolean) => void;
  onOpenMenu: (candidate: Candidate) => void;
  onPressHeader: () => void;
  onRefresh: () => Promise<unknown>;
}

export const BoardColumn = memo(function BoardColumn(props: BoardColumnProps): ReactNode {
  const { column, filter, width, draggedCandidate, isDropTarget, onRefresh } = props;
  const { tones } = useAppTheme();
  const { candidates, pendingIds, listQuery, loadMore } = useColumnCandidates(column, filter);
  const { unsavedCandidates, saveOrder } = useColumnOrder();
  // New data could unmount the dragged card, and with it the gesture.
  const visibleCandidates = useFrozenValue(
    unsavedCandidates ?? candidates,
    draggedCandidate !== undefined || props.isReordering,
  );
  const refreshControl = useRefreshControl(() => Promise.all([onRefresh(), listQuery?.refetch()]), {
    Control: RefreshControl,
    isEnabled: !props.isReordering,
  });

  const acceptsDrop = draggedCandidate && canMove(draggedCandidate.stage, column.stage);
  const { foreground, background } = tones[acceptsDrop ? 'info' : 'critical'];
  const targetStyle = { borderColor: foreground, backgroundColor: background };

  return (
    <View
      testID={`column-${column.stage}`}
      style={[styles.column, { width }, isDropTarget && targetStyle]}
    >
      <ColumnHeader column={column} onPress={props.onPressHeader} />
      <DraggableFlatList
        data={visibleCandidates}
        keyExtractor={({ id }) => id}
        renderItem={({ item, drag }) => (
          <CandidateCard
            candidate={item}
            isDragged={item.id === draggedCandidate?.id}
            isMovePending={pendingIds.includes(item.id)}
            dragHandlers={props.dragHandlers}
            onOpenMenu={props.onOpenMenu}
            onReorder={drag}
          />
        )}
        ListEmptyComponent={EmptyColumn}
        ListFooterComponent={
          listQuery && (
            <QueryView query={listQuery}>{() => <NextPageStatus query={listQuery} />}</QueryView>
          )
        }
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        dragHitSlop={REORDER_HIT_AREA}
        activationDistance={props.isReordering ? 1 : IDLE_ACTIVATION_DISTANCE}
        onDragBegin={() => props.onReorderingChange(true)}
        onDragEnd={(drop) => {
          saveOrder(drop);
          props.onReorderingChange(false);
        }}
        // Seven lists are mounted at once.
        initialNumToRender={6}
        windowSize={3}
        containerStyle={styles.list}
        style={styles.list}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.cards}
      />
    </View>
  );
});

const BORDER_WIDTH = 1;

const styles = StyleSheet.create({
  column: { borderRadius: CORNER_RADIUS, borderWidth: BORDER_WIDTH, borderColor: 'transparent' },
  list: { flex: 1 },
  cards: { paddingHorizontal: spacing.xs - BORDER_WIDTH },
});
