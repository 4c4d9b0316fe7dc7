import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { spacing } from '../../../ui/theme';

/** Holds the main action of one tab of the employee's screen, under the tab's list. */
export function TabFooter({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <Divider />
      <View style={styles.footer}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
