import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '../../../ui/AppText';
import { ChipLine } from '../../../ui/ChipLine';
import { spacing, TOUCH_TARGET_SIZE } from '../../../ui/theme';
import { TransactionAmount } from '../transactions/TransactionAmount';
import type { LineProps } from './line/lineProps';
import { LineStatusChip } from './LineStatusChip';
import { SuggestionPanel } from './SuggestionPanel';

/** What the bank says, and under it what the books have or could have. */
export function LineRow({ line, currency }: LineProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, suggestion, transaction } = line;
  const transactionName =
    transaction?.counterpartyName ??
    (transaction && t(`treasury.transactions.kinds.${transaction.kind}`));

  return (
    <>
      <TouchableRipple
        role="button"
        onPress={() => navigation.navigate('StatementLine', { line, currency })}
      >
        <View style={styles.row}>
          <View style={styles.heading}>
            <AppText numberOfLines={2} style={styles.description}>
              {line.description}
            </AppText>
            <TransactionAmount transaction={{ amount: line.amount, currency }} variant="strong" />
          </View>
          {line.details && (
            <AppText variant="caption" numberOfLines={1}>
              {line.details}
            </AppText>
          )}
          {status !== 'pending' && (
            <ChipLine chip={<LineStatusChip status={status} />} text={transactionName ?? ''} />
          )}
          {status === 'pending' && !suggestion && (
            <AppText variant="label" tone="info">
              {t('statements.noSuggestion')}
            </AppText>
          )}
        </View>
      </TouchableRipple>
      {suggestion && (
        <View style={styles.suggestion}>
          {/* The key resets the button's state when the list recycles the row. */}
          <SuggestionPanel key={line.id} line={line} currency={currency} suggestion={suggestion} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  // Banks write in capitals, which look larger.
  description: { flex: 1, fontSize: 14 },
  suggestion: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
