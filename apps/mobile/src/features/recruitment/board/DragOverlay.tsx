import { canMove, type Stage } from '@workforce/domain/recruitment/stages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { StatusChip } from '../../../ui/StatusChip';
import { CORNER_RADIUS, useAppTheme } from '../../../ui/theme';
import { StageChip } from '../StageChip';
import { CardContent } from './CardContent';
import type { DraggedCard, Point } from './useCardDrag';

/** Keeps the target stage's chip readable at the right edge. */
const MIN_VISIBLE_WIDTH = 200;

interface DragOverlayProps extends DraggedCard {
  targetStage: Stage;
  pointer: SharedValue<Point>;
  width: number;
}

/** The card under the finger. Its portal has window coordinates, and is below the lock screen. */
export function DragOverlay({
  candidate,
  touchOffset,
  targetStage,
  pointer,
  width,
}: DragOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const maxLeft = useWindowDimensions().width - MIN_VISIBLE_WIDTH;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clamp(pointer.get().x - touchOffset.x, 0, maxLeft) },
      { translateY: pointer.get().y - touchOffset.y },
    ],
  }));
  const cardStyle = {
    width,
    backgroundColor: colors.surface,
    borderColor: colors.primary,
    boxShadow: `0 6px 16px -4px ${colors.backdrop}`,
  };

  return (
    <Portal>
      <Animated.View aria-hidden style={[styles.card, cardStyle, positionStyle]}>
        <CardContent candidate={candidate}>
          {canMove(candidate.stage, targetStage) ? (
            <StageChip stage={targetStage} />
          ) : (
            <StatusChip tone="critical" icon="cancel" label={t('recruitment.moves.hireFirst')} />
          )}
        </CardContent>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    pointerEvents: 'none',
  },
});
