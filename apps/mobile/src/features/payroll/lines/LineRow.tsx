import { useNavigation } from '@react-navigation/native';
import { paysWages } from '@workforce/domain/payroll/items/totals';
import { deductionNames, type PayrollLine } from '@workforce/domain/payroll/lineSchemas';
import type { PeriodStatus } from '@workforce/domain/payroll/periodSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AmountColumns } from '../../../ui/AmountColumns';
import { AmountGroup, AmountLine } from '../../../ui/AmountLine';
import { AppText } from '../../../ui/AppText';
import { MoneyText } from '../../../ui/MoneyText';
import { spacing } from '../../../ui/theme';
import { ItemQuantity } from './ItemQuantity';
import { LineChip } from './LineChip';

const columnNames = ['gross', ...deductionNames] as const;

function PreviewSummary({ line }: { line: PayrollLine }): ReactNode {
  const { t } = useTranslation();
  const wageItem = line.items.find(({ concept }) => concept === 'wage');
  if (wageItem) return <ItemQuantity item={wageItem} />;
  return (
    <AmountLine variant="secondary" label={t('payroll.lines.amounts.gross')} amount={line.gross} />
  );
}

/** A line that pays no wages has no IMSS or INFONAVIT, so only its other amounts are listed. */
function AmountSummary({ line }: { line: PayrollLine }): ReactNode {
  const { t } = useTranslation();
  const hasColumns = paysWages(line);
  const listedNames = [...(hasColumns ? [] : columnNames), 'otherDeductions' as const].filter(
    (name) => name === 'gross' || Number(line[name]) > 0,
  );

  return (
    <>
      {hasColumns && (
        <AmountColumns
          columns={columnNames.map((name) => ({
            label: t(`payroll.lines.amounts.${name}`),
            amount: line[name],
          }))}
        />
      )}
      {listedNames.map((name) => (
        <AmountLine
          key={name}
          variant="caption"
          label={t(`payroll.lines.amounts.${name}`)}
          amount={line[name]}
        />
      ))}
    </>
  );
}

export function LineRow({ line, status }: { line: PayrollLine; status: PeriodStatus }): ReactNode {
  const navigation = useNavigation();
  const isDraft = status === 'draft';

  return (
    <TouchableRipple role="button" onPress={() => navigation.navigate('PayrollLine', { line })}>
      <AmountGroup>
        <View style={styles.row}>
          <AppText style={styles.name}>{line.employeeName}</AppText>
          {!isDraft && <MoneyText variant="strong" amount={line.net} />}
        </View>
        {isDraft ? <PreviewSummary line={line} /> : <AmountSummary line={line} />}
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
});
