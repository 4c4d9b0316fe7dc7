import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRefreshControl } from '../query/useRefreshControl';
import { spacing } from '../theme';

interface ScrollContentProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The scrolling body of a screen that is not a list: a column of sections. */
export function ScrollContent({ onRefresh, children }: ScrollContentProps): ReactNode {
  return (
    <ScrollView
      refreshControl={useRefreshControl(onRefresh)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyles.column}
    >
      {children}
    </ScrollView>
  );
}

export const contentStyles = StyleSheet.create({
  column: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
});
