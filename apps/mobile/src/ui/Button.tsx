import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { useIsConnected } from '../device/hooks';
import { TOUCH_TARGET_SIZE, useAppTheme, type IconName } from './theme';
import { usePendingPress } from './usePendingPress';

const paperModes = { filled: 'contained', tonal: 'contained-tonal', text: 'text' } as const;

export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => unknown;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof paperModes;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Set it on a button that writes: it is then disabled while offline. */
  requiresConnection?: boolean;
}

/**
 * While the promise of `onPress` is pending, the button shows a spinner and ignores taps. If the
 * promise rejects, the error is shown.
 */
export function Button({
  label,
  icon,
  onPress,
  variant = 'filled',
  isDestructive = false,
  isDisabled = false,
  requiresConnection = false,
}: ButtonProps): ReactNode {
  const { foreground, background } = useAppTheme().tones[isDestructive ? 'critical' : 'info'];
  const isConnected = useIsConnected();
  const { isPending, handlePress } = usePendingPress(onPress);

  return (
    <PaperButton
      mode={paperModes[variant]}
      icon={icon}
      accessibilityLabel={label}
      loading={isPending}
      disabled={isDisabled || (requiresConnection && !isConnected)}
      onPress={() => void handlePress()}
      contentStyle={styles.content}
      theme={{
        colors: {
          primary: foreground,
          secondaryContainer: background,
          onSecondaryContainer: foreground,
        },
      }}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({ content: { minHeight: TOUCH_TARGET_SIZE } });
