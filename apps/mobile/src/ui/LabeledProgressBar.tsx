import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { AppText } from './AppText';
import { spacing } from './theme';

interface LabeledProgressBarProps {
  label: string;
  /** From 0 to 1. Without it, the bar is indeterminate. */
  progress?: number;
}

export function LabeledProgressBar({ label, progress }: LabeledProgressBarProps): ReactNode {
  return (
    <View style={styles.container}>
      <AppText variant="caption">{label}</AppText>
      <View>
        <ProgressBar
          accessibilityLabel={label}
          indeterminate={progress === undefined}
          progress={progress}
          style={styles.bar}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingBottom: spacing.sm },
  bar: { height: spacing.sm, borderRadius: spacing.xs },
});
