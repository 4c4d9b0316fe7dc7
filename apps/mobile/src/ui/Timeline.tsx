import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useFormatter } from '../i18n/useFormatter';
import { AppText } from './AppText';
import { Section } from './layout/Section';
import type { StatusStyle } from './StatusChip';
import { spacing, useAppTheme } from './theme';

const MARKER_SIZE = 28;

interface TimelineProps {
  /** Oldest first. */
  events: (StatusStyle & { label: string; authorName: string | null; at: string })[];
  timeZone: string;
}

/** A record's statuses, with who set each and when. */
export function Timeline({ events, timeZone }: TimelineProps): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useAppTheme();
  const { formatDateTime } = useFormatter();
  return (
    <Section title={t('common.timeline')}>
      <View style={styles.timeline}>
        {events.map(({ tone, icon, label, authorName, at }, index) => (
          <View key={index} accessible style={styles.event}>
            <View style={styles.track}>
              <View style={[styles.marker, { backgroundColor: tones[tone].background }]}>
                <Icon source={icon} size={16} color={tones[tone].foreground} />
              </View>
              {index < events.length - 1 && (
                <View style={[styles.connector, { backgroundColor: colors.outlineVariant }]} />
              )}
            </View>
            <View style={styles.texts}>
              <AppText>{label}</AppText>
              <AppText variant="secondary">
                {[authorName, formatDateTime(at, timeZone)].filter(Boolean).join(' · ')}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  event: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  connector: { flex: 1, width: 2 },
  texts: { flex: 1, paddingTop: 2, paddingBottom: spacing.lg },
});
