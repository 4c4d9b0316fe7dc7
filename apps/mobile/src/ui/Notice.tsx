import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { CORNER_RADIUS, spacing, useAppTheme, type IconName, type Tone } from './theme';

const icons: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  critical: 'alert-circle-outline',
};

interface NoticeProps {
  tone: Tone;
  message: string;
  action?: Action;
}

/** A message that stays in the page, with what to do about it. */
export function Notice({ tone, message, action }: NoticeProps): ReactNode {
  const { foreground, background } = useAppTheme().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: background }]}>
      <View style={styles.content}>
        <Icon source={icons[tone]} size={20} color={foreground} />
        <AppText
          role="alert"
          aria-live="polite"
          variant="secondary"
          tone={tone}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {action && (
        <View style={styles.action}>
          <Button variant="text" {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: CORNER_RADIUS },
  content: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  message: { flex: 1 },
  action: { alignSelf: 'flex-end', marginTop: -spacing.md, marginRight: spacing.xs },
});
