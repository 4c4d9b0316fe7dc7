import type { TaxBracket } from '@workforce/domain/payroll/parameters/taxBracket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountGroup } from '../../../ui/AmountLine';
import { AppText } from '../../../ui/AppText';
import { MoneyText } from '../../../ui/MoneyText';
import { spacing } from '../../../ui/theme';

export function TaxTable({ brackets }: { brackets: TaxBracket[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <AmountGroup>
      <View style={styles.row}>
        <AppText variant="label" style={styles.amount}>
          {t('payrollParameters.lowerLimit')}
        </AppText>
        <AppText variant="label" style={styles.amount}>
          {t('payrollParameters.fixedFee')}
        </AppText>
        <AppText variant="label" style={styles.rate}>
          {t('payrollParameters.rate')}
        </AppText>
      </View>
      {brackets.map(({ lowerLimit, fixedFee, ratePercent }) => (
        <View key={lowerLimit} accessible style={styles.row}>
          <MoneyText amount={lowerLimit} style={styles.amount} />
          <MoneyText amount={fixedFee} style={styles.amount} />
          <AppText
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.rate}
          >{`${ratePercent}%`}</AppText>
        </View>
      ))}
    </AmountGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  amount: { flex: 3, textAlign: 'right' },
  rate: { flex: 2, textAlign: 'right' },
});
