import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { spacing } from './theme';

/** A status chip with secondary text beside it, for the last line of a row. */
export function ChipLine({ chip, text }: { chip: ReactNode; text: string }): ReactNode {
  return (
    <View style={styles.line}>
      {chip}
      <AppText variant="secondary">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
