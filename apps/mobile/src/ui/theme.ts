import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const CORNER_RADIUS = 12;
export const TOUCH_TARGET_SIZE = 48;

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** The meaning of a color. */
export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'critical';

interface Palette {
  ground: string;
  group: string;
  text: string;
  separator: string;
  outline: string;
  tones: Record<Tone, { foreground: string; background: string }>;
}

export interface AppTheme extends MD3Theme {
  tones: Palette['tones'];
}

const lightPalette: Palette = {
  ground: '#F2F3F5',
  group: '#FFFFFF',
  text: '#16191D',
  separator: '#DDE0E5',
  outline: '#858C95',
  tones: {
    neutral: { foreground: '#565D66', background: '#E5E7EB' },
    info: { foreground: '#2B5C8A', background: '#DEEAF5' },
    success: { foreground: '#1B6B3A', background: '#DFF2E5' },
    warning: { foreground: '#7F5000', background: '#FBEFD3' },
    critical: { foreground: '#B3261E', background: '#FCE6E4' },
  },
};

const darkPalette: Palette = {
  ground: '#0E1012',
  group: '#1B1E22',
  text: '#F0F2F4',
  separator: '#30353B',
  outline: '#757C85',
  tones: {
    neutral: { foreground: '#A3AAB3', background: '#2A2E34' },
    info: { foreground: '#8DB9E4', background: '#1C3246' },
    success: { foreground: '#7FD19B', background: '#163323' },
    warning: { foreground: '#F0C065', background: '#3A2C0E' },
    critical: { foreground: '#FF9D94', background: '#431D1A' },
  },
};

const fonts = configureFonts({
  config: {
    headlineLarge: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.5 },
    headlineSmall: { fontSize: 20, lineHeight: 26, fontWeight: '600', letterSpacing: 0 },
    titleLarge: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
    titleMedium: { fontSize: 16, lineHeight: 22, fontWeight: '600', letterSpacing: 0 },
    bodyLarge: { fontSize: 16, lineHeight: 22, letterSpacing: 0 },
    bodyMedium: { fontSize: 14, lineHeight: 20, letterSpacing: 0 },
    bodySmall: { fontSize: 13, lineHeight: 18, letterSpacing: 0 },
    labelLarge: { fontSize: 15, lineHeight: 20, fontWeight: '600', letterSpacing: 0 },
    labelMedium: { fontSize: 13, lineHeight: 18, fontWeight: '500', letterSpacing: 0 },
  },
});

function createTheme(
  baseTheme: MD3Theme,
  { ground, group, text, separator, outline, tones }: Palette,
): AppTheme {
  return {
    ...baseTheme,
    fonts,
    tones,
    // Paper multiplies this by 5 for a button's radius.
    roundness: CORNER_RADIUS / 5,
    colors: {
      ...baseTheme.colors,
      primary: tones.info.foreground,
      onPrimary: group,
      primaryContainer: tones.info.background,
      onPrimaryContainer: tones.info.foreground,
      secondary: tones.info.foreground,
      secondaryContainer: tones.info.background,
      onSecondaryContainer: tones.info.foreground,
      error: tones.critical.foreground,
      onError: group,
      background: ground,
      onBackground: text,
      surface: group,
      onSurface: text,
      surfaceVariant: tones.neutral.background,
      onSurfaceVariant: tones.neutral.foreground,
      surfaceDisabled: tones.neutral.background,
      onSurfaceDisabled: outline,
      inverseSurface: text,
      inverseOnSurface: group,
      outline,
      outlineVariant: separator,
      backdrop: 'rgba(0, 0, 0, 0.5)',
      elevation: {
        level0: 'transparent',
        level1: group,
        level2: group,
        level3: group,
        level4: group,
        level5: group,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightPalette);
export const darkTheme = createTheme(MD3DarkTheme, darkPalette);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
