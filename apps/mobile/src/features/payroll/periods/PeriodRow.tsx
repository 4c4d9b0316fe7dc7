import { useNavigation } from '@react-navigation/native';
import type { ListedPeriod } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../ui/layout/Row';
import { MoneyText } from '../../../ui/MoneyText';
import { usePayGroupName } from '../payGroups/usePayGroupOptions';
import { PeriodStatusChip } from './PeriodStatusChip';
import { usePeriodTitle } from './usePeriodTitle';

export function PeriodRow({ period }: { period: ListedPeriod }): ReactNode {
  const navigation = useNavigation();
  const formatTitle = usePeriodTitle();
  const groupName = usePayGroupName(period.payGroupId);
  return (
    <Row
      title={formatTitle(period)}
      subtitle={period.employeeName ?? groupName}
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
