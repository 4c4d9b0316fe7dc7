import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';
import { AppText } from '../AppText';
import { spacing, useAppTheme, type IconName, type Tone } from '../theme';

export interface RowProps {
  title: string;
  subtitle?: string;
  /** Colors the title and icon of a row that is an action. Such a row has no chevron. */
  tone?: Tone;
  icon?: IconName;
  leading?: ReactNode;
  /** Right-aligned text. */
  value?: string;
  trailing?: ReactNode;
  /** Makes the row one option of a choice. */
  selection?: { role: 'radio' | 'checkbox'; isSelected: boolean };
  onPress?: () => void;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

function Accessory({ selection, tone, onPress }: RowProps): ReactNode {
  const { colors } = useAppTheme();
  if (selection?.isSelected) {
    return (
      <Icon
        source={selection.role === 'radio' ? 'check' : 'checkbox-marked'}
        size={24}
        color={colors.primary}
      />
    );
  }
  if (selection?.role === 'checkbox') {
    return <Icon source="checkbox-blank-outline" size={24} color={colors.outline} />;
  }
  return (
    onPress &&
    !selection &&
    !tone && <Icon source="chevron-right" size={20} color={colors.outline} />
  );
}

export function Row(props: RowProps): ReactNode {
  const { title, subtitle, tone, icon, leading, value, trailing, selection, onPress, children } =
    props;
  const { tones } = useAppTheme();

  const content = (
    <View style={styles.row}>
      {icon && <Icon source={icon} size={24} color={tones[tone ?? 'info'].foreground} />}
      {leading}
      <View style={[styles.texts, value !== undefined && styles.textsBesideValue]}>
        <AppText tone={tone}>{title}</AppText>
        {subtitle && <AppText variant="secondary">{subtitle}</AppText>}
        {children}
      </View>
      {value !== undefined && (
        <AppText tone="neutral" selectable={!onPress} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      <Accessory {...props} />
    </View>
  );

  if (!onPress) return content;
  return (
    <TouchableRipple
      role={selection?.role ?? 'button'}
      aria-checked={selection?.isSelected}
      onPress={() => onPress()}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - 2,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  textsBesideValue: { minWidth: '30%' },
  value: { maxWidth: '66%', textAlign: 'right' },
});
