import type { CheckInKind } from '@workforce/domain/attendance/checkInSchemas';
import type { Plant } from '@workforce/domain/projects/plantSchemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { useDebouncedCallback } from 'use-debounce';
import { useDevice, type Position } from '../../../device/device';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { checkInIcons } from '../statusStyles';
import { useCheckInQueue } from './queue/queueContext';

/** After a tap the button changes its meaning, so it ignores further taps for this long. */
const DEBOUNCE_MS = 4000;

export interface CheckInTarget {
  kind: CheckInKind;
  plant: Plant;
}

interface CheckInButtonProps extends CheckInTarget {
  /** Undefined unless the plant's geofence accepts it. */
  position: Position | undefined;
}

export function CheckInButton({ kind, plant, position }: CheckInButtonProps): ReactNode {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const device = useDevice();
  const queue = useCheckInQueue();
  const [isDebouncing, setIsDebouncing] = useState(false);
  const scheduleEnabling = useDebouncedCallback(() => setIsDebouncing(false), DEBOUNCE_MS);

  function recordCheckIn(): void {
    // A second tap can arrive before `isDebouncing` has rendered.
    if (!position || scheduleEnabling.isPending()) return;
    setIsDebouncing(true);
    scheduleEnabling();

    queue
      .addCheckIn({
        ...position,
        id: device.generateUuid(),
        companyId: plant.companyId,
        plantId: plant.id,
        plantName: plant.name,
        timeZone: plant.timeZone,
        kind,
        at: new Date().toISOString(),
      })
      .catch(() => showMessage(t('checkIn.notStored')));
  }

  return (
    <PaperButton
      mode="contained"
      icon={checkInIcons[kind]}
      accessibilityLabel={t(`checkIn.actions.${kind}`)}
      disabled={!position || isDebouncing}
      onPress={recordCheckIn}
      contentStyle={styles.content}
      labelStyle={styles.label}
    >
      {t(`checkIn.actions.${kind}`)}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 72 },
  label: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
});
