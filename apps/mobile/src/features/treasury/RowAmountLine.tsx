import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../ui/theme';

interface RowAmountLineProps {
  amount: ReactNode;
  children: ReactNode;
}

/** A line of a `Row` with an amount at its right. The amount moves down if both do not fit. */
export function RowAmountLine({ amount, children }: RowAmountLineProps): ReactNode {
  return (
    <View style={styles.line}>
      {children}
      <View style={styles.amount}>{amount}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  amount: { marginLeft: 'auto' },
});
