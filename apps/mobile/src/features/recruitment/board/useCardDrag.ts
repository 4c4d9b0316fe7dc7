import type { Candidate } from '@workforce/domain/recruitment/schemas';
import type { Stage } from '@workforce/domain/recruitment/stages';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { PanGestureHandlerEventPayload as PanEvent } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { ChangeStage } from '../moves/useChangeStage';
import type { BoardScroll } from './useBoardScroll';

const EDGE_WIDTH = 44;
const EDGE_SCROLL_INTERVAL_MS = 600;

export interface Point {
  x: number;
  y: number;
}

export interface DraggedCard {
  candidate: Candidate;
  /** The touched point, from the card's top left corner. */
  touchOffset: Point;
}

export interface DragHandlers {
  startDrag(candidate: Candidate, event: PanEvent): void;
  updateDrag(event: PanEvent): void;
  /** `isDropped` is false when the system cancels the gesture. */
  endDrag(candidate: Candidate, event: PanEvent, isDropped: boolean): void;
}

interface CardDrag {
  card: DraggedCard | undefined;
  /** The column under the pointer. Undefined outside a drag. */
  targetStage: Stage | undefined;
  /** In window coordinates. It changes without a render. */
  pointer: SharedValue<Point>;
  /** Stable, so that a drag does not re-render the other cards. */
  handlers: DragHandlers;
  /** Call it when the columns scroll under the pointer. */
  refreshTarget(): void;
}

/** Tracks a dragged card, and scrolls one column at a time while it is held at an edge. */
export function useCardDrag(scroll: BoardScroll, onDrop: ChangeStage): CardDrag {
  const windowWidth = useWindowDimensions().width;
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const [card, setCard] = useState<DraggedCard>();
  const [targetStage, setTargetStage] = useState<Stage>();
  const [scrollDirection, setScrollDirection] = useState(0);

  const onDropRef = useRef(onDrop);
  useEffect(() => {
    onDropRef.current = onDrop;
  });

  useEffect(() => {
    if (scrollDirection === 0) return undefined;
    const timer = setInterval(
      () => scroll.scrollByColumns(scrollDirection),
      EDGE_SCROLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [scroll, scrollDirection]);

  const handlers = useMemo<DragHandlers>(() => {
    function trackPointer({ absoluteX, absoluteY }: PanEvent): void {
      pointer.set({ x: absoluteX, y: absoluteY });
      setTargetStage(scroll.getStageAt(absoluteX));
    }

    return {
      startDrag(candidate, event) {
        trackPointer(event);
        setCard({ candidate, touchOffset: { x: event.x, y: event.y } });
      },
      updateDrag(event) {
        trackPointer(event);
        setScrollDirection(getScrollDirection(event, windowWidth));
      },
      endDrag(candidate, { absoluteX }, isDropped) {
        setCard(undefined);
        setScrollDirection(0);
        if (isDropped) void onDropRef.current(candidate, scroll.getStageAt(absoluteX));
      },
    };
  }, [pointer, scroll, windowWidth]);

  return {
    card,
    targetStage: card && targetStage,
    pointer,
    handlers,
    refreshTarget: () => card && setTargetStage(scroll.getStageAt(pointer.get().x)),
  };
}

/** A drag that starts at an edge does not scroll until it moves toward that edge. */
function getScrollDirection({ absoluteX, translationX }: PanEvent, windowWidth: number): number {
  if (absoluteX < EDGE_WIDTH && translationX < 0) return -1;
  return absoluteX > windowWidth - EDGE_WIDTH && translationX > 0 ? 1 : 0;
}
