import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';
import { AmountLine } from '../../../ui/AmountLine';
import type { AppTextProps } from '../../../ui/AppText';
import { spacing, TOUCH_TARGET_SIZE, useAppTheme } from '../../../ui/theme';

interface AmountRowProps extends Pick<AppTextProps, 'variant'> {
  label: string;
  amount: string;
  onPress: () => void;
  /** Shown under the label and the amount, at their full width. */
  children?: ReactNode;
}

export function AmountRow({ onPress, children, ...lineProps }: AmountRowProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple role="button" onPress={onPress}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AmountLine {...lineProps} />
          {children}
        </View>
        <Icon source="chevron-right" size={22} color={colors.outline} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
});
