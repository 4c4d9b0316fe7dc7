import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountGroup } from '../../ui/AmountLine';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/layout/Section';
import { spacing } from '../../ui/theme';

interface AmountSummaryProps {
  title: string;
  chip: ReactNode;
  amount: ReactNode;
  description: string | null;
}

/** The top of a disbursement or a transaction. */
export function AmountSummary({ title, chip, amount, description }: AmountSummaryProps): ReactNode {
  return (
    <Section>
      <AmountGroup>
        <View style={styles.heading}>
          <AppText variant="strong" selectable style={styles.title}>
            {title}
          </AppText>
          {chip}
        </View>
        {amount}
        {description && <AppText variant="secondary">{description}</AppText>}
      </AmountGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
  title: { flexGrow: 1, flexBasis: '60%' },
});
