import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { MoneyText } from './MoneyText';
import { spacing } from './theme';

interface AmountColumnsProps {
  columns: { label: string; amount: string }[];
}

/** Up to four labeled amounts side by side. One that does not fit wraps to a second row. */
export function AmountColumns({ columns }: AmountColumnsProps): ReactNode {
  return (
    <View style={styles.row}>
      {columns.map(({ label, amount }, index) => (
        <View key={label} style={[styles.cell, index > 0 && styles.trailingCell]}>
          <AppText variant="caption">{label}</AppText>
          <MoneyText variant="caption" amount={amount} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  cell: { flexGrow: 1, minWidth: '20%' },
  trailingCell: { alignItems: 'flex-end' },
});
