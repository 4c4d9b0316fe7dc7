import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from './AppText';
import { MoneyText } from './MoneyText';
import { spacing } from './theme';

interface AmountLineProps extends Pick<AppTextProps, 'variant'> {
  label: string;
  amount: string;
  currency?: string;
}

/** A label with its amount at the right. A screen reader reads the two together. */
export function AmountLine({ label, amount, currency, variant }: AmountLineProps): ReactNode {
  return (
    <View accessible style={styles.line}>
      <AppText variant={variant} style={styles.label}>
        {label}
      </AppText>
      <MoneyText variant={variant} amount={amount} currency={currency} />
    </View>
  );
}

/** One row of a `Section` that holds several lines. */
export function AmountGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  group: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
