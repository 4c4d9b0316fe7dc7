import { applyMove } from '@workforce/domain/recruitment/moves';
import type { Candidate, CandidateFilter, Column } from '@workforce/domain/recruitment/schemas';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { MoveSheet } from '../moves/MoveSheet';
import { usePendingMoves } from '../moves/queries';
import { useChangeStage } from '../moves/useChangeStage';
import { BoardColumn } from './BoardColumn';
import { ColumnSheet } from './ColumnSheet';
import { DragOverlay } from './DragOverlay';
import { BOARD_PADDING, useBoardScroll } from './useBoardScroll';
import { useCardDrag } from './useCardDrag';

interface BoardProps {
  columns: Column[];
  filter: CandidateFilter;
  onRefresh: () => Promise<unknown>;
}

export function Board({ columns: savedColumns, filter, onRefresh }: BoardProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const scroll = useBoardScroll(scrollViewRef);
  const drag = useCardDrag(scroll, useChangeStage());
  const pendingMoves = usePendingMoves();
  const columns = useMemo(
    () => pendingMoves.reduce(applyMove, savedColumns),
    [pendingMoves, savedColumns],
  );
  const [isReordering, setIsReordering] = useState(false);
  const [menuCandidate, setMenuCandidate] = useState<Candidate>();
  const [isColumnSheetOpen, setIsColumnSheetOpen] = useState(false);
  const openColumnSheet = useCallback(() => setIsColumnSheetOpen(true), []);

  // A search's only match may be several columns away.
  const firstMatchStage =
    filter.search && savedColumns.find(({ items }) => items.length > 0)?.stage;
  useEffect(() => {
    if (firstMatchStage) scroll.scrollToStage(firstMatchStage);
  }, [scroll, firstMatchStage]);

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        testID="board"
        horizontal
        scrollEnabled={!isReordering}
        snapToOffsets={scroll.snapOffsets}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          scroll.setScrollOffset(nativeEvent.contentOffset.x);
          drag.refreshTarget();
        }}
        contentContainerStyle={styles.columns}
      >
        {columns.map((column) => (
          <BoardColumn
            key={column.stage}
            column={column}
            filter={filter}
            width={scroll.columnWidth}
            draggedCandidate={drag.card?.candidate}
            isDropTarget={column.stage === drag.targetStage}
            dragHandlers={drag.handlers}
            isReordering={isReordering}
            onReorderingChange={setIsReordering}
            onOpenMenu={setMenuCandidate}
            onPressHeader={openColumnSheet}
            onRefresh={onRefresh}
          />
        ))}
      </ScrollView>
      {drag.card && drag.targetStage && (
        <DragOverlay
          {...drag.card}
          targetStage={drag.targetStage}
          pointer={drag.pointer}
          width={scroll.columnWidth}
        />
      )}
      {menuCandidate && (
        <MoveSheet candidate={menuCandidate} onClose={() => setMenuCandidate(undefined)} />
      )}
      {isColumnSheetOpen && (
        <ColumnSheet
          columns={columns}
          onSelect={scroll.scrollToStage}
          onClose={() => setIsColumnSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ columns: { paddingHorizontal: BOARD_PADDING } });
