import type { Candidate } from '@workforce/domain/recruitment/schemas';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { spacing, TOUCH_TARGET_SIZE } from '../../../ui/theme';
import { formatPlacement } from '../formatPlacement';

interface CardContentProps {
  candidate: Candidate;
  /** The last line. */
  children: ReactNode;
}

export function CardContent({ candidate, children }: CardContentProps): ReactNode {
  const placement = formatPlacement(candidate);
  return (
    <View style={styles.content}>
      <AppText variant="strong" numberOfLines={2} style={styles.text}>
        {candidate.name}
      </AppText>
      {placement && (
        <AppText variant="secondary" numberOfLines={2} style={styles.text}>
          {placement}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, padding: spacing.md },
  // Clear of the reorder handle.
  text: { marginRight: TOUCH_TARGET_SIZE - spacing.md },
});
