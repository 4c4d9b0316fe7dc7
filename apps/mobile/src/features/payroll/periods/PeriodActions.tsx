import { findApprovalError } from '@workforce/domain/payroll/approval';
import { periodTransitions, type PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import { canTransition } from '@workforce/domain/transitions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { Button } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { spacing } from '../../../ui/theme';
import { useHasAccess } from '../../companies/companyContext';
import { ApprovedPeriodActions } from '../payments/ApprovedPeriodActions';
import { useApprovalMessage } from '../review/useApprovalMessage';
import { CalculationProgress } from '../progress/CalculationProgress';
import { useApprovePeriod, useCalculatePeriod, useClosePeriod } from './queries';

/** The steps that remain for a period that is not closed. The next one is the filled button. */
export function PeriodActions({ period }: { period: PayrollPeriod }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { requestConfirmation } = useFeedback();
  const canWrite = useHasAccess({ payroll: 'write' });
  const canApprove = useHasAccess({ payroll: 'approve' });
  const calculatePeriod = useCalculatePeriod();
  const approvePeriod = useApprovePeriod();
  const closePeriod = useClosePeriod();
  const loadApprovalMessage = useApprovalMessage(period);

  function confirmAction(action: 'approve' | 'close', message: string): Promise<boolean> {
    return requestConfirmation({
      title: t(`payroll.periods.${action}Title`),
      message,
      confirmLabel: t(`payroll.periods.${action}`),
    });
  }

  async function handleApprove(): Promise<void> {
    const message = await loadApprovalMessage();
    if (await confirmAction('approve', message)) await approvePeriod.mutateAsync(period);
  }

  async function handleClose(): Promise<void> {
    const message = t('payroll.periods.closeMessage', { amount: formatMoney(period.netTotal) });
    if (await confirmAction('close', message)) await closePeriod.mutateAsync(period.id);
  }

  if (canTransition(periodTransitions, period.status, 'closed')) {
    const closeAction = {
      label: t('payroll.periods.close'),
      isDisabled: !canApprove,
      requiresConnection: true,
      onPress: handleClose,
    };
    return <ApprovedPeriodActions periodId={period.id} closeAction={closeAction} />;
  }

  const isApprovable =
    canTransition(periodTransitions, period.status, 'approved') && !findApprovalError(period);
  return (
    <View>
      <CalculationProgress
        periodId={period.id}
        isRequested={calculatePeriod.isPending || approvePeriod.isPending}
      />
      <View style={styles.row}>
        <View style={styles.cell}>
          <Button
            label={t('payroll.periods.calculate')}
            variant={isApprovable ? 'tonal' : 'filled'}
            isDisabled={!canWrite || approvePeriod.isPending}
            requiresConnection
            onPress={() => calculatePeriod.mutateAsync(period.id)}
          />
        </View>
        <View style={styles.cell}>
          <Button
            label={t('payroll.periods.approve')}
            isDisabled={!canApprove || !isApprovable || calculatePeriod.isPending}
            requiresConnection
            onPress={handleApprove}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
