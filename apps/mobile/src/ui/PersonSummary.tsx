import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { spacing } from './theme';

/** The top of a person's record. `children` is the line under the name. */
export function PersonSummary({
  name,
  children,
}: {
  name: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.summary}>
      <Avatar name={name} size={48} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" selectable>
          {name}
        </AppText>
        <View style={styles.details}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
