import type { PaymentLine } from '@workforce/domain/payroll/payments/schemas';
import { findBankName } from '@workforce/domain/treasury/banks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../navigation/screenParams';
import { AppText } from '../../../../ui/AppText';
import { Screen } from '../../../../ui/layout/Screen';
import { Toolbar } from '../../../../ui/layout/Toolbar';
import { EmptyState } from '../../../../ui/query/EmptyState';
import { PagedList } from '../../../../ui/query/PagedList';
import { SearchField } from '../../../../ui/SearchField';
import { AmountRow } from '../../lines/AmountRow';
import { PaymentLineSheet } from './PaymentLineSheet';
import { usePaymentLines } from './queries';

export function PaymentLinesScreen({
  route,
  navigation,
}: ScreenProps<'PayrollPaymentLines'>): ReactNode {
  const { disbursementId, status } = route.params;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [selectedLine, setSelectedLine] = useState<PaymentLine>();

  function renderRow(line: PaymentLine): ReactNode {
    const { omissionReason: reason, clabe } = line;
    const needsAction = reason !== null && reason !== 'zeroNet' && reason !== 'paidOtherwise';
    return (
      <AmountRow
        label={line.employeeName}
        amount={line.amount}
        onPress={() => setSelectedLine(line)}
      >
        {clabe && (
          <AppText variant="secondary">
            {[findBankName(clabe), clabe].filter(Boolean).join(' · ')}
          </AppText>
        )}
        {reason && (
          <AppText variant="secondary" tone={needsAction ? 'warning' : undefined}>
            {t(`payrollPayments.dispersal.reasons.${reason}`)}
          </AppText>
        )}
      </AmountRow>
    );
  }

  return (
    <Screen title={t(`payrollPayments.dispersal.statuses.${status}`)}>
      <Toolbar>
        <SearchField placeholder={t('payroll.lines.searchHint')} onSearch={setSearch} />
      </Toolbar>
      <PagedList
        query={usePaymentLines(disbursementId, { status, search })}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon="account-group-outline"
            message={t('payrollPayments.dispersal.noLines')}
          />
        }
      />
      {selectedLine && (
        <PaymentLineSheet
          line={selectedLine}
          onOpenEmployee={() =>
            navigation.navigate('Employee', { employeeId: selectedLine.employeeId })
          }
          onClose={() => setSelectedLine(undefined)}
        />
      )}
    </Screen>
  );
}
