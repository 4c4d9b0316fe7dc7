import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from 'react-native-paper';
import { useAppTheme, type Tone } from './theme';

const paperVariants = {
  figure: 'headlineLarge',
  title: 'titleLarge',
  strong: 'titleMedium',
  body: 'bodyLarge',
  secondary: 'bodyMedium',
  label: 'labelMedium',
  caption: 'bodySmall',
} as const;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof paperVariants;
  /** `secondary`, `label` and `caption` are `neutral` by default. */
  tone?: Tone;
  children: ReactNode;
}

export function AppText({ variant = 'body', tone, style, ...textProps }: AppTextProps): ReactNode {
  const { colors, tones } = useAppTheme();
  const isMuted = variant === 'secondary' || variant === 'label' || variant === 'caption';
  const defaultColor = isMuted ? tones.neutral.foreground : colors.onSurface;
  const color = tone ? tones[tone].foreground : defaultColor;
  return (
    <Text variant={paperVariants[variant]} style={[styles.text, { color }, style]} {...textProps} />
  );
}

const styles = StyleSheet.create({ text: { fontVariant: ['tabular-nums'] } });
