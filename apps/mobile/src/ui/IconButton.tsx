import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { TOUCH_TARGET_SIZE, useAppTheme, type IconName } from './theme';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  isDisabled?: boolean;
  /** Replaces the icon with a spinner. */
  isLoading?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  isDisabled,
  isLoading,
  onPress,
}: IconButtonProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <PaperIconButton
      icon={icon}
      iconColor={colors.primary}
      accessibilityLabel={label}
      disabled={isDisabled}
      loading={isLoading}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    margin: 0,
  },
});
