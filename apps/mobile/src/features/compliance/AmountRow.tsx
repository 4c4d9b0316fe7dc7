import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, type RowProps } from '../../ui/layout/Row';
import { MoneyText } from '../../ui/MoneyText';

interface AmountRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'onPress' | 'children'> {
  amount: string;
}

export function AmountRow({ amount, ...rowProps }: AmountRowProps): ReactNode {
  return <Row {...rowProps} trailing={<MoneyText amount={amount} style={styles.amount} />} />;
}

const styles = StyleSheet.create({ amount: { flexShrink: 0, maxWidth: '50%' } });
