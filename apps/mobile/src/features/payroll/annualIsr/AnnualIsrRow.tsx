import { useNavigation } from '@react-navigation/native';
import { Decimal, serializeMoney } from '@workforce/domain/money';
import type { AnnualIsr } from '@workforce/domain/payroll/annualIsr/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AmountColumns } from '../../../ui/AmountColumns';
import { AmountGroup } from '../../../ui/AmountLine';
import { AppText } from '../../../ui/AppText';
import { MoneyText } from '../../../ui/MoneyText';
import { spacing } from '../../../ui/theme';
import { ResultChip } from './ResultChip';

const columnNames = ['taxableIncome', 'annualTax', 'subsidy', 'withheldIsr'] as const;

export function AnnualIsrRow({ year, row }: { year: number; row: AnnualIsr }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: employeeId, name } = row;
  const isAdjusted = row.result !== 'skipped';

  return (
    <TouchableRipple
      role="button"
      onPress={() => navigation.navigate('AnnualIsrEmployee', { year, employeeId, name })}
    >
      <AmountGroup>
        <View style={styles.row}>
          <AppText style={styles.name}>{name}</AppText>
          {isAdjusted && (
            <MoneyText variant="strong" amount={serializeMoney(Decimal.abs(row.balance))} />
          )}
        </View>
        <ResultChip row={row} />
        {isAdjusted && (
          <AmountColumns
            columns={columnNames.map((column) => ({
              label: t(`annualIsr.columns.${column}`),
              amount: row[column],
            }))}
          />
        )}
      </AmountGroup>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  name: { flex: 1, marginRight: spacing.sm },
});
