import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '../AppText';
import { CORNER_RADIUS, spacing, useAppTheme } from '../theme';

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** An inset group of rows or fields, with a separator between each two. */
export function Section({ title, footnote, children }: SectionProps): ReactNode {
  const { colors } = useAppTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title && (
        <AppText role="heading" variant="label" style={styles.caption}>
          {title}
        </AppText>
      )}
      <View style={[styles.group, { backgroundColor: colors.surface }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider leftInset />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote && (
        <AppText variant="caption" style={styles.caption}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.lg },
  group: { borderRadius: CORNER_RADIUS, overflow: 'hidden' },
});
