import type { ReactNode } from 'react';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { useAppTheme } from './theme';

/** Prefers capitalized words, so "Héctor de la Cruz" gives "HC". */
function getInitials(name: string): string {
  const firstLetters = name.split(' ').map((word) => word.charAt(0));
  const capitals = firstLetters.filter((letter) => letter !== letter.toLowerCase());
  return (capitals.length > 0 ? capitals : firstLetters).slice(0, 2).join('').toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  const { foreground, background } = useAppTheme().tones.info;
  return (
    <PaperAvatar.Text
      aria-hidden
      label={getInitials(name)}
      size={size}
      color={foreground}
      maxFontSizeMultiplier={1}
      labelStyle={{ fontSize: size * 0.38, fontWeight: '600' }}
      style={{ backgroundColor: background }}
    />
  );
}
