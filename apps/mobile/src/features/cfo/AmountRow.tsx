import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';
import { AppText } from '../../ui/AppText';
import { spacing, useAppTheme, type Tone } from '../../ui/theme';

interface AmountRowProps {
  title: string;
  formattedAmount: string;
  amountTone?: Tone;
  /** The main figure of a card stands large under its title. */
  isMainFigure?: boolean;
  onPress?: () => void;
  /** Spans the row, under the title and the amount. */
  children?: ReactNode;
}

/** A figure of the dashboard, which opens the records behind it. */
export function AmountRow(props: AmountRowProps): ReactNode {
  const { title, formattedAmount, amountTone, isMainFigure, onPress, children } = props;
  const { colors } = useAppTheme();

  const content = (
    <View style={styles.row}>
      <View style={styles.lines}>
        <View style={!isMainFigure && styles.titleLine}>
          <AppText
            variant={isMainFigure ? 'secondary' : 'body'}
            numberOfLines={2}
            style={!isMainFigure && styles.title}
          >
            {title}
          </AppText>
          <AppText
            variant={isMainFigure ? 'figure' : 'strong'}
            tone={amountTone}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formattedAmount}
          </AppText>
        </View>
        {children}
      </View>
      {onPress && <Icon source="chevron-right" size={20} color={colors.outline} />}
    </View>
  );

  if (!onPress) return content;
  return (
    <TouchableRipple role="button" onPress={() => onPress()}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.xs },
  // An amount that would leave the title too narrow takes a line of its own.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  title: { flexGrow: 1, flexBasis: '42%' },
});
