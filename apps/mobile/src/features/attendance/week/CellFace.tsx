import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { AppText } from '../../../ui/AppText';
import { useAppTheme, type IconName, type Tone } from '../../../ui/theme';

/** Seven columns leave no room for more. A cell's accessibility label has its full text. */
export const MAX_GRID_FONT_SCALE = 1.3;

export interface CellContent {
  /** Undefined for a shift that is still to come. */
  tone?: Tone;
  icon?: IconName;
  lines: string[];
}

export function CellFace({ tone, icon, lines }: CellContent): ReactNode {
  const { tones } = useAppTheme();
  const { foreground, background } = tones[tone ?? 'neutral'];
  return (
    <View style={[styles.face, tone !== 'neutral' && { backgroundColor: background }]}>
      {icon && <Icon source={icon} size={16} color={foreground} />}
      {lines.map((line, index) => (
        <AppText
          key={index}
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={styles.line}
        >
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    minHeight: 44,
    margin: 2,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
});
