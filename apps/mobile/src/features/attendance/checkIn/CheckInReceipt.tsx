import { MAX_WORKDAY_MS } from '@workforce/domain/attendance/nextCheckIn';
import { getLocalDate } from '@workforce/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import type { StatusStyle } from '../../../ui/StatusChip';
import { CORNER_RADIUS, spacing, useAppTheme } from '../../../ui/theme';
import type { LastCheckIn } from './queries';
import type { QueuedCheckIn } from './queue/checkInQueue';

const receiptStyles = {
  pending: { tone: 'info', icon: 'cloud-upload-outline' },
  recorded: { tone: 'success', icon: 'check-circle' },
  rollCall: { tone: 'success', icon: 'check-circle' },
  timeClock: { tone: 'success', icon: 'check-circle' },
  rejected: { tone: 'critical', icon: 'close-circle-outline' },
  inReview: { tone: 'warning', icon: 'alert-outline' },
} satisfies Record<string, StatusStyle>;

export function isRejectedByReview(checkIn: LastCheckIn | undefined): boolean {
  return checkIn?.reviews[0]?.isAccepted === false;
}

function getUploadedStatus(checkIn: LastCheckIn): keyof typeof receiptStyles {
  if (isRejectedByReview(checkIn)) return 'rejected';
  if (!checkIn.isCounted) return 'inReview';
  return checkIn.source === 'phone' ? 'recorded' : checkIn.source;
}

interface CheckInReceiptProps {
  pendingCheckIns: QueuedCheckIn[];
  lastCheckIn: LastCheckIn | undefined;
  now: Date;
}

/** The proof of the latest check-in, while it is pending or recent. */
export function CheckInReceipt({
  pendingCheckIns,
  lastCheckIn,
  now,
}: CheckInReceiptProps): ReactNode {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const { formatTime, formatWeekdayDate } = useFormatter();
  const isRecent = lastCheckIn && now.getTime() - Date.parse(lastCheckIn.at) <= MAX_WORKDAY_MS;
  const checkIn = pendingCheckIns.at(-1) ?? (isRecent ? lastCheckIn : undefined);
  if (!checkIn) return null;

  const { kind, at, timeZone } = checkIn;
  const status =
    lastCheckIn && pendingCheckIns.length === 0 ? getUploadedStatus(lastCheckIn) : 'pending';
  const { tone, icon } = receiptStyles[status];

  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.card, { backgroundColor: tones[tone].background }]}
    >
      <Icon source={icon} size={48} color={tones[tone].foreground} />
      <View style={styles.texts}>
        <AppText variant="strong" tone={tone}>
          {t(`checkIn.receipt.${kind}`)} · {formatWeekdayDate(getLocalDate(new Date(at), timeZone))}
        </AppText>
        <AppText variant="figure">{formatTime(at, timeZone)}</AppText>
        <AppText variant="secondary" tone={tone}>
          {t(`checkIn.receipt.${status}`, {
            count: pendingCheckIns.length,
            name: lastCheckIn?.recordedByName ?? '',
            reason: lastCheckIn?.reviews[0]?.reason ?? '',
          })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: CORNER_RADIUS,
  },
  texts: { flex: 1 },
});
