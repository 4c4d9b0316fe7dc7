import { useNavigation } from '@react-navigation/native';
import { isManualEntry } from '@workforce/domain/payroll/entries/changeRules';
import type { EntryPayment, PayrollEntry } from '@workforce/domain/payroll/entries/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/screenParams';
import { Row } from '../../../ui/layout/Row';
import { Screen } from '../../../ui/layout/Screen';
import { MoneyText } from '../../../ui/MoneyText';
import { Notice } from '../../../ui/Notice';
import { EmptyState } from '../../../ui/query/EmptyState';
import { PagedList } from '../../../ui/query/PagedList';
import { usePendingPress } from '../../../ui/usePendingPress';
import { PeriodStatusChip } from '../periods/PeriodStatusChip';
import { EntryActions } from './EntryActions';
import { EntrySummary } from './EntrySummary';
import { useEntry, useEntryPayments, useFetchPaymentLine } from './queries';

function PaymentRow({ payment }: { payment: EntryPayment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange } = useFormatter();
  const fetchLine = useFetchPaymentLine();
  const { handlePress } = usePendingPress(async () =>
    navigation.navigate('PayrollLine', { line: await fetchLine(payment) }),
  );
  const { kind, start, end } = payment;
  return (
    <Row
      title={kind === 'ordinary' ? formatDateRange(start, end) : t(`payroll.kinds.${kind}`)}
      trailing={<MoneyText variant="strong" amount={payment.amount} />}
      onPress={() => void handlePress()}
    >
      <PeriodStatusChip status={payment.status} />
    </Row>
  );
}

function isFinished({ state, balance, paidAmount }: PayrollEntry): boolean {
  return state === 'paidOff' || (state === 'ended' && balance === null && Number(paidAmount) > 0);
}

export function EntryScreen({ route }: ScreenProps<'PayrollEntry'>): ReactNode {
  const { t } = useTranslation();
  const entry = useEntry(route.params.entry).data ?? route.params.entry;
  return (
    <Screen
      title={t(`payroll.concepts.${entry.concept}`)}
      subtitle={entry.employeeName}
      footer={isManualEntry(entry) && !isFinished(entry) && <EntryActions entry={entry} />}
    >
      <PagedList
        query={useEntryPayments(entry.id)}
        header={
          <>
            <EntrySummary entry={entry} />
            {!isManualEntry(entry) && (
              <Notice tone="neutral" message={t('payrollEntries.errors.ENTRY_IS_CALCULATED')} />
            )}
          </>
        }
        getGroup={() => ({ key: 'payments', title: t('payrollEntries.payslips') })}
        renderRow={(payment) => <PaymentRow payment={payment} />}
        emptyState={
          <EmptyState icon="receipt-text-outline" message={t('payrollEntries.noPayslips')} />
        }
      />
    </Screen>
  );
}
