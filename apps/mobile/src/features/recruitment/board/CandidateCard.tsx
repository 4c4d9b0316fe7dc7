import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '@workforce/domain/phones';
import type { Candidate } from '@workforce/domain/recruitment/schemas';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useIsConnected } from '../../../device/hooks';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { CORNER_RADIUS, spacing, TOUCH_TARGET_SIZE, useAppTheme } from '../../../ui/theme';
import { useHasAccess } from '../../companies/companyContext';
import { CandidateStatus } from '../CandidateStatus';
import { ContactButtons } from '../ContactButtons';
import { CardContent } from './CardContent';
import { ReorderHandle } from './ReorderHandle';
import type { DragHandlers } from './useCardDrag';

const LONG_PRESS_MS = 250;

interface CandidateCardProps {
  candidate: Candidate;
  isDragged: boolean;
  isMovePending: boolean;
  dragHandlers: DragHandlers;
  onOpenMenu: (candidate: Candidate) => void;
  onReorder: () => void;
}

export const CandidateCard = memo(function CandidateCard(props: CandidateCardProps): ReactNode {
  const { candidate, isDragged, isMovePending, dragHandlers, onOpenMenu, onReorder } = props;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ recruit: 'write' });
  const isConnected = useIsConnected();
  // Two pending moves of one candidate could reach the server in either order.
  const isMovable = canWrite && isConnected && !candidate.employeeId && !isMovePending;

  const dragGesture = Gesture.Pan()
    .withTestId(`drag-${candidate.id}`)
    .enabled(isMovable)
    .activateAfterLongPress(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart((event) => dragHandlers.startDrag(candidate, event))
    .onUpdate((event) => dragHandlers.updateDrag(event))
    .onEnd((event, isDropped) => dragHandlers.endDrag(candidate, event, isDropped));

  return (
    <View>
      <GestureDetector gesture={dragGesture}>
        <View
          style={[styles.card, { backgroundColor: colors.surface }, isDragged && styles.dragged]}
        >
          <Pressable
            role="button"
            delayLongPress={LONG_PRESS_MS}
            // With a handler, the long press that starts a drag does not also count as a press.
            onLongPress={isMovable ? () => undefined : undefined}
            onPress={() => navigation.navigate('Candidate', { candidateId: candidate.id })}
            style={({ pressed }) => pressed && styles.pressed}
          >
            <CardContent candidate={candidate}>
              <CandidateStatus candidate={candidate} />
            </CardContent>
            <AppText variant="secondary" numberOfLines={1} style={styles.phone}>
              {formatPhone(candidate.phone)}
            </AppText>
          </Pressable>
          <View style={styles.actions}>
            <ContactButtons candidate={candidate} />
            <IconButton
              icon="swap-horizontal"
              label={t('recruitment.moves.moveName', { name: candidate.name })}
              isDisabled={!isMovable}
              onPress={() => onOpenMenu(candidate)}
            />
          </View>
        </View>
      </GestureDetector>
      {isMovable && <ReorderHandle onDrag={onReorder} />}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, borderRadius: CORNER_RADIUS },
  dragged: { opacity: 0.35 },
  pressed: { opacity: 0.6 },
  phone: { marginLeft: spacing.md, marginRight: 3 * TOUCH_TARGET_SIZE, marginBottom: 14 },
  // Beside the phone, but outside its Pressable, whose children a screen reader cannot reach.
  actions: { position: 'absolute', right: 0, bottom: 0, flexDirection: 'row' },
});
