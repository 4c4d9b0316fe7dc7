import { useNavigation } from '@react-navigation/native';
import { deductionNames, type PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import type { PeriodStatus } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AmountGroup } from '../../../ui/AmountLine';
import { AppText } from '../../../ui/AppText';
import { MoneyText } from '../../../ui/MoneyText';
import { spacing } from '../../../ui/theme';
import { DaysAndWage } from './DaysAndWage';
import { LineChip } from './LineChip';

const columnNames = ['gross', ...deductionNames] as const;

export function LineRow({ line, status }: { line: PayrollLine; status: PeriodStatus }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDraft = status === 'draft';

  return (
    <TouchableRipple role="button" onPress={() => navigation.navigate('PayrollLine', { line })}>
      <AmountGroup>
        <View style={styles.row}>
          <AppText style={styles.name}>{line.employeeName}</AppText>
          {!isDraft && <MoneyText variant="strong" amount={line.net} />}
        </View>
        {isDraft ? (
          <DaysAndWage line={line} />
        ) : (
          <View style={styles.row}>
            {columnNames.map((name) => (
              <View key={name} style={name === 'gross' ? styles.leadingCell : styles.trailingCell}>
                <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit>
                  {t(`payroll.lines.amounts.${name}`)}
                </AppText>
                <MoneyText variant="caption" amount={line[name]} />
              </View>
            ))}
          </View>
        )}
        {line.unmetMinimumWage !== null && <LineChip filter="belowMinimumWage" />}
        {Number(line.shortfall) > 0 && <LineChip filter="shortfall" />}
        {Object.values(line.entered).some((value) => value !== null) && (
          <LineChip filter="entered" />
        )}
      </AmountGroup>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  name: { flex: 1, marginRight: spacing.sm },
  leadingCell: { flex: 1 },
  trailingCell: { flex: 1, alignItems: 'flex-end' },
});
