import { useNavigation } from '@react-navigation/native';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { MoneyText } from '../../../ui/MoneyText';
import { PeriodStatusChip } from './PeriodStatusChip';

export function PeriodRow({ period }: { period: PayrollPeriod }): ReactNode {
  const navigation = useNavigation();
  const { formatDateRange } = useFormatter();
  return (
    <Row
      title={formatDateRange(period.start, period.end)}
      onPress={() => navigation.navigate('PayrollPeriod', { periodId: period.id })}
    >
      <View style={styles.details}>
        <PeriodStatusChip status={period.status} />
        {period.status !== 'draft' && <MoneyText variant="strong" amount={period.netTotal} />}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
