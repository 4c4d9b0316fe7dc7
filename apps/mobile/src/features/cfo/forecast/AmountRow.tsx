import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Row, type RowProps } from '../../../ui/layout/Row';
import { spacing } from '../../../ui/theme';

interface AmountRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'onPress'> {
  detail: string;
  amountText: string;
}

/** The amount has its own line with `detail`, so that a long title does not squeeze it. */
export function AmountRow({ detail, amountText, ...rowProps }: AmountRowProps): ReactNode {
  return (
    <Row {...rowProps}>
      <View style={styles.line}>
        <AppText variant="secondary">{detail}</AppText>
        <AppText style={styles.amount}>{amountText}</AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  amount: { marginLeft: 'auto' },
});
