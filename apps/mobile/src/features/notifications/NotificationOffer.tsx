import type { NotificationKind } from '@workforce/domain/notifications/kinds';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/device';
import { useNotificationPermission } from '../../device/hooks';
import { Button } from '../../ui/Button';
import { useIsCovered } from '../../ui/coveredContext';
import { Row } from '../../ui/layout/Row';
import { Section } from '../../ui/layout/Section';
import { Sheet } from '../../ui/layout/Sheet';
import { spacing, type IconName } from '../../ui/theme';
import { useSession } from '../auth/session/sessionContext';
import { useNotificationKinds } from './useNotificationKinds';

const kindIcons: Record<NotificationKind, IconName> = {
  shiftSummary: 'clock-check-outline',
  attendanceApprovals: 'clipboard-check-outline',
  disbursementApprovals: 'bank-outline',
  payslip: 'receipt-text-outline',
  leaveDecision: 'calendar-remove-outline',
  correctionDecision: 'history',
};

/** False during the first visit after signing in, which has the location dialog already. */
function useHasUnlocked(): boolean {
  const isLocked = useIsCovered();
  const [wasLocked, setWasLocked] = useState(useSession().isRestored);
  if (isLocked && !wasLocked) setWasLocked(true);
  return wasLocked && !isLocked;
}

/** Says once what the user would receive. Only its button opens the system's dialog. */
export function NotificationOffer(): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const { storage } = useSession();
  const kinds = useNotificationKinds();
  const permission = useNotificationPermission();
  const hasUnlocked = useHasUnlocked();
  const [hasOffered, setHasOffered] = useState(true);
  useEffect(() => {
    void storage.getItem('hasOfferedNotifications').then((item) => setHasOffered(item !== null));
  }, [storage]);

  function closeOffer(): void {
    setHasOffered(true);
    void storage.setItem('hasOfferedNotifications', 'true');
  }

  function acceptOffer(): Promise<void> {
    closeOffer();
    return notifications.requestPermission();
  }

  if (hasOffered || !hasUnlocked || permission !== 'undetermined' || kinds.length === 0)
    return null;
  return (
    <Sheet title={t('notifications.offer.title')} onClose={closeOffer}>
      <ScrollView contentContainerStyle={styles.content}>
        <Section footnote={t('notifications.privacy')}>
          {kinds.map((kind) => (
            <Row key={kind} icon={kindIcons[kind]} title={t(`notifications.kinds.${kind}`)} />
          ))}
        </Section>
      </ScrollView>
      <View style={styles.buttons}>
        <Button label={t('notifications.turnOn')} onPress={acceptOffer} />
        <Button label={t('notifications.offer.notNow')} variant="text" onPress={closeOffer} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  buttons: { gap: spacing.xs, padding: spacing.lg, paddingBottom: spacing.sm },
});
