import { Decimal } from '@workforce/domain/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme, type Tone } from '../../../ui/theme';

interface ShareBarProps {
  amount: string;
  total: string;
  tone?: Tone;
}

/** Draws the share that `amount` is of `total`. */
export function ShareBar({ amount, total, tone = 'info' }: ShareBarProps): ReactNode {
  const { colors, tones } = useAppTheme();
  // The credit notes of other counterparties can leave `total` below `amount`.
  const share = Decimal.div(amount, Decimal.max(total, amount, '0.01')).toNumber();
  return (
    <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
      <View
        style={[styles.bar, { width: `${100 * share}%`, backgroundColor: tones[tone].foreground }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: 2 } });
