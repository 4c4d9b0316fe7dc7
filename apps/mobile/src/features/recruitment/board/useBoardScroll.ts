import { stages, type Stage } from '@workforce/domain/recruitment/stages';
import { useMemo, useRef, type RefObject } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { spacing } from '../../../ui/theme';

/** Before the first column and after the last. */
export const BOARD_PADDING = spacing.md;

const MAX_COLUMN_WIDTH = 340;
/** The visible part of each neighbor of a centered column. */
const NEIGHBOR_WIDTH = 36;

export interface BoardScroll {
  columnWidth: number;
  /** The scroll offset that centers each column, as far as the board's ends allow. */
  snapOffsets: number[];
  setScrollOffset(offset: number): void;
  /** The column under a horizontal window coordinate, or the nearest one. */
  getStageAt(absoluteX: number): Stage;
  scrollToStage(stage: Stage): void;
  scrollByColumns(columnCount: number): void;
}

function clampValue(value: number, maximum: number): number {
  return Math.max(0, Math.min(value, maximum));
}

/** The geometry of the board, which is as wide as the window. */
export function useBoardScroll(scrollViewRef: RefObject<ScrollView | null>): BoardScroll {
  const windowWidth = useWindowDimensions().width;
  const scrollOffsetRef = useRef(0);

  return useMemo(() => {
    const columnWidth = Math.min(windowWidth - 2 * NEIGHBOR_WIDTH, MAX_COLUMN_WIDTH);
    const maxOffset = stages.length * columnWidth + 2 * BOARD_PADDING - windowWidth;

    function getSnapOffset(index: number): number {
      return clampValue(BOARD_PADDING + (index + 0.5) * columnWidth - windowWidth / 2, maxOffset);
    }

    function getIndexAt(absoluteX: number): number {
      const contentX = absoluteX + scrollOffsetRef.current - BOARD_PADDING;
      return clampValue(Math.floor(contentX / columnWidth), stages.length - 1);
    }

    function scrollToIndex(index: number): void {
      scrollViewRef.current?.scrollTo({ x: getSnapOffset(index) });
    }

    return {
      columnWidth,
      snapOffsets: stages.map((_, index) => getSnapOffset(index)),
      setScrollOffset: (offset) => void (scrollOffsetRef.current = offset),
      getStageAt: (absoluteX) => stages[getIndexAt(absoluteX)] as Stage,
      scrollToStage: (stage) => scrollToIndex(stages.indexOf(stage)),
      scrollByColumns: (columnCount) => scrollToIndex(getIndexAt(windowWidth / 2) + columnCount),
    };
  }, [windowWidth, scrollViewRef]);
}
