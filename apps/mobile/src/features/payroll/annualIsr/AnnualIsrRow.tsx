import { useNavigation } from '@react-navigation/native';
import { Decimal, serializeMoney } from '@workforce/domain/money';
import type { AnnualIsr } from '@workforce/domain/payroll/annualIsr/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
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
          <View style={styles.row}>
            {columnNames.map((column, index) => (
              <View key={column} style={index === 0 ? styles.leadingCell : styles.trailingCell}>
                <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit>
                  {t(`annualIsr.columns.${column}`)}
                </AppText>
                <MoneyText variant="caption" amount={row[column]} />
              </View>
            ))}
          </View>
        )}
      </AmountGroup>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  name: { flex: 1, marginRight: spacing.sm },
  leadingCell: { flex: 1.15 },
  trailingCell: { flex: 1, alignItems: 'flex-end' },
});
