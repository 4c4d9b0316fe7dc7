import { useNavigation } from '@react-navigation/native';
import type { PayrollEntry } from '@workforce/domain/payroll/entries/schemas';
import { getItemKind } from '@workforce/domain/payroll/items/concepts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { ChipLine } from '../../../ui/ChipLine';
import { Row } from '../../../ui/layout/Row';
import { EntryStateChip } from './EntryStateChip';
import { useEntryFormatter } from './useEntryFormatter';

export function EntryRow({ entry }: { entry: PayrollEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatDate } = useFormatter();
  const { formatRate, formatSchedule } = useEntryFormatter();
  const { concept, state, balance, recurrence, paidAmount } = entry;

  function formatDetail(): string {
    const isStarted = Number(paidAmount) > 0;
    if (balance && (isStarted || recurrence === 'installments')) {
      return t('payrollEntries.balanceOf', { amount: formatMoney(balance) });
    }
    // The first day no longer matters once an entry without an end is being paid.
    const isOngoing = isStarted && entry.endDate === null && concept !== 'dailyAllowance';
    return isOngoing ? t('payrollEntries.recurrences.recurring') : formatSchedule(entry);
  }

  return (
    <Row
      title={t(`payroll.concepts.${concept}`)}
      subtitle={entry.description ?? undefined}
      trailing={
        <AppText variant="strong" style={styles.rate}>
          {(getItemKind(concept) === 'deduction' ? '−' : '+') + formatRate(entry)}
        </AppText>
      }
      onPress={() => navigation.navigate('PayrollEntry', { entry })}
    >
      {state === 'active' ? (
        <AppText variant="secondary">{formatDetail()}</AppText>
      ) : (
        <ChipLine
          chip={<EntryStateChip state={state} />}
          text={formatDate(entry.endDate ?? entry.startDate)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ rate: { flexShrink: 0 } });
