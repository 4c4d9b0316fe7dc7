import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { AppText } from '../../../ui/AppText';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { spacing } from '../../../ui/theme';

interface ProgressViewProps {
  title: string;
  hint: string;
  /** From 0 to 1. Without it, the bar is indeterminate. */
  progress?: number;
}

export function ProgressView({ title, hint, progress }: ProgressViewProps): ReactNode {
  return (
    <ScrollContent>
      <Section footnote={hint}>
        <View style={styles.card}>
          <AppText variant="strong">{title}</AppText>
          <View>
            <ProgressBar
              progress={progress}
              indeterminate={progress === undefined}
              style={styles.bar}
            />
          </View>
        </View>
      </Section>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  bar: { height: spacing.sm, borderRadius: spacing.xs },
});
